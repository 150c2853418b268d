import { extended } from '@haulnote/contract/core/extended.util';
import type { ErrorCode } from '@haulnote/contract/core/error-catalogue';
import type { Actor } from '../core/access/actors';
import { ApiError } from '../core/http/api-error';
import type { Services } from '../core/module';
import { transact, type Transaction } from '../core/transaction';
import { fingerprintOf, isRetryOf, type ClientWrite } from './write-fingerprint.rule';

/** A refusal here is answered after the commit, unlike a thrown one, which rolls back. */
export type Answer<Reply> = { reply: Reply } | { refusal: { code: ErrorCode; message?: string } };

export const idReused = (): ApiError => new ApiError('id_reused');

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

  const answer = await transact({ db, live: services.live }, actor, async tx => {
    const { numInsertedOrUpdatedRows: isFirst } = await tx.db
      .insertInto('clientWrites')
      .values(claim)
      .onConflict(existing => existing.doNothing())
      .executeTakeFirstOrThrow();
    if (!isFirst) {
      const first = await tx.db
        .selectFrom('clientWrites')
        .selectAll()
        .where('id', '=', id)
        .executeTakeFirstOrThrow();
      if (first.accountId !== actor.id || !isRetryOf(sent, first)) throw idReused();
      return first.answer as Answer<Reply>;
    }
    const fresh = await write(tx);
    if (JSON.stringify(fresh) === claim.answer) return fresh;
    await tx.db
      .updateTable('clientWrites')
      .set({ answer: JSON.stringify(fresh) })
      .where('id', '=', id)
      .execute();
    return fresh;
  });

  if ('refusal' in answer) throw new ApiError(answer.refusal.code, answer.refusal);
  return answer.reply;
};
