export { accountFieldText } from './account-field.locales';
export { DriverDaysFilter } from './components/driver-days-filter.component';
export { DriverSelect } from './components/driver-select.component';
export { PhoneStatus, UnsentWarning } from './components/phone-status.component';
export { driversRepository } from './drivers.repository';
