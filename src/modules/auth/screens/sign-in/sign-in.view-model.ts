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

/** `welcome` stands in for `credentials` while the phone knows no server. */
type Step = 'welcome' | 'credentials' | 'server' | 'invitation';

interface SignInViewModel {
  form: UseFormReturn<Credentials>;
  refusal: string | null;
  hasExpired: boolean;
  step: Step;
  show(step: Step): void;
  signIn(): Promise<void>;
}

export const useSignInViewModel = (): SignInViewModel => {
  const t = useText(authText);
  const common = useText(commonText);
  const { session, phase } = useApp();
  const [refusal, setRefusal] = useState<string | null>(null);
  const [step, show] = useState<Step>('credentials');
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
    step: step === 'credentials' && !session.connectionTo().serverUrl ? 'welcome' : step,
    show,
    signIn,
  };
};
