import { needsVisit } from '@haulnote/contract/deliveries/delivery.rule';
import { findMobileNumber } from '@haulnote/contract/deliveries/phone.rule';
import { sql } from 'kysely';
import { isAnyOf } from '../../core/database/database';
import { queueJob } from '../../core/jobs';
import type { Job } from '../../core/module';
import { transact, type CompanyTransaction } from '../../core/transaction';
import { loadCompany } from '../company';
import { loadDeliveries } from '../stops';
import { sendTrackingLinkJob } from './send-link.job';

// Later than this, "on its way" is stale news, and the queue behind a hanging gateway must drain.
const SEND_BY = sql<string>`now() + interval '30 minutes'`;

export const announceStartJob: Job<{ companyId: string; tripId: string }> = {
  name: 'announce_trip_start',
  maxAttempts: 5,
  run: (services, { companyId, tripId }) =>
    transact(services, { companyId }, async ({ db }) => {
      const { country } = await loadCompany(db, companyId);
      const stops = await loadDeliveries(db, companyId, isAnyOf('trip_id', [tripId]));
      const reachable = stops.filter(
        stop => needsVisit(stop) && findMobileNumber(stop.customer.phone, country),
      );
      if (reachable.length === 0) return;
      const added = await db
        .insertInto('trackingMessages')
        .values(reachable.map(({ id }) => ({ deliveryId: id, companyId, sendBy: SEND_BY })))
        .onConflict(earlier => earlier.doNothing())
        .returning('deliveryId')
        .execute();
      for (const message of added)
        await queueJob(db, sendTrackingLinkJob, message, message.deliveryId);
    }),
};

/** Has the receivers of a trip that has just started sent their links, if the company wants that. */
export const announceStart = async (
  { db, companyId }: CompanyTransaction,
  tripId: string,
): Promise<void> => {
  const { sendsTrackingLinks } = await loadCompany(db, companyId);
  if (sendsTrackingLinks) await queueJob(db, announceStartJob, { companyId, tripId });
};
