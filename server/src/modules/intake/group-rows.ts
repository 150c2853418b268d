import { LIMITS } from '@haulnote/contract/core/limits';
import { countGoods, isTooMuchForTrip } from '@haulnote/contract/planning/trip-size.rule';
import { isLocated } from '@haulnote/contract/core/place.util';
import { plainWords } from '@haulnote/contract/core/plain-words.util';
import { placeKeyOf } from '@haulnote/contract/imports/place.rule';
import type { Findings } from './findings';
import { createInvoiceGrouper, finishInvoice } from './group-invoices';
import type { IncomingStop, IncomingTrip, IncomingRow, TripHeading } from './intake.interface';
import { dropDoubtfulPins } from './pin-doubts';
import { dateWindow } from './stop-window';

const JOINED_TEXTS = [
  { field: 'reference', separator: ', ', limit: LIMITS.shortText },
  { field: 'instructions', separator: '\n', limit: LIMITS.freeText },
] as const;

export const dayOf = (plannedStart: string): string => plannedStart.slice(0, 10);

/** One code on two days is two trips. A row without a day stays with the last row of its code. */
const createTripKeys = (): ((trip: TripHeading) => string) => {
  const daysByCode = new Map<string, { first: string; last: string }>();
  return ({ code, vehiclePlate, driver, plannedStart }) => {
    const day = dayOf(plannedStart);
    if (!code) return `fleet:${vehiclePlate}|${driver}|${day}`;
    const days = daysByCode.get(code) ?? { first: day, last: day };
    daysByCode.set(code, days);
    days.first ||= day;
    days.last = day || days.last;
    return days.last === days.first ? `code:${code}` : `code:${code}\n${days.last}`;
  };
};

const mergeTrip = (
  trip: IncomingTrip,
  { trip: given, origin }: IncomingRow,
  findings: Findings,
): void => {
  for (const field of ['vehiclePlate', 'driver', 'plannedStart'] as const) {
    const value = given[field];
    trip[field] ||= value;
    if (!value || value === trip[field]) continue;
    const gist = field === 'plannedStart' ? dayOf : plainWords;
    if (gist(value) !== gist(trip[field]))
      findings.error(`trip_conflict:${trip.origin.row}`, origin, field, value);
    // Some files give each stop its own time.
    else if (value < trip[field]) trip[field] = value;
  }
};

/** A later row fills what the stop lacks. Where it says otherwise, the first row is followed. */
const mergeStop = (
  stop: IncomingStop,
  { stop: given, origin }: IncomingRow,
  findings: Findings,
): void => {
  const conflict = `stop_conflict:${stop.origin.row}`;
  if (!isLocated(stop) && isLocated(given)) [stop.lat, stop.lng] = [given.lat, given.lng];
  stop.sequence ??= given.sequence;
  stop.addressParts ??= given.addressParts;
  stop.window ??= given.window;
  stop.customer.phone ||= given.customer.phone;
  stop.customer.email ??= given.customer.email;

  for (const { field, separator, limit } of JOINED_TEXTS) {
    const [before, added] = [stop[field], given[field]];
    if (!added || `${separator}${before}${separator}`.includes(`${separator}${added}${separator}`))
      continue;
    const joined = before ? `${before}${separator}${added}` : added;
    if (joined.length <= limit) stop[field] = joined;
    else findings.warn(`cut_short:${limit}`, stop.origin, field);
  }
  if (origin.source !== stop.origin.source) return;
  for (const field of ['phone', 'email'] as const) {
    const value = given.customer[field];
    if (value && value !== stop.customer[field]) findings.warn(conflict, origin, field, value);
  }
  if (
    given.customer.name !== stop.customer.name &&
    plainWords(given.customer.name) !== plainWords(stop.customer.name)
  )
    findings.warn(conflict, origin, 'customerName', given.customer.name);
  if (
    given.window &&
    (given.window.from !== stop.window?.from || given.window.to !== stop.window.to)
  )
    findings.warn(conflict, origin, 'window', `${given.window.from} – ${given.window.to}`);
};

const finishWindow = (stop: IncomingStop, trip: IncomingTrip, findings: Findings): void => {
  if (!stop.window) return;
  const { from, to } = (stop.window = dateWindow(stop.window, trip.plannedStart));
  if (Date.parse(from) > Date.parse(to)) {
    findings.warn('value_left_out', stop.origin, 'windowTo', `${from} – ${to}`);
    stop.window = null;
  }
};

const finishTrip = (trip: IncomingTrip, country: string, findings: Findings): void => {
  const tooMany = trip.deliveries[LIMITS.deliveriesPerTrip];
  if (tooMany && trip.code)
    findings.error(
      `too_many_stops:${LIMITS.deliveriesPerTrip}`,
      tooMany.origin,
      'tripCode',
      trip.code,
    );
  if (trip.code && isTooMuchForTrip(countGoods(trip.deliveries.flatMap(stop => stop.invoices))))
    findings.error('too_many_goods', trip.origin, 'tripCode', trip.code);
  dropDoubtfulPins(trip, country, findings);
  trip.deliveries.sort(
    (a, b) => (a.sequence ?? Number.MAX_VALUE) - (b.sequence ?? Number.MAX_VALUE),
  );
  trip.deliveries.forEach((stop, index) => {
    stop.sequence = index + 1;
    finishWindow(stop, trip, findings);
    for (const invoice of stop.invoices) finishInvoice(invoice, findings);
  });
};

/** Builds trips out of the rows' own objects. The invoices of one customer and address become one stop. */
export const groupRows = (
  rows: Iterable<IncomingRow>,
  country: string,
  findings: Findings,
): IncomingTrip[] => {
  const trips = new Map<string, IncomingTrip>();
  const stopsByTrip = new Map<IncomingTrip, Map<string, IncomingStop>>();
  const tripKeyOf = createTripKeys();
  const placeInvoice = createInvoiceGrouper(findings);

  for (const row of rows) {
    const { origin } = row;
    const tripKey = tripKeyOf(row.trip);
    const placeKey = placeKeyOf(row.stop);
    const keyOnTrip = placeKey + (row.visitKey ?? '');
    const stopKey = `${tripKey}\n${keyOnTrip}`;
    const invoice = row.invoice && placeInvoice(row, row.invoice, stopKey);
    if (invoice === 'elsewhere') continue;

    const trip = trips.get(tripKey) ?? { ...row.trip, origin, key: tripKey, deliveries: [] };
    trips.set(tripKey, trip);
    mergeTrip(trip, row, findings);

    const stops = stopsByTrip.get(trip) ?? new Map<string, IncomingStop>();
    stopsByTrip.set(trip, stops);
    let stop = stops.get(keyOnTrip);
    if (stop) mergeStop(stop, row, findings);
    else {
      stop = Object.assign(row.stop, { origin, key: placeKey, invoices: [] });
      stops.set(keyOnTrip, stop);
      trip.deliveries.push(stop);
    }
    // A push would reserve room for 17, and most stops have one.
    if (invoice && invoice !== 'known') stop.invoices = stop.invoices.concat(invoice);
  }

  trips.forEach(trip => finishTrip(trip, country, findings));
  return [...trips.values()];
};
