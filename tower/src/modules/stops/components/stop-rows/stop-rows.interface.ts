import type { ReactNode } from 'react';
import type { StopSelection } from '../../hooks/stop-selection.hook';

export interface StopColumn<Stop> {
  title: string;
  /** A CSS grid track, such as `80px` or `2fr`. */
  width: string;
  isNumeric?: boolean;
  render(stop: Stop): ReactNode;
  /** Makes the column sortable. */
  sortKey?(stop: Stop): string | number;
}

export interface StopRowsProps<Stop> {
  label: string;
  stops: readonly Stop[];
  columns: readonly StopColumn<Stop>[];
  nameOf(stop: Stop): string;
  selection: StopSelection;
  /** Whether it can be ticked and dragged. All can, by default. */
  isMovable?(stop: Stop): boolean;
  /** On Enter or a double click. */
  onOpen?(stop: Stop): void;
  /** For a list whose stops open beside it: the one that is open, or null. A plain click then opens a row. */
  openId?: string | null;
  /** Puts stops before the row that is now at `index`. A list with an order of its own is not sortable. */
  onReorder?(stopIds: string[], index: number): void;
}
