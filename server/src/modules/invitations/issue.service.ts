import { toMobileNumber } from '@haulnote/contract/deliveries/phone.rule';
import type { Invitation } from '@haulnote/contract/invitations/invitation.route';
import {
  INVITATION_DAYS,
  invitationLinkOf,
  writeCode,
} from '@haulnote/contract/invitations/invitation.rule';
import { ApiError, notFound } from '../../core/http/api-error';
import type { Transaction } from '../../core/transaction';
import { loadCompany } from '../company';
import { hashCode, newCode } from './code.util';

const LIFETIME_MS = INVITATION_DAYS * 24 * 3600 * 1000;

const lockActiveDrivers = async ({ db, companyId }: Transaction, ids: string[]) => {
  const drivers = await db
    .selectFrom('accounts')
    .select(['id', 'name', 'mobile', 'active'])
    .where(eb => eb.and({ companyId, role: 'driver' }))
    .where('id', 'in', ids)
    .orderBy('sortName')
    .orderBy('id')
    .forShare()
    .execute();
  if (drivers.length < new Set(ids).size) throw notFound();
  if (drivers.some(({ active }) => !active)) throw new ApiError('driver_inactive');
  return drivers;
};

/** Gives the invitations in the order of the drivers' names. */
export const issue = async (
  tx: Transaction,
  driverIds: string[],
  publicUrl: string,
): Promise<Invitation[]> => {
  const { db, companyId } = tx;
  const { country } = await loadCompany(db, companyId);
  const drivers = await lockActiveDrivers(tx, driverIds);
  const invited = drivers.map(driver => ({ ...driver, code: newCode() }));
  const expiresAt = new Date(Date.now() + LIFETIME_MS).toISOString();

  const rows = await Promise.all(
    invited.map(async ({ id, code }) => ({
      driverId: id,
      companyId,
      codeHash: await hashCode(code),
      expiresAt,
    })),
  );
  await db
    .insertInto('invitations')
    .values(rows)
    .onConflict(older =>
      older.column('driverId').doUpdateSet(eb => ({
        codeHash: eb.ref('excluded.codeHash'),
        expiresAt,
        sentAt: null,
        phoneKeyHash: null,
      })),
    )
    .execute();
  for (const { id, name } of invited)
    tx.record({ type: 'driver.invited', subjectId: id, subjectLabel: name });

  return invited.map(({ id, name, mobile, code }) => ({
    driverId: id,
    driverName: name,
    mobile: toMobileNumber(mobile, country),
    code: writeCode(code),
    url: invitationLinkOf(publicUrl, code),
    expiresAt,
  }));
};
