import type { CompanyDriver, CompanyOperator } from '@haulnote/contract/accounts/account.schema';
import { Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { IoCubeOutline } from 'react-icons/io5';
import { useApiForm } from '../../../shared/forms/api-form.hook';
import { FormDialog } from '../../../shared/forms/form-dialog.component';
import { useRequest } from '../../../shared/hooks/request.hook';
import { useText } from '../../../shared/i18n/text.hook';
import { Banner } from '../../../shared/ui/banner.component';
import { ConfirmDialog } from '../../../shared/ui/dialog.component';
import { showToast } from '../../../shared/ui/toast.util';
import { accountsText } from '../accounts.locales';
import { accountsRepository } from '../accounts.repository';
import { GivenPasswordField } from './given-password-field.component';
import { UnsentWarning } from './phone-status.component';

export type Account = CompanyDriver | CompanyOperator;

interface AccessDialogProps {
  account: Account;
  onClose(): void;
}

const isDriver = (account: Account): account is CompanyDriver => 'report' in account;

export const ResetPasswordDialog = ({ account, onClose }: AccessDialogProps): ReactNode => {
  const t = useText(accountsText);
  const form = useApiForm({
    initial: { password: '' },
    check: accountsRepository.resetPassword.check,
    send: body => accountsRepository.resetPassword.send({ params: account, body }),
    onDone: () => {
      showToast(t('passwordReset'));
      onClose();
    },
  });
  return (
    <FormDialog
      title={t('resetPassword')}
      submitLabel={t('resetPassword')}
      form={form}
      onClose={onClose}
    >
      <Text>
        {t('resetEffect', { name: account.name })} {isDriver(account) && t('resetKeepsWork')}
      </Text>
      {isDriver(account) && <UnsentWarning driverId={account.id} />}
      <GivenPasswordField form={form} label={t('newPassword')} data-autofocus />
    </FormDialog>
  );
};

export const DeactivateDialog = ({ account, onClose }: AccessDialogProps): ReactNode => {
  const t = useText(accountsText);
  const deactivate = useRequest(accountsRepository.setActive, {
    text: accountsText,
    onDone: () => {
      showToast(t('deactivated'));
      onClose();
    },
  });
  return (
    <ConfirmDialog
      title={t('deactivateTitle', { name: account.name })}
      label={t('deactivate')}
      tone="failed"
      isBusy={deactivate.isPending}
      onConfirm={() => deactivate.mutate({ params: account, body: { active: false } })}
      onCancel={onClose}
    >
      <Text>
        {t('deactivateEffect')} {isDriver(account) && t('deactivateHoldsWork')}
      </Text>
      {isDriver(account) && <UnsentWarning driverId={account.id} />}
      {isDriver(account) && account.openTripCount > 0 && (
        <Banner tone="neutral" icon={IoCubeOutline}>
          {t('tripsRemain', { count: account.openTripCount })}
        </Banner>
      )}
    </ConfirmDialog>
  );
};
