import type { Invoice } from '@haulnote/contract/deliveries/delivery.schema';
import type { StopStage } from '@haulnote/contract/deliveries/delivery.rule';
import type { Note } from '@haulnote/contract/deliveries/note.schema';
import type { NoteFile } from '@haulnote/contract/proof/note-files.rule';
import type { Trip } from '@haulnote/contract/trips/trip.schema';
import type { FormatSettings } from '@haulnote/presentation/text/format';

// A proof is plain data and file paths, so that another process can draw it.

export interface Letterhead extends FormatSettings {
  carrier: string;
  country: string;
  issuedAt: string;
}

export interface ProofFile extends NoteFile {
  sha256: string;
  mime: string;
  removedAt?: string | null;
  /** Null for a stub that is withheld, since the same photo shows another shipper's. */
  path: string | null;
}

/** Whom some invoices were taken to. */
export interface Consignment {
  customerName: string;
  customerTaxId: string;
  addressText: string;
  invoices: Invoice[];
}

/** One note, with the revision that it is about and the names of its day. */
export interface Visit extends Consignment {
  note: Omit<Note, 'revision' | 'invoices' | 'items' | 'attachments' | 'additions'>;
  /** Release 1.0.0 kept neither of these two with a note. */
  carrier?: string;
  timeZone?: string;
  plate?: string;
  files: ProofFile[];
}

export interface InvoiceProof {
  /** When the office sent what was left of it back to the shipper. */
  returnedAt: string | null;
  letterhead: Letterhead;
  /** As it was last signed for, or else as it is planned. */
  invoice: Invoice;
  /** The latest first, and attempts after results. Each holds this invoice alone. */
  visits: Visit[];
}

export interface ProofStop extends Consignment {
  tripId: string | null;
  sequence: number;
  stage: StopStage;
  /** The one that stands, or could be made to, comes first. */
  visits: Visit[];
}

export interface StopsProof {
  letterhead: Letterhead;
  /** Gives the proof a cover page. */
  trip?: Omit<Trip, 'deliveries'>;
  stops: ProofStop[];
}
