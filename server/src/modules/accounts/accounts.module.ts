import {
  createOperator,
  listOperators,
  resetPassword,
  setAccountActive,
  updateOperator,
} from '@haulnote/contract/accounts/account.route';
import {
  createDriver,
  getDriver,
  listDrivers,
  updateDriver,
} from '@haulnote/contract/accounts/driver.route';
import { DONE } from '@haulnote/contract/core/value.schema';
import { handle, type ServerModule } from '../../core/module';
import { transact } from '../../core/work';
import { assignPassword, switchAccount } from './account.service';
import { findDriver, pageDrivers, pageOperators } from './accounts.query';
import { addDriver, editDriver } from './driver.service';
import { addOperator, editOperator } from './operator.service';

export const accountsModule: ServerModule = {
  endpoints: [
    handle(listDrivers, ({ actor, query }, { db }) => pageDrivers(db, actor.companyId, query)),
    handle(getDriver, ({ actor, params }, { db }) => findDriver(db, actor.companyId, params.id)),
    handle(createDriver, ({ actor, body }, services) =>
      transact(services, actor, work => addDriver(work, body)),
    ),
    handle(updateDriver, ({ actor, params, body }, services) =>
      transact(services, actor, work => editDriver(work, params.id, body)).then(() => DONE),
    ),

    handle(listOperators, ({ actor, query }, { db }) => pageOperators(db, actor.companyId, query)),
    handle(createOperator, ({ actor, body }, services) =>
      transact(services, actor, work => addOperator(work, body)),
    ),
    handle(updateOperator, ({ actor, params, body }, services) =>
      transact(services, actor, work => editOperator(work, params.id, body)).then(() => DONE),
    ),

    handle(resetPassword, ({ actor, params, body }, services) =>
      transact(services, actor, work => assignPassword(work, params.id, body.password)).then(
        () => DONE,
      ),
    ),
    handle(setAccountActive, ({ actor, params, body }, services) =>
      transact(services, actor, work => switchAccount(work, params.id, body.active)).then(
        () => DONE,
      ),
    ),
  ],
};
