import type { EditedInvoice, StopPlan } from '@haulnote/contract/planning/stop.schema';
import { toTypedPin } from '@haulnote/contract/planning/typed-pin.rule';
import { stopText } from '@haulnote/presentation/planning/stop.locales';
import type { ReactNode } from 'react';
import { FieldConflicts } from '../../../shared/forms/conflict-notice.component';
import type { EditForm } from '../../../shared/forms/edit-form.hook';
import { useFormat, useText } from '../../../shared/i18n/text.hook';
import { useStopWords } from '../hooks/stop-words.hook';
import { stopFormText } from '../stop-form.locales';
import type { StopValues } from '../stop-values.rule';

export const StopConflicts = ({ form }: { form: EditForm<StopValues, StopPlan> }): ReactNode => {
  const t = useText(stopFormText);
  const label = useText(stopText);
  const format = useFormat();
  const words = useStopWords();
  if (form.conflicts.length === 0) return null;

  const { customer, addressText, addressParts, pin, window, invoices } = form.stored;
  const line = (parts: (string | null)[]): string => parts.filter(Boolean).join(' · ');
  const invoiceLine = (invoice: EditedInvoice): string =>
    line([
      label('invoice', { number: invoice.number }),
      format.invoiceValue(invoice),
      words.issue(invoice),
      words.cargo(invoice),
      invoice.remark,
      ...invoice.items.map(item => `${words.amount(item)} ${item.description}`),
    ]);

  return (
    <FieldConflicts
      form={form}
      words={{
        customer: [label('customer'), line([customer.name, words.contact(customer)])],
        addressText: [label('address'), addressText],
        addressParts: [t('addressParts'), line(Object.values(addressParts ?? {}))],
        pin: [t('pin'), toTypedPin(pin)],
        window: [t('window'), window ? words.window(window) : ''],
        invoices: [label('invoices'), invoices.map(invoiceLine).join('\n')],
      }}
    />
  );
};
