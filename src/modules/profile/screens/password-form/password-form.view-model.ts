import { changePassword } from '@haulnote/contract/auth/auth.route';
import { findProblems } from '@haulnote/contract/core/problem';
import { problemResolver } from '@haulnote/presentation/forms/problem.resolver';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useForm, type Control } from 'react-hook-form';
import { asFailure, type FailureKind } from '../../../../core/failure';
import { useWorkspace } from '../../../../shared/app.context';
import type { Submission } from '../../../../shared/forms/record-form.hook';
import { useText } from '../../../../shared/i18n/text.hook';
import { showToast } from '../../../../shared/ui/toast.component';
import { profileText } from '../../profile.locales';
import { sendPasswordChange, type PasswordChange } from '../../repositories/password.repository';

interface PasswordFormViewModel extends Submission {
  control: Control<PasswordChange>;
  failure: FailureKind | null;
}

/** Unlike a record, a password goes straight to the server and never into a draft. */
export const usePasswordFormViewModel = (): PasswordFormViewModel => {
  const t = useText(profileText);
  const navigation = useNavigation();
  const { api } = useWorkspace();
  const [failure, setFailure] = useState<FailureKind | null>(null);
  const { control, handleSubmit, setError, formState } = useForm<PasswordChange>({
    defaultValues: { currentPassword: '', newPassword: '' },
    resolver: problemResolver(values => findProblems(changePassword.body, values)),
  });

  const submit = handleSubmit(async body => {
    setFailure(null);
    try {
      await sendPasswordChange(api, body);
      showToast(t('passwordChanged'));
      navigation.goBack();
    } catch (error) {
      const { kind, fields } = asFailure(error);
      if (fields?.currentPassword) setError('currentPassword', { message: fields.currentPassword });
      else setFailure(kind);
    }
  });

  return {
    control,
    failure,
    submit,
    isSaving: formState.isSubmitting,
    tries: formState.submitCount,
    saveError: null,
  };
};
