import { sql } from 'kysely';
import { isAnyOf } from '../../core/database/database';
import { queueJob } from '../../core/jobs';
import type { Job } from '../../core/module';
import { transact, type CompanyTransaction } from '../../core/transaction';
import { loadCompany } from '../company';
import { sendTrackingLinkJob } from './send-link.job';
import { loadUnannouncedStops } from './unannounced-stops.query';

// Later than this, "on its way" is stale news, and the queue behind a hanging gateway must drain.
const SEND_BY = sql<string>`now() + interval '30 minutes'`;

export const announceTripJob: Job<{ companyId: string; tripId: string }> = {
  name: 'announce_trip',
  maxAttempts: 5,
  run: (services, { companyId, tripId }) =>
    transact(services, { companyId }, async ({ db }) => {
      await sql`select pg_advisory_xact_lock(hashtextextended(${`announce ${tripId}`}, 0))`.execute(
        db,
      );
      const stops = await loadUnannouncedStops(db, sql`trips.id = ${tripId}`);
      if (stops.length === 0) return;
      const stopIds = stops.map(({ deliveryId }) => deliveryId);
      await db.deleteFrom('trackingMessages').where(isAnyOf('deliveryId', stopIds)).execute();
      const messages = await db
        .insertInto('trackingMessages')
        .values(
          stops.map(({ hasMobile, ...stop }) => ({
            ...stop,
            state: hasMobile ? 'waiting' : 'needless',
            sendBy: SEND_BY,
          })),
        )
        .returning(['id', 'state'])
        .execute();
      for (const { id, state } of messages)
        if (state === 'waiting') await queueJob(db, sendTrackingLinkJob, { id }, id);
    }),
};

/** Has the receivers of a trip that has just started sent their links, if the company wants that. */
export const announceStart = async (
  { db, companyId }: CompanyTransaction,
  tripId: string,
): Promise<void> => {
  const { sendsTrackingLinks } = await loadCompany(db, companyId);
  if (sendsTrackingLinks) await queueJob(db, announceTripJob, { companyId, tripId }, tripId);
};

/** A stop can join a running trip, or get another receiver, in many ways. This catches them all. */
export const announceChangesJob: Job = {
  name: 'announce_changed_stops',
  cron: '* * * * *',
  run: async ({ db }) => {
    const stops = await loadUnannouncedStops(db, sql`true`);
    const companyIds = new Map(stops.map(({ tripId, companyId }) => [tripId, companyId]));
    for (const [tripId, companyId] of companyIds)
      await queueJob(db, announceTripJob, { companyId, tripId }, tripId);
  },
};
