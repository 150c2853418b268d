import { fitJourneyTime, wholeMinutes } from '@haulnote/contract/journey/journey.rule';
import type { Correction } from '@haulnote/contract/journey/journey.schema';
import type { NewCorrection } from '@haulnote/contract/journey/logbook.route';
import { periodsOf } from '@haulnote/contract/journey/logbook.rule';
import type { Logbook, LogbookEvent } from '@haulnote/contract/journey/logbook.schema';
import { ApiError, invalid, onViolation } from '../../core/http/api-error';
import type { Transaction } from '../../core/transaction';
import { refreshProfiles } from '../company';
import { lockTrip, wasOfferedTo } from '../trips';
import { checkDrivingTime } from './driving-watch.service';
import { loadDriverName } from './driver-name.query';
import { loadLogbooksAround } from './logbook.query';

// Loading may come before the tap on Start trip. Anything earlier than this is a mistyped date.
const EARLIEST_BEFORE_START_MS = 24 * 3_600_000;

/** Locks a trip that is, or once was, the driver's, and gives the earliest time for an event on it. */
const lockDriversTrip = async (
  tx: Transaction,
  tripId: string,
  driverId: string,
): Promise<number> => {
  await lockTrip(tx, tripId);
  const trip = await tx.db
    .selectFrom('trips')
    .select(['startedAt', 'plannedStart'])
    .where('id', '=', tripId)
    .where(eb => eb.or([eb('driverId', '=', driverId), wasOfferedTo(driverId)]))
    .executeTakeFirstOrThrow(() => invalid({ tripId: 'unknown' }));
  return Date.parse(trip.startedAt ?? trip.plannedStart) - EARLIEST_BEFORE_START_MS;
};

const findOriginal = (
  { events }: Logbook,
  { replacesId, isRemoval }: NewCorrection,
): LogbookEvent | undefined => {
  if (!replacesId && !isRemoval) return undefined;
  const original = events.find(({ id, correction }) => id === replacesId && !correction?.isRemoval);
  if (!original) throw invalid({ replacesId: 'unknown' });
  if (events.some(({ correction }) => correction?.replacesId === replacesId))
    throw new ApiError('edit_conflict');
  return original;
};

const checkedTime = (typed: string, earliest: number, logbook: Logbook): string => {
  const [at, now] = [Date.parse(typed), Date.now()];
  if (wholeMinutes(at) > wholeMinutes(now)) throw invalid({ at: 'in_future' });
  if (at < earliest) throw invalid({ at: 'long_before_trip' });
  return fitJourneyTime(at, earliest, now, periodsOf(logbook, now));
};

const isSameMinute = (a: string, b: string): boolean =>
  wholeMinutes(Date.parse(a)) === wholeMinutes(Date.parse(b));

/** Writes the office's event beside the driver's, and judges the driver's hours again. */
export const recordCorrection = async (
  tx: Transaction,
  driverId: string,
  wanted: NewCorrection,
): Promise<void> => {
  const { db, companyId, actor } = tx;
  const { id, tripId, reason, replacesId, isRemoval } = wanted;
  const driverName = await loadDriverName(db, companyId, driverId);
  const earliest = await lockDriversTrip(tx, tripId, driverId);
  const logbook = (await loadLogbooksAround(db, [{ driverId, tripId }]))(driverId);
  const original = findOriginal(logbook, wanted);
  const type = original && isRemoval ? original.type : wanted.type;
  const at =
    original && (isRemoval || isSameMinute(original.at, wanted.at))
      ? original.at
      : checkedTime(wanted.at, earliest, logbook);

  const correction: Correction = { authorName: actor.name, reason, replacesId, isRemoval };
  await db
    .insertInto('journeyEvents')
    .values({
      id,
      companyId,
      tripId,
      driverId,
      type,
      at,
      correction: JSON.stringify(correction),
      stands: !isRemoval,
    })
    .execute()
    .catch(onViolation({ journey_events_pkey: () => new ApiError('id_reused') }));
  if (original)
    await db
      .updateTable('journeyEvents')
      .set({ stands: false })
      .where('id', '=', original.id)
      .execute();

  const since = original && original.at < at ? original.at : at;
  await checkDrivingTime(tx, { driverId, tripId, since }, 'now');
  const change = isRemoval ? 'removed' : 'corrected';
  // The audit trail drops what did not change, and would then not say which event was moved.
  const formerType = isRemoval || original?.type !== type ? original?.type : undefined;
  tx.record({
    type: `journey_event.${original ? change : 'created'}`,
    subjectId: id,
    subjectLabel: driverName,
    tripId,
    before: { journeyType: formerType, journeyTime: original?.at },
    after: { journeyType: isRemoval ? null : type, journeyTime: isRemoval ? null : at },
    reason,
  });
  // The trip may have left the phone, which then would see no change in it.
  refreshProfiles(tx, [driverId]);
};
