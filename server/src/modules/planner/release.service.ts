import type { TripToRelease } from '@haulnote/contract/planner/planner.route';
import type { TripName } from '@haulnote/contract/planner/planner.schema';
import { ApiError } from '../../core/http/api-error';
import type { Transaction } from '../../core/transaction';
import { refuseOverfullTrips } from '../../shared/trip-size.service';
import { lockStops, planTrip } from '../planning';
import { placeStops } from '../stops';
import { loadDayPlan } from './day-plan.query';
import {
  deleteDrafts,
  lockWaitingStops,
  planChanged,
  refuseRepeatedVehicle,
} from './drafts.service';
import { lockPlan } from './lock-plan.service';
import { renewWindows } from './renew-windows.service';

interface Release {
  day: string;
  trips: TripToRelease[];
}

const idsOf = (stops: readonly { id: string }[]): string[] => stops.map(({ id }) => id);

/** Nothing goes out but what the operator saw: these stops, in this order, with these goods. */
const lockAsSeen = async (tx: Transaction, { day, trips }: Release): Promise<void> => {
  const seen = trips.flatMap(trip => trip.stops);
  // A stop may still be on its cancelled trip, whose lock comes first.
  await lockStops(tx, idsOf(seen));
  const waiting = await lockWaitingStops(tx, seen);
  const { vehicles } = await loadDayPlan(tx.db, tx.companyId, day);
  const orderOf = new Map(vehicles.map(({ id, draft }) => [id, idsOf(draft.stops).join()]));
  if (trips.some(({ vehicleId, stops }) => orderOf.get(vehicleId) !== idsOf(stops).join()))
    throw planChanged();
  if (seen.some(({ id, revision }) => waiting.get(id)?.revision !== revision)) throw planChanged();
  if (seen.some(({ id }) => waiting.get(id)?.hasLateNote)) throw new ApiError('late_note_unseen');
};

/** Gives each trip without a code the day's next free one, as in 270108-01. */
const withCodes = async (
  { db, companyId }: Transaction,
  { day, trips }: Release,
): Promise<TripToRelease[]> => {
  const prefix = `${day.slice(2).replaceAll('-', '')}-`;
  const typed = trips.map(({ code }) => code);
  const stored = await db
    .selectFrom('trips')
    .select('code')
    .where('companyId', '=', companyId)
    .where(eb => eb('code', 'like', `${prefix}%`).or('code', 'in', typed))
    .execute();
  const taken = new Set(stored.map(({ code }) => code));
  for (const { code, vehicleId } of trips) {
    if (code && taken.has(code))
      throw new ApiError('code_taken', { fields: { [`trips.${vehicleId}.code`]: 'taken' } });
    taken.add(code);
  }

  let number = 0;
  const nextCode = (): string => {
    const code = prefix + String(++number).padStart(2, '0');
    return taken.has(code) ? nextCode() : code;
  };
  return trips.map(trip => ({ ...trip, code: trip.code || nextCode() }));
};

export const release = async (tx: Transaction, asked: Release): Promise<{ trips: TripName[] }> => {
  refuseRepeatedVehicle(asked.trips);
  await lockPlan(tx);
  await lockAsSeen(tx, asked);
  await deleteDrafts(tx, asked.day, asked.trips);
  await renewWindows(tx, asked.day, idsOf(asked.trips.flatMap(({ stops }) => stops)));

  const trips: TripName[] = [];
  const placements = [];
  for (const { stops, ...details } of await withCodes(tx, asked)) {
    const { id: tripId } = await planTrip(tx, { ...details, deliveries: [] });
    trips.push({ id: tripId, code: details.code });
    placements.push(...stops.map(({ id }, index) => ({ id, tripId, sequence: index + 1 })));
  }
  await placeStops(tx, placements);
  await refuseOverfullTrips(tx, idsOf(trips));
  return { trips };
};
