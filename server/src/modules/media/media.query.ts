import { isAnyOf } from '../../core/database/database';
import { refuseProblems } from '../../core/http/api-error';
import type { Transaction } from '../../core/transaction';

/** Refuses a record that points at media which its author did not upload. Takes field → storage key. */
export const checkOwnMedia = async (
  { db, actor }: Transaction,
  keys: Record<string, string | null>,
): Promise<void> => {
  const named = Object.entries(keys).filter(
    (entry): entry is [string, string] => entry[1] !== null,
  );
  if (named.length === 0) return;
  const own = await db
    .selectFrom('media')
    .select('id')
    .where(
      isAnyOf(
        'id',
        named.map(([, key]) => key),
      ),
    )
    .where('uploaderId', '=', actor.id)
    .execute();
  refuseProblems(
    Object.fromEntries(
      named
        .filter(([, key]) => !own.some(({ id }) => id === key))
        .map(([field]) => [field, 'unknown']),
    ),
  );
};
