import type { CompanyOperator } from '@haulnote/contract/accounts/account.schema';
import { STAFF_ROLES } from '@haulnote/contract/auth/auth.schema';
import type { ReactNode } from 'react';
import { FieldConflicts } from '../../../shared/forms/conflict-notice.component';
import { SelectField, TextField } from '../../../shared/forms/fields.component';
import { FormDialog } from '../../../shared/forms/form-dialog.component';
import { useText } from '../../../shared/i18n/text.hook';
import { useRowForm, type RowDialogProps } from '../../../shared/lists/row-form.hook';
import { Banner } from '../../../shared/ui/banner.component';
import { accountsText } from '../accounts.locales';
import { operatorsRepository } from '../operators.repository';
import { GivenPasswordField } from './given-password-field.component';

export const OperatorDialog = ({ row, onClose }: RowDialogProps<CompanyOperator>): ReactNode => {
  const t = useText(accountsText);
  const form = useRowForm({
    row,
    onClose,
    text: accountsText,
    write: row ? operatorsRepository.edit : operatorsRepository.create,
    initial: { name: '', email: '', role: STAFF_ROLES[0], password: '', ...row },
  });
  const role = form.watch('role');
  return (
    <FormDialog title={t(row ? 'editOperator' : 'addOperator')} form={form} onClose={onClose}>
      <TextField form={form} name="name" label={t('name')} autoComplete="off" data-autofocus />
      <TextField form={form} name="email" label={t('email')} type="email" autoComplete="off" />
      <SelectField
        form={form}
        name="role"
        label={t('role')}
        description={t(`roleHint.${role}`)}
        data={STAFF_ROLES.map(value => ({ value, label: t(`role.${value}`) }))}
      />
      {!row && <GivenPasswordField form={form} label={t('password')} />}
      {row && role !== row.role && (
        <Banner tone="action">{t('roleSignsOut', { name: row.name })}</Banner>
      )}
      <FieldConflicts
        form={form}
        words={{ role: [t('role'), t(`role.${form.stored.role ?? role}`)] }}
      />
    </FormDialog>
  );
};
