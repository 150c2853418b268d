import * as v from 'valibot';
import { NullableString } from '../core/value.schema';
import { StopRevision } from '../deliveries/revision.schema';

/**
 * `moved` is off this trip, `dropped` is given up, and `rest` is a stop for goods that a note did not
 * cover. `rest_returned` names the signed stop, when those goods wait in the Tower instead.
 */
const NOTICE_KINDS = [
  'edited',
  'added',
  'dropped',
  'moved',
  'reopened',
  'rest',
  'rest_returned',
  'made_to_stand',
] as const;
export type NoticeKind = (typeof NOTICE_KINDS)[number];

/** Tells a driver what became of one of their trip's stops. */
export const Notice = v.object({
  id: v.string(),
  kind: v.picklist(NOTICE_KINDS),
  deliveryId: v.string(),
  customerName: v.string(),
  /** The operator's own words. */
  reason: NullableString,
  at: v.string(),
  /** It came before this driver was running the trip, so it is news only if they had looked at the trip. */
  isPlanning: v.boolean(),
  /** The revision that an edit replaced. */
  before: v.optional(StopRevision),
});
export type Notice = v.InferOutput<typeof Notice>;
