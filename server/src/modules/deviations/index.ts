export { raiseDeviation, type NewDeviation } from './raise-deviation.service';
