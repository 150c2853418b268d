import {
  createCustomer,
  getCustomer,
  listCustomers,
  updateCustomer,
} from '@haulnote/contract/customers/customer.route';
import {
  createSite,
  listSites,
  suggestSites,
  updateSite,
} from '@haulnote/contract/customers/site.route';
import { changeHandler } from '../../core/change-handler';
import { handle, type ServerModule } from '../../core/module';
import { transact } from '../../core/transaction';
import { addCustomer, editCustomer } from './customer.service';
import { loadCustomer, pageCustomers } from './customers.query';
import { addSite, editSite } from './site.service';
import { findSites, pageSites } from './sites.query';

export const customersModule: ServerModule = {
  endpoints: [
    handle(listCustomers, ({ actor, query }, { db }) => pageCustomers(db, actor.companyId, query)),
    handle(createCustomer, ({ actor, body }, services) =>
      transact(services, actor, tx => addCustomer(tx, body)),
    ),
    handle(updateCustomer, changeHandler(editCustomer)),
    handle(getCustomer, ({ actor, params }, { db }) =>
      loadCustomer(db, actor.companyId, params.id),
    ),

    handle(listSites, ({ actor, params, query }, { db }) =>
      pageSites(db, actor.companyId, params.id, query),
    ),
    handle(suggestSites, ({ actor, query }, { db }) => findSites(db, actor.companyId, query.q)),
    handle(createSite, ({ actor, params, body }, services) =>
      transact(services, actor, tx => addSite(tx, params.id, body)),
    ),
    handle(updateSite, changeHandler(editSite)),
  ],
};
