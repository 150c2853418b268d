import { useMemo, useState, type KeyboardEvent } from 'react';
import type { StopColumn, StopRowsProps } from './stop-rows.interface';

const PAGE_ROWS = 10;
const collator = new Intl.Collator(undefined, { numeric: true, sensitivity: 'base' });

interface Sort {
  title: string;
  direction: 'ascending' | 'descending';
}

interface StopRowsState<Stop> {
  rows: readonly Stop[];
  movableIds: string[];
  sort: Sort | null;
  sortBy(title: string): void;
  /** The row that the keyboard is on. */
  activeIndex: number;
  goTo(index: number): void;
  press(index: number, isRange: boolean): void;
  /** A ticked row takes the other ticked ones along. */
  carriedWith(stop: Stop): string[];
  onKeyDown(event: KeyboardEvent): void;
}

const sorted = <Stop>(
  stops: readonly Stop[],
  keyOf: StopColumn<Stop>['sortKey'],
  sort: Sort | null,
): readonly Stop[] => {
  if (!keyOf || !sort) return stops;
  const sign = sort.direction === 'ascending' ? 1 : -1;
  return stops
    .map(stop => ({ stop, key: keyOf(stop) }))
    .sort(
      ({ key: a }, { key: b }) =>
        sign * (typeof a === 'number' ? a - Number(b) : collator.compare(a, String(b))),
    )
    .map(({ stop }) => stop);
};

export const useStopRows = <Stop extends { id: string }>({
  stops,
  columns,
  selection,
  isMovable = () => true,
  openId,
  onOpen,
  onReorder,
}: StopRowsProps<Stop>): StopRowsState<Stop> => {
  const [sort, setSort] = useState<Sort | null>(null);
  const [active, setActive] = useState({ id: openId ?? '', index: 0 });
  const keyOf = onReorder ? undefined : columns.find(({ title }) => title === sort?.title)?.sortKey;
  const rows = useMemo(() => sorted(stops, keyOf, sort), [stops, keyOf, sort]);

  // The keyboard follows its stop, and stays in place when that leaves the list.
  const foundAt = rows.findIndex(({ id }) => id === active.id);
  const activeIndex = foundAt >= 0 ? foundAt : Math.min(active.index, rows.length - 1);
  const idsOf = (some: readonly Stop[]): string[] => some.filter(isMovable).map(({ id }) => id);
  const goTo = (index: number): void => setActive({ id: rows[index]?.id ?? '', index });

  const press = (index: number, isRange: boolean): void => {
    const from = isRange ? activeIndex : index;
    const ids = idsOf(rows.slice(Math.min(from, index), Math.max(from, index) + 1));
    selection.set(ids, isRange || !ids.every(selection.has));
    goTo(index);
  };

  const carriedWith = (stop: Stop): string[] =>
    selection.has(stop.id)
      ? [...new Set([...idsOf(rows).filter(selection.has), ...selection.ids])]
      : [stop.id];

  const nudge = (stop: Stop, step: number): void => {
    const carried = new Set(carriedWith(stop));
    const indexes = rows.flatMap(({ id }, index) => (carried.has(id) ? index : []));
    let passed = (step < 0 ? Math.min(...indexes) : Math.max(...indexes)) + step;
    // A row that cannot move keeps its place, so passing it alone would change nothing.
    while (rows[passed] && !isMovable(rows[passed] as Stop)) passed += Math.sign(step);
    const target = step < 0 ? passed : passed + 1;
    onReorder?.(
      idsOf(rows).filter(id => carried.has(id)),
      Math.max(0, Math.min(rows.length, target)),
    );
  };

  const onKeyDown = (event: KeyboardEvent): void => {
    const stop = rows[activeIndex];
    if (!stop || event.target !== event.currentTarget) return;
    const { key, altKey, shiftKey, ctrlKey, metaKey } = event;
    const step = {
      ArrowUp: -1,
      ArrowDown: 1,
      PageUp: -PAGE_ROWS,
      PageDown: PAGE_ROWS,
      Home: -rows.length,
      End: rows.length,
    }[key];
    const next = Math.max(0, Math.min(rows.length - 1, activeIndex + (step ?? 0)));
    if (step && altKey && isMovable(stop)) nudge(stop, step);
    else if (step && shiftKey) press(next, true);
    else if (step) goTo(next);
    else if (key === ' ') press(activeIndex, false);
    else if (key === 'a' && (ctrlKey || metaKey)) selection.set(idsOf(rows), true);
    else if (key === 'Escape') selection.clear();
    else if (key === 'Enter') onOpen?.(stop);
    else return;
    event.preventDefault();
  };

  const sortBy = (title: string): void => {
    const isReversed = sort?.title === title && sort.direction === 'ascending';
    setSort({ title, direction: isReversed ? 'descending' : 'ascending' });
    setActive({ id: '', index: 0 });
  };

  return {
    rows,
    movableIds: idsOf(rows),
    sort,
    sortBy,
    activeIndex,
    goTo,
    press,
    carriedWith,
    onKeyDown,
  };
};
