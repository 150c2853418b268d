import {
  createCustomer,
  listCustomers,
  updateCustomer,
} from '@haulnote/contract/customers/customer.route';
import { changing } from '../../core/changing';
import { handle, type ServerModule } from '../../core/module';
import { transact } from '../../core/work';
import { addCustomer, editCustomer } from './customer.service';
import { pageCustomers } from './customers.query';

export const customersModule: ServerModule = {
  endpoints: [
    handle(listCustomers, ({ actor, query }, { db }) => pageCustomers(db, actor.companyId, query)),
    handle(createCustomer, ({ actor, body }, services) =>
      transact(services, actor, work => addCustomer(work, body)),
    ),
    handle(updateCustomer, changing(editCustomer)),
  ],
};
