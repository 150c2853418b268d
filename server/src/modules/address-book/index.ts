export { addCustomers } from './add-customers.service';
export { loadKnownPins, storePins, type KnownPin } from './known-pins.service';
