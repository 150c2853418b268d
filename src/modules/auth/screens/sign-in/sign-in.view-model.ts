import { Credentials } from '@haulnote/contract/auth/auth.schema';
import { findProblems } from '@haulnote/contract/core/problem';
import { problemResolver } from '@haulnote/presentation/forms/problem.resolver';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { Failure } from '../../../../core/failure';
import { useApp } from '../../../../shared/app.context';
import { commonText } from '../../../../shared/i18n/common.locales';
import { useText } from '../../../../shared/i18n/text.hook';
import { authText } from '../../auth.locales';

interface SignInViewModel {
  form: UseFormReturn<Credentials>;
  refusal: string | null;
  hasExpired: boolean;
  isChoosingServer: boolean;
  setIsChoosingServer(isChoosing: boolean): void;
  signIn(): Promise<void>;
}

export const useSignInViewModel = (): SignInViewModel => {
  const t = useText(authText);
  const common = useText(commonText);
  const { session, phase } = useApp();
  const [refusal, setRefusal] = useState<string | null>(null);
  const [isChoosingServer, setIsChoosingServer] = useState(session.connectionTo().serverUrl === '');
  const form = useForm<Credentials>({
    defaultValues: { email: '', password: '' },
    resolver: problemResolver(values => findProblems(Credentials, values)),
  });

  const explain = (error: unknown): string => {
    if (!(error instanceof Failure)) return t('cannotStore');
    return error.status === 401 ? t('invalidCredentials') : common(`failure.${error.kind}`);
  };

  const signIn = form.handleSubmit(async credentials => {
    setRefusal(null);
    await session.signIn(credentials).catch(error => setRefusal(explain(error)));
  });

  return {
    form,
    refusal,
    hasExpired: phase === 'expired',
    isChoosingServer,
    setIsChoosingServer,
    signIn,
  };
};
