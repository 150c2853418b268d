import type { CompanyFields } from '@haulnote/contract/company/company.schema';
import type { Edit } from '@haulnote/contract/core/edit.rule';
import { sql } from 'kysely';
import { invalid } from '../../core/http/api-error';
import type { Transaction } from '../../core/transaction';
import { changesOf } from '../../shared/edit-changes.rule';
import { lockOpenTrips } from '../trips';
import { loadCompany } from './company.query';
import { lockCompany } from './lock-company.service';
import { refreshProfiles } from './refresh-profiles.service';
import { isTimeZone } from './time-zones.query';

const hasAmounts = async ({ db, companyId }: Transaction): Promise<boolean> => {
  const { rows } = await sql`
    select from stop_invoices where company_id = ${companyId} and total_value > 0
    union all select from expenses where company_id = ${companyId}
    union all select from advances where company_id = ${companyId}
    limit 1`.execute(db);
  return rows.length > 0;
};

const loadSettings = async ({ db, companyId }: Transaction): Promise<CompanyFields> => {
  const { categoryLimits: _, ...settings } = await loadCompany(db, companyId);
  return settings;
};

export const editCompany = async (tx: Transaction, edit: Edit<CompanyFields>): Promise<void> => {
  const { db, companyId } = tx;
  await lockCompany(tx);
  const before = await loadSettings(tx);
  const changes = changesOf<CompanyFields>(before, edit);
  if (!changes) return;
  if (changes.timeZone && !(await isTimeZone(db, changes.timeZone)))
    throw invalid({ timeZone: 'unknown' });
  // An invoice's value names no currency, so another one would change what it means.
  if (changes.currency && (await hasAmounts(tx))) throw invalid({ currency: 'currency_in_use' });

  // Each invoice on a phone says whether it needs a stub, so the open trips are sent again.
  const otherTripIds = 'requiresStubs' in changes ? await lockOpenTrips(tx, sql.lit(true)) : [];
  await db.updateTable('companies').set(changes).where('id', '=', companyId).execute();
  const after = await loadSettings(tx);
  tx.record({
    type: 'company.updated',
    subjectId: companyId,
    subjectLabel: after.name,
    otherTripIds,
    before,
    after,
  });
  refreshProfiles(tx);
};
