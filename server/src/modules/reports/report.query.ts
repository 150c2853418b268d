import { LIMITS } from '@haulnote/contract/core/limits';
import { FIGURE_RULES, NO_SUMS, type Sums } from '@haulnote/contract/reports/figure.rule';
import { periodBefore, stepOf, stepsOf, type Period } from '@haulnote/contract/reports/period.rule';
import type {
  Grouping,
  Report,
  ReportFilter,
  ReportRow,
  ReturnReason,
} from '@haulnote/contract/reports/report.schema';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../core/database/database';
import { invalid } from '../../core/http/api-error';
import { SUMS } from './measures.util';
import { isWithin, loadPeriod } from './period.query';

interface Scope {
  db: Database;
  companyId: string;
  period: Period;
}

const NAMES: Record<Grouping, RawBuilder<unknown>> = {
  driver: sql`select name from accounts`,
  vehicle: sql`select plate from vehicles`,
  customer: sql`select name from customers`,
  shipper: sql`select coalesce(nullif(name, ''), tax_id) from shippers`,
};

// A customer seldom has two visits in a day, so its sums by day would be as many as its facts.
const sourceOf = ({ companyId, period }: Scope, by: Grouping | 'company'): RawBuilder<unknown> =>
  by === 'customer'
    ? sql`(select *, customer_id as row_id from report_facts
        where company_id = ${companyId} and ${isWithin(period)}) source`
    : sql`(select * from report_days
        where company_id = ${companyId} and grouped_by = ${by} and ${isWithin(period)} and fact_count > 0) source`;

/** Sums only what the order needs, since most rows are not on the page. A null limit gives them all. */
const rankRows = async (
  scope: Scope,
  { by, sort, order }: ReportFilter,
  offset: number,
  limit: number | null,
): Promise<Pick<ReportRow, 'id' | 'name'>[]> => {
  const name = sql`(${NAMES[by]} where id = row_id)`;
  const rule = sort === 'name' ? null : FIGURE_RULES[sort];
  const divisor = rule?.per ? sql`nullif(sum(${sql.ref(rule.per)}::float8), 0)` : sql`1`;
  // Folding tens of thousands of names would take longer than summing their facts.
  const sortName =
    by === 'customer'
      ? sql`(select sort_name from customers where id = row_id)`
      : sql`fold(${name}) collate "C"`;
  const rank = rule ? sql`sum(${sql.ref(rule.of)}::float8) / ${divisor}` : sortName;
  const inOrder = sql`order by rank ${sql.raw(order)} nulls last, row_id`;
  const { rows } = await sql<Pick<ReportRow, 'id' | 'name'>>`
    select row_id as id, ${name} as name from (
      select row_id, ${rank} as rank from ${sourceOf(scope, by)}
      group by row_id ${inOrder} offset ${offset} limit ${limit}
    ) ranked ${inOrder}`.execute(scope.db);
  return rows;
};

const sumBy = async (
  { db }: Scope,
  key: RawBuilder<unknown>,
  source: RawBuilder<unknown>,
): Promise<(key: string) => Sums> => {
  const { rows } = await sql<{ key: string; sums: Sums }>`
    select ${key} as key, ${SUMS} as sums from ${source} group by 1`.execute(db);
  const found = new Map(rows.map(row => [row.key, row.sums]));
  return wanted => found.get(wanted) ?? NO_SUMS;
};

const compareRows = async (
  scope: Scope,
  by: Grouping | 'company',
  ids: string[],
): Promise<(id: string) => Report['total']> => {
  const sumOver = (period: Period): ReturnType<typeof sumBy> =>
    sumBy(
      scope,
      sql`row_id`,
      sql`${sourceOf({ ...scope, period }, by)} where row_id = any(${ids}::uuid[])`,
    );
  const present = await sumOver(scope.period);
  const previous = await sumOver(periodBefore(scope.period));
  return id => ({ sums: present(id), previous: previous(id) });
};

const loadTrend = async (scope: Scope): Promise<Report['trend']> => {
  const step = sql`date_trunc(${stepOf(scope.period)}, day::timestamp)::date`;
  const sumsFrom = await sumBy(scope, step, sourceOf(scope, 'company'));
  return stepsOf(scope.period).map(day => ({ day, sums: sumsFrom(day) }));
};

const loadReasons = async ({ db, companyId, period }: Scope): Promise<ReturnReason[]> => {
  const { rows } = await sql<ReturnReason>`
    select reason as code, ${SUMS} as sums,
      coalesce((select label from occurrence_types where company_id = ${companyId} and code = reason), reason) as label
    from report_facts where company_id = ${companyId} and ${isWithin(period)} and reason is not null
    group by reason order by sum(returns) desc, sum(returned_cents) desc, reason`.execute(db);
  return rows;
};

const offsetOf = (after = '0'): number => {
  if (!/^\d{1,9}$/.test(after)) throw invalid({ after: 'invalid' });
  return Number(after);
};

/** Reads the stored facts in one snapshot, so that rows, totals and charts agree. A null size gives every row. */
export const loadReport = (
  database: Database,
  companyId: string,
  filter: ReportFilter,
  size: number | null = LIMITS.pageSize,
): Promise<Report> =>
  database
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute(async db => {
      const offset = offsetOf(filter.after);
      const period = await loadPeriod(db, companyId, filter);
      const scope = { db, companyId, period };
      // Tens of thousands of customers are then summed in memory.
      await sql`set local work_mem = '32MB'`.execute(db);

      const ranked = await rankRows(scope, filter, offset, size && size + 1);
      const rows = ranked.slice(0, size ?? undefined);
      const sumsOfRow = await compareRows(
        scope,
        filter.by,
        rows.map(({ id }) => id),
      );
      return {
        period,
        previousPeriod: periodBefore(period),
        total: (await compareRows(scope, 'company', [companyId]))(companyId),
        trend: await loadTrend(scope),
        reasons: await loadReasons(scope),
        rows: rows.map(row => ({ ...row, ...sumsOfRow(row.id) })),
        next: ranked.length > rows.length ? String(offset + rows.length) : null,
      };
    });
