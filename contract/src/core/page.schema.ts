import * as v from 'valibot';
import { NullableString, text } from './value.schema';

export interface Page<Row> {
  rows: Row[];
  /** Pass it as `after` to get the next page. Null on the last one. */
  next: string | null;
}

export const pageEntries = { after: v.optional(text(1200)) };

export const pageOf = <S extends v.GenericSchema>(
  row: S,
): v.GenericSchema<Page<v.InferInput<S>>, Page<v.InferOutput<S>>> =>
  v.object({ rows: v.array(row), next: NullableString });
