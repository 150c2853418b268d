import type {
  DeliveryWindow,
  RevisionCustomer,
  RevisionInvoice,
  RevisionItem,
} from '@haulnote/contract/deliveries/revision.schema';
import { usePhoneFormat } from '../../../shared/i18n/phone-format.hook';
import { useFormat, useIdentifiers, useText } from '../../../shared/i18n/text.hook';
import { stopDetailText } from '../stop-detail.locales';

type InvoiceFacts = Omit<RevisionInvoice, 'id' | 'items'>;

interface StopWords {
  contact(customer: RevisionCustomer): string;
  window(window: DeliveryWindow): string;
  issue(invoice: InvoiceFacts): string;
  cargo(invoice: InvoiceFacts): string;
  amount(item: Pick<RevisionItem, 'quantity' | 'unit'>): string;
}

const line = (...parts: unknown[]): string => parts.filter(Boolean).join(' · ');

/** A stop's facts as lines of text. A line with nothing to say is empty. */
export const useStopWords = (): StopWords => {
  const t = useText(stopDetailText);
  const format = useFormat();
  const written = useIdentifiers();
  const formatPhone = usePhoneFormat();
  return {
    contact: ({ taxId, phone, email }) => line(written.taxId(taxId), formatPhone(phone), email),
    window: ({ from, to }) =>
      `${format.dateTime(from)} – ${format.date(from) === format.date(to) ? format.time(to) : format.dateTime(to)}`,
    issue: ({ series, issuedAt, accessKey }) =>
      line(series && t('series', { series }), issuedAt && format.day(issuedAt), accessKey),
    cargo: ({ shipper, weightKg, volumes }) =>
      line(
        shipper?.name,
        weightKg && `${format.number(weightKg)} kg`,
        volumes && t('volumes', { count: volumes }),
      ),
    amount: ({ quantity, unit }) => `${format.number(quantity)} ${unit}`.trim(),
  };
};
