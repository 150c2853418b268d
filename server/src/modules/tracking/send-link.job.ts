import { findMobileNumber } from '@haulnote/contract/deliveries/phone.rule';
import { translator } from '@haulnote/presentation/text/translate';
import { NOW } from '../../core/database/database';
import type { Job, Services } from '../../core/module';
import { loadCompany } from '../company';
import { gatewayOf, inOneSegment, isWorthRetrying } from '../messaging';
import { createLink } from './link.service';
import { findTrackedStop } from './tracked-stop.query';
import { trackingStageOf } from './tracking-stage.rule';
import { trackingText } from './tracking.locales';

/** `needless`: the stop was resolved, left its trip or lost its number while the message waited. */
type Sending = 'sent' | 'failed' | 'needless';

const sendLink = async (
  { db, environment }: Services,
  companyId: string,
  id: string,
): Promise<Sending> => {
  const [{ name, country, language }, stop] = await Promise.all([
    loadCompany(db, companyId),
    findTrackedStop(db, companyId, id),
  ]);
  const phone = stop && findMobileNumber(stop.customer.phone, country);
  if (!phone || trackingStageOf(stop) !== 'on_the_way') return 'needless';
  const gateway = gatewayOf(environment);
  if (!gateway) return 'failed';

  const { url } = await createLink(db, companyId, stop, gateway.publicUrl);
  const message = translator(trackingText, language)('message', { link: url });
  await gateway.send({ id, phone, text: inOneSegment(name, message) });
  return 'sent';
};

export const sendTrackingLinkJob: Job<{ deliveryId: string }> = {
  name: 'send_tracking_link',
  maxAttempts: 3,
  usesGateway: true,
  // A driver waits at the door for an acceptance message, so those go first.
  priority: 1,
  run: async (services, { deliveryId }, { isLastAttempt }) => {
    const { db, log } = services;
    const message = await db
      .selectFrom('trackingMessages')
      .select(eb => ['companyId', eb('sendBy', '<', NOW).as('isOverdue')])
      .where(eb => eb.and({ deliveryId, state: 'waiting' }))
      .executeTakeFirst();
    if (!message) return;

    const state = message.isOverdue
      ? 'failed'
      : await sendLink(services, message.companyId, deliveryId).catch((error): Sending => {
          if (!isLastAttempt && isWorthRetrying(error)) throw error;
          log.warn({ err: error, deliveryId }, 'tracking message not sent');
          return 'failed';
        });
    if (state === 'needless')
      await db.deleteFrom('trackingMessages').where('deliveryId', '=', deliveryId).execute();
    else
      await db
        .updateTable('trackingMessages')
        .set({ state })
        .where('deliveryId', '=', deliveryId)
        .execute();
  },
};
