export { timesOfNote } from './note-times.query';
export { learnPaces } from './pace.service';
export { loadSituations, withExpectedTimes } from './situations.query';
