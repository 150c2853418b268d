export { VehicleSelect } from './components/vehicle-select.component';
export { vehicleFieldText } from './vehicle-field.locales';
export { vehiclesRepository } from './vehicles.repository';
