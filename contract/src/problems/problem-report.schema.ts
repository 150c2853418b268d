import * as v from 'valibot';
import { Id, Instant, NullableNumber, placeEntries } from '../core/value.schema';
import { recordEntries } from '../trips/record.schema';

export const PROBLEM_TYPES = [
  'breakdown',
  'accident',
  'theft',
  'inspection',
  'closed_road',
] as const;
export type ProblemType = (typeof PROBLEM_TYPES)[number];

/** Says that a problem has begun on a trip, or that it is over. */
export const NewProblemReport = v.object({
  id: Id,
  tripId: Id,
  type: v.picklist(PROBLEM_TYPES),
  isOver: v.boolean(),
  at: Instant,
  ...placeEntries,
});
export type NewProblemReport = v.InferOutput<typeof NewProblemReport>;

export const ProblemReport = v.object({
  ...recordEntries,
  type: v.picklist(PROBLEM_TYPES),
  isOver: v.boolean(),
  at: v.string(),
  lat: NullableNumber,
  lng: NullableNumber,
});
export type ProblemReport = v.InferOutput<typeof ProblemReport>;
