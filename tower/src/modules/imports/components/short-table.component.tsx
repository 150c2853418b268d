import { Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { useFormat, useText } from '../../../shared/i18n/text.hook';
import { RowsTable, type Column } from '../../../shared/ui/paged-table.component';
import { importsText } from '../imports.locales';

interface ShortTableProps<Row> {
  rows: readonly Row[];
  columns: Column<Row>[];
  /** How many there are, when the server sent only the first. */
  total: number;
  /** For rows that hold an input, and may change places. */
  idOf?(row: Row): string;
}

export const ShortTable = <Row extends object>({
  rows,
  columns,
  total,
  idOf,
}: ShortTableProps<Row>): ReactNode => {
  const t = useText(importsText);
  const format = useFormat();
  return (
    <>
      <RowsTable<Row & { id: string | number }>
        rows={rows.map((row, index) => ({ ...row, id: idOf?.(row) ?? index }))}
        columns={columns}
      />
      {total > rows.length && (
        <Text c="dimmed" px="md" py="sm">
          {t('more', { shown: format.number(total - rows.length) })}
        </Text>
      )}
    </>
  );
};
