import type { StopSummary } from '@haulnote/contract/planning/stop.schema';
import { shortInvoicesOf } from '@haulnote/presentation/planning/short-invoices.util';
import { termText } from '@haulnote/presentation/text/term.locales';
import { useText } from '../../../shared/i18n/text.hook';

export const useShortInvoices = (): ((stop: StopSummary) => string) => {
  const term = useText(termText);
  return stop => shortInvoicesOf(stop, term);
};
