import { toWallTime } from '@haulnote/contract/core/company-time.util';
import { isTooLong, periodOf, type Period } from '@haulnote/contract/reports/period.rule';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../core/database/database';
import { invalid } from '../../core/http/api-error';
import { loadCompany } from '../company';

export const loadPeriod = async (
  db: Database,
  companyId: string,
  asked: Partial<Period>,
): Promise<Period> => {
  const { timeZone } = await loadCompany(db, companyId);
  const period = periodOf(asked, toWallTime(Date.now(), timeZone).slice(0, 10));
  if (isTooLong(period)) throw invalid({ from: 'invalid' });
  return period;
};

export const isWithin = ({ from, to }: Period): RawBuilder<boolean> =>
  sql`day between ${from}::date and ${to}::date`;
