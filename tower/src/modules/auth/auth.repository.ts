import { changePassword } from '@haulnote/contract/auth/auth.route';
import { closeTowerSession, openTowerSession } from '@haulnote/contract/auth/tower-session.route';
import type { Language } from '@haulnote/contract/core/language';
import { urlOf } from '@haulnote/contract/core/route';
import { showPrivacyNotice } from '@haulnote/contract/privacy/notice.route';
import { defineWrite } from '../../core/repository';

export const authRepository = {
  signIn: defineWrite(openTowerSession),
  signOut: defineWrite(closeTowerSession),
  changePassword: defineWrite(changePassword),
  privacyUrlOf: (language: Language): string => urlOf(showPrivacyNotice, { query: { language } }),
};
