export { lockStops } from './lock-stops.service';
