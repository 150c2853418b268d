import { changePassword } from '@haulnote/contract/auth/auth.route';
import { closeTowerSession, openTowerSession } from '@haulnote/contract/auth/tower-session.route';
import { defineWrite } from '../../core/repository';

export const authRepository = {
  signIn: defineWrite(openTowerSession),
  signOut: defineWrite(closeTowerSession),
  changePassword: defineWrite(changePassword),
};
