import type { Language } from '@haulnote/contract/core/language';
import {
  ENTRY_SETS,
  FIGURE_RULES,
  REPORT_FIGURES,
  sizeOf,
  valueOf,
  type EntrySet,
  type FigureRule,
} from '@haulnote/contract/reports/figure.rule';
import type { Period } from '@haulnote/contract/reports/period.rule';
import type { ComparedSums, Grouping, ReportRow } from '@haulnote/contract/reports/report.schema';
import { entrySetText } from '@haulnote/presentation/reports/entry-set.locales';
import { reportText } from '@haulnote/presentation/reports/report.locales';
import { nameOfRow } from '@haulnote/presentation/reports/row-name.util';
import { translator } from '@haulnote/presentation/text/translate';
import type { ExportColumn } from '../exports';

/** A row of the table, or its total. */
export type ExportedRow = (ReportRow | ComparedSums) & { by: Grouping; period: Period };

type Column = ExportColumn<ExportedRow>;

const UNITS: Partial<Record<FigureRule['unit'], string>> = {
  percent: ' (%)',
  minutes: ' (min)',
  km: ' (km)',
};

const COUNTED_SETS = (Object.keys(ENTRY_SETS) as EntrySet[]).filter(set => set !== 'deliveries');

export const reportColumns = (language: Language): Column[] => {
  const t = translator(reportText, language);
  const nameOfSet = translator(entrySetText, language);
  return [
    { title: t('name'), value: row => ('id' in row ? nameOfRow(row, row.by, t) : t('total')) },
    { title: t('from'), kind: 'day', value: row => row.period.from },
    { title: t('to'), kind: 'day', value: row => row.period.to },
    ...REPORT_FIGURES.flatMap((figure): Column[] => {
      const { unit } = FIGURE_RULES[figure];
      const title = t(figure) + (UNITS[unit] ?? '');
      const kind = unit === 'money' ? 'money' : 'number';
      const cellOf = (sums: ExportedRow['sums']): string | number | null | undefined =>
        kind === 'money' ? valueOf(figure, sums)?.toFixed(2) : valueOf(figure, sums);
      return [
        { title, kind, value: row => cellOf(row.sums) },
        { title: t('previousOf', { title }), kind, value: row => cellOf(row.previous) },
      ];
    }),
    { title: t('litres'), kind: 'number', value: row => row.sums.millilitres / 1000 },
    { title: t('cost'), kind: 'money', value: row => (row.sums.costCents / 100).toFixed(2) },
    ...COUNTED_SETS.map((set): Column => ({
      title: nameOfSet(set),
      kind: 'number',
      value: row => sizeOf(set, row.sums),
    })),
  ];
};
