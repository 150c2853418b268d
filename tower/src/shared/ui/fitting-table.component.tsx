import { Table, type TableProps } from '@mantine/core';
import { useElementSize, useMergedRef } from '@mantine/hooks';
import { useLayoutEffect, useRef, type ReactNode } from 'react';
import './fitting-table.css';

const LAYOUTS = ['roomy', 'tight', 'cards'];

const isBlank = (cell: HTMLElement): boolean =>
  !cell.textContent && !cell.querySelector('input, button, img, svg, [role]');

/** A card has no heading above it, so each cell carries its column's title. */
const labelCells = (frame: HTMLElement): void => {
  const titles = [...frame.querySelectorAll('thead th')].map(heading =>
    heading.hasAttribute('data-untitled') ? '' : heading.textContent.trim(),
  );
  for (const row of frame.querySelectorAll<HTMLTableRowElement>('tbody tr, tfoot tr')) {
    let column = 0;
    for (const cell of row.cells) {
      cell.dataset.label = cell.colSpan > 1 ? '' : (titles[column] ?? '');
      cell.toggleAttribute('data-blank', isBlank(cell));
      column += cell.colSpan;
    }
  }
};

const chooseLayout = (frame: HTMLElement): void => {
  // Trying a shorter layout must not scroll the page.
  frame.style.minHeight = `${frame.offsetHeight}px`;
  for (const layout of LAYOUTS) {
    frame.dataset.layout = layout;
    if (layout === 'cards') labelCells(frame);
    else if (frame.scrollWidth <= frame.clientWidth) break;
  }
  frame.style.minHeight = '';
};

/** Where its columns do not fit side by side, this table closes them up, and then makes each row a card. */
export const FittingTable = (props: TableProps): ReactNode => {
  const frame = useRef<HTMLDivElement>(null);
  const { ref: redrawOnResize } = useElementSize<HTMLDivElement>();
  useLayoutEffect(() => {
    if (frame.current) chooseLayout(frame.current);
  });
  return (
    <div ref={useMergedRef(frame, redrawOnResize)} className="fitting-table">
      <Table miw={600} mod={{ fixed: props.layout === 'fixed' }} {...props} />
    </div>
  );
};
