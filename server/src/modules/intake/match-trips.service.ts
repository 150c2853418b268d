import type { ImportField, StopCounts } from '@haulnote/contract/imports/import.schema';
import { LIMITS } from '@haulnote/contract/core/limits';
import type { Database } from '../../core/database/database';
import { loadKnownPins, type KnownPin } from '../address-book';
import { datedCodeOf, findDestinations } from './find-destinations';
import { createFindings, type Findings } from './findings';
import { loadFleet, type Fleet } from './fleet.query';
import { matchStop } from './match-stops';
import type { Destination, Intake, Match, StopMatch, TripMatch } from './match.interface';
import { createChangeLog } from './merge/change-log';
import { createDrafts } from './merge/drafts';
import { askAboutLeftOut, dropEmptiedStops } from './merge/left-out';
import { mergeHeading, mergeOrder } from './merge/merge-trip';
import { isClosed, isErpAddition, pairStops } from './pair-stops';
import { indexPlan } from './plan-index';
import { loadStoredPlan } from './stored-plan.query';

export const countStops = (stops: readonly StopMatch[]): StopCounts => {
  const counts = { added: 0, updated: 0, kept: 0 };
  for (const { action } of stops) counts[action]++;
  return counts;
};

/** Reports a plate or a driver that is not the company's, and gives whether the driver is one such. */
const checkFleet = (
  { incoming, values }: Destination,
  fleet: Fleet,
  report: Findings['warn'],
): boolean => {
  const { origin, vehiclePlate, driver } = incoming;
  const tell = (problem: string, field: ImportField, value: string): void =>
    report(problem, origin, field, value);
  if (vehiclePlate && !values.vehicleId) tell('unknown_vehicle', 'vehiclePlate', vehiclePlate);
  if (!driver || values.driverId !== undefined) return false;
  tell(fleet.driverIds.has(driver) ? 'ambiguous_driver' : 'unknown_driver', 'driver', driver);
  return true;
};

/** What stands between a trip and its being written. What the file got wrong is an error too. */
const findUnsettled = (
  trip: Destination & Pick<TripMatch, 'isFollower' | 'joiningCount'>,
  size: number,
  fleet: Fleet,
  findings: Findings,
): TripMatch['unsettled'] => {
  const { incoming, code, stored, values, joiningCount } = trip;
  if (stored && trip.isWholeTrip && !isClosed(trip)) checkFleet(trip, fleet, findings.warn);
  if (stored?.status === 'cancelled' && joiningCount === 0)
    findings.warn('trip_stays_cancelled', incoming.origin, 'tripCode', code);
  if (!code || joiningCount === 0) return [];

  if (isClosed(trip) || size > LIMITS.deliveriesPerTrip) {
    const problem = isClosed(trip) ? 'trip_closed' : `too_many_stops:${LIMITS.deliveriesPerTrip}`;
    const isToldByReader = incoming.code && incoming.deliveries.length > LIMITS.deliveriesPerTrip;
    if (!isToldByReader) findings.error(problem, incoming.origin, 'tripCode', code);
    return ['code'];
  }
  if (stored || trip.isFollower) return [];
  const unsettled = (['vehicleId', 'plannedStart'] as const).filter(field => !values[field]);
  return checkFleet(trip, fleet, findings.error) ? [...unsettled, 'driverId'] : unsettled;
};

// It outlives the matching, so it is made out here, where it keeps none of the indexes in memory.
const createPinFinder =
  (pins: Map<string, KnownPin>): Match['knownPinOf'] =>
  stop => {
    const pin = pins.get(stop.key);
    return stop.lat === null || pin?.isConfirmed ? pin : undefined;
  };

/** Holds incoming trips against what the company has, and against what their source said before. It writes nothing. */
export const matchTrips = async (db: Database, intake: Intake): Promise<Match> => {
  const { company, trips, choices } = intake;
  const codes = trips.flatMap(
    trip => choices.trips[trip.key]?.code || [trip.code, datedCodeOf(trip)],
  );
  const plan = await loadStoredPlan(db, company.id, codes, trips);
  const fleet = await loadFleet(db, company.id, trips, Object.values(choices.trips));
  const pins = await loadKnownPins(
    { db, companyId: company.id },
    trips.flatMap(({ deliveries }) => deliveries),
  );
  const knownPinOf = createPinFinder(pins);

  const findings = createFindings();
  const log = createChangeLog(choices.answers);
  const drafts = createDrafts(log, findings);
  const index = indexPlan(plan);
  const destinations = findDestinations(intake, { plan, index, fleet });
  const { byDestination, copyOf, isListed } = pairStops(destinations, index);

  const sizes = new Map<string, number>();
  const matches = destinations.map((destination, place): TripMatch => {
    const { code, stored } = destination;
    const pairings = byDestination[place] ?? [];
    const onlyAdds = pairings.every(pairing => isErpAddition(pairing, copyOf));
    const heading = mergeHeading({ ...destination, onlyAdds }, log, findings);
    const matching = { drafts, destination, copyOf, knownPinOf };
    const stops = pairings.map(pairing => matchStop(matching, pairing));
    const order = onlyAdds ? 'kept' : mergeOrder(destination, stops, log);
    const undecidedStopIds = askAboutLeftOut(destination, pairings, { index, drafts, isListed });

    const joiningCount = stops.filter(stop =>
      stop.stored ? drafts.all.get(stop.stored)?.move === destination : stop.action === 'added',
    ).length;
    const size = (sizes.get(code) ?? stored?.deliveryCount ?? 0) + joiningCount;
    const trip = { ...destination, joiningCount, isFollower: !stored && sizes.has(code) };
    if (code && joiningCount > 0) sizes.set(code, size);
    const unsettled = findUnsettled(trip, size, fleet, findings);
    return { ...trip, ...heading, stops, order, onlyAdds, undecidedStopIds, unsettled };
  });
  dropEmptiedStops({ index, drafts, isListed });

  return {
    trips: matches,
    drafts: [...drafts.all.values()],
    changes: log.changes,
    findings,
    isReady: matches.every(({ unsettled }) => unsettled.length === 0),
    knownPinOf,
  };
};
