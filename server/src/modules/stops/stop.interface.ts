import type {
  PlannedDelivery,
  PlannedInvoice,
  PlannedItem,
} from '@haulnote/contract/planning/plan.schema';

/**
 * For each invoice of an imported stop, a digest of what the file said. It tells a mended file,
 * which updates the stop, from the same file again, which must not undo an operator's edits.
 */
export type StopSources = Record<string, string>;

/** What a driver is shown of a stop, its invoices aside. No field is optional, so none is forgotten. */
export type StopFields = Required<Omit<PlannedDelivery, 'invoices'>>;

/** Names every field too. One that is `undefined` keeps its value. */
export type StopFieldChanges = { [Field in keyof StopFields]: StopFields[Field] | undefined };

/** A row that replaces another keeps its id, since a phone may have counted against it. */
type WithKeptId<Row> = Required<Row> & { id?: string };

export interface InvoiceToWrite extends WithKeptId<PlannedInvoice> {
  position: number;
  items: WithKeptId<PlannedItem>[];
}

export interface InvoiceChanges {
  removedIds: string[];
  written: InvoiceToWrite[];
}

export interface Placement {
  tripId: string;
  sequence: number;
}

export interface NewStop extends Placement {
  fields: StopFields;
  invoices: InvoiceToWrite[];
  sources?: StopSources;
}

export interface StopChange {
  id: string;
  /** The trip that the caller locked it on. The change is refused if it has moved or been resolved. */
  seenTripId: string | null;
  fields: StopFieldChanges;
  invoices: InvoiceChanges | undefined;
  sources?: StopSources;
}
