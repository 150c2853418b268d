export { loadDeliveries } from './deliveries.query';
export {
  closeSequenceGaps,
  placeStops,
  renumberStops,
  returnStops,
  setStopsAside,
  setStopStatus,
} from './place-stops.service';
export { loadStopSummaries, selectFormerStops, selectWhereabouts } from './stop-summary.query';
export type {
  InvoiceChanges,
  Placement,
  StopChange,
  StopFieldChanges,
  StopFields,
  StopSources,
} from './stop.interface';
export { changeStops, insertStops, republishCustomerStops } from './write-stops.service';
