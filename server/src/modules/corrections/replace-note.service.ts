import { randomUUID } from 'node:crypto';
import { groupBy } from '@haulnote/contract/core/group-by.util';
import { displacedNoteOf } from '@haulnote/contract/corrections/correction.rule';
import { invoicesOfNote, resolvingNoteOf } from '@haulnote/contract/deliveries/delivery.rule';
import type { Delivery } from '@haulnote/contract/deliveries/delivery.schema';
import { receivedInvoices, stubKeyOf } from '@haulnote/contract/deliveries/invoice-result.rule';
import type { Note } from '@haulnote/contract/deliveries/note.schema';
import { isAnyOf } from '../../core/database/database';
import { notFound } from '../../core/http/api-error';
import type { Transaction } from '../../core/transaction';
import { loadStop, lockStops, standNote, stopChanged, type LockedStop } from '../planning';
import { unresolveStop } from '../stops';
import { officeEntryOf } from './office-entry.service';
import { insertStub } from './office-stub.service';

/** Locks a stop with the rests that its notes left, and with the trip of one of those notes. */
const lockWithRests = async (tx: Transaction, id: string, noteId: string): Promise<LockedStop> => {
  const { notes } = await loadStop(tx.db, tx.companyId, id);
  const note = notes.find(each => each.id === noteId);
  if (!note) throw notFound();
  const noteIds = notes.map(each => each.id);
  const rests = await tx.db
    .selectFrom('deliveries')
    .select('id')
    .where(isAnyOf('restOfNoteId', noteIds))
    .execute();
  const locked = await lockStops(tx, [id, ...rests.map(rest => rest.id)], note.tripId);
  return locked.find(stop => stop.id === id) as LockedStop;
};

/** An invoice keeps the office's picture of its stub where the driver took none. */
const carryStubsOver = async (
  tx: Transaction,
  stop: Delivery,
  { from, to, reason }: { from: Note; to: Note; reason: string },
): Promise<void> => {
  const entry = await officeEntryOf(tx, reason);
  const bare = receivedInvoices(invoicesOfNote(stop, to), to).filter(({ stubKey }) => !stubKey);
  for (const [storageKey, invoices] of groupBy(bare, ({ id }) => stubKeyOf(id, from))) {
    const invoiceIds = invoices.map(({ id }) => id);
    if (storageKey)
      await insertStub(tx, { id: randomUUID(), noteId: to.id, storageKey, invoiceIds }, entry);
  }
};

/** Sets the office's note aside for the driver's own, which arrived after it. A repeat changes nothing. */
export const preferDriversNote = async (
  tx: Transaction,
  id: string,
  { noteId, reason }: { noteId: string; reason: string },
): Promise<void> => {
  const locked = await lockWithRests(tx, id, noteId);
  const stop = await loadStop(tx.db, tx.companyId, id);
  const [standing, displaced] = [resolvingNoteOf(stop), displacedNoteOf(stop)];
  if (standing?.id === noteId) return;
  if (!standing || !displaced?.flag || displaced.id !== noteId) throw stopChanged();

  await tx.db
    .updateTable('deliveryNotes')
    .set({ flag: 'reopened' })
    .where('id', '=', standing.id)
    .execute();
  await unresolveStop(tx, id, standing.id);
  await carryStubsOver(tx, stop, { from: standing, to: displaced, reason });
  await standNote(tx, locked, { ...displaced, flag: displaced.flag }, reason);
};
