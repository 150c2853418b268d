import type { DrivingRules } from '../auth/auth.schema';
import type { OrUnknown } from '../core/unknown-value';
import { minutesBetween } from '../journey/journey.rule';
import type { JourneyType } from '../journey/journey.schema';
import { periodsOf, type Period } from '../journey/logbook.rule';
import type { Logbook } from '../journey/logbook.schema';
import { checkPeriods, type GapReason } from './gaps.rule';
import { isWithin, type CalendarDay, type Span } from './month.rule';
import { overtimeIn } from './overtime.rule';

const LOGGED_FIGURES = ['driving', 'otherWork', 'waiting', 'worked', 'meals', 'rest'] as const;
export const FIGURES = [...LOGGED_FIGURES, 'overtime', 'night'] as const;
export type Figure = (typeof FIGURES)[number];

/** Overtime and night hours are counted by Brazil's law. The other presets' laws define neither. */
export const figuresUnder = (rules: DrivingRules): readonly Figure[] =>
  rules === 'brazil' ? FIGURES : LOGGED_FIGURES;

export type Minutes = Record<Figure, number>;

export interface TimesheetDay extends CalendarDay {
  minutes: Minutes;
  /** From the start of the day's first work to the end of its last. */
  work: Span | null;
  /** The day is incomplete if there are any. */
  gaps: GapReason[];
  /** The driver is still at work or on a break. */
  isOngoing: boolean;
  isCorrected: boolean;
  /** Some of its entries were inferred, not logged. */
  hasInferred: boolean;
  isEmpty: boolean;
}

export interface Timesheet {
  /** Every day that has begun. */
  days: TimesheetDay[];
  minutes: Minutes;
  workedDays: number;
  incompleteDays: number;
}

const COUNTS_AS: Record<OrUnknown<JourneyType>, Figure | null> = {
  driving_start: 'driving',
  loading: 'otherWork',
  unloading: 'otherWork',
  fuel_stop: 'otherWork',
  unknown: 'otherWork',
  waiting: 'waiting',
  meal_break: 'meals',
  rest: 'rest',
  driving_end: null,
};

const eachFigure = (minutesOf: (figure: Figure) => number): Minutes =>
  Object.fromEntries(FIGURES.map(figure => [figure, minutesOf(figure)])) as Minutes;

const overlaps = (a: Span, b: Span): boolean => a.from < b.to && b.from < a.to;

const sharedMinutes = (a: Span, b: Span): number =>
  Math.max(0, minutesBetween(Math.max(a.from, b.from), Math.min(a.to, b.to)));

const isWork = ({ activity }: Period): boolean => activity !== 'resting';

const countMinutes = (
  day: CalendarDay,
  periods: readonly Period[],
  overtime: readonly Span[],
): Minutes => {
  const minutes = eachFigure(() => 0);
  for (const period of periods) {
    const figure = COUNTS_AS[period.type];
    const length = sharedMinutes(period, day);
    if (figure) minutes[figure] += length;
    if (!isWork(period)) continue;
    minutes.worked += length;
    minutes.night += length - sharedMinutes(period, day.daytime);
  }
  for (const stretch of overtime) minutes.overtime += sharedMinutes(stretch, day);
  return minutes;
};

const spanOfWork = (day: Span, periods: readonly Period[]): Span | null => {
  const work = periods.filter(isWork);
  const [first, last] = [work[0], work.at(-1)];
  return first && last
    ? { from: Math.max(first.from, day.from), to: Math.min(last.to, day.to) }
    : null;
};

/** An event that is moved to another day changes both. */
const correctedTimesOf = ({ events }: Logbook): number[] => {
  const replacedIds = new Set(events.map(({ correction }) => correction?.replacesId));
  return events
    .filter(({ id, correction }) => correction || replacedIds.has(id))
    .map(({ at }) => Date.parse(at));
};

/** A driver's hours on these days. Time that runs past midnight is split there. */
export const timesheetOf = (
  logbook: Logbook,
  calendar: readonly CalendarDay[],
  now: number,
): Timesheet => {
  const periods = periodsOf(logbook, now);
  const { known, gaps } = checkPeriods(logbook, periods);
  const onDuty = known.filter(({ type }) => COUNTS_AS[type]);
  const inferred = periods.filter(({ source }) => source !== 'logged');
  const overtime = overtimeIn(known.filter(isWork), calendar);
  const correctedTimes = correctedTimesOf(logbook);

  const days = calendar
    .filter(({ from }) => from <= now)
    .map((day): TimesheetDay => {
      const counted = onDuty.filter(period => overlaps(period, day));
      const reasons = new Set(gaps.filter(gap => overlaps(gap, day)).map(({ reason }) => reason));
      const isCorrected = correctedTimes.some(at => isWithin(at, day));
      return {
        ...day,
        minutes: countMinutes(day, counted, overtime),
        work: spanOfWork(day, counted),
        gaps: [...reasons],
        isOngoing: isWithin(now, day) && counted.some(period => period === periods.at(-1)),
        isCorrected,
        hasInferred: inferred.some(({ from }) => isWithin(from, day)),
        isEmpty: counted.length === 0 && reasons.size === 0 && !isCorrected,
      };
    });
  return {
    days,
    minutes: eachFigure(figure => days.reduce((sum, day) => sum + day.minutes[figure], 0)),
    workedDays: days.filter(({ minutes }) => minutes.worked > 0).length,
    incompleteDays: days.filter(day => day.gaps.length > 0).length,
  };
};
