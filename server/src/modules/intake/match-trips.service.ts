import { setImmediate as nextTurn } from 'node:timers/promises';
import type { ImportField, StopCounts } from '@haulnote/contract/imports/import.schema';
import { groupBy } from '@haulnote/contract/core/group-by.util';
import { LIMITS } from '@haulnote/contract/core/limits';
import { inBatches, sideBySide } from '../../core/database/batches';
import type { Database } from '../../core/database/database';
import { filterByConfirmedAddress, loadKnownPins, type KnownPin } from '../address-book';
import { loadErasureFilter, type ErasureFilter } from './erased-orders.service';
import { datedCodeOf, findDestinations } from './find-destinations';
import { createFindings, type Findings } from './findings';
import { loadFleet, type Fleet } from './fleet.query';
import type { IncomingStop } from './intake.interface';
import { matchStop } from './match-stops';
import type {
  Destination,
  Intake,
  Match,
  MatchedStop,
  StopMatch,
  TripMatch,
} from './match.interface';
import { createChangeLog, type ChangeLog } from './merge/change-log';
import { createDrafts } from './merge/drafts';
import { asMatched, finishDraft } from './merge/finish-draft';
import { askAboutLeftOut, dropEmptiedStops } from './merge/left-out';
import { mergeHeading, mergeOrder } from './merge/merge-trip';
import { reportOverfullTrips } from './overfull-trips';
import { isClosed, isErpAddition, pairStops } from './pair-stops';
import { indexBy, indexPlan } from './plan-index';
import { createTextSharer } from './share-texts';
import { splitIntake } from './split-intake';
import type { StoredPlan } from './stored-plan.interface';
import { warnOfUnmovedStops } from './unmoved-stops';
import { findStops, loadStoredPlan, loadStoredTrips } from './stored-plan.query';

// For more stops than this, one pass over the company's sites is quicker than a look-up for each.
const MOST_PIN_LOOKUPS = 500;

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

/** It outlives the matching, so it keeps only the pins that are to be used. */
const loadPinFinder = async (
  db: Database,
  { company, trips }: Intake,
): Promise<Match['knownPinOf']> => {
  const stops = trips.flatMap(({ deliveries }) => deliveries);
  const book = { db, companyId: company.id };
  const used = new Map<IncomingStop, KnownPin>();
  // Only an operator's pin counts before a stop's own.
  for (const [onlyConfirmed, alike] of groupBy(stops, ({ lat }) => lat !== null)) {
    const isMany = onlyConfirmed && alike.length > MOST_PIN_LOOKUPS;
    await inBatches(isMany ? await filterByConfirmedAddress(book, alike) : alike, async batch => {
      const known = await loadKnownPins(book, batch, { keyOf: ({ key }) => key, onlyConfirmed });
      known.forEach((pin, stop) => used.set(stop, pin));
    });
  }
  return stop => used.get(stop);
};

const findParts = async (db: Database, { company, trips, choices }: Intake) => {
  const codes = trips.map(trip => {
    const chosen = choices.trips[trip.key]?.code;
    return chosen ? [chosen] : [trip.code, datedCodeOf(trip)];
  });
  const namedTrips = await loadStoredTrips(db, company.id, codes.flat());
  const tripsCalled = indexBy(namedTrips, ({ code }) => [code]);
  const namedBy = new Map(
    trips.map((trip, place) => [trip, codes[place]?.flatMap(tripsCalled) ?? []]),
  );
  const namedIds = Array.from(namedBy.values(), named => named.map(({ id }) => id));
  const found = await findStops(db, company.id, trips, namedIds);
  return splitIntake(trips, codes, found).map(part => ({
    ...part,
    namedTrips: [...new Set(part.trips.flatMap(trip => namedBy.get(trip) ?? []))],
  }));
};

interface SharedByParts extends Pick<Match, 'findings' | 'knownPinOf'> {
  fleet: Fleet;
  log: ChangeLog;
  withoutErased: ErasureFilter;
}

