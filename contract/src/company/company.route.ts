import * as v from 'valibot';
import { editSchemaOf } from '../core/edit.rule';
import { pageOf } from '../core/page.schema';
import { defineRoute } from '../core/route';
import { Done, requiredText } from '../core/value.schema';
import {
  CompanyFields,
  OccurrenceCode,
  OccurrenceFields,
  OccurrenceFilter,
  CompanyOccurrenceType,
} from './company.schema';

export const updateCompany = defineRoute({
  method: 'PUT',
  path: '/tower/api/company',
  summary: 'Edit the company settings; the currency is fixed once an amount is stored',
  access: 'admin',
  body: editSchemaOf(CompanyFields),
  reply: Done,
});

export const listTimeZones = defineRoute({
  method: 'GET',
  path: '/tower/api/time-zones',
  summary: 'The time zones that a company may choose',
  access: 'admin',
  reply: v.array(v.string()),
});

export const listCompanyOccurrenceTypes = defineRoute({
  method: 'GET',
  path: '/tower/api/occurrence-types',
  summary: 'Occurrence types by code, inactive ones included',
  access: 'operator',
  query: OccurrenceFilter,
  reply: pageOf(CompanyOccurrenceType),
});

export const createOccurrenceType = defineRoute({
  method: 'POST',
  path: '/tower/api/occurrence-types',
  summary: 'Add an occurrence type',
  access: 'admin',
  body: v.object({ code: OccurrenceCode, ...OccurrenceFields.entries }),
  reply: Done,
});

export const updateOccurrenceType = defineRoute({
  method: 'PUT',
  path: '/tower/api/occurrence-types/:id',
  summary: 'Edit the occurrence type with this code',
  access: 'admin',
  params: v.object({ id: requiredText() }),
  body: editSchemaOf(OccurrenceFields),
  reply: Done,
});
