import type { FailureFacts } from '../../core/failure';
import type * as RECORD_KINDS from '../record-kinds';

/** A file in the documents folder, under the id that it is uploaded with. */
export interface LocalFile {
  id: string;
  path: string;
  mime: string;
  name: string | null;
  sizeBytes: number;
}

/** With its code, so that an item can be named after its trip has left the phone. */
export interface TripLabel {
  id: string;
  code: string;
}

export interface ItemContent<Payload, Trip = TripLabel> {
  /** The client id that makes a repeat harmless. */
  id: string;
  payload: Payload;
  trip: Trip;
  customerName?: string;
  /** Uploaded before the item is sent, such as a photo, a signature or a receipt. */
  file?: LocalFile | null;
}

export type KindName = keyof typeof RECORD_KINDS;

type ContentOf<Name extends KindName> = Parameters<(typeof RECORD_KINDS)[Name]['describe']>[0];

export type NewItem<Name extends KindName = KindName> = {
  [Each in Name]: { kind: Each } & ContentOf<Each>;
}[Name];

export interface Progress {
  /** A `synced` item stays until a refresh has brought the server's copy of it. */
  state: 'queued' | 'rejected' | 'synced';
  storageKey: string | null;
  /** A request went out and no clear answer came, so the server may hold this record. */
  isUnconfirmed: boolean;
  attempts: number;
  lastError: FailureFacts | null;
}

export type OutboxItem<Name extends KindName = KindName> = NewItem<Name> & Progress;

export type SyncState = 'local' | 'uploading' | 'synced' | 'failed';

/** Something that happened to a trip behind the driver's back. It shows until dismissed. */
export interface Notice {
  reason: 'trip_cancelled' | 'trip_taken' | 'stop_removed';
  tripCode: string;
}
