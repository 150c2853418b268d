import { resetPassword, setAccountActive } from '@haulnote/contract/accounts/account.route';
import { defineWrite } from '../../core/repository';

export const accountsRepository = {
  resetPassword: defineWrite(resetPassword),
  setActive: defineWrite(setAccountActive),
};
