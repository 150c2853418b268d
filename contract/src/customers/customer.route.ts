import { pageOf } from '../core/page.schema';
import { defineRoute } from '../core/route';
import { CustomerFilter, CustomerRecord } from './customer.schema';

export const listCustomers = defineRoute({
  method: 'GET',
  path: '/tower/api/customers',
  summary: 'Customers by name',
  access: 'operator',
  query: CustomerFilter,
  reply: pageOf(CustomerRecord),
});
