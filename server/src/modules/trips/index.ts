export { addCorrection } from './add-correction.service';
export { cancelTrip } from './cancel-trip.service';
export {
  AS_OF,
  changesAmong,
  eventsSince,
  findChangedStops,
  stopsNamedBy,
  type TripEvent,
} from './changed-stops.query';
export { IS_ENDED_BY_OFFICE, loadCorrections } from './corrections.query';
export { checkAssignment, insertTrip, refuseTakenCode } from './insert-trip.service';
export { lockOpenTrips, lockTrip, type LockedTrip } from './lock-trip.service';
export { IS_OPEN_OR_RECENT, isOfferedTo, wasOfferedTo } from './trip-access.query';
export { loadTrip, loadTripMoney, selectSummariesWhere, selectTripSummaries } from './trip.query';
export { TAP_HISTORY } from './tap-history.query';
