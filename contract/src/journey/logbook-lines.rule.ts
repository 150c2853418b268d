import { isPause, minutesBetween } from './journey.rule';
import type { Correction } from './journey.schema';
import { loggedMark, type Mark } from './logbook-marks.rule';
import { periodsOf, type Period } from './logbook.rule';
import type { Logbook } from './logbook.schema';

export interface Length {
  /** Up to the next entry; for a rest or meal break, up to the next driving start. Null if nothing follows. */
  minutes: number | null;
  /** How much of a rest or meal break was rest, where other work took some of it. */
  restMinutes: number | null;
}

/** An entry as people read it. */
export interface LogbookLine extends Mark, Length {
  note: string | null;
  /** What the driver is doing now. */
  isOngoing: boolean;
  /** Set if the office wrote this entry. */
  correction: Correction | null;
  /** Set if the office struck it out. It then counts for nothing. */
  struckBy: Correction | null;
}

const NO_LENGTH: Length = { minutes: null, restMinutes: null };

const totalOf = (periods: readonly Period[]): number =>
  periods.reduce((sum, { from, to }) => sum + minutesBetween(from, to), 0);

/** The periods from this one up to its trip's next driving start, if there is one. */
const untilDriving = (periods: readonly Period[], first: number): Period[] | null => {
  for (let next = first + 1; periods[next]?.tripId === periods[first]?.tripId; next++)
    if (periods[next]?.type === 'driving_start') return periods.slice(first, next);
  return null;
};

const lengthOf = (period: Period, index: number, periods: readonly Period[]): Length => {
  const next = periods[index + 1];
  if (!next || (period.type === 'driving_end' && next.tripId !== period.tripId)) return NO_LENGTH;
  const paired = isPause(period.type) && untilDriving(periods, index);
  if (!paired) return { minutes: totalOf([period]), restMinutes: null };
  const minutes = totalOf(paired);
  const restMinutes = totalOf(paired.filter(({ activity }) => activity === 'resting'));
  return { minutes, restMinutes: restMinutes < minutes ? restMinutes : null };
};

/** Every entry in time order, with the events that the office struck out. */
export const linesOf = (logbook: Logbook): LogbookLine[] => {
  const events = new Map(logbook.events.map(event => [event.id, event]));
  const lineOf = ({ id, tripId, type, source, from }: Mark): LogbookLine => ({
    id,
    tripId,
    type,
    source,
    from,
    ...NO_LENGTH,
    note: events.get(id)?.note ?? null,
    correction: events.get(id)?.correction ?? null,
    isOngoing: false,
    struckBy: null,
  });
  const struck = logbook.events.flatMap(({ correction }) => {
    const original = events.get(correction?.replacesId ?? '');
    return correction && original ? { ...lineOf(loggedMark(original)), struckBy: correction } : [];
  });
  const standing = periodsOf(logbook, Infinity).map((period, index, periods) => ({
    ...lineOf(period),
    ...lengthOf(period, index, periods),
    isOngoing: index === periods.length - 1 && period.type !== 'driving_end',
  }));
  return [...struck, ...standing].sort((a, b) => a.from - b.from);
};
