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

/** Most of a day is notes and taps, after which the trip's other records need not be read. */
const loadAfterVisits = async (
  db: Database,
  driver: Actor,
  tripId: string,
  { stopIds, hasTaps, hasNotices }: { stopIds: string[]; hasTaps: boolean; hasNotices: boolean },
): Promise<Trip> => {
  const trip = await loadTrip(db, driver.companyId, tripId, {
    onlyIf: isOfferedTo(driver.id),
    stopIds,
    recordTables: hasTaps ? ['stop_taps'] : [],
  });
  const notices = hasNotices ? await loadNotices(db, trip, stopIds) : [];
  return driverViewOfTrip({ ...trip, notices }, driver.id);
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
  const hasNotices = marks.noticeCount !== '0';
  const trip = isOnlyVisits
    ? await loadAfterVisits(db, driver, tripId, { stopIds, hasTaps, hasNotices })
    : await loadDriverView(db, driver, tripId, stopIds);
  const listsAfterVisits: RecordList[] = hasTaps ? ['stopTaps'] : [];

  const contents = new Map(
    trip.deliveries.map(stop => [stop.id, contentOf(stop, rewritten.has(stop.id))]),
  );
  const changed = stops.flatMap(({ hasNewReceiver, ...outline }, at) =>
    hasNewReceiver || named.has(outline.id) ? { at, ...outline, ...contents.get(outline.id) } : [],
  );
  return changesOfTrip(
    { ...trip, ...newMarks },
    marks,
    { outlines: stops, stops: changed, leftStopIds },
    isOnlyVisits ? listsAfterVisits : undefined,
  );
};
