import type {
  PlannedDelivery,
  PlannedInvoice,
  PlannedItem,
} from '@haulnote/contract/planning/plan.schema';
import type { Selectable } from 'kysely';
import type { StopRevisionsTable } from '../../core/database/tables';

/** What a driver is shown of a stop, its invoices aside. No field is optional, so none is forgotten. */
export type StopFields = Required<Omit<PlannedDelivery, 'invoices'>>;

/** A row that replaces another names its id, since a phone may have counted against it. */
type WithKeptId<Row> = Required<Row> & { id?: string | null };

export interface InvoiceToWrite extends WithKeptId<Omit<PlannedInvoice, 'isFree'>> {
  items: WithKeptId<PlannedItem>[];
  isPart?: boolean;
  isFree?: boolean;
}

export type RevisionRow = Selectable<StopRevisionsTable>;

export type InvoiceInRevision = RevisionRow['invoices'][number];

export interface Placement {
  tripId: string;
  sequence: number;
}

/** Without a placement, it waits to be planned. */
export interface NewStop extends Partial<Placement> {
  id?: string;
  /** When it is meant to go out. On a trip, give that trip's start and driver, or neither. */
  plannedAt?: string;
  tripDriverId?: string | null;
  /** With its `placeKeyOf`, if that is known already. */
  fields: StopFields & { key?: string };
  invoices: readonly InvoiceToWrite[];
}

/** Whatever is `undefined` keeps its value. */
export interface StopChange {
  id: string;
  /** The trip that the caller locked it on. The change is refused if it has moved or been resolved. */
  seenTripId: string | null;
  fields: Partial<StopFields>;
  /** All that the stop is to have. */
  invoices?: readonly InvoiceToWrite[];
}
