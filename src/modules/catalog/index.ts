// Background work imports this file, so nothing here may need a screen.
export { onErasure } from './on-erasure.util';
export { createTripsRepository, type TripsRepository } from './repositories/trips.repository';
export * from './store/catalog.selector';
export * from './store/logbook.selector';
export * from './store/trips.selector';
