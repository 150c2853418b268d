import type { MessageState } from '@haulnote/contract/deliveries/note.schema';
import type { Receipt } from '@haulnote/contract/trips/record.schema';
import { notFound } from '../../core/http/api-error';
import { queueJob } from '../../core/jobs';
import type { Transaction } from '../../core/transaction';
import type { Answer } from '../../shared/write-once.service';
import { lockNote } from './lock-note.service';
import { checkMessageLimits } from './message-limit.service';
import { sendLinkJob } from './send-link.job';

interface AcceptanceRequest {
  id: string;
  noteId: string;
  phone: string;
}

/** Voids the note's earlier link, and queues a new one if it can go out. */
export const recordRequest = async (
  tx: Transaction,
  { id, noteId, phone }: AcceptanceRequest,
  { hasGateway }: { hasGateway: boolean },
): Promise<Answer<Receipt>> => {
  const { db, actor, companyId } = tx;
  const note = await lockNote(tx, noteId);
  if (note.driverId !== actor.id) throw notFound();
  const reply = { id, flag: note.flag };
  // A resend that crossed the receiver's answer has nothing left to do.
  if (note.acceptedAt) return { reply };

  await db
    .updateTable('acceptanceRequests')
    .set({ state: 'replaced' })
    .where('noteId', '=', noteId)
    .where('state', '<>', 'replaced')
    .execute();
  const ifAllowed: MessageState = hasGateway ? 'queued' : 'unavailable';
  const acceptanceMessage = note.maySendLink ? ifAllowed : 'withheld';
  if (acceptanceMessage === 'queued') {
    await checkMessageLimits(tx, noteId, phone);
    await db
      .insertInto('acceptanceRequests')
      .values({ id, companyId, noteId, phone, driverId: actor.id, state: 'waiting' })
      .execute();
    await queueJob(db, sendLinkJob, { id });
  }
  await note.change({
    acceptancePhone: phone,
    acceptanceStatus: 'pending',
    acceptanceMessage,
    acceptanceExpiresAt: null,
  });
  return note.isTripCancelled
    ? { refusal: { code: 'trip_cancelled', message: 'The trip was cancelled. No link was sent.' } }
    : { reply };
};
