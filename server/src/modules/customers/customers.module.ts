import {
  createCustomer,
  listCustomers,
  updateCustomer,
} from '@haulnote/contract/customers/customer.route';
import { changeHandler } from '../../core/change-handler';
import { handle, type ServerModule } from '../../core/module';
import { transact } from '../../core/transaction';
import { addCustomer, editCustomer } from './customer.service';
import { pageCustomers } from './customers.query';

export const customersModule: ServerModule = {
  endpoints: [
    handle(listCustomers, ({ actor, query }, { db }) => pageCustomers(db, actor.companyId, query)),
    handle(createCustomer, ({ actor, body }, services) =>
      transact(services, actor, tx => addCustomer(tx, body)),
    ),
    handle(updateCustomer, changeHandler(editCustomer)),
  ],
};
