import * as v from 'valibot';
import { Id, Instant, Odometer, orNull, requiredText, text } from '../core/value.schema';
import { NewNote, NewNoteInvoice, RESOLVING_OUTCOMES } from '../deliveries/note.schema';
import { StorageKey } from '../media/media.route';
import { TripDetails } from '../planning/company-trip.schema';
import { StopMove } from '../planning/stop.schema';

const reason = requiredText();

export const OfficeNote = v.object({
  ...v.pick(NewNote, ['id', 'occurrenceCode', 'receiverName', 'receiverDoc', 'items']).entries,
  /** The `editedAt` of the revision that the operator saw. */
  seenEditedAt: orNull(Instant),
  /** Who made the visit. Left out, it is the driver of the stop's trip, or of its last one. */
  driverId: orNull(Id),
  outcome: v.picklist(RESOLVING_OUTCOMES),
  invoices: v.optional(v.array(NewNoteInvoice), []),
  /** When the visit took place. */
  createdAt: Instant,
  reason,
});
export type OfficeNote = v.InferOutput<typeof OfficeNote>;

export const OfficeStub = v.object({
  id: Id,
  storageKey: StorageKey,
  invoiceIds: v.pipe(v.array(Id), v.minLength(1)),
  reason,
});
export type OfficeStub = v.InferOutput<typeof OfficeStub>;

const Reading = v.object({ odometer: Odometer, at: Instant });

export const OfficeEnd = v.object({
  id: Id,
  /** Needed only where the trip's start never arrived. */
  start: orNull(Reading),
  end: Reading,
  reason,
});
export type OfficeEnd = v.InferOutput<typeof OfficeEnd>;

const Readings = v.object({ startOdometer: Odometer, endOdometer: orNull(Odometer) });

export const OdometerEdit = v.object({ from: Readings, to: Readings, reason });
export type OdometerEdit = v.InferOutput<typeof OdometerEdit>;

export const RescueTrip = v.object({
  requestId: Id,
  ...TripDetails.entries,
  stops: StopMove.entries.stops,
  reason: v.optional(text()),
});
export type RescueTrip = v.InferOutput<typeof RescueTrip>;
