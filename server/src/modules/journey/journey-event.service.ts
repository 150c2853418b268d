import type { NewJourneyEvent } from '@haulnote/contract/journey/journey.schema';
import type { Receipt } from '@haulnote/contract/trips/record.schema';
import { sideBySide } from '../../core/database/batches';
import type { Answer } from '../../shared/write-once.service';
import { acknowledgeRecord, lockStartedTrip, type DriverTransaction } from '../driver-records';
import { checkDrivingTime } from './driving-watch.service';

/** The form enforces the time limits. Here an odd time is flagged, since the clock may be at fault. */
export const recordJourneyEvent = async (
  tx: DriverTransaction,
  event: NewJourneyEvent,
): Promise<Answer<Receipt>> => {
  const trip = await lockStartedTrip(tx, event.tripId);
  const flag = trip.lateFlag;
  const driverId = tx.actor.id;
  await sideBySide(
    tx.db
      .insertInto('journeyEvents')
      .values({ ...event, companyId: tx.companyId, driverId, flag })
      .execute(),
    checkDrivingTime(tx, { driverId, tripId: trip.id, since: event.at }, 'last_event'),
  );
  return acknowledgeRecord(tx, {
    id: event.id,
    subject: 'journey_event',
    trip,
    at: event.at,
    flag,
    place: event,
  });
};
