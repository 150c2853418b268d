import * as v from 'valibot';
import { documentEntries } from '../core/export.schema';
import { pageEntries } from '../core/page.schema';
import { Day, Id, NullableNumber, NullableString, text } from '../core/value.schema';
import { Shipper } from '../deliveries/revision.schema';

export const MOST_PACK_INVOICES = 10_000;

/** What an OCOREN file has no room for. All but `name` and `text` keep a line out of the file. */
export const MISFIT_CAUSES = [
  'carrier_tax_id',
  'shipper_tax_id',
  'series',
  'number',
  'code',
  'text',
  'name',
] as const;
export type MisfitCause = (typeof MISFIT_CAUSES)[number];

export const Misfit = v.object({
  cause: v.picklist(MISFIT_CAUSES),
  count: v.number(),
  /** The first few invoice numbers, or names. The index sheet marks every invoice. */
  examples: v.array(v.string()),
});
export type Misfit = v.InferOutput<typeof Misfit>;

export const PackChoice = v.object({
  /** Needed only by a company with several shippers. */
  shipperId: v.optional(Id),
  /** Left out, the day of the oldest result that no pack holds. */
  from: v.optional(Day),
  /** Left out, today. */
  to: v.optional(Day),
  /** `unsent` adds the invoices that changed since they were sent, whatever their day. */
  scope: v.optional(v.picklist(['unsent', 'all']), 'unsent'),
});
export type PackChoice = v.InferOutput<typeof PackChoice>;

/** What a pack would hold. */
export const PackOffer = v.object({
  from: v.string(),
  to: v.string(),
  /** It stops counting one past the limit. */
  count: v.number(),
  changedCount: v.number(),
  /** Of the stubs that the company or the shipper requires. */
  missingStubCount: v.number(),
  /** Those that name no shipper, and are taken to be the only shipper's. */
  unnamedCount: v.number(),
  /** Those that an OCOREN file cannot hold, as neither their shipper nor their key gives a CNPJ. */
  withoutCnpjCount: v.number(),
  carrierTaxId: v.string(),
});
export type PackOffer = v.InferOutput<typeof PackOffer>;

export const NewPack = v.object({
  /** Minted by the caller, so that a repeat makes no second pack. */
  id: Id,
  ...PackChoice.entries,
  carrierTaxId: v.optional(text()),
  ...documentEntries,
});
export type NewPack = v.InferOutput<typeof NewPack>;

export const Pack = v.object({
  id: v.string(),
  taskId: v.string(),
  shipper: v.nullable(Shipper),
  from: v.string(),
  to: v.string(),
  authorName: v.string(),
  createdAt: v.string(),
  /** Both are null until it is made. */
  invoiceCount: NullableNumber,
  sizeBytes: NullableNumber,
  misfits: v.array(Misfit),
  /** When its zip went, with a picture or a person that it held. */
  removedAt: NullableString,
});
export type Pack = v.InferOutput<typeof Pack>;

export const PackFilter = v.object({ invoiceId: v.optional(Id), ...pageEntries });
export type PackFilter = v.InferOutput<typeof PackFilter>;
