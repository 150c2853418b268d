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
}

export const ShortTable = <Row extends { id: string | number }>({
  rows,
  columns,
  total,
}: ShortTableProps<Row>): ReactNode => {
  const t = useText(importsText);
  const format = useFormat();
  return (
    <>
      <RowsTable rows={rows} columns={columns} />
      {total > rows.length && (
        <Text c="dimmed" px="md" py="sm">
          {t('more', { shown: format.number(total - rows.length) })}
        </Text>
      )}
    </>
  );
};
