import type { ImportField } from '@haulnote/contract/imports/import.schema';
import type { PlannedInvoice } from '@haulnote/contract/planning/plan.schema';
import type { StopFields } from '../stops';

/** A table or an XML invoice, with its own name for each field. */
export interface Source {
  file: string;
  columns: Partial<Record<ImportField, string>>;
  /** The amounts that it gives for each item, and that add up to the invoice's. */
  amountsByItem?: ('totalValue' | 'weightKg' | 'volumes')[];
}

export interface Origin {
  source: Source;
  row: number | null;
}

/** A trip as its source names it. Each part is empty when not given. */
export interface TripHeading {
  code: string;
  vehiclePlate: string;
  /** A name, an e-mail address or a licence number. */
  driver: string;
  /** `YYYY-MM-DDTHH:mm` on the company's clocks, unless it ends in an offset. */
  plannedStart: string;
}

/** Until its trip is matched, an end of its window may be a wall time or a bare `HH:mm`. */
export interface StopHeading extends StopFields {
  sequence: number | null;
}

/** One row: a stop, perhaps with an invoice and some of its items. An empty value is ''. */
export interface IncomingRow {
  origin: Origin;
  trip: TripHeading;
  stop: StopHeading;
  invoice: PlannedInvoice | null;
  /** Rows for one customer and address stay separate stops if they differ in this. */
  visitKey?: string;
}

export interface IncomingInvoice extends PlannedInvoice {
  origin: Origin;
  /** Its source gave no value, and `totalValue` is zero for want of one. */
  isValueMissing: boolean;
  /** What its XML file and its sheet each say, if it came in both. */
  parts?: [xml: IncomingInvoice, sheet: IncomingInvoice];
}

export interface IncomingStop extends StopHeading {
  origin: Origin;
  /** Its `placeKeyOf`. */
  key: string;
  invoices: IncomingInvoice[];
}

export interface IncomingTrip extends TripHeading {
  origin: Origin;
  /** The same each time that these files are read. */
  key: string;
  deliveries: IncomingStop[];
}
