import { knownValueOf } from '@haulnote/contract/deliveries/goods.rule';
import { shortInvoicesOf } from '@haulnote/presentation/planning/short-invoices.util';
import { correctionText } from '@haulnote/presentation/corrections/correction.locales';
import { stopText } from '@haulnote/presentation/planning/stop.locales';
import { stageOfSummary } from '@haulnote/contract/planning/stop.rule';
import type { StopSummary } from '@haulnote/contract/planning/stop.schema';
import { termText } from '@haulnote/presentation/text/term.locales';
import type { Language } from '@haulnote/contract/core/language';
import { translator } from '@haulnote/presentation/text/translate';
import type { ExportColumn } from '../exports';

export const stopColumns = (language: Language): ExportColumn<StopSummary>[] => {
  const t = translator(stopText, language);
  const term = translator(termText, language);
  const byOffice = translator(correctionText, language)('byOffice');
  const statusOf = (stop: StopSummary): string => {
    const { returnReason, lateOutcome } = stop;
    const whereabouts = returnReason && t(`returned.${returnReason}`);
    const stage = term(`status.${stageOfSummary(stop)}`);
    if (stop.isEnteredByOffice) return `${stage} · ${byOffice}`;
    if (!lateOutcome) return whereabouts ?? stage;
    return [stage, term(`status.${lateOutcome}`), whereabouts].filter(Boolean).join(' · ');
  };
  return [
    { title: t('plannedStart'), kind: 'time', value: stop => stop.plannedAt },
    { title: t('trip'), value: stop => stop.tripCode },
    { title: t('driver'), value: stop => stop.driverName },
    { title: t('customer'), value: stop => stop.customerName },
    { title: t('taxId'), value: stop => stop.customerTaxId },
    { title: t('address'), value: stop => stop.addressText },
    { title: t('invoices'), value: stop => stop.invoiceNumbers.join(', ') },
    {
      title: t('value'),
      kind: 'money',
      value: knownValueOf,
    },
    { title: t('status'), value: statusOf },
    { title: t('recorded'), kind: 'time', value: stop => stop.recordedAt },
    { title: t('occurrence'), value: stop => stop.occurrenceLabel },
    { title: t('receiver'), value: stop => stop.receiverName },
    { title: t('receiverDoc'), value: stop => stop.receiverDoc },
    { title: t('shortInvoices'), value: stop => shortInvoicesOf(stop, term) },
  ];
};
