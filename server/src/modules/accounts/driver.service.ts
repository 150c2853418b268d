import type { DriverFields } from '@haulnote/contract/accounts/account.schema';
import type { Edit } from '@haulnote/contract/core/edit.rule';
import { toMobileNumber } from '@haulnote/contract/deliveries/phone.rule';
import type { EventValues } from '../../core/events/new-event';
import { invalid } from '../../core/http/api-error';
import type { Transaction } from '../../core/transaction';
import { changesOf } from '../../shared/edit-changes.rule';
import { voidSentInvitation } from '../auth';
import { loadCompany, refreshProfiles } from '../company';
import { loadVehicle } from '../vehicles';
import { addAccount, recordAccountEvent, lockAccount, storeAccount } from './account.service';

const checkVehicle = async ({ db, companyId }: Transaction, id?: string | null): Promise<void> => {
  if (!id) return;
  await db
    .selectFrom('vehicles')
    .select('id')
    .where(eb => eb.and({ companyId, id, active: true }))
    .executeTakeFirstOrThrow(() => invalid({ defaultVehicleId: 'unknown' }));
};

const checkMobile = async ({ db, companyId }: Transaction, mobile?: string): Promise<void> => {
  if (mobile && !toMobileNumber(mobile, (await loadCompany(db, companyId)).country))
    throw invalid({ mobile: 'not_a_phone' });
};

const isSameMobile = async (tx: Transaction, one: string, other: string): Promise<boolean> => {
  const { country } = await loadCompany(tx.db, tx.companyId);
  return toMobileNumber(one, country) === toMobileNumber(other, country);
};

const describe = async (
  { db, companyId }: Transaction,
  { name, email, licenceNumber, mobile, defaultVehicleId }: DriverFields,
): Promise<EventValues> => ({
  name,
  email,
  licenceNumber,
  mobile: mobile || null,
  vehicle: defaultVehicleId && (await loadVehicle(db, companyId, defaultVehicleId)).plate,
});

/** With no password, the driver cannot sign in until they accept an invitation. */
export const addDriver = async (
  tx: Transaction,
  driver: DriverFields & { password?: string },
): Promise<{ id: string }> => {
  if (driver.password && !driver.email) throw invalid({ email: 'required' });
  await checkVehicle(tx, driver.defaultVehicleId);
  await checkMobile(tx, driver.mobile);
  return addAccount(tx, { ...driver, role: 'driver' }, await describe(tx, driver));
};

export const editDriver = async (
  tx: Transaction,
  id: string,
  edit: Edit<DriverFields>,
): Promise<void> => {
  const stored = await lockAccount(tx, id, ['driver']);
  const changes = changesOf<DriverFields>(stored, edit);
  if (!changes) return;
  await checkVehicle(tx, changes.defaultVehicleId);
  await checkMobile(tx, changes.mobile);
  await storeAccount(tx, stored, changes);
  if (changes.mobile !== undefined && !(await isSameMobile(tx, stored.mobile, changes.mobile)))
    await voidSentInvitation(tx, id);
  const edited = { ...stored, ...changes };
  recordAccountEvent(tx, edited, 'updated', {
    before: await describe(tx, stored),
    after: await describe(tx, edited),
  });
  refreshProfiles(tx, [id]);
};
