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
import { changing } from '../../core/changing';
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
    handle(updateDriver, changing(editDriver)),

    handle(listOperators, ({ actor, query }, { db }) => pageOperators(db, actor.companyId, query)),
    handle(createOperator, ({ actor, body }, services) =>
      transact(services, actor, work => addOperator(work, body)),
    ),
    handle(updateOperator, changing(editOperator)),

    handle(
      resetPassword,
      changing((work, id, { password }) => assignPassword(work, id, password)),
    ),
    handle(
      setAccountActive,
      changing((work, id, { active }) => switchAccount(work, id, active)),
    ),
  ],
};
