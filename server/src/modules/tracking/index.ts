export { announceStart } from './announce.job';
