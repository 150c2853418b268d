export { addCustomers } from './add-customers.service';
export { loadKnownPins, rememberPins, storePins, type KnownPin } from './known-pins.service';
