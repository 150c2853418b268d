import {
  createDriver,
  getDriver,
  listDrivers,
  updateDriver,
} from '@haulnote/contract/accounts/driver.route';
import { defineRead, defineWrite } from '../../core/repository';

export const driversRepository = {
  list: defineRead(listDrivers, ['accounts', 'vehicles', 'sync-reports']),
  choices: defineRead(listDrivers, ['accounts']),
  one: defineRead(getDriver, ['accounts']),
  withSyncReport: defineRead(getDriver, ['sync-reports']),
  create: defineWrite(createDriver),
  edit: defineWrite(updateDriver),
};
