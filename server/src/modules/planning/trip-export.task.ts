import type { TripFilter } from '@haulnote/contract/planning/planning.route';
import { defineExport } from '../exports';
import { tripColumns } from './trip-export.columns';
import { pageTrips } from './trip-list.query';

export const sendTripExport = defineExport(import.meta.url, {
  name: 'trips',
  columns: tripColumns,
  page: (db, company, filter: TripFilter, size) => pageTrips(db, company.id, { ...filter, size }),
});
