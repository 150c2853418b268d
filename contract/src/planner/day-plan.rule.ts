import { groupBy } from '../core/group-by.util';
import type { DayPlan, DayPlanParts } from './planner.schema';

/** Gives each vehicle its draft and trips. Until a draft says otherwise, it goes with its usual driver, if it has just one. */
export const dayPlanOf = ({ fleet, drafts, trips, ...plan }: DayPlanParts): DayPlan => {
  const draftOf = new Map(drafts.map(stored => [stored.vehicleId, stored]));
  const tripsOf = groupBy(trips, trip => trip.vehicleId);
  const rowsOf = groupBy(fleet.ids.keys(), row => fleet.ids[row] as string);
  const vehicles = [...rowsOf].map(([id, rows]) => {
    const valueIn = <Value>(column: Value[]): Value => column[rows[0] as number] as Value;
    const ofOnlyDriver = (column: (string | null)[]): string | null =>
      rows.length === 1 ? valueIn(column) : null;
    const driverId = ofOnlyDriver(fleet.driverIds);
    const stored = draftOf.get(id);
    return {
      id,
      plate: valueIn(fleet.plates),
      model: valueIn(fleet.models),
      capacityKg: valueIn(fleet.capacitiesKg),
      hasDrivers: valueIn(fleet.driverIds) !== null,
      driverName: stored ? stored.driverName : ofOnlyDriver(fleet.driverNames),
      draft: stored?.draft ?? { driverId, startTime: null, isLocked: false, stops: [] },
      trips: (tripsOf.get(id) ?? []).map(trip => ({ id: trip.id, code: trip.code })),
    };
  });
  return { ...plan, vehicles };
};
