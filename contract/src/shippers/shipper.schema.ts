import * as v from 'valibot';
import { searchEntries } from '../core/search.schema';
import { text } from '../core/value.schema';
import { Shipper } from '../deliveries/revision.schema';

/** A shipper has a name or a tax id. An access key tells only the tax id. */
export const ShipperFields = v.object({
  name: v.optional(text(), ''),
  taxId: v.optional(text(), ''),
  requiresStubs: v.optional(v.boolean(), false),
});
export type ShipperFields = v.InferOutput<typeof ShipperFields>;

export const CompanyShipper = v.object({
  id: v.string(),
  ...Shipper.entries,
  requiresStubs: v.boolean(),
});
export type CompanyShipper = v.InferOutput<typeof CompanyShipper>;

export const ShipperFilter = v.object(searchEntries);
export type ShipperFilter = v.InferOutput<typeof ShipperFilter>;
