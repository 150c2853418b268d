import {
  SEVERAL_SHIPPERS,
  type Grouping,
  type ReportRow,
} from '@haulnote/contract/reports/report.schema';
import type { TranslateOf } from '../text/translate';
import type { reportText } from './report.locales';

export const nameOfRow = (
  { id, name }: Pick<ReportRow, 'id' | 'name'>,
  by: Grouping,
  t: TranslateOf<typeof reportText>,
): string => name ?? t(id === SEVERAL_SHIPPERS ? 'severalShippers' : `no.${by}`);
