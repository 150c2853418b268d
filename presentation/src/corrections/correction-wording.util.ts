import type { TripCorrection } from '@haulnote/contract/corrections/correction.schema';
import type { Format } from '../text/format';
import type { TranslateOf } from '../text/translate';
import type { correctionText } from './correction.locales';

export const withReason = (sentence: string, reason: string | null): string =>
  reason ? `${sentence} “${reason}”` : sentence;

/** Says what became of a trip's start or end, the same on screen and on paper. */
export const describeCorrection = (
  { kind, step, odometer, formerOdometer, authorName: author, reason, at }: TripCorrection,
  { t, format }: { t: TranslateOf<typeof correctionText>; format: Format },
): string =>
  withReason(
    t(`${kind}.${step}`, {
      author,
      who: t(reason ? 'office' : 'driver', { author }),
      km: format.number(odometer),
      former: format.number(formerOdometer ?? 0),
      at: format.dateTime(at),
    }),
    reason,
  );
