import type { OccurrenceType } from '@haulnote/contract/deliveries/note.schema';
import type { Receipt } from '@haulnote/contract/trips/record.schema';
import type { Trip, TripSummary } from '@haulnote/contract/trips/trip.schema';
import type { Format } from '@haulnote/presentation/text/format';
import type { TextBundle, Translate } from '@haulnote/presentation/text/translate';
import type { IoniconsIconName } from '@react-native-vector-icons/ionicons/static';
import type { Socket } from 'socket.io-client';
import type { Api } from '../../core/api.client';
import type { Clock } from '../../core/clock';
import type { Destination } from '../../navigation/routes';
import type { Migrations } from '../persistence/migrations';
import type { ItemContent, OutboxItem, Progress } from './outbox.interface';

/** A route's body without the ids and storage keys, which are filled in when it is sent. */
export type PayloadOf<Body, Filled extends string = never> = Required<
  Omit<Body, 'id' | 'tripId' | Filled>
>;

/** A lane sends one record at a time, and never waits for another lane. */
export interface Lane {
  name: string;
  parallelUploads: number;
  /** Whether a save or a reconnected socket ends the backoff of this lane's items. */
  retriesEagerly: boolean;
}

/** Something that a record makes true on the server, as `topic:id`. Kinds depend on facts, not on each other. */
export type Fact = `${string}:${string}`;

export interface Dependencies {
  /** Until this item is sent, later items that wait for these facts stay behind it. */
  holdsBack: Fact[];
  waitsFor: Fact[];
  /** The facts that will never come true if this item is discarded. */
  discardUndoes: Fact[];
  /** This item is discarded with any item whose discarding undoes one of these. */
  discardedWithout: Fact[];
}

export interface SendContext {
  api: Api;
  socket: Socket;
  clock: Clock;
  /** This record's parts. Those that are only a file are already uploaded. */
  parts: readonly OutboxItem[];
}

export interface ShowContext {
  driverId: string;
  occurrenceTypes: readonly OccurrenceType[];
  parts: readonly OutboxItem[];
}

export interface Wording {
  text<Key extends string>(bundle: TextBundle<Key>): Translate<Key>;
  format: Format;
}

export interface ItemDescription {
  icon: IoniconsIconName;
  label: string;
  detail: string | null;
}

export interface DraftDescription extends ItemDescription {
  /** The form that continues it. */
  form: Destination;
}

/**
 * All that the app knows about one kind of outbox item. No member is optional, so that leaving one
 * out is a type error; `null` says that it does not apply. A kind's file runs with no screen.
 */
export interface RecordKind<Payload, Form extends string = never, Item = ItemContent<Payload>> {
  lane: Lane;
  /** Called once the item's file is uploaded. Null for a part that is only a file: its record waits for the upload and names it. */
  send: ((item: Item & Progress, context: SendContext) => Promise<Receipt>) | null;
  /** The id of the record that this is saved, corrected and discarded with. */
  partOf: ((item: Item) => string) | null;
  dependencies(item: Item & Progress): Dependencies;
  /** Saving is refused while another unsent item of this kind has the same key. */
  uniqueKey: ((item: Item) => string | null) | null;
  /** Any refused record can be changed. This allows it until a request goes out, too. */
  isEditableWhileQueued: boolean;

  /** What the item changes in its trip's summary, until the server's copy has it. */
  showInSummary: ((trip: TripSummary, item: Item & Progress) => Partial<TripSummary>) | null;
  /** The same for the rest of the trip. The server's copy may already hold the record. */
  showInTrip: ((trip: Trip, item: Item & Progress, context: ShowContext) => Partial<Trip>) | null;
  describe(item: Item, wording: Wording): ItemDescription;
  /** The form in which the driver corrects it after the server has refused it. */
  correction: ((item: Item) => Destination) | null;
  /** How Sync status lists a `TripDraft` of this kind. Null where a draft is of no use without its trip. */
  describeDraft: ((draft: never, wording: Wording) => DraftDescription) | null;

  /** A request may already have gone out, so a step must not change what the record says. */
  payloadMigrations: Migrations;
  /** For each form that makes this kind. A form's name starts the keys of its drafts. */
  draftMigrations: Record<Form, Migrations>;
}
