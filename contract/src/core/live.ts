/** What changed. A Tower screen names the topics that it shows, and reloads when one arrives. */
export type Topic =
  | 'trips'
  | `trip:${string}`
  | 'returned-stops'
  | 'drafts'
  | 'deviations'
  | 'expenses'
  | 'conversations'
  | `conversation:${string}`
  | 'accounts'
  | 'sync-reports'
  | 'vehicles'
  | 'customers'
  | 'shippers'
  | 'occurrence-types'
  | 'company'
  | 'company-keys'
  | 'map-regions'
  | 'tasks'
  | `task:${string}`
  | 'audit';

export const isOfOneRecord = (topic: Topic): boolean => topic.includes(':');

export const MOST_WATCHED_TOPICS = 50;

export const LIVE_EVENTS = {
  /** To the Tower, with a list of topics. */
  changed: 'changed',
  /** From the Tower: the topics of the records in view, which it hears first when much is changing. */
  watch: 'watch',
  /** To a driver: one of their trips changed. */
  tripChanged: 'trip:changed',
  /** To a driver: their profile, the company's settings or its occurrence types changed. */
  profileChanged: 'profile:changed',
} as const;
