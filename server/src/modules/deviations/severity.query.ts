import { SEVERITIES, type Severity } from '@haulnote/contract/deviations/deviation.schema';
import { kindsOfSeverity } from '@haulnote/contract/deviations/severity.rule';
import { sql, type RawBuilder, type SqlBool } from 'kysely';

// Far enough apart that no number of lesser deviations on a trip outweighs a worse one.
const WEIGHTS: Record<Severity, number> = { urgent: 100_000_000, high: 10_000, normal: 1, low: 0 };

const IS_EXPLAINED = sql`(deviations.kind = 'silence' and deviations.context @> '{"isExplained": true}')`;

/** A condition on a row of `deviations`. */
export const hasSeverity = (severity: Severity): RawBuilder<SqlBool> => {
  const isOfKind = sql`deviations.kind in (${sql.join(kindsOfSeverity(severity).map(sql.lit))})`;
  return severity === 'low'
    ? sql`(${isOfKind} or ${IS_EXPLAINED})`
    : sql`(${isOfKind} and not ${IS_EXPLAINED})`;
};

const bySeverity = <Value>(valueOf: (severity: Severity) => Value): RawBuilder<Value> => {
  const cases = SEVERITIES.map(
    each => sql`when ${hasSeverity(each)} then ${sql.lit(valueOf(each))}`,
  );
  return sql`case ${sql.join(cases, sql` `)} end`;
};

export const SEVERITY = bySeverity(severity => severity);

/** A trip's trouble is the sum of its open deviations' weights. */
export const SEVERITY_WEIGHT = bySeverity(severity => WEIGHTS[severity]);
