import * as v from 'valibot';
import { searchEntries } from '../core/search.schema';
import { pageOf } from '../core/page.schema';
import { defineRoute } from '../core/route';
import { Day } from '../core/value.schema';
import { AUDIT_SUBJECTS } from './audit-action';

export const CompanyAuditEntry = v.object({
  id: v.number(),
  at: v.string(),
  /** Empty for a change made by a command on the server. */
  actorName: v.string(),
  action: v.string(),
  subjectId: v.string(),
  subjectLabel: v.string(),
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
