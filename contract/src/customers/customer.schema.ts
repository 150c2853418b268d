import * as v from 'valibot';
import { searchEntries } from '../core/search.schema';
import { NullableString } from '../core/value.schema';

export const CompanyCustomer = v.object({
  id: v.string(),
  name: v.string(),
  taxId: v.string(),
  phone: v.string(),
  email: NullableString,
});
export type CompanyCustomer = v.InferOutput<typeof CompanyCustomer>;

export const CustomerSummary = v.object({
  ...CompanyCustomer.entries,
  siteCount: v.number(),
  /** That of one of their sites, which tells namesakes apart. */
  addressText: NullableString,
});
export type CustomerSummary = v.InferOutput<typeof CustomerSummary>;

export const CustomerFilter = v.object(searchEntries);
export type CustomerFilter = v.InferOutput<typeof CustomerFilter>;
