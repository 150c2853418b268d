import type { NewChatMessage } from '@haulnote/contract/chat/chat.schema';
import type { AttachmentKind, NewNote } from '@haulnote/contract/deliveries/note.schema';
import type { NewExpense } from '@haulnote/contract/expenses/expense.schema';
import type { NewJourneyEvent } from '@haulnote/contract/journey/journey.schema';
import type { TripEnd, TripStart } from '@haulnote/contract/trips/trip.schema';
import type { FailureFacts } from '../../core/failure';

/** A file in the documents folder, under the id that it is uploaded with. */
export interface LocalFile {
  id: string;
  path: string;
  mime: string;
  name: string | null;
  sizeBytes: number;
}

type Fields<Body, Filled extends string = never> = Required<Omit<Body, 'id' | 'tripId' | Filled>>;

/** What each kind of item holds. Ids and storage keys are filled in when it is sent. */
export interface Payloads {
  start: Fields<TripStart>;
  end: Fields<TripEnd>;
  note: Fields<NewNote, 'signatureKey' | 'attachments'>;
  attachment: { noteId: string; kind: AttachmentKind };
  acceptance: { noteId: string; phone: string };
  hand_back: { deliveryId: string; at: string };
  journey_event: Fields<NewJourneyEvent>;
  expense: Fields<NewExpense, 'receiptKey'>;
  chat_message: Fields<NewChatMessage, 'mediaKey'>;
}

export type Entity = keyof Payloads;

export type NewItem<E extends Entity = Entity> = {
  [Kind in E]: {
    /** The client id that makes a repeat harmless. */
    id: string;
    entity: Kind;
    payload: Payloads[Kind];
    /** With its code, so that the item can be named after the trip has left the phone. */
    trip: Kind extends 'chat_message' ? null : { id: string; code: string };
    customerName?: string;
    /** An attachment's own file, or the signature, receipt or image that travels inside a record. */
    file?: LocalFile | null;
  };
}[E];

export interface Progress {
  /** A `synced` item stays until a refresh has brought the server's copy of it. */
  state: 'queued' | 'rejected' | 'synced';
  storageKey: string | null;
  /** A request went out and no clear answer came, so the server may hold this record. */
  isUnconfirmed: boolean;
  attempts: number;
  lastError: FailureFacts | null;
}

export type OutboxItem<E extends Entity = Entity> = NewItem<E> & Progress;

export type SyncState = 'local' | 'uploading' | 'synced' | 'failed';

/** Something that happened to a trip behind the driver's back. It shows until dismissed. */
export interface Notice {
  reason: 'trip_cancelled' | 'trip_taken' | 'stop_removed';
  tripCode: string;
}
