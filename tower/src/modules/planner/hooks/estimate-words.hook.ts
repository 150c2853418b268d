import type { StopToPlan } from '@haulnote/contract/planner/planner.schema';
import type { TripEvaluation } from '@haulnote/contract/planner/trip-evaluation.rule';
import { useFormat, useText } from '../../../shared/i18n/text.hook';
import type { Tone } from '../../../shared/theme';
import { estimateText } from '../estimate.locales';
import { gramsIn } from '../plan-view.rule';

export interface TripWarning {
  tone: Tone;
  text: string;
}

interface EstimateWords {
  kilograms(grams: number): string;
  /** Says "at least" when a weight is missing. */
  weightOf(stops: readonly StopToPlan[]): string;
  distance(metres: number): string;
  duration(seconds: number): string;
  /** The limits that a trip breaks, and then what its estimate could not count or had to assume. */
  warningsOf(trip: { stops: readonly StopToPlan[]; estimate: TripEvaluation }): TripWarning[];
}

const decimalsFor = (grams: number): number => {
  if (grams < 1000) return 3;
  return grams < 100_000 ? 1 : 0;
};

export const useEstimateWords = (): EstimateWords => {
  const t = useText(estimateText);
  const format = useFormat();
  const kilograms = (grams: number): string =>
    `${format.number(grams / 1000, decimalsFor(grams))} kg`;
  const duration = (seconds: number): string => format.duration(Math.ceil(seconds / 60));

  return {
    kilograms,
    weightOf: stops => {
      const grams = gramsIn(stops);
      if (stops.every(stop => stop.isWeightKnown)) return kilograms(grams);
      return grams > 0 ? `≥ ${kilograms(grams)}` : '? kg';
    },
    distance: metres => `≈ ${format.distance(metres)}`,
    duration: seconds => `≈ ${duration(seconds)}`,
    warningsOf: ({ stops, estimate: { overload, missedWindows, overtimeSeconds } }) => {
      const warn = (amount: number, tone: Tone, text: string): TripWarning[] =>
        amount > 0 ? [{ tone, text }] : [];
      const signed = stops.filter(stop => stop.hasLateNote).length;
      const unweighed = stops.filter(stop => !stop.isWeightKnown).length;
      const unplaced = stops.filter(stop => !stop.place).length;
      const renewed = stops.filter(stop => stop.isWindowRenewed).length;
      return [
        ...warn(signed, 'failed', t('alreadySigned', { count: signed })),
        ...warn(overload, 'failed', t('overload', { weight: kilograms(overload) })),
        ...warn(missedWindows, 'failed', t('missedWindows', { count: missedWindows })),
        ...warn(overtimeSeconds, 'occurrence', t('overtime', { time: duration(overtimeSeconds) })),
        ...warn(unweighed, 'unsent', t('unweighed', { count: unweighed })),
        ...warn(unplaced, 'unsent', t('unplaced', { count: unplaced })),
        ...warn(renewed, 'action', t('renewedWindows', { count: renewed })),
      ];
    },
  };
};
