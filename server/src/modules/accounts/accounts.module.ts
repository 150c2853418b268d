import { getDriver, listDrivers } from '@haulnote/contract/accounts/driver.route';
import { handle, type ServerModule } from '../../core/module';
import { findDriver, pageDrivers } from './accounts.query';

export const accountsModule: ServerModule = {
  endpoints: [
    handle(listDrivers, ({ actor, query }, { db }) => pageDrivers(db, actor.companyId, query)),
    handle(getDriver, ({ actor, params }, { db }) => findDriver(db, actor.companyId, params.id)),
  ],
};
