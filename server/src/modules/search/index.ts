export {
  carriesAnyOf,
  codeContains,
  invoiceKeyOf,
  selectCustomersByText,
  selectInvoicesByNumberOrKey,
  selectStopIdsByInvoice,
  selectVehiclesByPlate,
  shipperContains,
} from './matching.query';
