import type { OfficeEntry } from '@haulnote/contract/corrections/correction.schema';
import { isAnyOf } from '../../core/database/database';
import type { Transaction } from '../../core/transaction';

export const officeEntryOf = async (
  { db, actor }: Transaction,
  reason: string,
): Promise<OfficeEntry> => {
  const { name } = await db
    .selectFrom('accounts')
    .select('name')
    .where('id', '=', actor.id)
    .executeTakeFirstOrThrow();
  return { authorName: name, reason };
};

/** Lets a driver's phone show the pictures that the office put on their note. */
export const shareWithDriver = async (
  { db }: Transaction,
  storageKeys: readonly string[],
  driverId: string,
): Promise<void> => {
  await db
    .updateTable('media')
    .set({ sharedWith: driverId })
    .where(isAnyOf('id', storageKeys))
    .where('sharedWith', 'is', null)
    .execute();
};
