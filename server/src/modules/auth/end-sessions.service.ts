import type { CompanyTransaction } from '../../core/transaction';

/** Ends an account's sessions and drops their sockets, on every process. */
export const endSessions = async (
  tx: CompanyTransaction,
  accountId: string,
  exceptSessionId?: string,
): Promise<void> => {
  const ended = await tx.db
    .deleteFrom('sessions')
    .where('companyId', '=', tx.companyId)
    .where('accountId', '=', accountId)
    .where('id', 'is distinct from', exceptSessionId ?? null)
    .returning('id')
    .execute();
  tx.afterCommit(live => live.dropSessions(ended.map(({ id }) => id)));
};
