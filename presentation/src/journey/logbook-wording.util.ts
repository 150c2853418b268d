import type { Correction } from '@haulnote/contract/journey/journey.schema';
import type { Length, LogbookLine } from '@haulnote/contract/journey/logbook-lines.rule';
import type { Tone } from '../look/palette';
import type { Format } from '../text/format';
import type { TranslateOf } from '../text/translate';
import type { logbookText } from './logbook.locales';

type Words = TranslateOf<typeof logbookText>;

export const describeLength = (
  { minutes, restMinutes }: Length,
  t: Words,
  { duration }: Format,
): string | null => {
  if (minutes === null) return null;
  return restMinutes === null
    ? duration(minutes)
    : t('partlyRest', { duration: duration(minutes), rest: duration(restMinutes) });
};

export interface Origin {
  label: string;
  tone: Tone;
  detail: string | null;
}

export type OriginFacts = Partial<Pick<LogbookLine, 'source' | 'correction' | 'struckBy'>>;

const signed = ({ authorName, reason }: Correction): string => `${authorName}: ${reason}`;

/** Null for an event that stands as the driver logged it. */
export const describeOrigin = (
  { source = 'logged', correction, struckBy }: OriginFacts,
  t: Words,
): Origin | null => {
  if (struckBy?.isRemoval)
    return { label: t('removed'), tone: 'neutral', detail: signed(struckBy) };
  if (struckBy)
    return {
      label: t('replaced'),
      tone: 'neutral',
      detail: correction ? signed(correction) : null,
    };
  if (correction) {
    const label = t(correction.replacesId ? 'corrected' : 'added');
    return { label, tone: 'occurrence', detail: signed(correction) };
  }
  return source === 'logged'
    ? null
    : { label: t('inferred'), tone: 'neutral', detail: t(`from.${source}`) };
};
