import type { AuditFilter, CompanyAuditEntry } from '@haulnote/contract/audit/audit.route';
import type { Page } from '@haulnote/contract/core/page.schema';
import { sql } from 'kysely';
import type { Database } from '../../core/database/database';
import { withinDays } from '../../core/database/filters';
import { paginate } from '../../core/database/paginate';
import { hasWords } from '../../shared/has-words.query';
import { RECORD_DETAILS } from './record-details.query';

export const pageAuditEntries = async (
  db: Database,
  companyId: string,
  { q, subject, after, ...days }: AuditFilter,
): Promise<Page<CompanyAuditEntry>> => {
  const { timeZone } = await db
    .selectFrom('companies')
    .select('timeZone')
    .where('id', '=', companyId)
    .executeTakeFirstOrThrow();
  const entries = db
    .selectFrom('events')
    .select(['id', 'at', 'actorName', 'type as action', 'subjectId', 'subjectLabel', 'changes'])
    .select(['tripId', RECORD_DETAILS.as('record')])
    .where('companyId', '=', companyId)
    .where(eb => eb.ref('isAudited'))
    .where(withinDays('at', days, timeZone))
    .where(hasWords('events', q));
  return paginate(subject ? entries.where(sql`split_part(type, '.', 1)`, '=', subject) : entries, {
    by: ['at', 'id'],
    direction: 'desc',
    after,
  });
};
