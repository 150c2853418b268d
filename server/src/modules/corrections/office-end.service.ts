import { checkEnteredTime, checkOfficeEnd } from '@haulnote/contract/corrections/office-entry.rule';
import type { OfficeEnd } from '@haulnote/contract/corrections/office-entry.schema';
import { NOW } from '../../core/database/database';
import { ApiError, refuseProblems } from '../../core/http/api-error';
import type { Transaction } from '../../core/transaction';
import { refuseClosed } from '../planning';
import { returnStops } from '../stops';
import { addCorrection, lockTrip, type LockedTrip } from '../trips';
import { passReadingToVehicle } from './odometer.service';

/** The driver's start wins, even one that arrived while the operator was typing another. */
const startOf = (trip: LockedTrip, entered: OfficeEnd['start']): OfficeEnd['end'] => {
  if (trip.startedAt) return { at: trip.startedAt, odometer: trip.startOdometer ?? 0 };
  if (!entered || !trip.driverId) throw new ApiError('trip_not_started');
  refuseProblems(checkEnteredTime('start.at', entered.at, { startedAt: null, now: Date.now() }));
  return entered;
};

const returnPendingStops = async (tx: Transaction, tripId: string): Promise<void> => {
  const pending = await tx.db
    .selectFrom('deliveries')
    .select('id')
    .where(eb => eb.and({ tripId, status: 'pending' }))
    .execute();
  await returnStops(
    tx,
    tripId,
    pending.map(({ id }) => id),
    'removed',
  );
};

export const endForDriver = async (
  tx: Transaction,
  tripId: string,
  { start: enteredStart, end, reason }: OfficeEnd,
): Promise<void> => {
  const trip = await lockTrip(tx, tripId);
  refuseClosed(trip);
  const start = startOf(trip, enteredStart);
  refuseProblems(checkOfficeEnd(start, end, Date.now()));

  const entry = { tripId, kind: 'entered', reason, at: new Date().toISOString() } as const;
  const row = tx.db.updateTable('trips').where('id', '=', tripId);
  if (!trip.startedAt) {
    await addCorrection(tx, { ...entry, step: 'start', odometer: start.odometer });
    // Before the stops leave, so that their goods are expected back.
    await row
      .set({ startedAt: start.at, startReceivedAt: NOW, startOdometer: start.odometer })
      .execute();
  }
  await addCorrection(tx, { ...entry, step: 'end', odometer: end.odometer });
  await returnPendingStops(tx, tripId);
  await row
    .set({ status: 'finished', endedAt: end.at, closedAt: NOW, endOdometer: end.odometer })
    .execute();
  await passReadingToVehicle(tx, tripId);
  tx.record({
    type: 'trip.ended',
    subjectId: tripId,
    subjectLabel: trip.code,
    tripId,
    before: { startOdometer: trip.startOdometer },
    after: { startOdometer: start.odometer, endOdometer: end.odometer },
    reason,
  });
};
