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
import { changeHandler } from '../../core/change-handler';
import { handle, type ServerModule } from '../../core/module';
import { transact } from '../../core/transaction';
import { assignPassword, switchAccount } from './account.service';
import { findDriver, pageDrivers, pageOperators } from './accounts.query';
import { addDriver, editDriver } from './driver.service';
import { addOperator, editOperator } from './operator.service';

export const accountsModule: ServerModule = {
  endpoints: [
    handle(listDrivers, ({ actor, query }, { db }) => pageDrivers(db, actor.companyId, query)),
    handle(getDriver, ({ actor, params }, { db }) => findDriver(db, actor.companyId, params.id)),
    handle(createDriver, ({ actor, body }, services) =>
      transact(services, actor, tx => addDriver(tx, body)),
    ),
    handle(updateDriver, changeHandler(editDriver)),

    handle(listOperators, ({ actor, query }, { db }) => pageOperators(db, actor.companyId, query)),
    handle(createOperator, ({ actor, body }, services) =>
      transact(services, actor, tx => addOperator(tx, body)),
    ),
    handle(updateOperator, changeHandler(editOperator)),

    handle(
      resetPassword,
      changeHandler((tx, id, { password }) => assignPassword(tx, id, password)),
    ),
    handle(
      setAccountActive,
      changeHandler((tx, id, { active }) => switchAccount(tx, id, active)),
    ),
  ],
};
