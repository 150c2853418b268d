export { addVehicle, editVehicle } from './vehicle.service';
export { loadVehicle, selectVehicles } from './vehicles.query';
