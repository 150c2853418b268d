export { loadVehicle } from './vehicles.query';
