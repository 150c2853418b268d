import { LIVE_EVENTS, type Topic } from '@haulnote/contract/core/live';
import type { Live } from '../live/live';
import { ROOMS } from '../live/rooms';
import type { ChangedTrip } from './append-events';
import { EVENT_TYPES, isAudited } from './event-types';
import type { NewEvent } from './new-event';

const topicsOf = ({ type, subjectId, tripId }: NewEvent): Topic[] => {
  const topics = (EVENT_TYPES[type].topics ?? []).map(topic =>
    typeof topic === 'string' ? topic : topic(subjectId),
  );
  if (tripId) topics.push(`trip:${tripId}`);
  if (isAudited(type)) topics.push('audit');
  return topics;
};

/** Tells the Tower and the drivers' phones of events that have committed. */
export const announceEvents = (
  live: Live,
  companyId: string,
  events: readonly NewEvent[],
  changedTrips: readonly ChangedTrip[],
): void => {
  const topics = new Set(events.flatMap(topicsOf));
  for (const { id } of changedTrips) topics.add('trips').add(`trip:${id}`);
  if (topics.size > 0) live.emit(ROOMS.tower(companyId), LIVE_EVENTS.changed, [...topics]);
  for (const { id, driverIds } of changedTrips)
    live.emit(driverIds.map(ROOMS.account), LIVE_EVENTS.tripChanged, { id });
};
