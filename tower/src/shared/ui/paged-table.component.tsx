import type { Page } from '@haulnote/contract/core/page.schema';
import { Card, Table, UnstyledButton, VisuallyHidden } from '@mantine/core';
import type { UseQueryResult } from '@tanstack/react-query';
import { memo, useDeferredValue, type ReactNode } from 'react';
import { IoArrowDown, IoArrowUp, IoSearchOutline, IoSwapVertical } from 'react-icons/io5';
import { useLocation } from 'react-router';
import { commonText } from '../i18n/common.locales';
import { useText } from '../i18n/text.hook';
import { EmptyState, type EmptyStateProps } from './empty-state.component';
import { FittingTable } from './fitting-table.component';
import { Loaded } from './loaded.component';
import { Pager } from './pager.component';

export interface Sorting {
  /** Undefined while the list is sorted by another column. */
  direction: 'ascending' | 'descending' | undefined;
  toggle(): void;
}

const SORT_ICONS = { ascending: IoArrowUp, descending: IoArrowDown };

const SortButton = ({ title, direction, toggle }: Sorting & { title?: string }): ReactNode => {
  const Icon = direction ? SORT_ICONS[direction] : IoSwapVertical;
  return (
    <UnstyledButton fz="inherit" fw="inherit" tt="inherit" lts="inherit" mih={24} onClick={toggle}>
      {title} <Icon aria-hidden style={{ verticalAlign: -2 }} />
    </UnstyledButton>
  );
};

const COMPACT = { verticalSpacing: 6, horizontalSpacing: 'sm', style: { whiteSpace: 'nowrap' } };

export interface Column<Row> {
  /** Left out for a column of buttons. */
  title?: string;
  /** Stands in the title's place, such as a box that ticks every row. */
  control?: ReactNode;
  align?: 'right';
  width?: number;
  sorting?: Sorting;
  render(row: Row): ReactNode;
}

const TableRow = memo(
  ({ row, columns }: { row: unknown; columns: Column<unknown>[] }): ReactNode => (
    <Table.Tr>
      {columns.map(({ align, render }, index) => (
        <Table.Td key={index} ta={align}>
          {render(row)}
        </Table.Td>
      ))}
    </Table.Tr>
  ),
);

export const RowsTable = <Row extends { id: string | number }>({
  rows,
  columns,
  isCompact,
  firstRows,
}: {
  rows: readonly Row[];
  columns: Column<Row>[];
  isCompact?: boolean;
  firstRows?: number;
}): ReactNode => {
  const t = useText(commonText);
  const drawnRows = useDeferredValue(Infinity, firstRows);
  return (
    <FittingTable highlightOnHover {...(isCompact && COMPACT)}>
      <Table.Thead>
        <Table.Tr>
          {columns.map(({ title, control, align, width, sorting }, index) => (
            <Table.Th
              key={index}
              ta={align}
              w={width}
              aria-sort={sorting?.direction}
              mod={{ untitled: !title }}
            >
              {sorting ? (
                <SortButton title={title} {...sorting} />
              ) : (
                (title ?? control ?? <VisuallyHidden>{t('actions')}</VisuallyHidden>)
              )}
            </Table.Th>
          ))}
        </Table.Tr>
      </Table.Thead>
      <Table.Tbody>
        {rows.slice(0, drawnRows).map(row => (
          <TableRow key={row.id} row={row} columns={columns} />
        ))}
      </Table.Tbody>
    </FittingTable>
  );
};

interface PagedTableProps<Row> {
  query: UseQueryResult<Page<Row>>;
  columns: Column<Row>[];
  /** Shown when there is nothing at all. With filters set, the table says that nothing matches. */
  empty: EmptyStateProps;
  /** One line a row, for a list that people work through. */
  isCompact?: boolean;
  /** How many rows to draw at once. Those below follow a moment later. */
  firstRows?: number;
}

export const PagedTable = <Row extends { id: string | number }>({
  query,
  columns,
  empty,
  isCompact,
  firstRows,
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
              <RowsTable
                rows={rows}
                columns={columns}
                isCompact={isCompact}
                firstRows={firstRows}
              />
            )}
            <Pager next={next} />
          </>
        )}
      </Loaded>
    </Card>
  );
};
