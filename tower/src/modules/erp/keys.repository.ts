import {
  createCompanyKey,
  listCompanyKeys,
  revokeCompanyKey,
} from '@haulnote/contract/erp/company-key.route';
import { defineRead, defineWrite } from '../../core/repository';

export const keysRepository = {
  list: defineRead(listCompanyKeys, ['company-keys']),
  create: defineWrite(createCompanyKey),
  revoke: defineWrite(revokeCompanyKey),
};
