import type { CompanyCustomer } from '@haulnote/contract/customers/customer.schema';
import { Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { FieldConflicts } from '../../../shared/forms/conflict-notice.component';
import { TextField } from '../../../shared/forms/fields.component';
import { FormDialog } from '../../../shared/forms/form-dialog.component';
import { useText } from '../../../shared/i18n/text.hook';
import { useRowForm, type RowDialogProps } from '../../../shared/lists/row-form.hook';
import { customersText } from '../customers.locales';
import { customersRepository } from '../customers.repository';

export const CustomerDialog = ({ row, onClose }: RowDialogProps<CompanyCustomer>): ReactNode => {
  const t = useText(customersText);
  const form = useRowForm({
    row,
    onClose,
    text: customersText,
    write: row ? customersRepository.edit : customersRepository.create,
    initial: { name: '', taxId: '', phone: '', ...row, email: row?.email ?? '' },
    read: ({ email }) => ({ fields: { email: email.trim() || null } }),
  });
  return (
    <FormDialog title={t(row ? 'edit' : 'add')} form={form} onClose={onClose}>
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
      {row && (
        <Text size="xs" c="dimmed">
          {t('editHint')}
        </Text>
      )}
      <FieldConflicts form={form} />
    </FormDialog>
  );
};
