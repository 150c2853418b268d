import type { Company } from '@haulnote/contract/auth/auth.schema';
import { fromWallTime, toWallTime } from '@haulnote/contract/core/company-time.util';
import { LIMITS } from '@haulnote/contract/core/limits';
import type {
  ImportChoices,
  ImportField,
  StopCounts,
  TripChoice,
} from '@haulnote/contract/imports/import.schema';
import type { TripSummary } from '@haulnote/contract/trips/trip.schema';
import type { Database } from '../../core/database/database';
import { loadKnownPins, type KnownPin } from '../address-book';
import { createFindings, type Findings } from './findings';
import { loadFleet, type Fleet } from './fleet.query';
import { dayOf } from './group-rows';
import type { IncomingStop, IncomingTrip } from './intake.interface';
import { createStopMatcher, type StopMatch } from './match-stops';
import { createWindowPlacer } from './stop-window';
import { loadStoredPlan } from './stored-plan.query';

export interface Intake {
  company: Company;
  trips: IncomingTrip[];
  choices: Pick<ImportChoices, 'trips' | 'plannedStart'>;
}

export interface TripMatch {
  incoming: IncomingTrip;
  stored: TripSummary | undefined;
  /** An earlier part of this import creates the trip, and this one was given its code. */
  isFollower: boolean;
  /** How many stops the trip has once these have joined it. */
  size: number;
  /** What the files settle by themselves. */
  given: TripChoice;
  /** The same, with the operator's choices. */
  values: TripChoice;
  unsettled: (keyof TripChoice)[];
  stops: StopMatch[];
}

export interface Match {
  trips: TripMatch[];
  findings: Findings;
  isReady: boolean;
  /** The pin on record, where it is to be used in place of the stop's own. */
  knownPinOf(stop: IncomingStop): KnownPin | undefined;
}

const WALL_TIME_LENGTH = 'YYYY-MM-DDTHH:mm'.length;

export const countStops = (stops: readonly StopMatch[]): StopCounts => {
  const counts = { added: 0, updated: 0, kept: 0 };
  for (const { action } of stops) counts[action]++;
  return counts;
};

export const hasWrites = ({ stops }: Pick<TripMatch, 'stops'>): boolean =>
  stops.some(({ action }) => action !== 'kept');

const givenBy = (incoming: IncomingTrip, fleet: Fleet, timeZone: string): TripChoice => {
  const { code, vehiclePlate, driver, plannedStart: start } = incoming;
  const drivers = fleet.driverIds.get(driver);
  const toInstant = (): string =>
    start.length > WALL_TIME_LENGTH ? new Date(start).toISOString() : fromWallTime(start, timeZone);
  return {
    code,
    vehicleId: fleet.vehicleIds.get(vehiclePlate),
    driverId: drivers?.length === 1 ? drivers[0] : undefined,
    plannedStart: start ? toInstant() : undefined,
  };
};

/** What stands between a trip and its being written. What the file got wrong is an error too. */
const findUnsettled = (
  { incoming, stored, isFollower, size, values, stops }: Omit<TripMatch, 'unsettled'>,
  fleet: Fleet,
  findings: Findings,
): TripMatch['unsettled'] => {
  const { origin, vehiclePlate, driver } = incoming;
  const refuse = (problem: string, field: ImportField, value?: string): void =>
    findings.error(problem, origin, field, value);
  const assignment = ['vehicleId', 'driverId', 'plannedStart'] as const;
  if (
    stored &&
    incoming.code &&
    assignment.some(field => values[field] && values[field] !== stored[field])
  )
    findings.warn('trip_kept', origin, 'tripCode', stored.code);
  if (!hasWrites({ stops })) return [];

  const isClosed = stored?.status === 'finished' || stored?.status === 'cancelled';
  if (stored || isFollower) {
    if (!isClosed && size <= LIMITS.deliveriesPerTrip) return [];
    refuse(
      isClosed ? 'trip_closed' : `too_many_stops:${LIMITS.deliveriesPerTrip}`,
      'tripCode',
      values.code,
    );
    return ['code'];
  }
  const unsettled = (['code', 'vehicleId', 'plannedStart'] as const).filter(
    field => !values[field],
  );
  if (vehiclePlate && !values.vehicleId) refuse('unknown_vehicle', 'vehiclePlate', vehiclePlate);
  if (!driver || values.driverId !== undefined) return unsettled;
  refuse(fleet.driverIds.has(driver) ? 'ambiguous_driver' : 'unknown_driver', 'driver', driver);
  return [...unsettled, 'driverId'];
};

const datedCodeOf = ({ code, plannedStart }: IncomingTrip): string =>
  `${code} ${dayOf(plannedStart)}`;

/** Holds incoming trips against what the company has. It writes nothing. */
export const matchTrips = async (
  db: Database,
  { company, trips, choices }: Intake,
): Promise<Match> => {
  const { id: companyId, timeZone } = company;
  const codes = trips.flatMap(
    trip => choices.trips[trip.key]?.code || [trip.code, datedCodeOf(trip)],
  );
  const plan = await loadStoredPlan(db, companyId, codes, trips);
  const fleet = await loadFleet(db, companyId, trips, Object.values(choices.trips));
  const pins = await loadKnownPins(
    { db, companyId },
    trips.flatMap(({ deliveries }) => deliveries),
  );
  const findings = createFindings();
  const matcher = createStopMatcher(plan, findings);
  const byCode = new Map(plan.trips.map(trip => [trip.code, trip]));

  // Many ERPs give a route the same code every day.
  const takenCodes = new Set<string>();
  const codeOf = (incoming: IncomingTrip, start: string | undefined): string => {
    const namesake = byCode.get(incoming.code);
    const isAnotherDay =
      namesake &&
      start &&
      start !== namesake.plannedStart &&
      dayOf(toWallTime(start, timeZone)) !== dayOf(toWallTime(namesake.plannedStart, timeZone));
    if (takenCodes.has(incoming.code) || (isAnotherDay && !matcher.isRepeat(incoming, namesake)))
      return datedCodeOf(incoming);
    if (incoming.code) takenCodes.add(incoming.code);
    return incoming.code;
  };

  const placeWindows = createWindowPlacer(timeZone);
  const sizes = new Map<string, number>();
  const matches = trips.map((incoming): TripMatch => {
    const given = givenBy(incoming, fleet, timeZone);
    const chosen = fleet.vet(choices.trips[incoming.key]);
    const code = chosen.code || codeOf(incoming, given.plannedStart);
    const stored = byCode.get(code);
    const plannedStart = given.plannedStart ?? choices.plannedStart;
    const values = stored ? { ...given, code } : { ...given, plannedStart, ...chosen, code };
    const start = stored?.plannedStart ?? values.plannedStart;
    if (start) placeWindows(incoming, start);
    const stops = matcher.match(incoming, stored);
    const joining = stops.filter(stop => stop.action !== 'kept' && stop.stored?.tripCode !== code);
    const size = (sizes.get(code) ?? stored?.deliveryCount ?? 0) + joining.length;
    const isFollower = !stored && sizes.has(code);
    if (code && joining.length > 0) sizes.set(code, size);
    const trip = { incoming, stored, isFollower, size, given, values, stops };
    return { ...trip, unsettled: findUnsettled(trip, fleet, findings) };
  });
  return {
    trips: matches,
    findings,
    isReady: matches.every(({ unsettled }) => unsettled.length === 0),
    knownPinOf: stop => {
      const pin = pins.get(stop.key);
      return stop.lat === null || pin?.isConfirmed ? pin : undefined;
    },
  };
};
