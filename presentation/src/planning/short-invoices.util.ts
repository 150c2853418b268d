import type { InvoiceOutcome } from '@haulnote/contract/deliveries/note.schema';
import type { StopSummary } from '@haulnote/contract/planning/stop.schema';
import type { Translate } from '../text/translate';

/** Says which of a listed stop's invoices fell short, as in "1002: Refused". */
export const shortInvoicesOf = (
  { shortInvoices }: Pick<StopSummary, 'shortInvoices'>,
  term: Translate<`status.${InvoiceOutcome}`>,
): string =>
  shortInvoices.map(({ number, outcome }) => `${number}: ${term(`status.${outcome}`)}`).join(', ');
