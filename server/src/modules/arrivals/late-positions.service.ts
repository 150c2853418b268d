import { sql } from 'kysely';
import type { Services } from '../../core/module';
import { transact, type CompanyTransaction } from '../../core/transaction';
import { checkDrivingTimeSoon } from '../journey';
import { lockTrip } from '../trips';
import { timesOfNote } from './note-times.query';

interface OvertakingNote {
  id: string;
  companyId: string;
  tripId: string;
}

// A position that took under a minute could move no arrival by more, and leaving those out spares a live fleet.
const NOTES_AHEAD_OF_THEIR_POSITIONS = sql<OvertakingNote>`
  select distinct note.id, point.company_id, point.trip_id
  from location_points point, lateral (
    select id, received_at, arrival_source from delivery_notes
    where trip_id = point.trip_id and driver_id = point.driver_id
      and created_at >= phone_at and entered_by_office is null
    order by created_at limit 1
  ) note
  where point.received_at > now() - interval '5 minutes'
    and point.at < point.received_at - interval '1 minute'
    and note.received_at < point.received_at + interval '5 seconds'
    and arrival_source is distinct from 'tap'`;

const inferAgain = async (
  tx: CompanyTransaction,
  { id, tripId }: OvertakingNote,
): Promise<void> => {
  const { db } = tx;
  const trip = await lockTrip(tx, tripId);
  const note = await db
    .selectFrom('deliveryNotes')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  const { driverId, deliveryId, revisionNumber } = note;
  const revision = await db
    .selectFrom('stopRevisions')
    .select(['siteId', 'windowTo', 'lat', 'lng'])
    .where(eb => eb.and({ deliveryId, number: revisionNumber }))
    .executeTakeFirstOrThrow();
  const times = await timesOfNote({ db, actor: { id: driverId } }, tripId, note, revision);
  const { arrivedAt = null, arrivalSource = null, dueAt } = times;
  if (arrivedAt === note.arrivedAt) return;

  await db
    .updateTable('deliveryNotes')
    .set({ arrivedAt, arrivalSource, dueAt })
    .where('id', '=', id)
    .execute();
  tx.record({
    type: 'note.arrival_inferred',
    subjectId: id,
    tripId,
    stopIds: [deliveryId],
    before: { arrivedAt: note.arrivedAt, arrivalSource: note.arrivalSource },
    after: { arrivedAt, arrivalSource },
  });
  await checkDrivingTimeSoon(tx, { driverId, tripId, since: trip.startedAt ?? note.createdAt });
};

/** Trackers report in batches, and a phone's positions may follow its notes. The order must not decide an arrival. */
export const applyLatePositions = async (services: Services): Promise<void> => {
  const { rows } = await NOTES_AHEAD_OF_THEIR_POSITIONS.execute(services.db);
  for (const note of rows)
    await transact(services, { companyId: note.companyId }, tx => inferAgain(tx, note));
};
