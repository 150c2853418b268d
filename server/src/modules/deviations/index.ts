export {
  closeLateDeviation,
  closeMissingReadingDeviation,
  closeRecountedDeviation,
} from './closing.service';
export { raiseDeviation, type NewDeviation } from './raise-deviation.service';
export { SEVERITY, SEVERITY_WEIGHT } from './severity.query';
