import type { StopSummary } from '@haulnote/contract/planning/stop.schema';
import { termText } from '@haulnote/presentation/text/term.locales';
import { useText } from '../../../shared/i18n/text.hook';

/** Says which of a listed stop's invoices fell short, as in "1002: Refused". */
export const useShortInvoices = (): ((stop: StopSummary) => string) => {
  const term = useText(termText);
  return stop =>
    stop.shortInvoices
      .map(({ number, outcome }) => `${number}: ${term(`status.${outcome}`)}`)
      .join(', ');
};
