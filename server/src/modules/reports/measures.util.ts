import { MEASURES, type Measure } from '@haulnote/contract/reports/figure.rule';
import { sql, type RawBuilder } from 'kysely';

/** A list with one piece of SQL for each measure's column. */
export const eachMeasure = (
  write: (column: RawBuilder<unknown>, measure: Measure) => RawBuilder<unknown>,
): RawBuilder<unknown> => sql.join(MEASURES.map(measure => write(sql.ref(measure), measure)));

export const MEASURE_COLUMNS = eachMeasure(column => column);

/** The sums of a group's rows, as one object. */
export const SUMS = sql`json_build_object(${eachMeasure(
  (column, measure) => sql`${sql.lit(measure)}, coalesce(sum(${column}), 0)`,
)})`;
