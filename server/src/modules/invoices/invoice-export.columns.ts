import { knownValueOf } from '@haulnote/contract/deliveries/goods.rule';
import type { Language } from '@haulnote/contract/core/language';
import { invoiceStageOf } from '@haulnote/contract/invoices/invoice.rule';
import type { InvoiceSummary } from '@haulnote/contract/invoices/invoice.schema';
import { correctionText } from '@haulnote/presentation/corrections/correction.locales';
import { invoiceText } from '@haulnote/presentation/invoices/invoice.locales';
import { stopText } from '@haulnote/presentation/planning/stop.locales';
import { proofText } from '@haulnote/presentation/proof/proof.locales';
import { translator } from '@haulnote/presentation/text/translate';
import type { ExportColumn } from '../exports';

export const invoiceColumns = (language: Language): ExportColumn<InvoiceSummary>[] => {
  const t = translator(invoiceText, language);
  const label = translator(proofText, language);
  const byOffice = translator(correctionText, language)('byOffice');
  const resultOf = (invoice: InvoiceSummary): string =>
    t(`state.${invoiceStageOf(invoice)}`) + (invoice.isEnteredByOffice ? ` · ${byOffice}` : '');
  const stubOf = ({ lacksStub, stubKey }: InvoiceSummary): string | null =>
    lacksStub ? t('no') : stubKey && t('yes');
  return [
    { title: t('invoice'), value: invoice => invoice.number },
    { title: t('series'), value: invoice => invoice.series },
    { title: label('accessKey'), value: invoice => invoice.accessKey },
    { title: label('invoiceDate'), kind: 'day', value: invoice => invoice.issuedAt },
    { title: label('shipper'), value: invoice => invoice.shipper?.name },
    { title: t('shipperTaxId'), value: invoice => invoice.shipper?.taxId },
    { title: label('customer'), value: invoice => invoice.customerName },
    { title: t('customerTaxId'), value: invoice => invoice.customerTaxId },
    { title: label('address'), value: invoice => invoice.addressText },
    {
      title: label('value'),
      kind: 'money',
      value: knownValueOf,
    },
    { title: t('weight'), kind: 'number', value: invoice => invoice.weightKg },
    { title: t('volumes'), kind: 'number', value: invoice => invoice.volumes },
    { title: t('result'), value: resultOf },
    { title: t('deliveryDate'), kind: 'time', value: invoice => invoice.recordedAt },
    { title: t('occurrenceCode'), value: invoice => invoice.occurrenceCode },
    { title: label('occurrence'), value: invoice => invoice.occurrenceLabel },
    { title: label('receiver'), value: invoice => invoice.receiverName },
    { title: translator(stopText, language)('receiverDoc'), value: invoice => invoice.receiverDoc },
    { title: t('stub'), value: stubOf },
    { title: t('state.returned'), kind: 'time', value: invoice => invoice.returnedAt },
    { title: label('driver'), value: invoice => invoice.driverName },
    { title: label('trip'), value: invoice => invoice.tripCode },
  ];
};
