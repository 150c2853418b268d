import * as v from 'valibot';
import { searchEntries } from '../core/search.schema';
import { pageOf } from '../core/page.schema';
import { defineRoute } from '../core/route';
import { Day, NullableString } from '../core/value.schema';
import { DEVIATION_KINDS } from '../deviations/deviation.schema';
import { Expense } from '../expenses/expense.schema';
import { AUDIT_SUBJECTS } from './audit-action';

/** What names and finds a line's record, where its label and id do not. */
const RecordDetails = v.partial(
  v.object({
    expense: v.pick(Expense, ['category', 'amount', 'currency', 'date']),
    deviationKind: v.picklist(DEVIATION_KINDS),
    /** A site's customer, or a journey event's driver. */
    ownerId: v.string(),
    at: v.string(),
    /** The text that finds it in its list. */
    listedAs: v.string(),
  }),
);
export type RecordDetails = v.InferOutput<typeof RecordDetails>;

export const CompanyAuditEntry = v.object({
  id: v.number(),
  at: v.string(),
  /** Empty for a change made by a command on the server. */
  actorName: v.string(),
  action: v.string(),
  subjectId: v.string(),
  subjectLabel: v.string(),
  tripId: NullableString,
  record: RecordDetails,
  changes: v.record(v.string(), v.object({ from: v.unknown(), to: v.unknown() })),
});
export type CompanyAuditEntry = v.InferOutput<typeof CompanyAuditEntry>;

export const AuditFilter = v.object({
  subject: v.optional(v.picklist(AUDIT_SUBJECTS)),
  from: v.optional(Day),
  to: v.optional(Day),
  ...searchEntries,
});
export type AuditFilter = v.InferOutput<typeof AuditFilter>;

export const listAuditEntries = defineRoute({
  method: 'GET',
  path: '/tower/api/audit',
  summary: 'Who changed what, latest first',
  access: 'admin',
  query: AuditFilter,
  reply: pageOf(CompanyAuditEntry),
});
