export { checkAccessKey } from './access-key-check';
export { createFindings, explainProblem, wholeFile, type Findings } from './findings';
export { groupRows } from './group-rows';
export type { IncomingRow, IncomingTrip, Origin, Source, TripHeading } from './intake.interface';
export type { StopMatch } from './match-stops';
export {
  countStops,
  hasWrites,
  matchTrips,
  type Match,
  type TripMatch,
} from './match-trips.service';
export { matchAndLock, writeMatch } from './write-trips.service';
