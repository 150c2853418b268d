import type { Company } from '@haulnote/contract/auth/auth.schema';
import { isLocated } from '@haulnote/contract/core/place.util';
import { dayAt, earliestStartTime } from '@haulnote/contract/planner/day.rule';
import { drivingBreakOf } from '@haulnote/contract/planner/estimate.rule';
import {
  DEFAULT_PLAN_SETTINGS,
  type DayPlan,
  type PlanSettings,
} from '@haulnote/contract/planner/planner.schema';
import type { Database } from '../../core/database/database';
import type { Transaction } from '../../core/transaction';
import { refuseDoubtfulPin } from '../address-book';
import { loadCompany } from '../company';
import { lockPlan } from './lock-plan.service';

export const loadPlanSettings = async (db: Database, companyId: string): Promise<PlanSettings> => {
  const stored = await db
    .selectFrom('planSettings')
    .select(['depotLat as lat', 'depotLng as lng', 'startTime', 'workMinutes', 'stopMinutes'])
    .where('companyId', '=', companyId)
    .executeTakeFirst();
  if (!stored) return DEFAULT_PLAN_SETTINGS;
  const { lat, lng, ...hours } = stored;
  const depot = { lat, lng };
  return { ...hours, depot: isLocated(depot) ? depot : null };
};

export const loadWorkingDay = async (
  db: Database,
  { id, timeZone, drivingRules }: Company,
  day = dayAt(Date.now(), timeZone),
): Promise<Pick<DayPlan, 'day' | 'timeZone' | 'settings' | 'startTime' | 'drivingBreak'>> => {
  const settings = await loadPlanSettings(db, id);
  const startTime = earliestStartTime({ day, timeZone }, settings.startTime, Date.now());
  return { day, timeZone, settings, startTime, drivingBreak: drivingBreakOf(drivingRules) };
};

export const changePlanSettings = async (
  tx: Transaction,
  changes: Partial<PlanSettings>,
): Promise<void> => {
  const { db, companyId } = tx;
  if (changes.depot) refuseDoubtfulPin(changes.depot, await loadCompany(db, companyId));
  await lockPlan(tx);
  const { depot, ...hours } = { ...(await loadPlanSettings(db, companyId)), ...changes };
  const columns = { ...hours, depotLat: depot?.lat ?? null, depotLng: depot?.lng ?? null };
  await db
    .insertInto('planSettings')
    .values({ companyId, ...columns })
    .onConflict(stored => stored.column('companyId').doUpdateSet(columns))
    .execute();
};
