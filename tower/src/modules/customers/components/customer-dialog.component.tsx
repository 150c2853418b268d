import { createCustomer, updateCustomer } from '@haulnote/contract/customers/customer.route';
import type { CustomerRecord } from '@haulnote/contract/customers/customer.schema';
import type { ReactNode } from 'react';
import { TextField } from '../../../shared/forms/fields.component';
import { FormDialog } from '../../../shared/forms/form-dialog.component';
import { useText } from '../../../shared/i18n/text.hook';
import { useRecordForm, type RecordDialogProps } from '../../../shared/records/record-form.hook';
import { customersText } from '../customers.locales';

export const CustomerDialog = ({
  record,
  onClose,
}: RecordDialogProps<CustomerRecord>): ReactNode => {
  const t = useText(customersText);
  const form = useRecordForm({
    record,
    onClose,
    text: customersText,
    route: record ? updateCustomer : createCustomer,
    initial: { name: '', taxId: '', phone: '', ...record, email: record?.email ?? '' },
    read: ({ email }) => ({ fields: { email: email.trim() || null } }),
  });
  return (
    <FormDialog title={t(record ? 'edit' : 'add')} form={form} onClose={onClose}>
      <TextField form={form} name="name" label={t('name')} autoComplete="off" data-autofocus />
      <TextField
        form={form}
        name="taxId"
        label={t('taxId')}
        description={t('taxIdHint')}
        autoComplete="off"
      />
      <TextField form={form} name="phone" label={t('phone')} type="tel" autoComplete="off" />
      <TextField form={form} name="email" label={t('email')} type="email" autoComplete="off" />
    </FormDialog>
  );
};
