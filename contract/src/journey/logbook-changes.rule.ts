import * as v from 'valibot';
import {
  changesOfList,
  listChanges,
  ListMark,
  markOfList,
  withListChanges,
} from '../core/list-changes.rule';
import { LogbookEvent, LogbookTrip, Visit, type Logbook } from './logbook.schema';

export const LogbookMarks = v.object({ trips: ListMark, events: ListMark, visits: ListMark });
export type LogbookMarks = v.InferOutput<typeof LogbookMarks>;

export const LogbookChanges = v.object({
  trips: listChanges(LogbookTrip),
  events: listChanges(LogbookEvent),
  visits: listChanges(Visit),
});
export type LogbookChanges = v.InferOutput<typeof LogbookChanges>;

export const marksOfLogbook = (held: Logbook | null): LogbookMarks => ({
  trips: markOfList(held?.trips),
  events: markOfList(held?.events),
  visits: markOfList(held?.visits),
});

export const changesOfLogbook = (logbook: Logbook, marks: LogbookMarks): LogbookChanges => ({
  trips: changesOfList(logbook.trips, marks.trips),
  events: changesOfList(logbook.events, marks.events),
  visits: changesOfList(logbook.visits, marks.visits),
});

export const withLogbookChanges = (held: Logbook | null, changes: LogbookChanges): Logbook => ({
  trips: withListChanges(held?.trips, changes.trips),
  events: withListChanges(held?.events, changes.events),
  visits: withListChanges(held?.visits, changes.visits),
});
