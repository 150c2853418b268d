import * as v from 'valibot';
import { NullableString } from '../core/value.schema';

/**
 * Why a change is the operator's to decide: a person changed the same field, the trip has started,
 * the source leaves out what it once listed, or the invoice came back undelivered.
 */
export const CHANGE_QUESTIONS = ['conflict', 'missing', 'redelivery', 'started'] as const;

/** A register also asks whether a row corrects a known entry that it resembles, or is a new one. */
export const ChangeQuestion = v.picklist([...CHANGE_QUESTIONS, 'resembles']);
export type ChangeQuestion = v.InferOutput<typeof ChangeQuestion>;

/** One difference between what the Control Tower has and what a source says. */
export const FieldChange = v.object({
  /** It covers both values, so an answer never carries over to a change that its giver did not see. */
  id: v.string(),
  /** A column's field, or `stop` or `invoice` for a whole one. */
  field: v.string(),
  from: NullableString,
  to: NullableString,
  question: v.nullable(ChangeQuestion),
  isTaken: v.boolean(),
});
export type FieldChange = v.InferOutput<typeof FieldChange>;

export const ImportChange = v.object({
  ...FieldChange.entries,
  tripCode: NullableString,
  customerName: NullableString,
  invoiceNumber: NullableString,
  item: NullableString,
});
export type ImportChange = v.InferOutput<typeof ImportChange>;

/** Between the two instants of a window, in `from` and `to`. */
export const WINDOW_SEPARATOR = '/';
