import { minutesAtStop } from '@haulnote/contract/arrivals/arrival.rule';
import type { Note } from '@haulnote/contract/deliveries/note.schema';
import type { Format } from '../text/format';
import type { TranslateOf } from '../text/translate';
import type { arrivalText } from './arrival.locales';

interface StayWords {
  t: TranslateOf<typeof arrivalText>;
  format: Format;
  moment(at: string): string;
}

/** A visit's arrival, its departure and the time between, each with its label. None when the arrival is unknown. */
export const stayFactsOf = (
  note: Pick<Note, 'arrivedAt' | 'arrivalSource' | 'createdAt'>,
  { t, format, moment }: StayWords,
): [label: string, value: string][] => {
  const minutes = minutesAtStop(note) ?? 0;
  if (!note.arrivedAt || !note.arrivalSource) return [];
  return [
    [t(`arrival.${note.arrivalSource}`), moment(note.arrivedAt)],
    [t('departure'), moment(note.createdAt)],
    [t('timeAtStop'), minutes < 1 ? t('underMinute') : format.duration(minutes)],
  ];
};
