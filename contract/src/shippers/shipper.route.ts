import * as v from 'valibot';
import { editSchemaOf } from '../core/edit.rule';
import { pageOf } from '../core/page.schema';
import { defineRoute } from '../core/route';
import { Done, IdParams } from '../core/value.schema';
import { CompanyShipper, ShipperFields, ShipperFilter } from './shipper.schema';

export const listShippers = defineRoute({
  method: 'GET',
  path: '/tower/api/shippers',
  summary: 'Shippers by name',
  access: 'operator',
  query: ShipperFilter,
  reply: pageOf(CompanyShipper),
});

export const createShipper = defineRoute({
  method: 'POST',
  path: '/tower/api/shippers',
  summary: 'Add a shipper',
  access: 'operator',
  body: ShipperFields,
  reply: v.object({ id: v.string() }),
});

export const updateShipper = defineRoute({
  method: 'PUT',
  path: '/tower/api/shippers/:id',
  summary: 'Edit a shipper, and with it the invoices of pending stops',
  access: 'operator',
  params: IdParams,
  body: editSchemaOf(ShipperFields),
  reply: Done,
});
