export {
  lastReceiverAt,
  lastSignedNoteAt,
  loadDeliveries,
  loadStopsById,
  shippersRequiringStubs,
} from './deliveries.query';
export { eraseFromRevisions } from './erase-revisions.service';
export { asInstant, IS_LATE_NOTE } from './notes.query';
export { nameShipper } from './name-shipper.service';
export { bareNumberOf } from './invoice-identity.rule';
export {
  closeSequenceGaps,
  placeStops,
  renumberStops,
  returnStops,
  setStopsAside,
} from './place-stops.service';
export { loadGoodsToRedeliver } from './redelivery.query';
export { resolveSignedStop, resolveStop, unresolveStop } from './resolve-stop.service';
export { IS_SHOWN_REVISION, loadRevisions, shownColumn } from './revisions.query';
export { addStopForGoods, putGoodsOn, takeInvoicesOff } from './send-again.service';
export { refreshInvoiceResults } from './stop-invoices.service';
export { fieldsOf, revisionOfRow } from './stop-rows';
export {
  loadStopSummaries,
  RETURN_REASON,
  selectFormerStops,
  selectWhereabouts,
} from './stop-summary.query';
export type {
  InvoiceInRevision,
  InvoiceToWrite,
  Placement,
  RevisionRow,
  StopChange,
  StopFields,
} from './stop.interface';
export { loadUnseenEdit } from './unseen-edit.query';
export { changeStops } from './change-stops.service';
export { insertStops } from './insert-stops.service';
