import * as v from 'valibot';
import { editSchemaOf } from '../core/edit.rule';
import { pageOf } from '../core/page.schema';
import { defineRoute } from '../core/route';
import { Done, IdParams, text } from '../core/value.schema';
import { CustomerFilter } from './customer.schema';
import { CompanySite, SiteFields, SiteSuggestion } from './site.schema';

export const listSites = defineRoute({
  method: 'GET',
  path: '/tower/api/customers/:id/sites',
  summary: 'A customer’s sites by name',
  access: 'operator',
  params: IdParams,
  query: CustomerFilter,
  reply: pageOf(CompanySite),
});

export const createSite = defineRoute({
  method: 'POST',
  path: '/tower/api/customers/:id/sites',
  summary: 'Add a site to a customer',
  access: 'operator',
  params: IdParams,
  body: SiteFields,
  reply: v.object({ id: v.string() }),
});

export const updateSite = defineRoute({
  method: 'PUT',
  path: '/tower/api/sites/:id',
  summary: 'Edit a site, and with it its pending stops',
  access: 'operator',
  params: IdParams,
  body: editSchemaOf(SiteFields),
  reply: Done,
});

export const suggestSites = defineRoute({
  method: 'GET',
  path: '/tower/api/site-suggestions',
  summary: 'A few sites by their name, or by their customer’s name or tax id',
  access: 'operator',
  query: v.object({ q: v.optional(text(), '') }),
  reply: v.array(SiteSuggestion),
});
