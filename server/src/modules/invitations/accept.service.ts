import type { Driver, Tokens } from '@haulnote/contract/auth/auth.schema';
import type {
  InvitationAnswer,
  InvitationClaim,
  Invitee,
} from '@haulnote/contract/invitations/own-invitation.route';
import type { Actor } from '../../core/access/actors';
import { digest, hashPassword } from '../../core/access/secrets';
import { invalid } from '../../core/http/api-error';
import type { Services } from '../../core/module';
import { transact } from '../../core/transaction';
import { endSessions, limitGuesses, loadDriver, openDriverSession, rememberDevice } from '../auth';
import { loadCompany } from '../company';
import { findInvitation, type FoundInvitation } from './invitation.query';
import { usableOrRefuse } from './usable.rule';

const openInvitation = async (
  { db, pool }: Services,
  address: string,
  { code, phoneKey }: InvitationClaim,
): Promise<FoundInvitation> =>
  usableOrRefuse(await limitGuesses(pool, address, () => findInvitation(db, code)), phoneKey);

export const describeInvitee = async (
  services: Services,
  address: string,
  claim: InvitationClaim,
): Promise<Invitee> => {
  const { companyId, name, email } = await openInvitation(services, address, claim);
  return { carrier: (await loadCompany(services.db, companyId)).name, name, email };
};

export const accept = async (
  services: Services,
  address: string,
  { password, deviceKey, ...claim }: InvitationAnswer,
): Promise<Tokens & { driver: Driver }> => {
  const { driverId: id, companyId, name, email } = await openInvitation(services, address, claim);
  if (email && !password) throw invalid({ password: 'required' });
  const passwordHash = password ? await hashPassword(password) : null;
  const driver: Actor = { id, companyId, name, role: 'driver', sessionId: '' };
  await rememberDevice(services.pool, { accountId: id, deviceKey });

  return transact(services, driver, async tx => {
    // This locks the account, so what is read next is not about to be accepted, replaced or voided.
    await tx.db.updateTable('accounts').set({ passwordHash }).where('id', '=', id).execute();
    const invitation = usableOrRefuse(await findInvitation(tx.db, claim.code), claim.phoneKey);

    // A repeat ends no session: it may be the first request, arriving after the second was answered.
    if (!invitation.phoneKeyHash) {
      await tx.db
        .updateTable('invitations')
        .set({ phoneKeyHash: digest(claim.phoneKey) })
        .where('driverId', '=', id)
        .execute();
      await endSessions(tx, id);
      tx.record({ type: 'driver.invitation_accepted', subjectId: id, subjectLabel: name });
    }
    return { ...(await openDriverSession(tx.db, driver)), driver: await loadDriver(tx.db, id) };
  });
};
