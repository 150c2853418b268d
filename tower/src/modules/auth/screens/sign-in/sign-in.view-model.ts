import type { Credentials } from '@haulnote/contract/auth/auth.schema';
import { useLocalStorage } from '@mantine/hooks';
import { v4 as uuid } from 'uuid';
import { beginSession } from '../../../../core/session.client';
import { useApiForm, type ApiForm } from '../../../../shared/forms/api-form.hook';
import { authText } from '../../auth.locales';
import { authRepository } from '../../auth.repository';

const DEVICE_KEY = {
  key: 'haulnote.deviceKey',
  defaultValue: uuid(),
  getInitialValueInEffect: false,
};

export const useSignInViewModel = (): ApiForm<Credentials> => {
  const [deviceKey] = useLocalStorage(DEVICE_KEY);
  return useApiForm({
    isDisposable: true,
    text: authText,
    initial: { email: '', password: '' },
    check: authRepository.signIn.check,
    send: credentials => authRepository.signIn.send({ body: { ...credentials, deviceKey } }),
    onDone: beginSession,
  });
};
