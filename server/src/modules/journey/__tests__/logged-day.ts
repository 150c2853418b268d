import { randomUUID } from 'node:crypto';
import { linesOf } from '@haulnote/contract/journey/logbook-lines.rule';
import { getOwnLogbook } from '@haulnote/contract/journey/own-logbook.route';
import { correctLogbook } from '@haulnote/contract/journey/logbook.route';
import { sql } from 'kysely';
import { createCarrier } from '../../../../../test/support/carrier';
import { startedAgo } from '../../../../../test/support/driving-day';
import { drivingWatchJob } from '../driving-watch.service';

/** A driver who started a trip so many minutes ago. */
export const onTheRoadFor = async (server, minutes, { stops = 0, ...settings } = {}) => {
  const carrier = await createCarrier(server, settings);
  const breaches = async () =>
    (await carrier.deviations()).filter(({ kind }) => kind.endsWith('_breach'));
  /** Runs the job as it would five minutes on. */
  const watch = async () => {
    await server.services.db
      .updateTable('drivingWatches')
      .set({ checkAt: sql`check_at - interval '5 minutes'` })
      .where('driverId', '=', carrier.driver.id)
      .execute();
    const attempt = { stopping: new AbortController().signal };
    await Promise.all([
      drivingWatchJob.run(server.services, undefined, attempt),
      drivingWatchJob.run(server.services, undefined, attempt),
    ]);
  };
  const day = await startedAgo(carrier, minutes, { stops });
  const correct = async (minute, type, fields = {}) => {
    const event = { id: randomUUID(), tripId: day.trip.id, type, at: day.at(minute) };
    const body = { ...event, reason: 'By the tachograph', ...fields };
    await carrier.admin.call(correctLogbook, { params: carrier.driver, body });
    return body;
  };
  const lines = async () => linesOf(await carrier.driver.call(getOwnLogbook));
  return { ...carrier, ...day, breaches, watch, correct, lines };
};
