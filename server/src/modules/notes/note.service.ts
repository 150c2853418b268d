import { metresBetween } from '@haulnote/contract/core/place.util';
import { isFarFromPin } from '@haulnote/contract/deliveries/note.rule';
import type { NewNote } from '@haulnote/contract/deliveries/note.schema';
import type { Receipt } from '@haulnote/contract/trips/record.schema';
import { isResolved } from '@haulnote/contract/trips/trip.rule';
import { sql, type Expression } from 'kysely';
import type { Answer } from '../../shared/write-once.service';
import {
  acknowledgeRecord,
  flagRecord,
  type DriverRecord,
  type DriverTransaction,
} from '../driver-records';
import { setStopStatus } from '../stops';
import { lockDriverStop, type LockedDriverStop } from './lock-driver-stop.service';
import { checkNewNote } from './note-check.service';

/** Kept with the note, so that a later change to a customer, driver or vehicle rewrites no proof. */
const namesAt = (
  { trip, delivery }: LockedDriverStop,
  driverId: string,
): Expression<string> => sql`(
  select jsonb_build_object('customer', customers.name, 'taxId', tax_id, 'driver', accounts.name, 'trip', ${trip.code}::text, 'plate', plate)
  from customers, accounts, vehicles
  where customers.id = ${delivery.customerId} and accounts.id = ${driverId} and vehicles.id = ${trip.vehicleId}
)`;

export const recordNote = async (
  tx: DriverTransaction,
  note: NewNote,
): Promise<Answer<Receipt>> => {
  const { db, companyId } = tx;
  const { attachments, items, seenEditedAt = note.createdAt, ...fields } = note;
  const { id, outcome, deliveryId } = note;
  const stop = await lockDriverStop(tx, deliveryId, note.tripId);
  const { trip, delivery } = stop;
  const occurrence = await checkNewNote(tx, note, stop);

  // An attempt whose photos were slow may arrive after the delivery that followed it.
  const isSecond = outcome !== 'attempted' && isResolved(delivery);
  const flag = stop.lateFlag ?? (isSecond ? 'duplicate_note' : null);
  const distanceMetres = metresBetween(note, delivery);
  const missedEdit = (delivery.editedAt ?? '') > (seenEditedAt ?? '');

  await db
    .insertInto('deliveryNotes')
    .values({
      ...fields,
      companyId,
      flag,
      distanceMetres,
      missedEdit,
      names: namesAt(stop, tx.actor.id),
      tripId: trip.id,
      driverId: tx.actor.id,
      items: JSON.stringify(outcome === 'partial' ? items : []),
      occurrenceLabel: occurrence?.label,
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
  if (!flag && outcome !== 'attempted') {
    await setStopStatus(tx, deliveryId, outcome);
    if (note.receiverName) {
      await db
        .updateTable('customers')
        .set({ lastReceiverName: note.receiverName, lastReceiverDoc: note.receiverDoc })
        .where('id', '=', delivery.customerId)
        .execute();
    }
  }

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
