import { plainWords } from '@haulnote/contract/core/plain-words.util';
import { sql } from 'kysely';
import { digest } from '../../core/access/secrets';
import type { Database } from '../../core/database/database';
import type { CompanyTransaction } from '../../core/transaction';

/** A row of a sheet of drivers or sites, by its name and its licence or address. */
export const entryKeyOf = (name: string, detail: string): string =>
  `${plainWords(name)}\n${plainWords(detail).replaceAll(' ', '').replace(/^0+/, '')}`;

/** Only digests are stored. Each key joins several details, so a digest gives none of them away. */
export const rememberErased = async (
  { db, companyId }: CompanyTransaction,
  keys: readonly string[],
): Promise<void> => {
  await sql`insert into erased_rows select ${companyId}, unnest(${keys.map(digest)}::text[])
    on conflict do nothing`.execute(db);
};

/** Null for a company that has erased nobody. */
export const loadErasedTest = async (
  db: Database,
  companyId: string,
): Promise<((key: string) => boolean) | null> => {
  const rows = await db
    .selectFrom('erasedRows')
    .select('digest')
    .where('companyId', '=', companyId)
    .execute();
  const erased = new Set(rows.map(row => row.digest));
  return rows.length > 0 ? key => erased.has(digest(key)) : null;
};
