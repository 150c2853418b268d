import { stageOf, type StopStage } from '@haulnote/contract/deliveries/delivery.rule';
import type { Delivery } from '@haulnote/contract/deliveries/delivery.schema';
import { isOpen } from '@haulnote/contract/planning/company-trip.rule';
import type { CompanyTrip } from '@haulnote/contract/planning/company-trip.schema';
import { useMemo, useState } from 'react';
import { matchingStops, useStopSelection, type StopSelection } from '../../stops';
import { isPendingRow, rowsOfTrip, searchedTextOf, type TripStopRow } from '../trip-rows.rule';
import { usePendingOrder } from './pending-order.hook';
import { useTripView } from './trip-view.hook';

export interface TripStopList {
  allRows: TripStopRow[];
  /** Those that the search and the status leave. */
  rows: readonly TripStopRow[];
  typed: string;
  find(typed: string): void;
  countOf(stage: StopStage): number;
  selection: StopSelection;
  selected: Delivery[];
  /** Only an open trip's order can change. */
  reorder?(ids: string[], index: number): void;
}

const atStage = (rows: readonly TripStopRow[], stage: StopStage): TripStopRow[] =>
  rows.filter(({ stop, departure }) => !departure && stageOf(stop) === stage);

export const useTripStops = (trip: CompanyTrip): TripStopList => {
  const { stage } = useTripView();
  const [typed, find] = useState('');
  const pending = usePendingOrder(trip);
  const selection = useStopSelection(pending.stops);
  const allRows = useMemo(() => rowsOfTrip(trip, pending.stops), [trip, pending.stops]);
  const rows = useMemo(
    () => matchingStops(stage ? atStage(allRows, stage) : allRows, typed, searchedTextOf),
    [allRows, stage, typed],
  );

  const reorder = (ids: string[], index: number): void => {
    // Below the last row that a search leaves means just after that row, not last on the trip.
    const [next, last] = [rows[index], rows.at(-1) as TripStopRow];
    const place = next ? allRows.indexOf(next) : allRows.indexOf(last) + 1;
    pending.move(ids, allRows.slice(place).find(isPendingRow)?.id);
  };

  return {
    allRows,
    rows,
    typed,
    find,
    selection,
    selected: pending.stops.filter(({ id }) => selection.has(id)),
    countOf: each => atStage(allRows, each).length,
    reorder: isOpen(trip) ? reorder : undefined,
  };
};
