export {
  acknowledgeRecord,
  answerOf,
  driverRecordHandler,
  flagRecord,
  type DriverRecord,
  type DriverTransaction,
} from './driver-record.service';
export { lockDriverTrip, lockStartedTrip, type LockedDriverTrip } from './lock-driver-trip.service';
export { findTripsWithStop } from './stop-placements.query';
