import { findMobileNumber } from '@haulnote/contract/deliveries/phone.rule';
import { translator } from '@haulnote/presentation/text/translate';
import { sql } from 'kysely';
import { NOW } from '../../core/database/database';
import { queueJob } from '../../core/jobs';
import type { Job, Services } from '../../core/module';
import { loadCompany } from '../company';
import { gatewayOf, inOneSegment, IS_UNCLAIMED, isWorthRetrying } from '../messaging';
import { createLink } from './link.service';
import { findTrackedStop } from './tracked-stop.query';
import { trackingStageOf } from './tracking-stage.rule';
import { trackingText } from './tracking.locales';

/** `needless`: the stop was resolved, left its trip or lost its number while the message waited. */
type Sending = 'sent' | 'failed' | 'needless';

interface Claim {
  id: string;
  companyId: string;
  deliveryId: string;
}

const SHOWN_REVISION = sql<number>`(select shown_revision from deliveries where id = delivery_id)`;

const sendLink = async (
  { db, environment }: Services,
  { id, companyId, deliveryId }: Claim,
): Promise<Sending> => {
  const [{ name, country, language }, stop] = await Promise.all([
    loadCompany(db, companyId),
    findTrackedStop(db, companyId, deliveryId),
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

export const sendTrackingLinkJob: Job<{ id: string }> = {
  name: 'send_tracking_link',
  maxAttempts: 3,
  usesGateway: true,
  // A driver waits at the door for an acceptance message, so those go first.
  priority: 1,
  run: async (services, { id }, { isLastAttempt }) => {
    const whileWaiting = services.db
      .updateTable('trackingMessages')
      .where(eb => eb.and({ id, state: 'waiting' }));
    const claim = await whileWaiting
      // The message goes to the receiver that the stop has by now.
      .set({ claimedAt: NOW, revisionNumber: SHOWN_REVISION })
      .where(IS_UNCLAIMED)
      .where('sendBy', '>=', NOW)
      .returning(['id', 'companyId', 'deliveryId'])
      .executeTakeFirst();
    if (!claim) return;

    const state = await sendLink(services, claim).catch(async (error): Promise<Sending> => {
      if (!isLastAttempt && isWorthRetrying(error)) {
        await whileWaiting.set({ claimedAt: null }).execute();
        throw error;
      }
      services.log.warn({ err: error, deliveryId: claim.deliveryId }, 'tracking message not sent');
      return 'failed';
    });
    await whileWaiting.set({ state }).execute();
  },
};

/** Gives up overdue messages, and queues again any whose process was killed. */
export const rescueTrackingLinksJob: Job = {
  name: 'rescue_tracking_links',
  cron: '* * * * *',
  run: async ({ db }) => {
    const isStranded = sql<boolean>`state = 'waiting' and ${IS_UNCLAIMED}`;
    await db
      .updateTable('trackingMessages')
      .set({ state: 'failed' })
      .where(isStranded)
      .where('sendBy', '<', NOW)
      .execute();
    const stranded = await db
      .selectFrom('trackingMessages')
      .select('id')
      .where(isStranded)
      .execute();
    for (const { id } of stranded) await queueJob(db, sendTrackingLinkJob, { id }, id);
  },
};
