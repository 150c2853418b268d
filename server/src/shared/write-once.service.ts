import { extended } from '@haulnote/contract/core/extended.util';
import type { ErrorCode } from '@haulnote/contract/core/error-catalogue';
import { LIVE_EVENTS, type Topic } from '@haulnote/contract/core/live';
import type { Actor } from '../core/access/actors';
import { sideBySide } from '../core/database/batches';
import { ApiError } from '../core/http/api-error';
import { ROOMS } from '../core/live/rooms';
import type { Services } from '../core/module';
import { transact, type Transaction } from '../core/transaction';
import { fingerprintOf, isRetryOf, type ClientWrite } from './write-fingerprint.rule';

/** A refusal here is answered after the commit, unlike a thrown one, which rolls back. */
export type Answer<Reply> = { reply: Reply } | { refusal: { code: ErrorCode; message?: string } };

export const idReused = (): ApiError => new ApiError('id_reused');

const loadFirstAnswer = async <Reply>(
  { preparedDb }: Services,
  actor: Actor,
  sent: ClientWrite,
): Promise<Answer<Reply>> => {
  const first = await preparedDb
    .selectFrom('clientWrites')
    .selectAll()
    .where('id', '=', sent.id)
    .executeTakeFirstOrThrow();
  if (first.accountId !== actor.id || !isRetryOf(sent, first)) throw idReused();
  return first.answer as Answer<Reply>;
};

/** The first try may have committed without learning so, and then told nobody. */
const announceAgain = (
  { live }: Services,
  { companyId }: Actor,
  { targetId, body }: ClientWrite,
): void => {
  const { tripId = targetId } = body as { tripId?: string };
  const topics: Topic[] = ['trips', 'returned-stops', 'deviations', 'expenses', 'conversations'];
  if (tripId) topics.push(`trip:${tripId}`);
  if (targetId) topics.push(`conversation:${targetId}`);
  live.emit(ROOMS.tower(companyId), LIVE_EVENTS.changed, topics);
};

/**
 * Runs a client's write once. A repeat gets the first answer, whatever has become of the trip
 * since; a racing repeat waits on the primary key until the first has committed.
 * `likelyAnswer` is stored with the id, which saves a statement when it proves right.
 */
export const writeOnce = async <Reply>(
  services: Services,
  actor: Actor,
  sent: ClientWrite,
  write: (tx: Transaction) => Promise<Answer<Reply>>,
  likelyAnswer?: Answer<Reply>,
): Promise<Reply> => {
  const { id } = sent;
  const claim = extended(fingerprintOf(sent), {
    id,
    answer: JSON.stringify(likelyAnswer),
    companyId: actor.companyId,
    accountId: actor.id,
  });
  const db = actor.role === 'driver' ? services.pipeline : services.db;

  const writeFirst = async (tx: Transaction): Promise<Answer<Reply>> => {
    // A repeat's claim fails, and with it the statements that were sent behind it.
    const claiming = tx.db.insertInto('clientWrites').values(claim).execute();
    const [, fresh] = await sideBySide(claiming, write(tx)).catch(async error => {
      await claiming;
      throw error;
    });
    const answer = JSON.stringify(fresh);
    if (answer !== claim.answer)
      await tx.db.updateTable('clientWrites').set({ answer }).where('id', '=', id).execute();
    return fresh;
  };

  const answer = await transact({ db, live: services.live }, actor, writeFirst).catch(error => {
    if (error?.constraint !== 'client_writes_pkey') throw error;
    announceAgain(services, actor, sent);
    return loadFirstAnswer<Reply>(services, actor, sent);
  });

  if ('refusal' in answer) throw new ApiError(answer.refusal.code, answer.refusal);
  return answer.reply;
};
