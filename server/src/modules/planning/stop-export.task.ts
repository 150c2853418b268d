import { defineExport } from '../exports';
import { stopColumns } from './stop-export.columns';
import { pageStops } from './stop.query';

export const sendStopExport = defineExport(import.meta.url, {
  name: 'deliveries',
  columns: stopColumns,
  page: (db, company, filter: Parameters<typeof pageStops>[2], size) =>
    pageStops(db, company.id, { ...filter, size }),
});
