import type { Credentials } from '@haulnote/contract/auth/auth.schema';
import { beginSession } from '../../../../core/session.client';
import { useApiForm, type ApiForm } from '../../../../shared/forms/api-form.hook';
import { authText } from '../../auth.locales';
import { authRepository } from '../../auth.repository';

export const useSignInViewModel = (): ApiForm<Credentials> =>
  useApiForm({
    isDisposable: true,
    text: authText,
    initial: { email: '', password: '' },
    check: authRepository.signIn.check,
    send: body => authRepository.signIn.send({ body }),
    onDone: beginSession,
  });
