import { LIMITS } from '@haulnote/contract/core/limits';
import { isLocated } from '@haulnote/contract/core/place.util';
import { isAccessKey } from '@haulnote/contract/deliveries/access-key.rule';
import { plainWords } from '@haulnote/contract/core/plain-words.util';
import { placeKeyOf } from '@haulnote/contract/imports/place.rule';
import { customerIdentityOf, shipperIdentityOf } from '@haulnote/contract/planning/customer.rule';
import type { PlannedInvoice } from '@haulnote/contract/planning/plan.schema';
import type { Findings } from './findings';
import type {
  IncomingInvoice,
  IncomingStop,
  IncomingTrip,
  IncomingRow,
  Source,
} from './intake.interface';
import { dropDoubtfulPins } from './pin-doubts';

interface SeenInvoice {
  invoice: IncomingInvoice;
  stopKey: string;
  /** The one source whose items count, so that a second copy does not double them. */
  itemSource?: Source;
  lastSource: Source;
}

export const dayOf = (plannedStart: string): string => plannedStart.slice(0, 10);

const tripKeyOf = ({ code, vehiclePlate, driver, plannedStart }: IncomingRow['trip']): string =>
  code ? `code:${code}` : `fleet:${vehiclePlate}|${driver}|${dayOf(plannedStart)}`;

const bareNumber = ({ number }: PlannedInvoice): string => number.replace(/^0+/, '');

/** Two shippers, or two series, may use one number. Empty when neither is given. */
export const issuerKeyOf = ({ shipper, series }: PlannedInvoice): string =>
  shipper || series ? `\n${shipper && shipperIdentityOf(shipper)}\n${series}` : '';

/** Deliveries to one place stay apart if they differ in these, since a stop holds only one of each. */
const visitKeyOf = ({ reference, instructions, window }: IncomingRow['stop']): string =>
  reference || instructions || window ? JSON.stringify([reference, instructions, window]) : '';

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

const mergeInvoice = (
  seen: SeenInvoice,
  given: PlannedInvoice,
  { origin }: IncomingRow,
  findings: Findings,
): void => {
  const { invoice } = seen;
  for (const field of ['accessKey', 'totalValue', 'issuedAt'] as const) {
    const value = given[field];
    if (value && value !== (invoice[field] ||= value))
      findings.error(`invoice_conflict:${invoice.origin.row}`, origin, field, value);
  }
  if (given.items.length > 0) seen.itemSource ??= origin.source;
  if (seen.itemSource === origin.source) {
    if (invoice.items.push(...given.items) === LIMITS.itemsPerInvoice + 1)
      findings.error(`too_many:${LIMITS.itemsPerInvoice}`, origin, 'description');
  } else if (seen.lastSource !== origin.source) {
    const problem = `repeated_invoice:${invoice.origin.source.file}`;
    findings.warn(problem, origin, 'invoiceNumber', given.number);
  }
  seen.lastSource = origin.source;
};

const finishTrip = (trip: IncomingTrip, country: string, findings: Findings): void => {
  const tooMany = trip.deliveries[LIMITS.deliveriesPerTrip];
  if (tooMany)
    findings.error(
      `too_many_stops:${LIMITS.deliveriesPerTrip}`,
      tooMany.origin,
      'tripCode',
      trip.code,
    );
  dropDoubtfulPins(trip.deliveries, country, findings);
  trip.deliveries.sort(
    (a, b) => (a.sequence ?? Number.MAX_VALUE) - (b.sequence ?? Number.MAX_VALUE),
  );
  trip.deliveries.forEach((stop, index) => {
    stop.sequence = index + 1;
    for (const invoice of stop.invoices.filter(({ totalValue }) => !totalValue)) {
      invoice.totalValue = '0.00';
      if (invoice.origin.source.columns.totalValue)
        findings.warn('no_value', invoice.origin, 'totalValue');
    }
  });
};

/** Builds trips out of the rows' own objects. The invoices of one customer and address become one stop. */
export const groupRows = (
  rows: Iterable<IncomingRow>,
  country: string,
  findings: Findings,
): IncomingTrip[] => {
  const trips = new Map<string, IncomingTrip>();
  const stops = new Map<string, IncomingStop>();
  const invoices = new Map<string, SeenInvoice>();

  for (const row of rows) {
    const { origin, invoice: given } = row;
    const tripKey = tripKeyOf(row.trip);
    const placeKey = placeKeyOf(row.stop);
    const stopKey = `${tripKey}\n${placeKey}${visitKeyOf(row.stop)}`;

    let added: IncomingInvoice | undefined;
    if (given) {
      const { accessKey, number } = given;
      const numberKey = `${customerIdentityOf(row.stop.customer)}\n${bareNumber(given)}${issuerKeyOf(given)}`;
      const namesake = invoices.get(numberKey);
      const hasOtherKey = accessKey && (namesake?.invoice.accessKey || accessKey) !== accessKey;
      const seen = invoices.get(accessKey) ?? (hasOtherKey ? undefined : namesake);
      if (seen) {
        const first = seen.invoice.origin;
        if (first.source === origin.source && bareNumber(seen.invoice) !== bareNumber(given)) {
          findings.error(`key_reused:${first.row}`, origin, 'accessKey', accessKey);
          continue;
        }
        if (first.source === origin.source && seen.stopKey !== stopKey) {
          findings.error(`invoice_elsewhere:${first.row}`, origin, 'invoiceNumber', number);
          continue;
        }
        mergeInvoice(seen, given, row, findings);
        if (seen.stopKey !== stopKey) continue;
      } else {
        added = Object.assign(given, { origin });
        const itemSource = given.items.length > 0 ? origin.source : undefined;
        const entry = { invoice: added, stopKey, itemSource, lastSource: origin.source };
        invoices.set(numberKey, entry);
        if (isAccessKey(accessKey)) invoices.set(accessKey, entry);
      }
    }

    const trip = trips.get(tripKey) ?? { ...row.trip, origin, key: tripKey, deliveries: [] };
    trips.set(tripKey, trip);
    mergeTrip(trip, row, findings);

    let stop = stops.get(stopKey);
    if (!stop) {
      stop = Object.assign(row.stop, { origin, key: placeKey, invoices: [] });
      stops.set(stopKey, stop);
      trip.deliveries.push(stop);
    }
    if (!isLocated(stop) && isLocated(row.stop))
      [stop.lat, stop.lng] = [row.stop.lat, row.stop.lng];
    // A push would reserve room for 17, and most stops have one.
    if (added) stop.invoices = stop.invoices.concat(added);
  }

  trips.forEach(trip => finishTrip(trip, country, findings));
  return [...trips.values()];
};
