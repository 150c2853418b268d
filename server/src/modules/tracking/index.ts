export { announceStart } from './announce-start.job';
