import { LIMITS } from '@haulnote/contract/core/limits';
import { Pagination } from '@mantine/core';
import type { ReactNode } from 'react';

interface PagedListProps<Row> {
  rows: readonly Row[];
  page: number;
  onTurn(page: number): void;
  children(rows: Row[]): ReactNode;
}

/** Draws a page at a time of a list that is already loaded, so a long trip costs what a short one does. */
export const PagedList = <Row,>({
  rows,
  page,
  onTurn,
  children,
}: PagedListProps<Row>): ReactNode => {
  const total = Math.ceil(rows.length / LIMITS.pageSize);
  const shown = Math.max(1, Math.min(page, total));
  const turner = (
    <Pagination
      size="sm"
      p="sm"
      hideWithOnePage
      withControls={false}
      siblings={4}
      total={total}
      value={shown}
      onChange={onTurn}
    />
  );
  return (
    <>
      {turner}
      {children(rows.slice((shown - 1) * LIMITS.pageSize, shown * LIMITS.pageSize))}
      {turner}
    </>
  );
};
