import * as v from 'valibot';
import { editSchemaOf } from '../core/edit.rule';
import { pageOf } from '../core/page.schema';
import { defineRoute } from '../core/route';
import { Done, IdParams } from '../core/value.schema';
import { PlannedCustomer } from '../planning/plan.schema';
import { CustomerFilter, CompanyCustomer, CustomerSummary } from './customer.schema';

export const listCustomers = defineRoute({
  method: 'GET',
  path: '/tower/api/customers',
  summary: 'Customers by name',
  access: 'operator',
  query: CustomerFilter,
  reply: pageOf(CustomerSummary),
});

export const getCustomer = defineRoute({
  method: 'GET',
  path: '/tower/api/customers/:id',
  summary: 'A customer',
  access: 'operator',
  params: IdParams,
  reply: CompanyCustomer,
});

export const createCustomer = defineRoute({
  method: 'POST',
  path: '/tower/api/customers',
  summary: 'Add a customer',
  access: 'operator',
  body: PlannedCustomer,
  reply: v.object({ id: v.string() }),
});

export const updateCustomer = defineRoute({
  method: 'PUT',
  path: '/tower/api/customers/:id',
  summary: 'Edit a customer, and with them their sites and pending stops',
  access: 'operator',
  params: IdParams,
  body: editSchemaOf(PlannedCustomer),
  reply: Done,
});
