import { sql, type RawBuilder } from 'kysely';
import type { Transaction } from '../../../core/transaction';
import type { Detail } from '../people/details.query';
import { anyOf, standingAlone, WHOLE_TEXT } from '../people/pattern.rule';
import type { Scope } from '../people/scope.query';

/** What every step of one erasure works with. */
export interface Erasure {
  tx: Transaction;
  scope: Scope;
  details: Detail[];
  /** What stands in each erased detail's place. */
  marker: RawBuilder<string>;
}

export const runAll = async (
  { tx }: Erasure,
  ...statements: RawBuilder<unknown>[]
): Promise<void> => {
  for (const statement of statements) await statement.execute(tx.db);
};

/** An assignment that puts the marker in a column, unless it is blank. */
export const mark = ({ marker }: Erasure, column: string): RawBuilder<unknown> =>
  sql`${sql.ref(column)} = regexp_replace(${sql.ref(column)}, ${WHOLE_TEXT}, ${marker})`;

/** As `mark`, for the text beneath these keys of a JSON column. */
export const markKeys = (
  { marker }: Erasure,
  column: string,
  keys: string[] | RawBuilder<string[]>,
  pattern = WHOLE_TEXT,
): RawBuilder<unknown> =>
  sql`${sql.ref(column)} = replace_in_json(${sql.ref(column)}, ${keys}, ${pattern}, ${marker})`;

/** As `markKeys`, where the text may be about someone else. */
export const markDetails = (
  erasure: Erasure,
  column: string,
  keys: string[],
): RawBuilder<unknown> =>
  markKeys(
    erasure,
    column,
    keys,
    standingAlone(anyOf(erasure.details.map(({ pattern }) => pattern))),
  );

/** The rows of `audited_events` about these records. */
export const isEntryOf = ({ scope }: Erasure, ids: readonly string[]): RawBuilder<unknown> =>
  sql`company_id = ${scope.companyId} and subject_id = any(${ids})`;

// Listed this way round, so that a field which an entry gains later is erased too.
const IMPERSONAL_FIELDS = ['trip', 'vehicle', 'role', 'windowFrom', 'windowTo'];

/** The audit trail keeps who did what and when, and loses whom it was about. */
export const blankEntriesOf = (erasure: Erasure, ids: readonly string[]): RawBuilder<unknown> => {
  const fields = sql<string[]>`array(
    select jsonb_object_keys(changes) except select unnest(${IMPERSONAL_FIELDS}::text[]))`;
  return sql`update audited_events set ${mark(erasure, 'subjectLabel')}, ${markKeys(erasure, 'changes', fields)}
    where ${isEntryOf(erasure, ids)}`;
};
