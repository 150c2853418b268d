import { pageOf } from '../core/page.schema';
import { defineRoute } from '../core/route';
import { IdParams } from '../core/value.schema';
import { DriverFilter, DriverRecord } from './account.schema';

export const listDrivers = defineRoute({
  method: 'GET',
  path: '/tower/api/drivers',
  summary: 'Drivers by name, each with what their phone last reported',
  access: 'operator',
  query: DriverFilter,
  reply: pageOf(DriverRecord),
});

export const getDriver = defineRoute({
  method: 'GET',
  path: '/tower/api/drivers/:id',
  summary: 'One driver, with what their phone last reported',
  access: 'operator',
  params: IdParams,
  reply: DriverRecord,
});
