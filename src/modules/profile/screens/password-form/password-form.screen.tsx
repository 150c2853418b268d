import { LIMITS } from '@haulnote/contract/core/limits';
import type { ReactNode } from 'react';
import { FormScreen } from '../../../../shared/forms/form-screen.component';
import { TextField } from '../../../../shared/forms/text-field.component';
import { commonText } from '../../../../shared/i18n/common.locales';
import { useText } from '../../../../shared/i18n/text.hook';
import { profileText } from '../../profile.locales';
import { usePasswordFormViewModel } from './password-form.view-model';

export const PasswordFormScreen = (): ReactNode => {
  const t = useText(profileText);
  const common = useText(commonText);
  const { control, failure, ...submission } = usePasswordFormViewModel();
  return (
    <FormScreen
      title={t('changePassword')}
      submission={submission}
      refusal={failure && common(`failure.${failure}`)}
    >
      <TextField
        control={control}
        name="currentPassword"
        label={t('currentPassword')}
        secret
        autoComplete="current-password"
      />
      <TextField
        control={control}
        name="newPassword"
        label={t('newPassword')}
        hint={t('passwordHint', { count: LIMITS.passwordMin })}
        secret
        autoComplete="new-password"
      />
    </FormScreen>
  );
};
