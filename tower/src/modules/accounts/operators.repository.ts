import {
  createOperator,
  listOperators,
  updateOperator,
} from '@haulnote/contract/accounts/account.route';
import { defineRead, defineWrite } from '../../core/repository';

export const operatorsRepository = {
  list: defineRead(listOperators, ['accounts']),
  create: defineWrite(createOperator),
  edit: defineWrite(updateOperator),
};
