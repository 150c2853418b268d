export { checkDrivingTimeSoon } from './driving-watch.service';
export { loadLogbooks } from './logbook.query';
