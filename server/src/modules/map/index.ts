export { loadStreets } from './streets.query';
