export { NumberSheet } from './components/number-sheet.component';
export { StatusPill } from './components/status-pill.component';
export { withOptionalTrip, type OptionalTrip } from './components/with-optional-trip.component';
export { withTrip } from './components/with-trip.component';
export { useContact } from './hooks/contact.hook';
export { useIsRunning, useTakesRecords } from './hooks/trip-access.hook';
export { stopText } from './stop.locales';
