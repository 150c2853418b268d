import Big from 'big.js';

/** Whole numbers that add up over any days and any rows. Every figure is made from them. */
export const MEASURES = [
  'visits',
  'deliveries',
  'inFull',
  'withWindow',
  'onTimeInFull',
  'firstVisits',
  'firstSuccesses',
  'timedVisits',
  'secondsAtStops',
  'returns',
  'partialReturns',
  'unvaluedReturns',
  'returnedCents',
  'endedTrips',
  'unendedTrips',
  'fuelledTrips',
  'metres',
  'fuelledMetres',
  'millilitres',
  'costCents',
  'costedDeliveries',
  'foreignExpenses',
] as const;
export type Measure = (typeof MEASURES)[number];

export type Sums = Record<Measure, number>;

export const NO_SUMS = Object.fromEntries(MEASURES.map(measure => [measure, 0])) as Sums;

export interface EntrySetRule {
  lists: 'visits' | 'trips';
  of: Measure;
  less?: Measure;
}

const entrySets = {
  deliveries: { lists: 'visits', of: 'deliveries' },
  attempts: { lists: 'visits', of: 'visits', less: 'deliveries' },
  onTimeInFull: { lists: 'visits', of: 'onTimeInFull' },
  lateOrShort: { lists: 'visits', of: 'withWindow', less: 'onTimeInFull' },
  noWindow: { lists: 'visits', of: 'deliveries', less: 'withWindow' },
  firstSuccesses: { lists: 'visits', of: 'firstSuccesses' },
  firstFailures: { lists: 'visits', of: 'firstVisits', less: 'firstSuccesses' },
  repeatVisits: { lists: 'visits', of: 'visits', less: 'firstVisits' },
  returns: { lists: 'visits', of: 'returns' },
  partialReturns: { lists: 'visits', of: 'partialReturns' },
  unvaluedReturns: { lists: 'visits', of: 'unvaluedReturns' },
  timedVisits: { lists: 'visits', of: 'timedVisits' },
  noArrival: { lists: 'visits', of: 'visits', less: 'timedVisits' },
  endedTrips: { lists: 'trips', of: 'endedTrips' },
  unendedTrips: { lists: 'trips', of: 'unendedTrips' },
  fuelledTrips: { lists: 'trips', of: 'fuelledTrips' },
  noFuel: { lists: 'trips', of: 'endedTrips', less: 'fuelledTrips' },
  foreignExpenses: { lists: 'trips', of: 'foreignExpenses' },
} satisfies Record<string, EntrySetRule>;
export type EntrySet = keyof typeof entrySets;

/** The visits or trips that a figure counts or leaves out. */
export const ENTRY_SETS: Record<EntrySet, EntrySetRule> = entrySets;

export const sizeOf = (set: EntrySet, sums: Sums): number => {
  const { of, less } = ENTRY_SETS[set];
  return sums[of] - (less ? sums[less] : 0);
};

export interface FigureRule {
  of: Measure;
  per?: Measure;
  /** Turns the measures' units into the figure's. */
  divisor: number;
  unit: 'count' | 'percent' | 'money' | 'minutes' | 'km' | 'kmPerLitre';
  better?: 'higher' | 'lower';
  counts: [EntrySet, ...EntrySet[]];
  leavesOut: EntrySet[];
}

const figureRules = {
  deliveries: {
    of: 'deliveries',
    divisor: 1,
    unit: 'count',
    counts: ['deliveries'],
    leavesOut: ['attempts'],
  },
  onTimeInFull: {
    of: 'onTimeInFull',
    per: 'withWindow',
    divisor: 0.01,
    unit: 'percent',
    better: 'higher',
    counts: ['lateOrShort', 'onTimeInFull'],
    leavesOut: ['noWindow'],
  },
  firstAttempt: {
    of: 'firstSuccesses',
    per: 'firstVisits',
    divisor: 0.01,
    unit: 'percent',
    better: 'higher',
    counts: ['firstFailures', 'firstSuccesses'],
    leavesOut: ['repeatVisits'],
  },
  returnedValue: {
    of: 'returnedCents',
    divisor: 100,
    unit: 'money',
    better: 'lower',
    counts: ['returns'],
    leavesOut: ['partialReturns', 'unvaluedReturns'],
  },
  timeAtStop: {
    of: 'secondsAtStops',
    per: 'timedVisits',
    divisor: 60,
    unit: 'minutes',
    better: 'lower',
    counts: ['timedVisits'],
    leavesOut: ['noArrival'],
  },
  distance: {
    of: 'metres',
    divisor: 1000,
    unit: 'km',
    counts: ['endedTrips'],
    leavesOut: ['unendedTrips'],
  },
  kmPerLitre: {
    of: 'fuelledMetres',
    per: 'millilitres',
    divisor: 1,
    unit: 'kmPerLitre',
    better: 'higher',
    counts: ['fuelledTrips'],
    leavesOut: ['noFuel', 'unendedTrips'],
  },
  costPerKm: {
    of: 'costCents',
    per: 'metres',
    divisor: 0.1,
    unit: 'money',
    better: 'lower',
    counts: ['endedTrips'],
    leavesOut: ['unendedTrips', 'foreignExpenses'],
  },
  costPerDelivery: {
    of: 'costCents',
    per: 'costedDeliveries',
    divisor: 100,
    unit: 'money',
    better: 'lower',
    counts: ['endedTrips'],
    leavesOut: ['unendedTrips', 'foreignExpenses'],
  },
} satisfies Record<string, FigureRule>;
export type ReportFigure = keyof typeof figureRules;

export const FIGURE_RULES: Record<ReportFigure, FigureRule> = figureRules;

export const REPORT_FIGURES = Object.keys(FIGURE_RULES) as ReportFigure[];

const DECIMALS = { count: 0, percent: 1, money: 2, minutes: 1, km: 1, kmPerLitre: 2 };

/** A total of zero would mislead where all that could have been in it was left out. */
const isAllLeftOut = ({ of, unit, leavesOut }: FigureRule, sums: Sums): boolean =>
  unit !== 'count' && sums[of] === 0 && leavesOut.some(set => sizeOf(set, sums) > 0);

/** Rounded as it is shown, and as a settlement rounds. Null where there is nothing to count it from. */
export const valueOf = (figure: ReportFigure, sums: Sums): number | null => {
  const rule = FIGURE_RULES[figure];
  const { of, per, divisor, unit } = rule;
  if (per ? sums[per] === 0 : isAllLeftOut(rule, sums)) return null;
  return Big(sums[of])
    .div(Big(per ? sums[per] : 1).times(divisor))
    .round(DECIMALS[unit])
    .toNumber();
};
