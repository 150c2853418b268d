import type {
  OccurrenceFields,
  OccurrenceFilter,
  CompanyOccurrenceType,
} from '@haulnote/contract/company/company.schema';
import type { Edit } from '@haulnote/contract/core/edit.rule';
import type { Page } from '@haulnote/contract/core/page.schema';
import { fitsOutcome } from '@haulnote/contract/deliveries/occurrence.rule';
import { NOW, type Database } from '../../core/database/database';
import { containsText } from '../../core/database/filters';
import { paginate } from '../../core/database/paginate';
import type { EventValues } from '../../core/events/new-event';
import { ApiError, notFound, onViolation } from '../../core/http/api-error';
import type { Transaction } from '../../core/transaction';
import { changesOf } from '../../shared/edit-changes.rule';
import { lockCompany } from './lock-company.service';
import { refreshProfiles } from './refresh-profiles.service';

const selectTypes = (db: Database, companyId: string) =>
  db
    .selectFrom('occurrenceTypes')
    .select(['code as id', 'code', 'label', 'requiresPhoto', 'group', 'outcomes', 'active'])
    .where('companyId', '=', companyId);

const readable = (type: OccurrenceFields): EventValues => ({
  ...type,
  outcomes: type.outcomes.join(),
});

export const pageOccurrenceTypes = (
  db: Database,
  companyId: string,
  { q = '', after }: OccurrenceFilter,
): Promise<Page<CompanyOccurrenceType>> =>
  paginate(
    selectTypes(db, companyId).where(eb =>
      eb.or([containsText('code', q), containsText('label', q)]),
    ),
    { by: ['code'], direction: 'asc', after },
  );

export const addOccurrenceType = async (
  tx: Transaction,
  type: OccurrenceFields & { code: string },
): Promise<void> => {
  await tx.db
    .insertInto('occurrenceTypes')
    .values({ ...type, companyId: tx.companyId })
    .execute()
    .catch(
      onViolation({
        occurrence_types_code_taken: () =>
          new ApiError('taken', {
            message: 'Another occurrence type has this code.',
            fields: { code: 'taken' },
          }),
      }),
    );
  refreshProfiles(tx);
  tx.record({
    type: 'occurrence_type.created',
    subjectId: type.code,
    subjectLabel: type.label,
    after: readable(type),
  });
};

export const editOccurrenceType = async (
  tx: Transaction,
  code: string,
  edit: Edit<OccurrenceFields>,
): Promise<void> => {
  const { db, companyId } = tx;
  await lockCompany(tx);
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
  const offered = await types.where('active', '=', true).execute();
  const unexplained = stored.outcomes.filter(
    outcome => !offered.some(type => fitsOutcome(type, outcome)),
  );
  // Every outcome but a full delivery needs an occurrence.
  if (unexplained.some(outcome => outcome !== 'delivered'))
    throw new ApiError('last_occurrence_type');
  refreshProfiles(tx);
  tx.record({
    type: 'occurrence_type.updated',
    subjectId: code,
    subjectLabel: changes.label ?? stored.label,
    before: readable(stored),
    after: readable({ ...stored, ...changes }),
  });
};
