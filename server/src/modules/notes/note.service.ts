import { metresBetween } from '@haulnote/contract/core/place.util';
import { isFarFromPin } from '@haulnote/contract/deliveries/note.rule';
import type { NewNote } from '@haulnote/contract/deliveries/note.schema';
import type { Receipt } from '@haulnote/contract/trips/record.schema';
import { isResolved } from '@haulnote/contract/trips/trip.rule';
import { sql, type Expression } from 'kysely';
import type { Answer } from '../../shared/write-once.service';
import { timesOfNote } from '../arrivals';
import {
  acknowledgeRecord,
  flagRecord,
  type DriverRecord,
  type DriverTransaction,
} from '../driver-records';
import { checkDrivingTimeSoon } from '../journey';
import {
  loadRevisions,
  refreshInvoiceResults,
  resolveSignedStop,
  type RevisionRow,
} from '../stops';
import type { LockedTrip } from '../trips';
import { lockDriverStop } from './lock-driver-stop.service';
import { checkNewNote } from './note-check.service';
import { findSeenRevision } from './seen-revision.rule';

/** Kept with the note, so that a later change to the company, a driver or a vehicle rewrites no proof. */
export const namesAt = (
  { trip }: { trip: LockedTrip },
  { name, taxId }: RevisionRow,
  driverId: string,
): Expression<string> => sql`(
  select jsonb_build_object('customer', ${name}::text, 'taxId', ${taxId}::text, 'driver', accounts.name,
    'trip', ${trip.code}::text, 'plate', plate, 'carrier', companies.name, 'timeZone', time_zone)
  from accounts join companies on companies.id = accounts.company_id, vehicles
  where accounts.id = ${driverId} and vehicles.id = ${trip.vehicleId}
)`;

export const recordNote = async (
  tx: DriverTransaction,
  note: NewNote,
): Promise<Answer<Receipt>> => {
  const { db, companyId } = tx;
  const { attachments, items, invoices = [], seenEditedAt, ...fields } = note;
  const { id, outcome, deliveryId } = note;
  const stop = await lockDriverStop(tx, deliveryId, note.tripId);
  const { trip, delivery } = stop;
  const revisions = (await loadRevisions(db, [deliveryId]))(deliveryId);
  const seen = findSeenRevision(revisions, note);
  const { revision, missedEdit } = seen;
  const occurrenceOf = await checkNewNote(tx, note, seen, trip.createdAt);
  const labelOf = (code: string | null): string | null => occurrenceOf(code)?.label ?? null;

  // An attempt whose photos were slow may arrive after the delivery that followed it.
  const isSecond = outcome !== 'attempted' && isResolved(delivery);
  const flag = stop.lateFlag ?? (isSecond ? 'duplicate_note' : null);
  const distanceMetres = metresBetween(note, revision);

  await db
    .insertInto('deliveryNotes')
    .values({
      ...fields,
      ...(await timesOfNote(tx, trip.id, note, revision)),
      companyId,
      flag,
      distanceMetres,
      missedEdit,
      revisionNumber: revision.number,
      isRevisionLost: seen.isLost,
      names: namesAt(stop, revision, tx.actor.id),
      tripId: trip.id,
      driverId: tx.actor.id,
      items: JSON.stringify(outcome === 'partial' ? items : []),
      invoices: JSON.stringify(
        invoices.map(invoice => ({ ...invoice, occurrenceLabel: labelOf(invoice.occurrenceCode) })),
      ),
      occurrenceLabel: labelOf(note.occurrenceCode),
      acceptanceStatus: note.acceptancePhone ? 'pending' : 'none',
      acceptanceMessage: note.acceptancePhone && flag ? 'withheld' : null,
    })
    .execute();
  if (attachments.length > 0) {
    await db
      .insertInto('attachments')
      .values(
        attachments.map((attachment, position) => ({
          ...attachment,
          companyId,
          noteId: id,
          position,
        })),
      )
      .execute();
  }
  if (!flag && outcome !== 'attempted')
    await resolveSignedStop(tx, { noteId: id, outcome, signed: revision, newest: revisions[0] });
  else if (missedEdit) await refreshInvoiceResults(tx, deliveryId);

  const record: DriverRecord = {
    id,
    subject: 'note',
    trip,
    at: note.createdAt,
    flag,
    place: note,
    deliveryId,
  };
  if (isFarFromPin(distanceMetres)) await flagRecord(tx, record, 'far_from_pin', distanceMetres);
  if (missedEdit && outcome !== 'attempted') await flagRecord(tx, record, 'unseen_edit');
  if (!flag && outcome !== 'delivered') await flagRecord(tx, record, outcome);
  await checkDrivingTimeSoon(tx, {
    driverId: tx.actor.id,
    tripId: trip.id,
    since: trip.startedAt ?? note.createdAt,
  });
  return acknowledgeRecord(tx, record);
};
