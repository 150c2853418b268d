import * as v from 'valibot';
import { pageEntries } from '../core/page.schema';
import { Day, Id, NullableString, text } from '../core/value.schema';
import { OUTCOMES } from '../deliveries/note.schema';
import { ENTRY_SETS, MEASURES, REPORT_FIGURES, type EntrySet } from './figure.rule';

export const GROUPINGS = ['driver', 'vehicle', 'customer', 'shipper'] as const;
export type Grouping = (typeof GROUPINGS)[number];

/** The row of whatever has no driver, customer or shipper. */
export const NOBODY = '00000000-0000-0000-0000-000000000000';
/** The row of the stops that had several shippers' invoices. */
export const SEVERAL_SHIPPERS = 'ffffffff-ffff-ffff-ffff-ffffffffffff';

const scopeEntries = {
  from: v.optional(Day),
  to: v.optional(Day),
  by: v.optional(v.picklist(GROUPINGS), 'driver'),
  ...pageEntries,
};

export const ReportFilter = v.object({
  ...scopeEntries,
  sort: v.optional(v.picklist(['name', ...REPORT_FIGURES]), 'deliveries'),
  order: v.optional(v.picklist(['asc', 'desc']), 'desc'),
});
export type ReportFilter = v.InferOutput<typeof ReportFilter>;

export const EntryFilter = v.object({
  ...scopeEntries,
  set: v.optional(v.picklist(Object.keys(ENTRY_SETS) as EntrySet[]), 'deliveries'),
  /** One row of the grouping. */
  row: v.optional(Id),
  /** The occurrence code of a return. */
  reason: v.optional(text()),
});
export type EntryFilter = v.InferOutput<typeof EntryFilter>;

const Sums = v.object(v.entriesFromList(MEASURES, v.number()));

const Period = v.object({ from: v.string(), to: v.string() });

export const ComparedSums = v.object({ sums: Sums, previous: Sums });
export type ComparedSums = v.InferOutput<typeof ComparedSums>;

export const ReportRow = v.object({
  id: v.string(),
  /** Null for `NOBODY` and `SEVERAL_SHIPPERS`. */
  name: NullableString,
  ...ComparedSums.entries,
});
export type ReportRow = v.InferOutput<typeof ReportRow>;

export const ReturnReason = v.object({ code: v.string(), label: v.string(), sums: Sums });
export type ReturnReason = v.InferOutput<typeof ReturnReason>;

export const Report = v.object({
  period: Period,
  previousPeriod: Period,
  total: ComparedSums,
  trend: v.array(v.object({ day: v.string(), sums: Sums })),
  /** The commonest first. */
  reasons: v.array(ReturnReason),
  rows: v.array(ReportRow),
  next: NullableString,
});
export type Report = v.InferOutput<typeof Report>;

/** A visit or a trip behind a figure, with what it adds to the row that was asked for. */
export const ReportEntry = v.object({
  id: v.string(),
  at: v.string(),
  tripId: v.string(),
  tripCode: v.string(),
  plate: v.string(),
  driverName: NullableString,
  sums: Sums,
  visit: v.nullable(
    v.object({
      deliveryId: v.string(),
      customerName: v.string(),
      outcome: v.picklist(OUTCOMES),
      occurrenceLabel: NullableString,
      isOnTime: v.nullable(v.boolean()),
    }),
  ),
});
export type ReportEntry = v.InferOutput<typeof ReportEntry>;
