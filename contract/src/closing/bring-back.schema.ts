import * as v from 'valibot';
import { NullableString } from '../core/value.schema';
import { RevisionInvoice } from '../deliveries/revision.schema';

const UNDELIVERED_CAUSES = ['handed_back', 'taken_off', 'moved', 'cancelled'] as const;

const RETURN_CAUSES = ['refused', 'partial', ...UNDELIVERED_CAUSES] as const;
export type ReturnCause = (typeof RETURN_CAUSES)[number];

/** A stop whose goods were on the truck when it left its trip, or when the trip was cancelled. */
export const UndeliveredStop = v.object({
  id: v.string(),
  customerName: v.string(),
  cause: v.picklist(UNDELIVERED_CAUSES),
  invoices: v.array(RevisionInvoice),
});
export type UndeliveredStop = v.InferOutput<typeof UndeliveredStop>;

/** One invoice's goods, or its signed stub, which a driver owes the office. */
export const BringBackLine = v.object({
  key: v.string(),
  kind: v.picklist(['goods', 'stub']),
  stopId: v.string(),
  noteId: NullableString,
  customerName: v.string(),
  /** With only the items and quantities that are to come back. */
  invoice: RevisionInvoice,
  /** Null for a stub. */
  cause: v.nullable(v.picklist(RETURN_CAUSES)),
  occurrenceLabel: NullableString,
});
export type BringBackLine = v.InferOutput<typeof BringBackLine>;
