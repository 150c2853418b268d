import { createOperator, updateOperator } from '@haulnote/contract/accounts/account.route';
import type { OperatorRecord } from '@haulnote/contract/accounts/account.schema';
import { STAFF_ROLES } from '@haulnote/contract/auth/auth.schema';
import type { ReactNode } from 'react';
import { SelectField, TextField } from '../../../shared/forms/fields.component';
import { FormDialog } from '../../../shared/forms/form-dialog.component';
import { useText } from '../../../shared/i18n/text.hook';
import { useRecordForm, type RecordDialogProps } from '../../../shared/records/record-form.hook';
import { Banner } from '../../../shared/ui/banner.component';
import { accountsText } from '../accounts.locales';
import { GivenPasswordField } from './given-password-field.component';

export const OperatorDialog = ({
  record,
  onClose,
}: RecordDialogProps<OperatorRecord>): ReactNode => {
  const t = useText(accountsText);
  const form = useRecordForm({
    record,
    onClose,
    text: accountsText,
    route: record ? updateOperator : createOperator,
    initial: { name: '', email: '', role: STAFF_ROLES[0], password: '', ...record },
  });
  const role = form.watch('role');
  return (
    <FormDialog title={t(record ? 'editOperator' : 'addOperator')} form={form} onClose={onClose}>
      <TextField form={form} name="name" label={t('name')} autoComplete="off" data-autofocus />
      <TextField form={form} name="email" label={t('email')} type="email" autoComplete="off" />
      <SelectField
        form={form}
        name="role"
        label={t('role')}
        description={t(`roleHint.${role}`)}
        data={STAFF_ROLES.map(value => ({ value, label: t(`role.${value}`) }))}
      />
      {!record && <GivenPasswordField form={form} label={t('password')} />}
      {record && role !== record.role && (
        <Banner tone="action">{t('roleSignsOut', { name: record.name })}</Banner>
      )}
    </FormDialog>
  );
};
