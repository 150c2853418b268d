import * as v from 'valibot';

/** Why a record was kept as evidence without taking effect on its trip. */
const LATE_FLAGS = ['after_cancellation', 'after_reassignment'] as const;
export type LateFlag = (typeof LATE_FLAGS)[number];

export const LATE_NOTE_FLAGS = [...LATE_FLAGS, 'after_removal'] as const;

export const NOTE_FLAGS = [...LATE_NOTE_FLAGS, 'duplicate_note', 'reopened'] as const;
export type NoteFlag = (typeof NOTE_FLAGS)[number];

/** The reply to a driver's write: the record is committed. */
export const Receipt = v.object({ id: v.string(), flag: v.nullable(v.picklist(NOTE_FLAGS)) });
export type Receipt = v.InferOutput<typeof Receipt>;

/** What every stored record of a trip carries. `receivedAt` is null while it is only on the phone. */
export const recordEntries = {
  id: v.string(),
  tripId: v.string(),
  driverId: v.string(),
  receivedAt: v.nullable(v.string()),
  flag: v.nullable(v.picklist(LATE_FLAGS)),
};

/** The phone's clock when it sent the request, by which the server spots a wrong one. */
export const PHONE_TIME_HEADER = 'x-phone-time';
