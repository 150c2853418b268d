import { randomUUID } from 'node:crypto';
import { lacksLink } from '@haulnote/contract/acceptance/withheld-link.rule';
import { acceptanceStageOf } from '@haulnote/contract/deliveries/note.rule';
import type { MessageState } from '@haulnote/contract/deliveries/note.schema';
import { toMobileNumber } from '@haulnote/contract/deliveries/phone.rule';
import type { Receipt } from '@haulnote/contract/trips/record.schema';
import { sql } from 'kysely';
import { ApiError, notFound } from '../../core/http/api-error';
import { queueJob } from '../../core/jobs';
import type { Transaction } from '../../core/transaction';
import type { Answer } from '../../shared/write-once.service';
import { findTripsWithStop } from '../driver-records';
import { flagAcceptance } from './deviation.service';
import { lockNote, type LockedNote } from './lock-note.service';
import { checkMessageLimits } from './message-limit.service';
import { sendLinkJob } from './send-link.job';

interface AcceptanceRequest {
  id: string;
  noteId: string;
  phone: string;
}

interface Messaging {
  hasGateway: boolean;
}

const firstStateOf = (note: LockedNote, phone: string, { hasGateway }: Messaging): MessageState => {
  if (!note.maySendLink) return 'withheld';
  if (!hasGateway) return 'unavailable';
  // A gateway would take a message to a landline, and nobody would get it.
  return toMobileNumber(phone) ? 'queued' : 'failed';
};

/** Voids the note's earlier link, and queues a new one if it can go out. */
const replaceLink = async (
  tx: Transaction,
  note: LockedNote,
  { id, noteId, phone }: AcceptanceRequest,
  messaging: Messaging,
): Promise<void> => {
  const { db, actor, companyId } = tx;
  await db
    .updateTable('acceptanceRequests')
    .set({ state: 'replaced' })
    .where('noteId', '=', noteId)
    // A prepared statement can use the partial index only if this is no parameter.
    .where('state', '<>', sql.lit('replaced'))
    .execute();
  const acceptanceMessage = firstStateOf(note, phone, messaging);
  if (acceptanceMessage === 'queued') {
    await checkMessageLimits(tx, noteId, phone);
    await db
      .insertInto('acceptanceRequests')
      .values({ id, companyId, noteId, phone, driverId: actor.id, state: 'waiting' })
      .execute();
    await queueJob(db, sendLinkJob, { id }, id);
  } else if (acceptanceMessage !== 'withheld') await flagAcceptance(tx, note, 'failed');
  await note.change({
    acceptancePhone: phone,
    acceptanceStatus: 'pending',
    acceptanceMessage,
    acceptanceExpiresAt: null,
  });
};

export const recordRequest = async (
  tx: Transaction,
  request: AcceptanceRequest,
  messaging: Messaging,
): Promise<Answer<Receipt>> => {
  const note = await lockNote(tx, request.noteId);
  // A driver who took the stop over sees its note, and can send its link again.
  if (note.driverId !== tx.actor.id && (await findTripsWithStop(tx, note.deliveryId)).length === 0)
    throw notFound();
  const reply = { id: request.id, flag: note.flag };
  // A resend that crossed the receiver's answer, or their erasure, has nothing left to do.
  if (note.acceptedAt || note.erasedAt) return { reply };

  await replaceLink(tx, note, request, messaging);
  return note.isCancelled
    ? { refusal: { code: 'trip_cancelled', message: 'The trip was cancelled. No link was sent.' } }
    : { reply };
};

/** The office's request, to the number that the driver took. A repeat sends no second message. */
export const recordOfficeRequest = async (
  tx: Transaction,
  noteId: string,
  messaging: Messaging,
): Promise<void> => {
  const note = await lockNote(tx, noteId);
  if (!note.wasMadeToStand || !note.maySendLink)
    throw new ApiError('stop_changed', {
      message: 'This is not a late note that was made to stand.',
    });
  const phone = note.erasedAt ? null : note.acceptancePhone;
  if (phone && lacksLink(acceptanceStageOf(note, Date.now())))
    await replaceLink(tx, note, { id: randomUUID(), noteId, phone }, messaging);
};
