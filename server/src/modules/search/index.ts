export {
  codeContains,
  selectCustomersByText,
  selectStopIdsByInvoice,
  selectVehiclesByPlate,
} from './matching.query';
