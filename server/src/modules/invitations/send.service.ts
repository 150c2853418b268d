import { toMobileNumber } from '@haulnote/contract/deliveries/phone.rule';
import type { SendOutcome } from '@haulnote/contract/invitations/invitation.route';
import { invitationLinkOf } from '@haulnote/contract/invitations/invitation.rule';
import { translator } from '@haulnote/presentation/text/translate';
import type { Actor } from '../../core/access/actors';
import { digest } from '../../core/access/secrets';
import { NOW } from '../../core/database/database';
import type { Services } from '../../core/module';
import { transact, type Transaction } from '../../core/transaction';
import { countTry } from '../auth';
import { loadCompany } from '../company';
import { gatewayOf, inOneSegment } from '../messaging';
import { invitationText } from './invitation.locales';
import { findInvitation, type FoundInvitation } from './invitation.query';
import { usableOrRefuse } from './usable.rule';

export const MESSAGES_PER_DRIVER = 5;

const markSent = async (
  tx: Transaction,
  { codeHash, driverId, name }: FoundInvitation,
): Promise<void> => {
  await tx.db
    .updateTable('invitations')
    .set({ sentAt: NOW })
    .where('codeHash', '=', codeHash)
    .execute();
  tx.record({ type: 'driver.invitation_sent', subjectId: driverId, subjectLabel: name });
};

/** Sends while the operator waits: a job would have to store the code, and could not tell them that it failed. */
export const sendBySms = async (
  services: Services,
  actor: Actor,
  { driverId, code }: { driverId: string; code: string },
): Promise<SendOutcome> => {
  const { db, pool, environment, log } = services;
  const found = await findInvitation(db, code);
  const isTheirs = found?.companyId === actor.companyId && found.driverId === driverId;
  const invitation = usableOrRefuse(isTheirs ? found : undefined);

  const gateway = gatewayOf(environment);
  if (!gateway) return 'no_gateway';
  const { name, country, language } = await loadCompany(db, actor.companyId);
  const phone = toMobileNumber(invitation.mobile, country);
  if (!phone) return 'no_mobile';

  await countTry(pool, `invitation message ${driverId}`, MESSAGES_PER_DRIVER);
  const link = invitationLinkOf(gateway.publicUrl, invitation.code);
  const text = inOneSegment(name, translator(invitationText, language)('message', { link }));
  try {
    await gateway.send({ id: digest(invitation.codeHash + phone), phone, text });
  } catch (error) {
    log.warn({ err: error, driverId }, 'invitation not sent');
    return 'failed';
  }
  await transact(services, actor, tx => markSent(tx, invitation));
  return 'sent';
};
