import { groupBy } from '../core/group-by.util';
import type { DayPlan, DayPlanParts, FleetRow } from './planner.schema';

/** Gives each vehicle its draft and trips. Until a draft says otherwise, it goes with its usual driver, if it has just one. */
export const dayPlanOf = ({ fleet, drafts, trips, ...plan }: DayPlanParts): DayPlan => {
  const draftOf = new Map(drafts.map(stored => [stored.vehicleId, stored]));
  const tripsOf = groupBy(trips, trip => trip.vehicleId);
  const vehicles = [...groupBy(fleet, ([id]) => id).values()].map(rows => {
    const [id, plate, model, capacityKg, usualId, usualName] = rows[0] as FleetRow;
    const isShared = rows.length > 1;
    const { draft, driverName } = draftOf.get(id) ?? {
      draft: { driverId: isShared ? null : usualId, startTime: null, isLocked: false, stops: [] },
      driverName: isShared ? null : usualName,
    };
    const hasDrivers = usualId !== null;
    const ownTrips = (tripsOf.get(id) ?? []).map(trip => ({ id: trip.id, code: trip.code }));
    return { id, plate, model, capacityKg, driverName, hasDrivers, draft, trips: ownTrips };
  });
  return { ...plan, vehicles };
};
