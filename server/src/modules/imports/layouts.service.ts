import type { ImportChoices } from '@haulnote/contract/imports/import.schema';
import { sql } from 'kysely';
import type { Database } from '../../core/database/database';
import { insertMany } from '../../core/database/insert-many';
import type { Transaction } from '../../core/transaction';
import type { CommonReading } from './reader/reader.interface';

type Layouts = ImportChoices['layouts'];

/** The company's remembered layouts, with the operator's present choices laid over them. */
export const loadLayouts = async (
  db: Database,
  companyId: string,
  chosen: Layouts,
): Promise<Layouts> => {
  const remembered = await db
    .selectFrom('importLayouts')
    .selectAll()
    .where('companyId', '=', companyId)
    .execute();
  const layouts = { ...chosen };
  for (const { layoutId, layout } of remembered) {
    const now = chosen[layoutId];
    layouts[layoutId] = { ...layout, ...now, columns: { ...layout.columns, ...now?.columns } };
  }
  return layouts;
};

export const rememberLayouts = async (
  { db, companyId }: Transaction,
  reading: CommonReading,
  layouts: Layouts,
): Promise<void> => {
  const rows = reading.layouts.flatMap(({ id }) =>
    layouts[id] ? { companyId, layoutId: id, layout: layouts[id] } : [],
  );
  if (rows.length === 0) return;
  await insertMany(db, 'importLayouts', rows)
    .onConflict(known =>
      known.columns(['companyId', 'layoutId']).doUpdateSet({ layout: sql`excluded.layout` }),
    )
    .execute();
};
