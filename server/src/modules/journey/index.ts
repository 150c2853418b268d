export { loadDriverName } from './driver-name.query';
export { checkDrivingTimeSoon } from './driving-watch.service';
export { loadLogbooks } from './logbook.query';
