import type { ReactNode } from 'react';
import { useApiForm } from '../../../shared/forms/api-form.hook';
import { PasswordField } from '../../../shared/forms/fields.component';
import { FormDialog } from '../../../shared/forms/form-dialog.component';
import { useText } from '../../../shared/i18n/text.hook';
import { showToast } from '../../../shared/ui/toast.util';
import { authText } from '../auth.locales';
import { authRepository } from '../auth.repository';

export const PasswordDialog = ({ onClose }: { onClose(): void }): ReactNode => {
  const t = useText(authText);
  const form = useApiForm({
    initial: { currentPassword: '', newPassword: '' },
    check: authRepository.changePassword.check,
    send: body => authRepository.changePassword.send({ body }),
    onDone: () => {
      showToast(t('passwordChanged'));
      onClose();
    },
  });
  return (
    <FormDialog title={t('changePassword')} form={form} onClose={onClose}>
      <PasswordField
        form={form}
        name="currentPassword"
        label={t('currentPassword')}
        autoComplete="current-password"
        data-autofocus
      />
      <PasswordField
        form={form}
        name="newPassword"
        label={t('newPassword')}
        autoComplete="new-password"
      />
    </FormDialog>
  );
};
