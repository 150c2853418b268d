import { extended } from '@haulnote/contract/core/extended.util';
import type { Delivery } from '@haulnote/contract/deliveries/delivery.schema';
import { changesOfTrip } from '@haulnote/contract/trips/trip-changes.rule';
import type {
  RecordList,
  StopChange,
  TripChanges,
  TripMarks,
} from '@haulnote/contract/trips/trip-changes.schema';
import type { Trip } from '@haulnote/contract/trips/trip.schema';
import type { Actor } from '../../core/access/actors';
import type { Database } from '../../core/database/database';
import type { EventType } from '../../core/events/event-types';
import { loadUndelivered } from '../closing';
import { isOfferedTo, loadTrip, stopsNamedBy, type TripEvent } from '../trips';
import { loadDriverView } from './driver-trips.query';
import { driverViewOfTrip } from './driver-view.rule';
import { loadNotices } from './notices.query';
import { loadTripOutline } from './trip-outline.query';

const NOTE_TYPES: EventType[] = [
  'note.recorded',
  'note.added_to',
  'note.acceptance_changed',
  'note.arrival_inferred',
];

const isAboutNotes = ({ type }: TripEvent): boolean => NOTE_TYPES.includes(type);

const isTap = ({ type }: TripEvent): boolean => type === 'trip.stop_tapped';

// A note that missed an edit makes its stop show the older revision.
const contentOf = (stop: Delivery, isRewritten: boolean): Pick<StopChange, 'visit' | 'whole'> => {
  const { status, editedAt, receivingHours, notes } = stop;
  return isRewritten || notes.some(({ missedEdit, revision }) => missedEdit || revision)
    ? { whole: stop }
    : { visit: { status, editedAt, receivingHours, notes } };
};

/** A part of the driver's trip: some of its stops, and of its records those of `lists`, or else all. */
interface Reading {
  trip: Trip;
  lists?: RecordList[];
}

/**
 * Most of a day is notes and taps, after which the trip's other records need not be read.
 * Null after a note that missed an edit, which can leave a rest and changes what is to come back.
 */
const readAfterVisits = async (
  db: Database,
  driver: Actor,
  tripId: string,
  { stopIds, hasTaps, marks }: { stopIds: string[]; hasTaps: boolean; marks: TripMarks },
): Promise<Reading | null> => {
  const trip = await loadTrip(db, driver.companyId, tripId, {
    onlyIf: isOfferedTo(driver.id),
    stopIds,
    recordTables: hasTaps ? ['stop_taps'] : [],
  });
  if (trip.deliveries.some(({ notes }) => notes.some(note => note.missedEdit))) return null;

  // A visit can only take from these two, so they are read only for a phone that holds some.
  const notices = marks.noticeCount === '0' ? [] : await loadNotices(db, tripId, stopIds);
  const undelivered = marks.undelivered ? await loadUndelivered(db, tripId) : [];
  return {
    trip: driverViewOfTrip(extended(trip, { notices, undelivered }), driver.id),
    lists: hasTaps ? ['undelivered', 'stopTaps'] : ['undelivered'],
  };
};

/** What turns the driver's copy of a trip into the present one. Null when it must be fetched whole. */
export const loadTripChanges = async (
  db: Database,
  driver: Actor,
  tripId: string,
  marks: TripMarks,
): Promise<TripChanges | null> => {
  const { status, events, stops, ...newMarks } = await loadTripOutline(db, driver, tripId, marks);
  if (!events) return null;

  const named = stopsNamedBy(events);
  const ofContent = events.filter(({ isRenumbering }) => !isRenumbering);
  const rewritten = stopsNamedBy(ofContent.filter(event => !isAboutNotes(event)));
  const onTrip = new Set(stops.map(({ id }) => id));
  const stopIds = [...stopsNamedBy(ofContent)].filter(id => onTrip.has(id));
  const leftStopIds = [...named].filter(id => !onTrip.has(id));

  const isOnlyVisits =
    status === 'in_progress' &&
    leftStopIds.length === 0 &&
    events.every(event => isAboutNotes(event) || isTap(event));
  const hasTaps = events.some(isTap);
  const afterVisits =
    isOnlyVisits && (await readAfterVisits(db, driver, tripId, { stopIds, hasTaps, marks }));
  const { trip, lists }: Reading = afterVisits || {
    trip: await loadDriverView(db, driver, tripId, stopIds),
  };

  const contents = new Map(
    trip.deliveries.map(stop => [stop.id, contentOf(stop, rewritten.has(stop.id))]),
  );
  const changed = stops.flatMap(({ hasNewReceiver, ...outline }, at) =>
    hasNewReceiver || named.has(outline.id) ? { at, ...outline, ...contents.get(outline.id) } : [],
  );
  return changesOfTrip(
    extended(trip, newMarks),
    marks,
    { outlines: stops, stops: changed, leftStopIds },
    lists,
  );
};
