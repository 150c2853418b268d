import type { Company } from '@haulnote/contract/auth/auth.schema';
import type {
  ImportChoices,
  StopAction,
  TripChoice,
} from '@haulnote/contract/imports/import.schema';
import type { KnownPin } from '../address-book';
import type { InvoiceToWrite, StopChange, StopFields } from '../stops';
import type { Findings } from './findings';
import type { IncomingInvoice, IncomingStop, IncomingTrip } from './intake.interface';
import type { Changes } from './merge/change-log';
import type { SaidInvoice, SaidStop, SaidTrip } from './merge/said';
import type { StoredStop, StoredTrip } from './stored-plan.interface';

export interface Intake {
  company: Company;
  trips: IncomingTrip[];
  choices: Pick<ImportChoices, 'trips' | 'plannedStart' | 'answers'>;
}

/** Where an incoming trip's stops are bound. */
export interface Destination {
  incoming: IncomingTrip;
  /** Of a stored trip or one to be created. Null for stops that wait to be planned. */
  id: string | null;
  code: string;
  stored: StoredTrip | undefined;
  /** The cancelled trip whose code a new one takes. */
  replacedId?: string;
  /** The source or the operator named the trip. Otherwise it takes only new stops. */
  isNamed: boolean;
  /** The source lists the whole trip, so its order counts, and so does what it leaves out. */
  isWholeTrip: boolean;
  /** What the files settle by themselves. */
  given: TripChoice;
  /** The same, with the operator's choices. */
  values: TripChoice;
}

/** What a stored stop is to become. */
export interface StopDraft {
  stored: StoredStop;
  fields: StopFields;
  invoices: InvoiceToWrite[];
  said: SaidStop;
  /** Gives the source's own words for the stop, if it lists it. */
  restate?: () => SaidStop;
  isEdited: boolean;
  move?: Destination | 'dropped';
}

/** The little that the writing needs of a stored stop. */
export type MatchedStop = Pick<
  StoredStop,
  'id' | 'tripId' | 'tripStatus' | 'status' | 'shownRevision' | 'isDropped'
>;

/** A draft, less all that stays as it is. */
export interface FinishedDraft extends Pick<StopDraft, 'move'> {
  stored: MatchedStop;
  edit: StopChange | undefined;
  gainsGoods: boolean;
  /** Worked out only on writing, since it is as large as all the rest. */
  newSaid: (() => SaidStop) | undefined;
}

/** An invoice for a stop that does not have it yet. Without `said`, it is just what the source says. */
export interface ArrivingInvoice {
  invoice: InvoiceToWrite;
  said?: SaidInvoice;
}

export interface StopMatch<Stored = MatchedStop> {
  stop: IncomingStop;
  /** Not all of the stop's, if the Control Tower has them on several stops. */
  invoices: IncomingInvoice[];
  action: StopAction;
  stored?: Stored;
  /** What an added stop is to carry. */
  arriving?: ArrivingInvoice[];
}

export interface TripMatch extends Destination {
  /** An earlier part of this import creates the trip, and this one was given its code. */
  isFollower: boolean;
  /** How many stops come onto the trip, new or from elsewhere. */
  joiningCount: number;
  unsettled: (keyof TripChoice)[];
  stops: StopMatch[];
  /** The vehicle, driver or start that a stored trip takes. */
  changedHeading: Omit<TripChoice, 'code'>;
  saidHeading: SaidTrip['values'];
  /** An ERP sent only new deliveries, so it says nothing of the order, and its blanks empty nothing. */
  onlyAdds: boolean;
  /** `open` is a question that nobody answered. */
  order: 'kept' | 'taken' | 'open';
  /** Stops that the source left out, and that nobody has decided on. */
  undecidedStopIds: string[];
}

/** A new stop, once it has its id. */
export interface Addition {
  id: string;
  match: StopMatch;
  trip: TripMatch;
}

export interface Match extends Changes {
  trips: TripMatch[];
  drafts: FinishedDraft[];
  /** Each warning names something that the source says and that cannot be taken. */
  findings: Findings;
  isReady: boolean;
  /** The pin on record, where it is to be used in place of the stop's own. */
  knownPinOf(stop: IncomingStop): KnownPin | undefined;
}
