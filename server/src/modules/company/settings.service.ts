import type { CompanyFields } from '@haulnote/contract/company/company.schema';
import type { Edit } from '@haulnote/contract/company/edit.schema';
import { sql } from 'kysely';
import { invalid } from '../../core/http/api-error';
import type { Work } from '../../core/work';
import { audit } from '../../shared/audit.service';
import { loadCompany } from '../../shared/company.query';
import { holdCompany } from '../../shared/company/hold-company.service';
import { changesOf } from '../../shared/company/merge-edit.rule';
import { refreshProfiles } from '../../shared/company/tell-phones.service';
import { isTimeZone } from './time-zones.query';

const hasAmounts = async ({ db, companyId }: Work): Promise<boolean> => {
  const { rows } = await sql`
    select from invoices where company_id = ${companyId} and total_value > 0
    union all select from expenses where company_id = ${companyId}
    union all select from advances where company_id = ${companyId}
    limit 1`.execute(db);
  return rows.length > 0;
};

export const editCompany = async (work: Work, edit: Edit<CompanyFields>): Promise<void> => {
  const { db, companyId } = work;
  await holdCompany(work);
  const before = await loadCompany(db, companyId);
  const changes = changesOf<CompanyFields>(before, edit);
  if (!changes) return;
  if (changes.timeZone && !(await isTimeZone(db, changes.timeZone)))
    throw invalid({ timeZone: 'unknown' });
  // An invoice's value names no currency, so another one would change what it means.
  if (changes.currency && (await hasAmounts(work))) throw invalid({ currency: 'currency_in_use' });

  await db.updateTable('companies').set(changes).where('id', '=', companyId).execute();
  const after = await loadCompany(db, companyId);
  await audit(work, {
    action: 'company.updated',
    subjectId: companyId,
    subjectLabel: after.name,
    before,
    after,
  });
  work.announce('company');
  refreshProfiles(work);
};
