export { loadDeliveries } from './deliveries.query';
export {
  closeSequenceGaps,
  placeStops,
  returnStops,
  setStopsAside,
  setStopStatus,
} from './place-stops.service';
export { loadStopSummaries, selectWhereabouts } from './stop-summary.query';
export type {
  InvoiceChanges,
  Placement,
  StopChange,
  StopFieldChanges,
  StopFields,
  StopSources,
} from './stop.interface';
export { changeStops, insertStops, republishCustomerStops } from './write-stops.service';
