import { WINDOW_SEPARATOR } from '@haulnote/contract/imports/change.schema';
import { describeReceivingHours } from '@haulnote/presentation/planning/receiving-hours.util';
import { usePhoneFormat } from '../../../shared/i18n/phone-format.hook';
import { useFormat, useIdentifiers, useLanguage } from '../../../shared/i18n/text.hook';

/** An imported field's value as people write it. */
export const useValueFormat = (): ((field: string, value: string) => string) => {
  const format = useFormat();
  const written = useIdentifiers();
  const formatPhone = usePhoneFormat();
  const language = useLanguage();
  const amount = (value: string): string =>
    value.replace(/^[\d.]+/, digits => format.number(digits, 4));
  const instants = (value: string): string =>
    value.split(WINDOW_SEPARATOR).map(format.dateTime).join(' – ');
  const byField: Record<string, (value: string) => string> = {
    totalValue: format.money,
    issuedAt: format.day,
    quantity: amount,
    weightKg: amount,
    capacityKg: amount,
    window: instants,
    plannedStart: instants,
    phone: formatPhone,
    mobile: formatPhone,
    taxId: written.taxId,
    receivingHours: periods => describeReceivingHours(JSON.parse(periods), language),
  };
  return (field, value) => byField[field]?.(value) ?? value;
};
