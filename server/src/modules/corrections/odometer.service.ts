import { mayDriverCorrectStart } from '@haulnote/contract/corrections/correction.rule';
import { TRIP_STEPS, type StartCorrection } from '@haulnote/contract/corrections/correction.schema';
import { checkReadings } from '@haulnote/contract/corrections/office-entry.rule';
import type { OdometerEdit } from '@haulnote/contract/corrections/office-entry.schema';
import type { Receipt } from '@haulnote/contract/trips/record.schema';
import { sql } from 'kysely';
import { ApiError, refuseProblems } from '../../core/http/api-error';
import type { Transaction } from '../../core/transaction';
import type { Answer } from '../../shared/write-once.service';
import { closeMissingReadingDeviation } from '../deviations';
import { acknowledgeRecord, lockDriverTrip, type DriverTransaction } from '../driver-records';
import { addCorrection, loadCorrections, lockTrip } from '../trips';

/** Gives a trip's last reading to its vehicle, unless that has set out again since. */
export const passReadingToVehicle = async (tx: Transaction, tripId: string): Promise<void> => {
  const { rows } = await sql<{ id: string; waitingTripIds: string[] }>`
    update vehicles set last_odometer = coalesce(end_odometer, start_odometer)
    from trips
    where trips.id = ${tripId} and vehicles.id = trips.vehicle_id and not exists (
      select from trips later where later.vehicle_id = trips.vehicle_id and later.started_at > trips.started_at
    )
    returning vehicles.id, array(
      select id from trips waiting where waiting.vehicle_id = vehicles.id and waiting.status = 'available'
    ) as waiting_trip_ids`.execute(tx.db);
  for (const { id, waitingTripIds } of rows)
    tx.record({ type: 'vehicle.odometer_changed', subjectId: id, otherTripIds: waitingTripIds });
};

/** One that cannot take effect is kept and not refused, since the trip's end waits behind it. */
export const recordStartCorrection = async (
  tx: DriverTransaction,
  correction: StartCorrection,
  { id: tripId }: { id: string },
): Promise<Answer<Receipt>> => {
  const { id, odometer, at } = correction;
  const trip = await lockDriverTrip(tx, tripId);
  const { status, lateFlag: flag } = trip;
  if (!flag && status === 'available') throw new ApiError('trip_not_started');
  const corrections = await loadCorrections(tx.db, tripId);
  const takesEffect = !flag && mayDriverCorrectStart({ status, corrections });

  await addCorrection(tx, {
    ...correction,
    tripId,
    step: 'start',
    kind: takesEffect ? 'corrected' : 'kept',
    formerOdometer: takesEffect ? trip.startOdometer : null,
  });
  if (takesEffect) {
    await tx.db
      .updateTable('trips')
      .set({ startOdometer: odometer })
      .where('id', '=', tripId)
      .execute();
    await passReadingToVehicle(tx, tripId);
  }
  return acknowledgeRecord(tx, { id, subject: 'odometer', trip, at, flag, context: { odometer } });
};

/** What the driver read at the end of a trip that finished without a final reading. */
const findKeptEnd = async ({ db }: Transaction, tripId: string): Promise<number | undefined> =>
  (await loadCorrections(db, tripId)).findLast(({ step }) => step === 'end')?.odometer;

/** Replaces the readings that the operator changed, unless someone else has. A repeat changes nothing. */
export const changeReadings = async (
  tx: Transaction,
  tripId: string,
  { from, to, reason }: OdometerEdit,
): Promise<void> => {
  const { code, status, startOdometer, endOdometer } = await lockTrip(tx, tripId);
  if (startOdometer === null) throw new ApiError('trip_not_started');
  const before = { startOdometer, endOdometer };
  const after = { ...before };
  const at = new Date().toISOString();

  for (const step of TRIP_STEPS) {
    const field = `${step}Odometer` as const;
    const [odometer, formerOdometer] = [to[field], before[field]];
    if (odometer === from[field] || odometer === formerOdometer) continue;
    if (odometer === null || (formerOdometer === null && status !== 'finished'))
      return refuseProblems({ [`to.${field}`]: 'invalid' });
    if (formerOdometer !== from[field])
      throw new ApiError('edit_conflict', { fields: { [`to.${field}`]: 'changed_meanwhile' } });
    after[field] = odometer;
    await addCorrection(tx, {
      tripId,
      step,
      kind: 'corrected',
      odometer,
      formerOdometer: formerOdometer ?? (await findKeptEnd(tx, tripId)),
      reason,
      at,
    });
  }
  if (after.startOdometer === startOdometer && after.endOdometer === endOdometer) return;
  refuseProblems(checkReadings(after));

  await tx.db.updateTable('trips').set(after).where('id', '=', tripId).execute();
  await passReadingToVehicle(tx, tripId);
  if (after.endOdometer !== null) await closeMissingReadingDeviation(tx, tripId, reason);
  tx.record({
    type: 'trip.corrected',
    subjectId: tripId,
    subjectLabel: code,
    tripId,
    before,
    after,
    reason,
  });
};
