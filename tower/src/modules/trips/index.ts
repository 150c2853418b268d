export { OneTripFilter, TripLink } from './components/trip-link.component';
export { TripProgress } from './components/trip-progress.component';
export { tripsRepository } from './trips.repository';
export { unclosedText } from './unclosed.locales';
