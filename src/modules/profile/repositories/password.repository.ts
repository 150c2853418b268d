import { changePassword } from '@haulnote/contract/auth/auth.route';
import type { InputOf } from '@haulnote/contract/core/route';
import type { Api } from '../../../core/api.client';

export type PasswordChange = InputOf<typeof changePassword>['body'];

export const sendPasswordChange = async (api: Api, body: PasswordChange): Promise<void> => {
  await api.call(changePassword, { body });
};
