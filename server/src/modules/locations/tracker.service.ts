import type { TrackerReport, TrackerResult } from '@haulnote/contract/locations/tracker.route';
import { sql } from 'kysely';
import type { Database } from '../../core/database/database';
import type { StorePoints } from './point-store.service';

// Satellites give the time, so a fix further ahead than the server's clock could be off is a faulty one.
const FURTHEST_AHEAD_MS = 5 * 60_000;

type VehicleAtTime = { tripId: string; driverId: string } | { tripId: null };

const findVehicleAt = async (
  db: Database,
  companyId: string,
  trackerId: string,
  at: string,
): Promise<VehicleAtTime | undefined> => {
  const { rows } = await sql<VehicleAtTime>`
    select trip.id as trip_id, trip.driver_id
    from vehicles left join lateral (
      select id, driver_id from trips
      where vehicle_id = vehicles.id and started_at <= ${at}
        and (status = 'in_progress' or least(ended_at, closed_at) >= ${at})
      order by started_at desc limit 1
    ) trip on true
    where company_id = ${companyId} and tracker_id = ${trackerId} and tracker_id <> ''`.execute(db);
  return rows[0];
};

/** Trackers hold positions back while they have no signal, so the fix's own time decides its trip. */
export const recordTrackerPosition = async (
  db: Database,
  storePoints: StorePoints,
  companyId: string,
  { device, position }: TrackerReport,
): Promise<TrackerResult> => {
  const { fixTime: at, latitude: lat, longitude: lng, valid } = position;
  const isAhead = Date.parse(at) > Date.now() + FURTHEST_AHEAD_MS;
  if (!valid || isAhead || (lat === 0 && lng === 0)) return 'no_fix';

  const vehicle = await findVehicleAt(db, companyId, device.uniqueId, at);
  if (!vehicle) return 'unknown_tracker';
  if (vehicle.tripId === null) return 'outside_trip';
  const isStored = await storePoints({ ...vehicle, points: [{ at, lat, lng }], skewSeconds: 0 });
  return isStored ? 'kept' : 'outside_trip';
};
