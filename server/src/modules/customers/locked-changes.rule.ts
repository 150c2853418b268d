import type { Edit } from '@haulnote/contract/core/edit.rule';
import { notFound } from '../../core/http/api-error';
import { changesOf } from '../../shared/edit-changes.rule';

interface RowChange<Row, Fields> {
  before: Row;
  after: Row;
  changes: Partial<Fields>;
}

/** What each edit changes in its locked row, by the row's id. Edits that change nothing are left out. */
export const changesToRows = <Fields extends object, Row extends Fields & { id: string }>(
  rows: readonly Row[],
  edits: ReadonlyMap<string, Edit<Fields>>,
): Map<string, RowChange<Row, Fields>> => {
  if (rows.length < edits.size) throw notFound();
  return new Map(
    rows.flatMap(before => {
      const changes = changesOf<Fields>(before, edits.get(before.id) as Edit<Fields>);
      return changes ? [[before.id, { before, changes, after: { ...before, ...changes } }]] : [];
    }),
  );
};
