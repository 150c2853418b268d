import {
  checkEnteredTime,
  checkOfficeNote,
} from '@haulnote/contract/corrections/office-entry.rule';
import type { OfficeNote } from '@haulnote/contract/corrections/office-entry.schema';
import { NewNote } from '@haulnote/contract/deliveries/note.schema';
import { sql } from 'kysely';
import * as v from 'valibot';
import { refuseProblems } from '../../core/http/api-error';
import type { Transaction } from '../../core/transaction';
import { timesOfNote } from '../arrivals';
import { checkOwnMedia } from '../media';
import { byPath, findOccurrences, namesAt } from '../notes';
import {
  bringBack,
  lockStops,
  refuseResolved,
  refuseUnseenLateNotes,
  stopChanged,
  type LockedStop,
} from '../planning';
import { loadRevisions, resolveStop, type RevisionRow } from '../stops';
import { isOfferedTo, lockTrip, wasOfferedTo, type LockedTrip } from '../trips';
import { officeEntryOf, shareWithDriver } from './office-entry.service';

interface Visit {
  trip: LockedTrip;
  driverId: string;
  revision: RevisionRow;
}

/** The last trip that held the stop or, given a driver, the last that they set out on with it. */
const findTripOfVisit = async (
  { db, companyId }: Transaction,
  stopId: string,
  driverId: string | null,
): Promise<string | undefined> => {
  const isTheirs = driverId
    ? sql`(${isOfferedTo(driverId)} or ${wasOfferedTo(driverId)})`
    : sql`true`;
  const { rows } = await sql<{ id: string }>`
    select trips.id from (
      select trip_id, 'infinity' as left_at from deliveries where id = ${stopId}
      union all select trip_id, left_at from former_stops where delivery_id = ${stopId}
    ) placements join trips on trips.id = placements.trip_id
    where company_id = ${companyId} and ${isTheirs}
    order by ${driverId !== null} and trips.status = 'available', left_at desc limit 1`.execute(db);
  return rows[0]?.id;
};

const insertNote = async (
  tx: Transaction,
  note: OfficeNote,
  { trip, driverId, revision }: Visit,
): Promise<void> => {
  const { seenEditedAt, reason, items, invoices, ...fields } = note;
  refuseProblems({
    ...checkOfficeNote(revision.invoices, note),
    ...checkEnteredTime('createdAt', note.createdAt, {
      startedAt: trip.startedAt,
      now: Date.now(),
    }),
  });
  await checkOwnMedia(tx, byPath('invoices', invoices, 'stubKey'));
  const occurrenceOf = await findOccurrences(tx, note, trip.createdAt);
  const labelOf = (code: string | null): string | null => occurrenceOf(code)?.label ?? null;
  const { deliveryId } = revision;
  const { dueAt } = await timesOfNote(
    tx,
    trip.id,
    v.parse(NewNote, { ...note, deliveryId }),
    revision,
  );

  await tx.db
    .insertInto('deliveryNotes')
    .values({
      ...fields,
      companyId: tx.companyId,
      deliveryId,
      dueAt,
      tripId: trip.id,
      driverId,
      revisionNumber: revision.number,
      names: namesAt({ trip }, revision, driverId),
      items: JSON.stringify(note.outcome === 'partial' ? items : []),
      invoices: JSON.stringify(
        invoices.map(invoice => ({ ...invoice, occurrenceLabel: labelOf(invoice.occurrenceCode) })),
      ),
      occurrenceLabel: labelOf(note.occurrenceCode),
      acceptanceStatus: 'none',
      enteredByOffice: JSON.stringify(await officeEntryOf(tx, reason)),
    })
    .execute();
  await shareWithDriver(
    tx,
    invoices.flatMap(({ stubKey }) => stubKey ?? []),
    driverId,
  );
};

/** Resolves a pending stop for its driver. A stop that has left their trip goes back to it. */
export const recordForDriver = async (
  tx: Transaction,
  id: string,
  note: OfficeNote,
): Promise<void> => {
  const tripId = await findTripOfVisit(tx, id, note.driverId);
  const stop = (await lockStops(tx, [id], tripId))[0] as LockedStop;
  refuseResolved(stop);
  await refuseUnseenLateNotes(tx, [{ id, tripId: null }]);
  if (!tripId) return refuseProblems({ driverId: 'never_had_stop' });
  const trip = await lockTrip(tx, tripId);
  const driverId = note.driverId ?? trip.driverId;
  if (!driverId) return refuseProblems({ driverId: 'required' });
  const [revision] = (await loadRevisions(tx.db, [id]))(id);
  if (revision.editedAt !== note.seenEditedAt) throw stopChanged();

  await insertNote(tx, note, { trip, driverId, revision });
  await bringBack(tx, stop, tripId);
  await resolveStop(tx, id, note.id);
  tx.record({
    type: 'stop.entered',
    subjectId: id,
    subjectLabel: stop.customerName,
    tripId,
    stopIds: [id],
    after: { trip: trip.code, receiver: note.receiverName },
    reason: note.reason,
  });
};
