import {
  createCustomer,
  getCustomer,
  listCustomers,
  updateCustomer,
} from '@haulnote/contract/customers/customer.route';
import { suggestCustomers } from '@haulnote/contract/planning/stop.route';
import { defineRead, defineWrite } from '../../core/repository';

export const customersRepository = {
  list: defineRead(listCustomers, ['customers']),
  one: defineRead(getCustomer, ['customers']),
  suggestions: defineRead(suggestCustomers, []),
  create: defineWrite(createCustomer),
  edit: defineWrite(updateCustomer),
};
