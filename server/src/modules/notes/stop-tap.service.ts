import type { NewStopTap } from '@haulnote/contract/arrivals/arrival.schema';
import type { Receipt } from '@haulnote/contract/trips/record.schema';
import type { Answer } from '../../shared/write-once.service';
import { answerOf, type DriverTransaction } from '../driver-records';
import { checkDrivingTimeSoon } from '../journey';
import { lockDriverStop } from './lock-driver-stop.service';

/** A tap moves no goods, so one that comes too late is kept with its flag and raises no deviation. */
export const recordStopTap = async (
  tx: DriverTransaction,
  tap: NewStopTap,
): Promise<Answer<Receipt>> => {
  const { id, tripId, deliveryId, type, at } = tap;
  const driverId = tx.actor.id;
  const { trip, lateFlag: flag } = await lockDriverStop(tx, deliveryId, tripId);
  await tx.db
    .insertInto('stopTaps')
    .values({ ...tap, companyId: tx.companyId, driverId, flag })
    .execute();

  if (type !== 'next')
    await checkDrivingTimeSoon(tx, { driverId, tripId, since: trip.startedAt ?? at });
  tx.record({ type: 'trip.stop_tapped', subjectId: id, tripId, after: { type, flag } });
  return answerOf({ id, flag });
};
