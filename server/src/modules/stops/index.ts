export { loadDeliveries } from './deliveries.query';
export { returnStops } from './return-stops.service';
export type { StopSources } from './stop.interface';
export { loadStopSummaries, selectWhereabouts } from './stop-summary.query';
export { ensureCustomers, insertDeliveries, insertInvoices } from './write-stops.service';
