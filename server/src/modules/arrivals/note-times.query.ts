import {
  arrivalOfNote,
  type Arrival,
  type TimedPoint,
} from '@haulnote/contract/arrivals/arrival.rule';
import { tappedArrivalOf, type TapHistory } from '@haulnote/contract/arrivals/tap.rule';
import { createSiteCalendar, windowFor } from '@haulnote/contract/arrivals/window.rule';
import type { ReceivingPeriod } from '@haulnote/contract/customers/site.schema';
import type { NewNote } from '@haulnote/contract/deliveries/note.schema';
import { sql } from 'kysely';
import { compiledOnce } from '../../core/database/compiled-once';
import type { Database } from '../../core/database/database';
import { asInstant, type RevisionRow } from '../stops';
import { TAP_HISTORY } from '../trips';

interface Reader {
  db: Database;
  /** The note's driver. */
  actor: { id: string };
}

type TimedNote = Pick<
  NewNote,
  'id' | 'deliveryId' | 'createdAt' | 'arrivedAt' | 'arrivalSource' | 'lat' | 'lng'
>;

interface VisitFacts {
  setOutAt: string | null;
  points: TimedPoint[];
  history: TapHistory | null;
  hours: ReceivingPeriod[] | null;
  timeZone: string;
}

// Points are read as the phone dated them, so that a wrong clock cannot stretch the time at the stop.
const loadVisitFacts = compiledOnce<
  'driverId' | 'tripId' | 'siteId' | 'id' | 'savedAt',
  VisitFacts
>((_, { driverId, tripId, siteId, id, savedAt }) => {
  const isTheirs = sql`trip_id = trips.id and driver_id = ${driverId}`;
  return sql`
    select set_out_at, case when driver_id = ${driverId} then ${TAP_HISTORY} end as history,
      to_json(array(
        select json_build_object('at', ${asInstant('phone_at')}, 'lat', lat, 'lng', lng) from location_points
        where ${isTheirs} and phone_at > set_out_at and phone_at <= ${savedAt} order by phone_at
      )) as points,
      (select receiving_hours from sites where id = ${siteId}) as hours,
      (select time_zone from companies where id = trips.company_id)
    from trips, lateral (
      select coalesce(max(created_at), trips.started_at) as set_out_at from delivery_notes
      where ${isTheirs} and created_at <= ${savedAt} and id <> ${id}
    ) previous
    where id = ${tripId}`;
});

/** A note's arrival and deadline, by the taps and positions that the server has. */
export const timesOfNote = async (
  { db, actor }: Reader,
  tripId: string,
  note: TimedNote,
  revision: Pick<RevisionRow, 'siteId' | 'windowTo' | 'lat' | 'lng'>,
): Promise<Partial<Arrival> & { dueAt: string | null }> => {
  const { id, createdAt, deliveryId } = note;
  const visit = { driverId: actor.id, tripId, siteId: revision.siteId, id, savedAt: createdAt };
  const [facts] = (await loadVisitFacts(db, visit)) as [VisitFacts];
  const { history, hours, timeZone } = facts;

  const tap = history && tappedArrivalOf(history);
  const told: TimedNote =
    !note.arrivedAt && tap?.deliveryId === deliveryId
      ? { ...note, arrivedAt: tap.at, arrivalSource: 'tap' }
      : note;
  const arrival = arrivalOfNote(told, { ...facts, pin: revision });

  const siteWindows = hours ? createSiteCalendar(createdAt, timeZone)(hours) : [];
  const siteWindow = windowFor(siteWindows, Date.parse(arrival?.arrivedAt ?? createdAt));
  return {
    arrivedAt: arrival?.arrivedAt,
    arrivalSource: arrival?.arrivalSource,
    dueAt: revision.windowTo ?? siteWindow?.to ?? null,
  };
};
