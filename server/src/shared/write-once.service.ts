import { extended } from '@haulnote/contract/core/extended.util';
import type { ErrorCode } from '@haulnote/contract/core/error-catalogue';
import type { Actor } from '../core/access/actors';
import { sideBySide } from '../core/database/batches';
import { ApiError } from '../core/http/api-error';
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
    return loadFirstAnswer<Reply>(services, actor, sent);
  });

  if ('refusal' in answer) throw new ApiError(answer.refusal.code, answer.refusal);
  return answer.reply;
};