const matchPart = (
  intake: Intake,
  plan: StoredPlan,
  { fleet, log, findings, knownPinOf, withoutErased }: SharedByParts,
): Pick<Match, 'trips' | 'drafts'> => {
  const drafts = createDrafts(log, findings);
  const index = indexPlan(plan);
  const destinations = findDestinations(intake, { plan, index, fleet });
  const { byDestination, copyOf, isListed } = pairStops(destinations, index);

  const matched = new Map(plan.stops.map(stop => [stop.id, asMatched(stop)]));
  const sizes = new Map<string, number>();
  const matches = destinations.map((destination, place): TripMatch => {
    const { code, stored } = destination;
    const pairings = byDestination[place] ?? [];
    const onlyAdds = pairings.every(pairing => isErpAddition(pairing, copyOf));
    const heading = mergeHeading({ ...destination, onlyAdds }, log, findings);
    warnOfUnmovedStops(destination, pairings, findings);
    const matching = { drafts, destination, copyOf, knownPinOf };
    const stops = pairings.map(pairing => {
      const live = withoutErased(pairing, destination);
      return live ? matchStop(matching, live) : { ...pairing, action: 'kept' as const };
    });
    const order = onlyAdds ? 'kept' : mergeOrder(destination, stops, log);
    const undecidedStopIds = askAboutLeftOut(destination, pairings, { index, drafts, isListed });

    const joiningCount = stops.filter(stop =>
      stop.stored ? drafts.all.get(stop.stored)?.move === destination : stop.action === 'added',
    ).length;
    const size = (sizes.get(code) ?? stored?.deliveryCount ?? 0) + joiningCount;
    const trip = { ...destination, joiningCount, isFollower: !stored && sizes.has(code) };
    if (code && joiningCount > 0) sizes.set(code, size);
    const unsettled = findUnsettled(trip, size, fleet, findings);
    for (const stop of stops as StopMatch[]) stop.stored &&= matched.get(stop.stored.id);
    return { ...trip, ...heading, stops, order, onlyAdds, undecidedStopIds, unsettled };
  });
  dropEmptiedStops({ index, drafts, isListed });
  reportOverfullTrips(matches, { plan, drafts, findings });
  const finished = Array.from(drafts.all.values(), draft =>
    finishDraft(draft, matched.get(draft.stored.id) as MatchedStop),
  );
  createTextSharer()([...matched.values(), ...finished.map(({ edit }) => edit)]);
  return { trips: matches, drafts: finished };
};

/** Holds incoming trips against what the company has, and against what their source said before. It writes nothing. */
export const matchTrips = async (db: Database, intake: Intake): Promise<Match> => {
  const { company, trips, choices } = intake;
  const fleet = await loadFleet(db, company.id, trips, Object.values(choices.trips));
  const [parts, knownPinOf] = await sideBySide(findParts(db, intake), loadPinFinder(db, intake));
  const findings = createFindings();
  const log = createChangeLog(choices.answers);

  const withoutErased = await loadErasureFilter(db, company.id, findings);
  const shared = { fleet, log, findings, knownPinOf, withoutErased };
  const loadNextPart = async () => {
    const part = parts.shift();
    return (
      part && {
        trips: part.trips,
        plan: await loadStoredPlan(db, company.id, part.stopIds, part.namedTrips),
      }
    );
  };

  const matchedParts = [];
  let loaded = await loadNextPart();
  while (loaded) {
    const { trips: ofPart, plan } = loaded;
    // A turn later the next part's query is on its way, so PostgreSQL works meanwhile.
    const matching = nextTurn().then(() => matchPart({ ...intake, trips: ofPart }, plan, shared));
    const [matched, next] = await sideBySide(matching, loadNextPart());
    matchedParts.push(matched);
    loaded = next;
  }
  const matchesOf = groupBy(
    matchedParts.flatMap(part => part.trips),
    ({ incoming }) => incoming,
  );
  const matches = trips.flatMap(trip => matchesOf.get(trip) ?? []);
  return {
    trips: matches,
    drafts: matchedParts.flatMap(({ drafts }) => drafts),
    ...log.finish(),
    findings,
    isReady: matches.every(({ unsettled }) => unsettled.length === 0),
    knownPinOf,
  };
};
