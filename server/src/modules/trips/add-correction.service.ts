import type { Insertable } from 'kysely';
import type { TripCorrectionsTable } from '../../core/database/tables';
import type { Transaction } from '../../core/transaction';

type NewCorrection = Omit<
  Insertable<TripCorrectionsTable>,
  'companyId' | 'authorId' | 'authorName'
>;

/** Adds to the history of a locked trip's start and end. */
export const addCorrection = async (
  { db, actor, companyId }: Transaction,
  correction: NewCorrection,
): Promise<void> => {
  const authorName = db.selectFrom('accounts').select('name').where('id', '=', actor.id);
  await db
    .insertInto('tripCorrections')
    .values({ ...correction, companyId, authorId: actor.id, authorName })
    .execute();
};
