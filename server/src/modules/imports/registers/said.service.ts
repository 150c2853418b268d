import { isDeepStrictEqual } from 'node:util';
import { sql, type AliasedRawBuilder } from 'kysely';
import { inBatches } from '../../../core/database/batches';
import { insertMany } from '../../../core/database/insert-many';
import type { Transaction } from '../../../core/transaction';
import type { Plan, Values } from './register.interface';
import { valuesOf } from './values.rule';

export const saidOf = (
  table: 'accounts' | 'vehicles' | 'customers' | 'sites',
): AliasedRawBuilder<Values | null, 'said'> =>
  sql<Values | null>`(select said from sheet_entries where subject_id = ${sql.ref(`${table}.id`)})`.as(
    'said',
  );

export const rememberSaid = (
  { db, companyId }: Transaction,
  plans: readonly Plan[],
): Promise<void> =>
  inBatches(
    plans.flatMap(({ id, known, said }) =>
      id && !isDeepStrictEqual(valuesOf(said), known?.said ?? {})
        ? { subjectId: id, companyId, said }
        : [],
    ),
    batch =>
      insertMany(db, 'sheetEntries', batch)
        .onConflict(earlier =>
          earlier.column('subjectId').doUpdateSet({ said: sql`excluded.said` }),
        )
        .execute(),
  );
