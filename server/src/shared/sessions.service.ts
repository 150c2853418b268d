import type { CompanyWork } from '../core/work';

/** Ends an account's sessions and drops their sockets, on every process. */
export const endSessions = async (
  work: CompanyWork,
  accountId: string,
  exceptSessionId?: string,
): Promise<void> => {
  const ended = await work.db
    .deleteFrom('sessions')
    .where('companyId', '=', work.companyId)
    .where('accountId', '=', accountId)
    .where('id', 'is distinct from', exceptSessionId ?? null)
    .returning('id')
    .execute();
  work.afterCommit(live => live.dropSessions(ended.map(({ id }) => id)));
};
