import type { OfficeEntry } from '@haulnote/contract/corrections/correction.schema';
import type { OfficeStub } from '@haulnote/contract/corrections/office-entry.schema';
import { resolvingNoteOf } from '@haulnote/contract/deliveries/delivery.rule';
import { receivedInvoices } from '@haulnote/contract/deliveries/invoice-result.rule';
import { NOW } from '../../core/database/database';
import { notFound, refuseProblems } from '../../core/http/api-error';
import type { Transaction } from '../../core/transaction';
import { loadOneShipperTest } from '../company';
import { checkOwnMedia } from '../media';
import { loadStop, lockStops, stopChanged } from '../planning';
import { refreshInvoiceResults } from '../stops';
import { officeEntryOf, shareWithDriver } from './office-entry.service';

export const insertStub = async (
  { db, actor, companyId }: Transaction,
  stub: Omit<OfficeStub, 'reason'> & { noteId: string },
  entry: OfficeEntry,
): Promise<void> => {
  await db
    .insertInto('noteAdditions')
    .values({
      ...stub,
      companyId,
      kind: 'stub',
      authorId: actor.id,
      authorName: entry.authorName,
      createdAt: NOW,
      enteredByOffice: JSON.stringify(entry),
    })
    .execute();
};

/** Keeps the picture of a stub beside the note that stands, whatever became of its trip. */
export const attachStub = async (
  tx: Transaction,
  noteId: string,
  { reason, ...stub }: OfficeStub,
): Promise<void> => {
  const { db, companyId } = tx;
  const { deliveryId } = await db
    .selectFrom('deliveryNotes')
    .select('deliveryId')
    .where(eb => eb.and({ companyId, id: noteId }))
    .executeTakeFirstOrThrow(notFound);
  await lockStops(tx, [deliveryId]);
  const stop = await loadStop(db, companyId, deliveryId);
  const note = resolvingNoteOf(stop);
  if (note?.id !== noteId) throw stopChanged();
  const invoices = receivedInvoices(stop.invoices, note).filter(({ id }) =>
    stub.invoiceIds.includes(id),
  );
  if (invoices.length < stub.invoiceIds.length) refuseProblems({ invoiceIds: 'unknown' });
  const areOfOneShipper = await loadOneShipperTest(db, companyId, invoices);
  if (!areOfOneShipper(invoices)) refuseProblems({ invoiceIds: 'several_shippers' });
  await checkOwnMedia(tx, { storageKey: stub.storageKey });

  await insertStub(tx, { ...stub, noteId }, await officeEntryOf(tx, reason));
  await shareWithDriver(tx, [stub.storageKey], note.driverId);
  await refreshInvoiceResults(tx, deliveryId);
  tx.record({
    type: 'stop.stub_attached',
    subjectId: deliveryId,
    subjectLabel: stop.customer.name,
    tripId: note.tripId,
    stopIds: [deliveryId],
    after: { invoices: invoices.map(({ number }) => number).join(', ') },
    reason,
  });
};
