import { loadStateOf, type LoadLine, type Total } from '@haulnote/contract/loading/load.rule';
import { isOpen } from '@haulnote/contract/planning/company-trip.rule';
import type { Trip } from '@haulnote/contract/trips/trip.schema';
import type { Tone } from '../look/palette';
import type { Format } from '../text/format';
import type { TranslateOf } from '../text/translate';
import type { loadStateText } from './load-state.locales';

const NUMBERS_NAMED = 5;

/** "≥" marks a sum that lacks some weights, and "?" one that lacks them all. */
export const writtenWeight = ({ sum, unknownCount }: Total, format: Format): string =>
  sum === null
    ? '? kg'
    : `${unknownCount > 0 ? '≥ ' : ''}${format.number(sum, sum < 10 ? 3 : 0)} kg`;

export const firstNumbersOf = (lines: readonly LoadLine[]): string => {
  const numbers = lines
    .slice(0, NUMBERS_NAMED)
    .map(({ invoice }) => invoice.number)
    .join(', ');
  return lines.length > NUMBERS_NAMED ? `${numbers} +${lines.length - NUMBERS_NAMED}` : numbers;
};

/** What the load check says of a trip. Once the trip has started, only what is missing still matters. */
export const describeLoad = (
  trip: Trip,
  t: TranslateOf<typeof loadStateText>,
): { tone: Tone; text: string } | null => {
  const state = isOpen(trip) && loadStateOf(trip);
  if (!state) return null;
  const isAtDepot = trip.status === 'available';
  const sentenceOn = (group: 'missing' | 'unchecked'): string | false =>
    state[group].length > 0 &&
    t(group, { count: state[group].length, numbers: firstNumbersOf(state[group]) });
  const takenOff =
    isAtDepot && state.takenOffCount > 0 && t('takenOff', { count: state.takenOffCount });
  const text = [sentenceOn('missing'), takenOff, isAtDepot && sentenceOn('unchecked')]
    .filter(Boolean)
    .join(' ');
  if (text) return { tone: state.missing.length > 0 || takenOff ? 'occurrence' : 'action', text };
  const count = state.loaded.length;
  return isAtDepot && count > 0 ? { tone: 'done', text: t('allLoaded', { count }) } : null;
};
