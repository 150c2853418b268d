import { metresBetween } from '../core/place.util';
import { isSetByOffice } from '../corrections/correction.rule';
import type { Delivery } from '../deliveries/delivery.schema';
import type { Note } from '../deliveries/note.schema';
import type { Advance, Expense } from '../expenses/expense.schema';
import { MINUTE_MS, wholeMinutes } from '../journey/journey.rule';
import type { JourneyEvent } from '../journey/journey.schema';
import { linesOf, type Length } from '../journey/logbook-lines.rule';
import { logbookTripOf, recordsOnTrip } from '../journey/logbook-parts.rule';
import { SILENCE_MINUTES } from '../locations/location.rule';
import type { TrackPoint } from '../locations/location.schema';
import type { CompanyTrip, FormerStop } from './company-trip.schema';

// Less than this between two records is a parked phone's fix drifting.
const LEAST_LEG_METRES = 200;

export type Moment = { id: string; at: string } & (
  | { kind: 'started' | 'ended'; odometer: number | null; isByOffice: boolean }
  | { kind: 'cancelled' }
  | { kind: 'note'; note: Note; stop: Delivery }
  | ({ kind: 'journey'; event: JourneyEvent } & Length)
  | { kind: 'expense'; expense: Expense }
  | { kind: 'advance'; advance: Advance }
  | { kind: 'departure'; stop: FormerStop }
  | { kind: 'silence'; minutes: number }
);

/** `metres` is the length of the track since the entry before, or 0 if the vehicle stood still. */
export type TimelineEntry = Moment & { metres: number };

const milestonesOf = ({ corrections = [], ...trip }: CompanyTrip): Moment[] =>
  (
    [
      {
        kind: 'started',
        at: trip.startedAt,
        odometer: trip.startOdometer,
        isByOffice: isSetByOffice(corrections, 'start'),
      },
      {
        kind: 'ended',
        at: trip.endedAt,
        odometer: trip.endOdometer,
        isByOffice: isSetByOffice(corrections, 'end'),
      },
      { kind: 'cancelled', at: trip.cancelledAt },
    ] as const
  ).flatMap(({ at, ...milestone }) => (at ? { ...milestone, id: milestone.kind, at } : []));

const eventLengths = (trip: CompanyTrip): Map<string, Length> => {
  const driverIds = new Set(trip.journeyEvents.map(({ driverId }) => driverId));
  const lines = [...driverIds].flatMap(driverId => {
    // A trip does not say when a driver lost it, so their last event is shown with no length.
    const trips = [{ ...logbookTripOf(trip, driverId === trip.driverId), losses: [] }];
    return linesOf({ trips, ...recordsOnTrip(trip, driverId) });
  });
  return new Map(lines.map(line => [line.id, line]));
};

const recordsOf = (trip: CompanyTrip): Moment[] => {
  const lengths = eventLengths(trip);
  return [
    ...trip.deliveries.flatMap(stop =>
      stop.notes
        .filter(note => note.tripId === trip.id)
        .map((note): Moment => ({ kind: 'note', id: note.id, at: note.createdAt, note, stop })),
    ),
    ...trip.journeyEvents.map((event): Moment => ({
      kind: 'journey',
      id: event.id,
      at: event.at,
      event,
      minutes: lengths.get(event.id)?.minutes ?? null,
      restMinutes: lengths.get(event.id)?.restMinutes ?? null,
    })),
    ...trip.expenses.map((expense): Moment => ({
      kind: 'expense',
      id: expense.id,
      at: expense.createdAt,
      expense,
    })),
    ...trip.advances.map((advance): Moment => ({
      kind: 'advance',
      id: advance.id,
      at: advance.createdAt,
      advance,
    })),
    ...trip.formerStops.map((stop): Moment => ({
      kind: 'departure',
      id: stop.id,
      at: stop.leftAt,
      stop,
    })),
  ];
};

/** Everything that happened on a trip, by the time that it happened, with the track in between. */
export const timelineOf = (trip: CompanyTrip, track: readonly TrackPoint[]): TimelineEntry[] => {
  const steps = track.slice(1).map((to, index) => {
    const from = track[index] as TrackPoint;
    return { from, to, ms: Date.parse(to.at) - Date.parse(from.at) };
  });
  const silences = steps
    .filter(({ ms }) => ms > SILENCE_MINUTES * MINUTE_MS)
    .map(({ from: { at }, ms }): Moment => ({
      kind: 'silence',
      id: at,
      at,
      minutes: wholeMinutes(ms),
    }));

  const ahead = steps.reverse();
  const travelUntil = (at: string): number => {
    let metres = 0;
    for (let step = ahead.at(-1); step && step.to.at <= at; step = ahead.at(-1)) {
      metres += metresBetween(step.from, step.to) ?? 0;
      ahead.pop();
    }
    return metres < LEAST_LEG_METRES ? 0 : metres;
  };
  return [...milestonesOf(trip), ...recordsOf(trip), ...silences]
    .sort((a, b) => Date.parse(a.at) - Date.parse(b.at))
    .map(moment => ({ ...moment, metres: travelUntil(moment.at) }));
};
