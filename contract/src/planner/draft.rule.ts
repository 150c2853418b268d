import { movedBefore } from '../core/in-order.util';
import type { DayVehicle, Draft, DraftEdit } from './planner.schema';

type Drafted = Pick<DayVehicle, 'id' | 'draft'>;

export const isSameDraft = (a: Draft, b: Draft): boolean =>
  a.driverId === b.driverId &&
  a.startTime === b.startTime &&
  a.isLocked === b.isLocked &&
  a.stops.length === b.stops.length &&
  a.stops.every(
    ({ id, isLocked }, n) => id === b.stops[n]?.id && isLocked === b.stops[n]?.isLocked,
  );

/** The edits that make this change to each vehicle's draft. One left as it was gives none. */
export const editsOf = <Vehicle extends Drafted>(
  vehicles: readonly Vehicle[],
  changeOf: (vehicle: Vehicle) => Partial<Draft>,
): DraftEdit[] =>
  vehicles
    .map(vehicle => {
      const to = { ...vehicle.draft, ...changeOf(vehicle) };
      const isLocked = to.isLocked && to.stops.length > 0;
      return { vehicleId: vehicle.id, from: vehicle.draft, to: { ...to, isLocked } };
    })
    .filter(({ from, to }) => !isSameDraft(from, to));

/**
 * Puts stops on a vehicle's draft, before the one that is now at `index`, or takes them off every
 * draft. A lock holds a stop to one vehicle, so it does not follow the stop to another.
 */
export const editsToMove = (
  vehicles: readonly Drafted[],
  stopIds: readonly string[],
  { vehicleId, index = Infinity }: { vehicleId: string | null; index?: number },
): DraftEdit[] => {
  const moving = new Set(stopIds);
  return editsOf(vehicles, ({ id: ownId, draft: { stops } }) => {
    if (ownId !== vehicleId) return { stops: stops.filter(({ id }) => !moving.has(id)) };
    const moved = stopIds.map(id => stops.find(stop => stop.id === id) ?? { id, isLocked: false });
    return { stops: movedBefore(stops, moved, index) };
  });
};

export const reversed = (edits: readonly DraftEdit[]): DraftEdit[] =>
  edits.map(({ vehicleId, from, to }) => ({ vehicleId, from: to, to: from }));

/**
 * What is left of edits that were made a while ago, as for a suggestion or an undo. A stop that has
 * been withdrawn since, or a vehicle retired, must not make the server refuse all the rest.
 */
export const stillApplicable = (
  edits: readonly DraftEdit[],
  present: Record<'vehicles' | 'stops', readonly { id: string }[]>,
): DraftEdit[] => {
  const ids = new Set([...present.vehicles, ...present.stops].map(({ id }) => id));
  const whatRemainsOf = (draft: Draft): Draft => {
    const stops = draft.stops.filter(({ id }) => ids.has(id));
    return { ...draft, stops, isLocked: draft.isLocked && stops.length > 0 };
  };
  return edits
    .map(edit => ({ ...edit, from: whatRemainsOf(edit.from), to: whatRemainsOf(edit.to) }))
    .filter(({ vehicleId, from, to }) => ids.has(vehicleId) && !isSameDraft(from, to));
};

export const withEdits = <Vehicle extends Drafted>(
  vehicles: readonly Vehicle[],
  edits: readonly DraftEdit[],
): Vehicle[] => {
  const draftOf = new Map(edits.map(({ vehicleId, to }) => [vehicleId, to]));
  return vehicles.map(vehicle => ({ ...vehicle, draft: draftOf.get(vehicle.id) ?? vehicle.draft }));
};
