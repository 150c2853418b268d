import { createHash } from 'node:crypto';
import { CHANGE_QUESTIONS } from '@haulnote/contract/imports/change.schema';
import {
  TripChoice,
  type CommonReport,
  type Finding,
  type ImportReport,
  type StopReport,
  type TripReport,
} from '@haulnote/contract/imports/import.schema';
import Big from 'big.js';
import {
  countStops,
  MOST_CHANGES_SHOWN,
  type Match,
  type StopMatch,
  type TripMatch,
} from '../intake';
import type { Reading } from './reader/import.reader';

const MOST_FINDINGS = 200;
export const MOST_TRIPS = 100;
const MOST_STOPS = 3000;
const LONGEST_REMARKS = 600;

const CHOOSABLE = Object.keys(TripChoice.entries) as (keyof TripChoice)[];

const inFileOrder = (findings: Finding[]): Finding[] =>
  findings
    .sort((a, b) => (a.file === b.file ? (a.row ?? 0) - (b.row ?? 0) : a.file < b.file ? -1 : 1))
    .slice(0, MOST_FINDINGS);

export const reportFindings = (
  errors: Finding[],
  warnings: Finding[],
): Pick<CommonReport, 'errorCount' | 'warningCount' | 'errors' | 'warnings'> => ({
  errorCount: errors.length,
  warningCount: warnings.length,
  errors: inFileOrder(errors),
  warnings: inFileOrder(warnings),
});

const pinOf = ({ stop }: StopMatch, { knownPinOf }: Match): StopReport['pin'] => {
  if (knownPinOf(stop)) return 'known';
  return stop.lat === null ? 'none' : 'given';
};

const reportStop = (change: StopMatch, match: Match): StopReport => {
  const { invoices } = change;
  const { customer, addressText, instructions } = change.stop;
  return {
    action: change.action,
    pin: pinOf(change, match),
    customerName: customer.name,
    addressText,
    invoiceNumbers: invoices.map(({ number }) => number),
    itemCount: invoices.reduce((count, { items }) => count + items.length, 0),
    totalValue: invoices.reduce((sum, { totalValue }) => sum.plus(totalValue), Big(0)).toFixed(2),
    isFree: invoices.length > 0 && invoices.every(({ isFree }) => isFree),
    remarks: [...new Set([instructions, ...invoices.map(({ remark }) => remark)])]
      .filter(Boolean)
      .join(' · ')
      .slice(0, LONGEST_REMARKS),
  };
};

const openFieldsOf = (trip: TripMatch): TripReport['open'] => {
  const { stored, given, values, unsettled } = trip;
  const isCodeOpen = !given.code || given.code !== values.code || unsettled.includes('code');
  if (stored?.status === 'cancelled') return ['code'];
  if (!trip.id || trip.joiningCount === 0 || trip.isFollower) return isCodeOpen ? ['code'] : [];
  return CHOOSABLE.filter(field => (field === 'code' ? isCodeOpen : !stored && !given[field]));
};

const kindOf = (trip: TripMatch): TripReport['kind'] => {
  if (trip.stored) return 'existing';
  if (trip.joiningCount === 0 || trip.isFollower) return 'none';
  return trip.id ? 'new' : 'waiting';
};

const reportTrip = (trip: TripMatch, stops: StopReport[]): TripReport => {
  const { incoming, stored, values, unsettled } = trip;
  return {
    key: incoming.key,
    code: values.code || null,
    kind: kindOf(trip),
    vehiclePlate: (stored ?? incoming).vehiclePlate || null,
    driverName: stored ? stored.driverName : incoming.driver || null,
    plannedStart: (stored ?? values).plannedStart ?? null,
    open: openFieldsOf(trip),
    unsettled,
    ...countStops(trip.stops),
    stops,
  };
};

const fingerprintOf = ({ trips, changesDigest, findings }: Match): string => {
  const hash = createHash('sha256').update(changesDigest);
  for (const { code, stored, stops } of trips)
    hash.update(`${code}${stored?.id}${stops.map(({ action }) => action).join()}`);
  return hash.update(String(findings.warnings.length)).digest('base64url');
};

const reportChanges = ({ changes, changeCount }: Match) => {
  const asking = (question: string | null) =>
    changes.filter(change => change.question === question);
  return {
    changeCount,
    declinedCount: changes.filter(({ isTaken }) => !isTaken).length,
    questionCounts: Object.fromEntries(
      CHANGE_QUESTIONS.map(question => [question, asking(question).length]),
    ),
    changes: [...CHANGE_QUESTIONS, null]
      .flatMap(asking)
      .slice(0, MOST_CHANGES_SHOWN)
      .map(({ origin, ...change }) => change),
  };
};

/** What the operator sees before and after an import. */
export const reportImport = (reading: Reading, match: Match): ImportReport => {
  const stops = match.trips.flatMap(trip => trip.stops);
  const errors = reading.errors.concat(match.findings.errors);
  const warnings = reading.warnings.concat(match.findings.warnings);
  let stopsListed = 0;
  return {
    isReady: errors.length === 0 && match.isReady,
    ...countStops(stops),
    ...reportChanges(match),
    fingerprint: fingerprintOf(match),
    unchangeableCount: match.findings.warnings.length,
    tripCount: match.trips.length,
    waitingCount: match.trips.reduce(
      (count, { id, joiningCount }) => count + (id ? 0 : joiningCount),
      0,
    ),
    invoiceCount: stops.reduce((count, { invoices }) => count + invoices.length, 0),
    unpinnedCount: stops.filter(stop => stop.action === 'added' && pinOf(stop, match) === 'none')
      .length,
    ...reportFindings(errors, warnings),
    layouts: reading.layouts,
    trips: match.trips
      .filter(({ unsettled }, index) => index < MOST_TRIPS || unsettled.length > 0)
      .slice(0, 2 * MOST_TRIPS)
      .map(trip => {
        stopsListed += trip.stops.length;
        return reportTrip(
          trip,
          stopsListed > MOST_STOPS ? [] : trip.stops.map(stop => reportStop(stop, match)),
        );
      }),
  };
};
