import { useVirtualizer } from '@tanstack/react-virtual';
import {
  memo,
  useEffect,
  useEffectEvent,
  useId,
  useRef,
  type ComponentProps,
  type MouseEvent,
  type ReactNode,
} from 'react';
import { IoArrowDown, IoArrowUp } from 'react-icons/io5';
import { useText } from '../../../../shared/i18n/text.hook';
import { useStopDrag, useStopDrop, type DropHalf } from '../../hooks/stop-drag.hook';
import { stopRowsText } from '../../stop-rows.locales';
import { useStopRows } from './stop-rows.hook';
import type { StopRowsProps } from './stop-rows.interface';
import './stop-rows.css';

const ROW_HEIGHT = 32;
const SORT_ARROWS = {
  ascending: <IoArrowUp aria-hidden />,
  descending: <IoArrowDown aria-hidden />,
};

interface RowProps extends ComponentProps<'div'> {
  carriedIds?(): string[];
  onStopsDrop?(stopIds: string[], half: DropHalf): void;
}

const Row = ({ carriedIds, onStopsDrop, ...props }: RowProps): ReactNode => {
  const row = useRef<HTMLDivElement>(null);
  useStopDrag(row, carriedIds);
  const half = useStopDrop(row, onStopsDrop);
  return <div ref={row} role="row" className="stop-row" data-drop={half} {...props} />;
};

const Cells = <Stop extends { id: string }>({
  stop,
  columns,
}: Pick<StopRowsProps<Stop>, 'columns'> & { stop: Stop }): ReactNode =>
  columns.map(({ title, isNumeric, render }) => (
    <div key={title} role="gridcell" data-numeric={isNumeric}>
      {render(stop)}
    </div>
  ));

// Scrolling draws the list again for each row that comes into view.
const KeptCells = memo(Cells) as typeof Cells;

/** Compact rows to tick, sort and drag, by mouse or keyboard. It fills a flex column and draws only the rows in view. */
export const StopRows = <Stop extends { id: string }>(props: StopRowsProps<Stop>): ReactNode => {
  const { label, columns, nameOf, selection, isMovable, openId, onOpen, onReorder } = props;
  const t = useText(stopRowsText);
  const id = useId();
  const grid = useRef<HTMLDivElement>(null);
  const { rows, movableIds, sort, sortBy, activeIndex, goTo, press, carriedWith, onKeyDown } =
    useStopRows(props);
  const virtualizer = useVirtualizer({
    count: rows.length,
    getScrollElement: () => grid.current,
    estimateSize: () => ROW_HEIGHT,
    scrollMargin: ROW_HEIGHT,
    scrollPaddingStart: ROW_HEIGHT,
    overscan: 8,
  });
  useEffect(() => {
    if (activeIndex >= 0 && grid.current?.contains(document.activeElement))
      virtualizer.scrollToIndex(activeIndex);
  }, [virtualizer, activeIndex]);
  const openIndex = rows.findIndex(stop => stop.id === openId);
  const showOpenRow = useEffectEvent(() => openIndex >= 0 && virtualizer.scrollToIndex(openIndex));
  // The list shrinks to make room for the stop.
  const height = virtualizer.scrollRect?.height;
  useEffect(() => {
    showOpenRow();
  }, [openId, height]);

  const inView = virtualizer.getVirtualItems();
  const tickedCount = movableIds.filter(selection.has).length;
  const gridTemplateColumns = ['20px', ...columns.map(({ width }) => `minmax(0, ${width})`)].join(
    ' ',
  );
  const opensOnClick = openId !== undefined;
  const click = (event: MouseEvent, index: number): void => {
    const target = event.target as HTMLElement;
    if (!event.currentTarget.contains(target) || target.closest('a, button')) return;
    const isTicking =
      event.shiftKey || event.ctrlKey || event.metaKey || target.closest('[data-tick]');
    if (opensOnClick && !isTicking) {
      goTo(index);
      // A double click would close what it opened.
      if (event.detail < 2) onOpen?.(rows[index] as Stop);
    } else press(index, event.shiftKey);
    grid.current?.focus({ preventScroll: true });
  };

  return (
    <div
      ref={grid}
      role="grid"
      className="stop-rows"
      tabIndex={0}
      aria-label={label}
      aria-multiselectable
      aria-rowcount={rows.length + 1}
      aria-activedescendant={
        inView.some(({ index }) => index === activeIndex) ? `${id}-${activeIndex}` : undefined
      }
      onKeyDown={onKeyDown}
    >
      <div
        role="row"
        aria-rowindex={1}
        className="stop-rows-head"
        style={{ gridTemplateColumns, height: ROW_HEIGHT }}
      >
        <div role="columnheader">
          <input
            type="checkbox"
            aria-label={t('selectAll')}
            ref={box => {
              if (box) box.indeterminate = tickedCount > 0 && tickedCount < movableIds.length;
            }}
            disabled={movableIds.length === 0}
            checked={tickedCount > 0}
            onChange={() => selection.set(movableIds, tickedCount < movableIds.length)}
          />
        </div>
        {columns.map(({ title, isNumeric, sortKey }) => {
          const direction = sort?.title === title ? sort.direction : undefined;
          return (
            <div key={title} role="columnheader" aria-sort={direction} data-numeric={isNumeric}>
              {sortKey && !onReorder ? (
                <button type="button" onClick={() => sortBy(title)}>
                  {title}
                  {direction && SORT_ARROWS[direction]}
                </button>
              ) : (
                title
              )}
            </div>
          );
        })}
      </div>
      <div role="presentation" style={{ position: 'relative', height: rows.length * ROW_HEIGHT }}>
        {inView.map(({ index }) => {
          const stop = rows[index] as Stop;
          const canMove = isMovable?.(stop) ?? true;
          const isTicked = canMove && selection.has(stop.id);
          return (
            <Row
              key={stop.id}
              id={`${id}-${index}`}
              aria-rowindex={index + 2}
              aria-selected={isTicked}
              aria-current={index === openIndex || undefined}
              data-active={index === activeIndex || undefined}
              style={{ gridTemplateColumns, top: index * ROW_HEIGHT, height: ROW_HEIGHT }}
              carriedIds={canMove ? () => carriedWith(stop) : undefined}
              onStopsDrop={
                onReorder && ((ids, half) => onReorder(ids, index + Number(half === 'lower')))
              }
              onClick={event => click(event, index)}
              onDoubleClick={() => opensOnClick || onOpen?.(stop)}
            >
              <div role="gridcell" data-tick={canMove || undefined}>
                {canMove && (
                  <input
                    type="checkbox"
                    tabIndex={-1}
                    readOnly
                    aria-label={t('select', { name: nameOf(stop) })}
                    checked={isTicked}
                  />
                )}
              </div>
              <KeptCells stop={stop} columns={columns} />
            </Row>
          );
        })}
      </div>
    </div>
  );
};
