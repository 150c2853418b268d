import { extended } from '@haulnote/contract/core/extended.util';
import { metresBetween } from '@haulnote/contract/core/place.util';
import { isFarFromPin } from '@haulnote/contract/deliveries/note.rule';
import type { NewNote } from '@haulnote/contract/deliveries/note.schema';
import type { Receipt } from '@haulnote/contract/trips/record.schema';
import { isResolved } from '@haulnote/contract/trips/trip.rule';
import { sql, type Expression } from 'kysely';
import { sideBySide } from '../../core/database/batches';
import type { Answer } from '../../shared/write-once.service';
import { timesOfNote } from '../arrivals';
import {
  acknowledgeRecord,
  flagRecord,
  type DriverRecord,
  type DriverTransaction,
} from '../driver-records';
import { checkDrivingTimeSoon } from '../journey';
import { refreshInvoiceResults, resolveSignedStop, type RevisionRow } from '../stops';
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
  const { trip, delivery, revisions } = stop;
  const seen = findSeenRevision(revisions, note);
  const { revision, missedEdit } = seen;
  const [occurrenceOf, times] = await sideBySide(
    checkNewNote(tx, note, seen, trip.createdAt),
    timesOfNote(tx, trip.id, note, revision),
  );
  const labelOf = (code: string | null): string | null => occurrenceOf(code)?.label ?? null;

  // An attempt whose photos were slow may arrive after the delivery that followed it.
  const isSecond = outcome !== 'attempted' && isResolved(delivery);
  const flag = stop.lateFlag ?? (isSecond ? 'duplicate_note' : null);
  const distanceMetres = metresBetween(note, revision);

  const insertNote = db.insertInto('deliveryNotes').values(
    extended(fields, times, {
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
        invoices.map(invoice =>
          extended(invoice, { occurrenceLabel: labelOf(invoice.occurrenceCode) }),
        ),
      ),
      occurrenceLabel: labelOf(note.occurrenceCode),
      acceptanceStatus: note.acceptancePhone ? 'pending' : 'none',
      acceptanceMessage: note.acceptancePhone && flag ? 'withheld' : null,
    }),
  );
  const attached = attachments.map((file, position) => ({
    ...file,
    companyId,
    noteId: id,
    position,
  }));
  const watchDriving = (): Promise<void> =>
    checkDrivingTimeSoon(tx, {
      driverId: tx.actor.id,
      tripId: trip.id,
      since: trip.startedAt ?? note.createdAt,
    });
  // An edit may have moved goods to another trip, whose lock everyone takes before the driver's watch.
  const mayLockOtherTrips = revision !== revisions[0];
  await sideBySide(
    insertNote.execute(),
    attached.length > 0 && db.insertInto('attachments').values(attached).execute(),
    !flag && outcome !== 'attempted'
      ? resolveSignedStop(tx, { noteId: id, outcome, signed: revision, newest: revisions[0] })
      : missedEdit && refreshInvoiceResults(tx, deliveryId),
    !mayLockOtherTrips && watchDriving(),
  );
  if (mayLockOtherTrips) await watchDriving();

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
  return acknowledgeRecord(tx, record);
};
