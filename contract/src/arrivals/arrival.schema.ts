import * as v from 'valibot';
import { Id, Instant } from '../core/value.schema';
import { NOTE_FLAGS, recordEntries } from '../trips/record.schema';

/** How an arrival is known: the driver's tap, the vehicle's positions, or the opening of the note. */
export const ARRIVAL_SOURCES = ['tap', 'positions', 'note'] as const;
export type ArrivalSource = (typeof ARRIVAL_SOURCES)[number];

export const arrivalEntries = {
  arrivedAt: v.nullish(v.string(), null),
  arrivalSource: v.nullish(v.picklist(ARRIVAL_SOURCES), null),
};

/** `not_arrived` takes an arrival back, and `next` chooses the stop as the next one. */
export const STOP_TAP_TYPES = ['arrived', 'not_arrived', 'next'] as const;
export type StopTapType = (typeof STOP_TAP_TYPES)[number];

export const NewStopTap = v.object({
  id: Id,
  tripId: Id,
  deliveryId: Id,
  type: v.picklist(STOP_TAP_TYPES),
  at: Instant,
});
export type NewStopTap = v.InferOutput<typeof NewStopTap>;

/** What a driver says of a pending stop with one tap. */
export const StopTap = v.object({
  ...recordEntries,
  flag: v.nullable(v.picklist(NOTE_FLAGS)),
  deliveryId: v.string(),
  type: v.picklist(STOP_TAP_TYPES),
  at: v.string(),
});
export type StopTap = v.InferOutput<typeof StopTap>;

/** The instants between which a delivery is expected. */
export const Eta = v.object({ from: v.string(), to: v.string() });
export type Eta = v.InferOutput<typeof Eta>;
