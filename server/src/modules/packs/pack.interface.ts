import type { Language } from '@haulnote/contract/core/language';
import type { InvoiceSummary } from '@haulnote/contract/invoices/invoice.schema';
import type { MisfitCause } from '@haulnote/contract/packs/pack.schema';
import type { PackScope } from './pack-choice.query';

export interface PackOrder extends PackScope {
  packId: string;
  language: Language;
  hasOcoren: boolean;
  /** How many packs the company had before this one. */
  sequence: number;
}

/** One invoice as a pack holds it. */
export interface PackEntry extends InvoiceSummary {
  fileName: string;
  ocorenLines: string[];
  /** Its occurrences that the shipper has been told of, by this pack or an earlier one. */
  occurrenceKeys: string[];
  misfits: MisfitCause[];
  /** A line did not fit, or its stub is withheld. */
  isShort: boolean;
}
