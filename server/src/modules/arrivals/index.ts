export { timesOfNote } from './note-times.query';
export { loadSituations, withExpectedTimes } from './situations.query';
