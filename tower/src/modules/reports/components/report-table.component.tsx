import { REPORT_FIGURES } from '@haulnote/contract/reports/figure.rule';
import type { Report, ReportFilter, ReportRow } from '@haulnote/contract/reports/report.schema';
import { reportText } from '@haulnote/presentation/reports/report.locales';
import { nameOfRow } from '@haulnote/presentation/reports/row-name.util';
import { Card, Text, UnstyledButton } from '@mantine/core';
import type { ReactNode } from 'react';
import { useText } from '../../../shared/i18n/text.hook';
import { RowsTable, type Column, type Sorting } from '../../../shared/ui/paged-table.component';
import { Pager } from '../../../shared/ui/pager.component';
import { useFigureFormat } from '../hooks/figure-format.hook';
import type { OpensFigures } from '../reports.interface';
import { Comparison } from './comparison.component';

const TOTAL = 'total';

interface ReportTableProps extends OpensFigures {
  report: Report;
  by: ReportFilter['by'];
  sortingOf(column: ReportFilter['sort']): Sorting;
}

export const ReportTable = ({ report, by, sortingOf, onOpen }: ReportTableProps): ReactNode => {
  const words = useText(reportText);
  const write = useFigureFormat();

  const columns: Column<ReportRow>[] = [
    {
      title: words(by),
      sorting: sortingOf('name'),
      render: row => (
        <Text
          miw={120}
          maw={260}
          fw={row.id === TOTAL ? 800 : 600}
          c={row.name === null ? 'dimmed' : undefined}
          lineClamp={2}
          title={row.name ?? undefined}
        >
          {nameOfRow(row, by, words)}
        </Text>
      ),
    },
    ...REPORT_FIGURES.map((figure): Column<ReportRow> => ({
      title: words(figure),
      align: 'right',
      width: 96,
      sorting: sortingOf(figure),
      render: ({ id, sums, previous }) => (
        <UnstyledButton
          className="report-cell"
          onClick={() => onOpen({ figure, row: id === TOTAL ? undefined : id })}
        >
          <Text span display="block" fw={id === TOTAL ? 800 : undefined}>
            {write(figure, sums)}
          </Text>
          <Comparison figure={figure} sums={sums} previous={previous} isBare />
        </UnstyledButton>
      ),
    })),
  ];

  return (
    <Card padding={0} className="report-table">
      <RowsTable
        rows={[{ id: TOTAL, name: words('total'), ...report.total }, ...report.rows]}
        columns={columns}
      />
      <Pager next={report.next} />
    </Card>
  );
};
