import type { Edit } from '@haulnote/contract/core/edit.rule';
import { LANGUAGES } from '@haulnote/contract/core/language';
import type { PrivacySettings } from '@haulnote/contract/privacy/privacy.schema';
import { LANGUAGE_NAMES } from '@haulnote/presentation/text/translate';
import type { Database } from '../../core/database/database';
import type { Transaction } from '../../core/transaction';
import { changesOf } from '../../shared/edit-changes.rule';
import { lockCompany } from '../company';

export const loadPrivacySettings = async (
  db: Database,
  companyId: string,
): Promise<PrivacySettings> => {
  const { privacyNotices, ...settings } = await db
    .selectFrom('companies')
    .select(['pictureMonths', 'privacyContact', 'privacyNotices'])
    .where('id', '=', companyId)
    .executeTakeFirstOrThrow();
  return { ...settings, en: '', pt: '', es: '', ...privacyNotices };
};

export const editPrivacySettings = async (
  tx: Transaction,
  edit: Edit<PrivacySettings>,
): Promise<void> => {
  const { db, companyId } = tx;
  await lockCompany(tx);
  const before = await loadPrivacySettings(db, companyId);
  const changes = changesOf<PrivacySettings>(before, edit);
  if (!changes) return;

  const { pictureMonths, privacyContact, ...notices } = { ...before, ...changes };
  const { name } = await db
    .updateTable('companies')
    .set({ pictureMonths, privacyContact, privacyNotices: JSON.stringify(notices) })
    .where('id', '=', companyId)
    .returning('name')
    .executeTakeFirstOrThrow();
  const reworded = LANGUAGES.filter(language => language in changes);
  tx.record({
    type: 'company.updated',
    subjectId: companyId,
    subjectLabel: name,
    before,
    after: {
      pictureMonths,
      privacyContact,
      privacyNotice: reworded.map(language => LANGUAGE_NAMES[language]).join(', ') || null,
    },
  });
};
