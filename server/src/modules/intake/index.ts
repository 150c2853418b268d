export { checkAccessKey } from './access-key-check';
export { createFindings, explainProblem, wholeFile, type Findings } from './findings';
export { forgetWithdrawnInvoice } from './forget-withdrawn.service';
export { groupRows } from './group-rows';
export type { IncomingRow, IncomingTrip, Origin, Source, TripHeading } from './intake.interface';
export { countStops, matchTrips } from './match-trips.service';
export type { Match, StopMatch, TripMatch } from './match.interface';
export type { Change } from './merge/change-log';
export { writeMatch } from './write/write-match.service';
