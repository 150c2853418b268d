import type { NewJourneyEvent } from '@haulnote/contract/journey/journey.schema';
import type { Receipt } from '@haulnote/contract/trips/record.schema';
import { settleArrival, type DriverWork } from '../../shared/records/arrival.service';
import { holdStartedTrip } from '../../shared/records/held-trip.service';
import type { Answer } from '../../shared/records/write-once.service';
import { checkDrivingTime } from './driving-watch.service';

/** The form enforces the time limits. Here an odd time is flagged, since the clock may be at fault. */
export const recordJourneyEvent = async (
  work: DriverWork,
  event: NewJourneyEvent,
): Promise<Answer<Receipt>> => {
  const trip = await holdStartedTrip(work, event.tripId);
  const flag = trip.lateFlag;
  await work.db
    .insertInto('journeyEvents')
    .values({ ...event, companyId: work.companyId, driverId: work.actor.id, flag })
    .execute();
  const change = { driverId: work.actor.id, tripId: trip.id, since: event.at };
  await checkDrivingTime(work, change, 'last_event');
  return settleArrival(work, {
    id: event.id,
    subject: 'journey_event',
    trip,
    at: event.at,
    flag,
    place: event,
  });
};
