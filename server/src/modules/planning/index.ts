export { lockStops } from './lock-stops.service';
export { refuseClosed } from './refusals';
export { IS_RETURNED } from './stop.query';
export { planTrip } from './trip-plan.service';
