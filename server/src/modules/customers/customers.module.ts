import { listCustomers } from '@haulnote/contract/customers/customer.route';
import { handle, type ServerModule } from '../../core/module';
import { pageCustomers } from './customers.query';

export const customersModule: ServerModule = {
  endpoints: [
    handle(listCustomers, ({ actor, query }, { db }) => pageCustomers(db, actor.companyId, query)),
  ],
};
