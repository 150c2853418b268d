import type { Page } from '@haulnote/contract/core/page.schema';
import { Card, Table, VisuallyHidden } from '@mantine/core';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { IoSearchOutline } from 'react-icons/io5';
import { useLocation } from 'react-router';
import { commonText } from '../i18n/common.locales';
import { useText } from '../i18n/text.hook';
import { EmptyState, type EmptyStateProps } from './empty-state.component';
import { Loaded } from './loaded.component';
import { Pager } from './pager.component';

export interface Column<Row> {
  /** Left out for a column of buttons. */
  title?: string;
  align?: 'right';
  width?: number;
  render(row: Row): ReactNode;
}

export const RowsTable = <Row extends { id: string | number }>({
  rows,
  columns,
}: {
  rows: readonly Row[];
  columns: Column<Row>[];
}): ReactNode => {
  const t = useText(commonText);
  return (
    <Table.ScrollContainer minWidth={720} type="native">
      <Table highlightOnHover>
        <Table.Thead>
          <Table.Tr>
            {columns.map(({ title, align, width }, index) => (
              <Table.Th key={index} ta={align} w={width}>
                {title ?? <VisuallyHidden>{t('actions')}</VisuallyHidden>}
              </Table.Th>
            ))}
          </Table.Tr>
        </Table.Thead>
        <Table.Tbody>
          {rows.map(row => (
            <Table.Tr key={row.id}>
              {columns.map(({ align, render }, index) => (
                <Table.Td key={index} ta={align}>
                  {render(row)}
                </Table.Td>
              ))}
            </Table.Tr>
          ))}
        </Table.Tbody>
      </Table>
    </Table.ScrollContainer>
  );
};

interface PagedTableProps<Row> {
  query: UseQueryResult<Page<Row>>;
  columns: Column<Row>[];
  /** Shown when there is nothing at all. With filters set, the table says that nothing matches. */
  empty: EmptyStateProps;
}

export const PagedTable = <Row extends { id: string | number }>({
  query,
  columns,
  empty,
}: PagedTableProps<Row>): ReactNode => {
  const t = useText(commonText);
  const emptyState = useLocation().search
    ? { icon: IoSearchOutline, title: t('noMatch'), hint: t('noMatchHint') }
    : empty;
  return (
    <Card padding={0}>
      <Loaded query={query}>
        {({ rows, next }) => (
          <>
            {rows.length === 0 ? (
              <EmptyState {...emptyState} />
            ) : (
              <RowsTable rows={rows} columns={columns} />
            )}
            <Pager next={next} />
          </>
        )}
      </Loaded>
    </Card>
  );
};
