import type { EventType, OneStopEventType } from './event-types';

/** Values as people would read them: a plate or a name, never an id or a secret. */
export type EventValues = Record<string, string | number | boolean | null | undefined>;

export type EventChanges = Record<string, { from: unknown; to: unknown }>;

export interface EventDetails {
  subjectId: string;
  /** What people call the subject. The audit trail shows and searches it. */
  subjectLabel?: string;
  before?: EventValues;
  after?: EventValues;
  /** In its author's words. */
  reason?: string;
}

interface EventScope {
  /** The trip on which it happened. An event that changes it needs its lock. */
  tripId?: string;
  /** The stops that it changed. Each trip that holds or once held one shows the event too. */
  stopIds?: readonly string[];
  /** Trips that show the event through something other than a stop. */
  otherTripIds?: readonly string[];
}

type StopEventType = OneStopEventType | Extract<EventType, `stops.${string}`>;
type TripEventType = Extract<
  EventType,
  `${'trip' | 'note' | 'expense' | 'advance' | 'deviation'}.${string}` | `${string}.recorded`
>;

/** An event about stops must name them, and one about a trip or its records must name the trip. */
export type NewEvent = EventDetails &
  EventScope &
  (
    | { type: StopEventType; stopIds: readonly string[] }
    | { type: Exclude<EventType, StopEventType> }
  ) &
  ({ type: TripEventType; tripId: string } | { type: Exclude<EventType, TripEventType> });

/** Only the values that differ are kept. The reason is one of them. */
export const changesIn = ({ before = {}, after, reason }: EventDetails): EventChanges =>
  Object.fromEntries(
    Object.entries<EventValues[string]>({ ...after, reason: reason || null })
      .map(([field, to = null]) => [field, { from: before[field] ?? null, to }] as const)
      .filter(([, { from, to }]) => from !== to),
  );
