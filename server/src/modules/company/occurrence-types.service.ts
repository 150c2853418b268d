import type {
  OccurrenceFields,
  OccurrenceFilter,
  OccurrenceRecord,
} from '@haulnote/contract/company/company.schema';
import type { Edit } from '@haulnote/contract/company/edit.schema';
import type { Page } from '@haulnote/contract/core/page.schema';
import { NOW, type Database } from '../../core/database/database';
import { containsText } from '../../core/database/filters';
import { paginate } from '../../core/database/paginate';
import { conflict, notFound, onViolation } from '../../core/http/api-error';
import type { Work } from '../../core/work';
import { audit, type AuditEntry } from '../../shared/audit.service';
import { holdCompany } from '../../shared/company/hold-company.service';
import { changesOf } from '../../shared/company/merge-edit.rule';
import { refreshProfiles } from '../../shared/company/tell-phones.service';

const selectTypes = (db: Database, companyId: string) =>
  db
    .selectFrom('occurrenceTypes')
    .select(['code as id', 'code', 'label', 'requiresPhoto', 'active'])
    .where('companyId', '=', companyId);

export const pageOccurrenceTypes = (
  db: Database,
  companyId: string,
  { q = '', after }: OccurrenceFilter,
): Promise<Page<OccurrenceRecord>> =>
  paginate(
    selectTypes(db, companyId).where(eb =>
      eb.or([containsText('code', q), containsText('label', q)]),
    ),
    { by: ['code'], direction: 'asc', after },
  );

const publish = (work: Work, entry: AuditEntry): Promise<void> => {
  work.announce('occurrence-types');
  refreshProfiles(work);
  return audit(work, entry);
};

export const addOccurrenceType = async (
  work: Work,
  type: OccurrenceFields & { code: string },
): Promise<void> => {
  await work.db
    .insertInto('occurrenceTypes')
    .values({ ...type, companyId: work.companyId })
    .execute()
    .catch(
      onViolation({
        occurrence_types_code_taken: () =>
          conflict('taken', 'Another occurrence type has this code.', { code: 'taken' }),
      }),
    );
  await publish(work, {
    action: 'occurrence_type.created',
    subjectId: type.code,
    subjectLabel: type.label,
    after: type,
  });
};

export const editOccurrenceType = async (
  work: Work,
  code: string,
  edit: Edit<OccurrenceFields>,
): Promise<void> => {
  const { db, companyId } = work;
  await holdCompany(work);
  const types = selectTypes(db, companyId);
  const stored = await types.where('code', '=', code).executeTakeFirstOrThrow(notFound);
  const changes = changesOf<OccurrenceFields>(stored, edit);
  if (!changes) return;
  // An offline phone still holds the old photo rule, and its notes must not be refused for that.
  const editedAt = changes.requiresPhoto === undefined ? undefined : NOW;
  await db
    .updateTable('occurrenceTypes')
    .set({ ...changes, editedAt })
    .where(eb => eb.and({ companyId, code }))
    .execute();
  await types
    .where('active', '=', true)
    .limit(1)
    .executeTakeFirstOrThrow(() =>
      conflict('last_occurrence_type', 'Drivers need at least one occurrence type to choose.'),
    );
  await publish(work, {
    action: 'occurrence_type.updated',
    subjectId: code,
    subjectLabel: changes.label ?? stored.label,
    before: stored,
    after: changes,
  });
};
