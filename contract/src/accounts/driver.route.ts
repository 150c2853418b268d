import * as v from 'valibot';
import { editSchemaOf } from '../core/edit.rule';
import { pageOf } from '../core/page.schema';
import { defineRoute } from '../core/route';
import { Done, IdParams, NewPassword } from '../core/value.schema';
import { DriverFields, DriverFilter, CompanyDriver } from './account.schema';

export const listDrivers = defineRoute({
  method: 'GET',
  path: '/tower/api/drivers',
  summary: 'Drivers by name, each with what their phone last reported',
  access: 'operator',
  query: DriverFilter,
  reply: pageOf(CompanyDriver),
});

export const getDriver = defineRoute({
  method: 'GET',
  path: '/tower/api/drivers/:id',
  summary: 'One driver, with what their phone last reported',
  access: 'operator',
  params: IdParams,
  reply: CompanyDriver,
});

export const createDriver = defineRoute({
  method: 'POST',
  path: '/tower/api/drivers',
  summary: 'Add a driver; one with no password needs an invitation',
  access: 'admin',
  body: v.object({ ...DriverFields.entries, password: v.optional(NewPassword) }),
  reply: v.object({ id: v.string() }),
});

export const updateDriver = defineRoute({
  method: 'PUT',
  path: '/tower/api/drivers/:id',
  summary: 'Edit a driver',
  access: 'admin',
  params: IdParams,
  body: editSchemaOf(DriverFields),
  reply: Done,
});
