import type { DriverFields } from '@haulnote/contract/accounts/account.schema';
import type { Edit } from '@haulnote/contract/company/edit.schema';
import { invalid } from '../../core/http/api-error';
import type { Work } from '../../core/work';
import type { AuditValues } from '../../shared/audit.service';
import { loadVehicle } from '../../shared/company.query';
import { changesOf } from '../../shared/company/merge-edit.rule';
import { refreshProfiles } from '../../shared/company/tell-phones.service';
import { addAccount, auditAccount, holdAccount, storeAccount } from './account.service';

const checkVehicle = async ({ db, companyId }: Work, id?: string | null): Promise<void> => {
  if (!id) return;
  await db
    .selectFrom('vehicles')
    .select('id')
    .where(eb => eb.and({ companyId, id, active: true }))
    .executeTakeFirstOrThrow(() => invalid({ defaultVehicleId: 'unknown' }));
};

const describe = async (
  { db, companyId }: Work,
  { name, email, licenceNumber, defaultVehicleId }: DriverFields,
): Promise<AuditValues> => ({
  name,
  email,
  licenceNumber,
  vehicle: defaultVehicleId && (await loadVehicle(db, companyId, defaultVehicleId)).plate,
});

export const addDriver = async (
  work: Work,
  driver: DriverFields & { password: string },
): Promise<{ id: string }> => {
  await checkVehicle(work, driver.defaultVehicleId);
  return addAccount(work, { ...driver, role: 'driver' }, await describe(work, driver));
};

export const editDriver = async (
  work: Work,
  id: string,
  edit: Edit<DriverFields>,
): Promise<void> => {
  const stored = await holdAccount(work, id, ['driver']);
  const changes = changesOf<DriverFields>(stored, edit);
  if (!changes) return;
  await checkVehicle(work, changes.defaultVehicleId);
  await storeAccount(work, stored, changes);
  const edited = { ...stored, ...changes };
  await auditAccount(work, edited, 'updated', {
    before: await describe(work, stored),
    after: await describe(work, edited),
  });
  work.announce('trips');
  refreshProfiles(work, [id]);
};
