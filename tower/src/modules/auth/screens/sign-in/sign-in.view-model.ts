import { Credentials } from '@haulnote/contract/auth/auth.schema';
import { openTowerSession } from '@haulnote/contract/auth/tower-session.route';
import { findProblems } from '@haulnote/contract/core/problem';
import { callApi } from '../../../../core/api.client';
import { beginSession } from '../../../../core/session.client';
import { useApiForm, type ApiForm } from '../../../../shared/forms/api-form.hook';
import { authText } from '../../auth.locales';

export const useSignInViewModel = (): ApiForm<Credentials> =>
  useApiForm({
    text: authText,
    initial: { email: '', password: '' },
    check: values => findProblems(Credentials, values),
    send: body => callApi(openTowerSession, { body }),
    onDone: beginSession,
  });
