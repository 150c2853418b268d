import type { Problems } from '@haulnote/contract/core/problem';
import type { NewNoteAddition } from '@haulnote/contract/deliveries/note.schema';
import type { Receipt } from '@haulnote/contract/trips/record.schema';
import { notFound, refuseProblems } from '../../core/http/api-error';
import type { Transaction } from '../../core/transaction';
import type { Answer } from '../../shared/write-once.service';
import { lockDriverTrip } from '../driver-records';
import { checkOwnMedia } from '../media';
import { refreshInvoiceResults } from '../stops';

const checkInvoiceIds = (
  { kind, invoiceIds }: NewNoteAddition,
  signed: readonly { id: string }[],
): Problems => {
  if (kind === 'photo') return invoiceIds.length > 0 ? { invoiceIds: 'invalid' } : {};
  if (invoiceIds.length === 0) return { invoiceIds: 'required' };
  const signedIds = new Set(signed.map(({ id }) => id));
  return invoiceIds.every(id => signedIds.has(id)) ? {} : { invoiceIds: 'unknown' };
};

/** Keeps a photo or a stub beside a saved note. It changes no outcome, so it is taken whatever became of the trip. */
export const recordAddition = async (
  tx: Transaction,
  addition: NewNoteAddition,
  { id: noteId }: { id: string },
): Promise<Answer<Receipt>> => {
  const { db, actor, companyId } = tx;
  const { tripId, deliveryId, invoices } = await db
    .selectFrom('deliveryNotes as note')
    .innerJoin('stopRevisions as signed', join =>
      join
        .onRef('signed.deliveryId', '=', 'note.deliveryId')
        .onRef('signed.number', '=', 'note.revisionNumber'),
    )
    .select(['note.tripId', 'note.deliveryId', 'signed.invoices'])
    .where('note.id', '=', noteId)
    .where('note.companyId', '=', companyId)
    .executeTakeFirstOrThrow(notFound);
  await lockDriverTrip(tx, tripId);
  // The stop may be on another trip by now.
  await db
    .selectFrom('deliveries')
    .select('id')
    .where('id', '=', deliveryId)
    .forNoKeyUpdate()
    .execute();
  refuseProblems(checkInvoiceIds(addition, invoices));
  await checkOwnMedia(tx, { storageKey: addition.storageKey });

  const authorName = db.selectFrom('accounts').select('name').where('id', '=', actor.id);
  await db
    .insertInto('noteAdditions')
    .values({ ...addition, companyId, noteId, authorId: actor.id, authorName })
    .execute();
  if (addition.kind === 'stub') await refreshInvoiceResults(tx, deliveryId);
  tx.record({
    type: 'note.added_to',
    subjectId: noteId,
    tripId,
    stopIds: [deliveryId],
    after: { kind: addition.kind },
  });
  return { reply: { id: addition.id, flag: null } };
};
