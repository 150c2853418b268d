import type { NewStopTap } from '@haulnote/contract/arrivals/arrival.schema';
import type { Receipt } from '@haulnote/contract/trips/record.schema';
import { sideBySide } from '../../core/database/batches';
import { skewSecondsOf } from '../../shared/clock-skew.rule';
import type { Answer } from '../../shared/write-once.service';
import { answerOf, type DriverTransaction } from '../driver-records';
import { checkDrivingTimeSoon } from '../journey';
import { lockDriverStop } from './lock-driver-stop.service';

/** Without this, a phone whose clock is hours behind would seem to have waited for as long. */
const byServerClock = (at: string, { phoneTime }: DriverTransaction): string => {
  const now = Date.now();
  const corrected = Date.parse(at) - 1000 * skewSecondsOf(phoneTime, now);
  return new Date(Math.max(0, Math.min(now, corrected))).toISOString();
};

/** A tap moves no goods, so one that comes too late is kept with its flag and raises no deviation. */
export const recordStopTap = async (
  tx: DriverTransaction,
  tap: NewStopTap,
): Promise<Answer<Receipt>> => {
  const { id, tripId, deliveryId, type, at } = tap;
  const driverId = tx.actor.id;
  const { trip, lateFlag: flag } = await lockDriverStop(tx, deliveryId, tripId);
  await sideBySide(
    tx.db
      .insertInto('stopTaps')
      .values({ ...tap, companyId: tx.companyId, driverId, flag, serverAt: byServerClock(at, tx) })
      .execute(),
    type !== 'next' && checkDrivingTimeSoon(tx, { driverId, tripId, since: trip.startedAt ?? at }),
  );
  tx.record({ type: 'trip.stop_tapped', subjectId: id, tripId, after: { type, flag } });
  return answerOf({ id, flag });
};
