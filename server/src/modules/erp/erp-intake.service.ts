import { randomUUID } from 'node:crypto';
import type { ErpDeliveries, ErpReceipt, ErpTrip } from '@haulnote/contract/erp/erp.route';
import type { Finding } from '@haulnote/contract/imports/import.schema';
import { normalPlate } from '@haulnote/contract/vehicles/vehicle.schema';
import { ApiError } from '../../core/http/api-error';
import type { Transaction } from '../../core/transaction';
import { loadCompany } from '../company';
import {
  checkAccessKey,
  countStops,
  createFindings,
  groupRows,
  matchTrips,
  writeMatch,
  type Findings,
  type IncomingRow,
  type Origin,
  type TripHeading,
  type TripMatch,
} from '../intake';
import { explainDeclined, explainFinding } from './warnings';

const NO_TRIP: TripHeading = { code: '', vehiclePlate: '', driver: '', plannedStart: '' };

/** A request's fields stand where a file's columns would. */
const originOf = (delivery: string, invoice: string): Origin => ({
  row: null,
  source: {
    file: invoice,
    columns: {
      tripCode: 'code',
      vehiclePlate: 'vehiclePlate',
      driver: 'driver',
      plannedStart: 'plannedStart',
      customerName: `${delivery}.customer.name`,
      taxId: `${delivery}.customer.taxId`,
      phone: `${delivery}.customer.phone`,
      email: `${delivery}.customer.email`,
      addressText: `${delivery}.addressText`,
      district: `${delivery}.addressParts.district`,
      city: `${delivery}.addressParts.city`,
      state: `${delivery}.addressParts.state`,
      postalCode: `${delivery}.addressParts.postalCode`,
      municipalityCode: `${delivery}.addressParts.municipalityCode`,
      coordinates: `${delivery}.lat`,
      lat: `${delivery}.lat`,
      reference: `${delivery}.reference`,
      instructions: `${delivery}.instructions`,
      window: `${delivery}.window`,
      invoiceNumber: `${invoice}.number`,
      accessKey: `${invoice}.accessKey`,
      totalValue: `${invoice}.totalValue`,
      issuedAt: `${invoice}.issuedAt`,
      shipperName: `${invoice}.shipper.name`,
      shipperTaxId: `${invoice}.shipper.taxId`,
      series: `${invoice}.series`,
      weightKg: `${invoice}.weightKg`,
      volumes: `${invoice}.volumes`,
      remark: `${invoice}.remark`,
      description: `${invoice}.items`,
      quantity: `${invoice}.items`,
    },
  },
});

/** Deliveries that were sent apart stay apart if they differ in these, so that each comes back as it was sent. */
const visitKeyOf = ({
  reference,
  instructions,
  window,
}: Omit<IncomingRow['stop'], 'sequence'>): string =>
  JSON.stringify([reference, instructions, window]);

const rowsOf = (
  trip: TripHeading,
  { deliveries }: ErpDeliveries,
  findings: Findings,
): IncomingRow[] =>
  deliveries.flatMap(({ invoices, ...stop }, at) =>
    (invoices.length > 0 ? invoices : [null]).map((given, index) => {
      const origin = originOf(`deliveries.${at}`, `deliveries.${at}.invoices.${index}`);
      const invoice = given && {
        ...given,
        accessKey: checkAccessKey(given.accessKey, origin, findings),
      };
      return {
        origin,
        trip,
        stop: { ...stop, sequence: null },
        invoice,
        visitKey: visitKeyOf(stop),
      };
    }),
  );

const refusalOf = (errors: Finding[]): ApiError => {
  const explained = errors.map(explainFinding);
  const message = explained.map(error => `${error.field}: ${error.message}`).join(' ');
  const fields = Object.fromEntries(explained.map(({ field, code }) => [field, code]));
  return fields.code === 'trip_closed'
    ? new ApiError('trip_closed', { message, fields })
    : new ApiError('invalid_input', { message, fields });
};

/** Takes deliveries by the rules of an import, so that sending them again changes nothing. */
const takeIn = async (tx: Transaction, heading: TripHeading, sent: ErpDeliveries) => {
  const company = await loadCompany(tx.db, tx.companyId);
  const findings = createFindings();
  const trips = groupRows(rowsOf(heading, sent, findings), company.country, findings);
  const match = await matchTrips(tx.db, { company, trips, choices: { trips: {}, answers: {} } });
  const errors = [...findings.errors, ...match.findings.errors];
  if (errors.length > 0) throw refusalOf(errors);
  await writeMatch(tx, match);

  const [trip] = match.trips as [TripMatch];
  const warnings = [
    ...[...findings.warnings, ...match.findings.warnings].map(explainFinding),
    ...match.changes.filter(({ isTaken }) => !isTaken).map(explainDeclined),
  ];
  const counts = countStops(trip.stops);
  return { trip, stops: counts.added + counts.updated, receipt: { ...counts, warnings } };
};

export const takeTrip = async (tx: Transaction, sent: ErpTrip): Promise<ErpReceipt> => {
  const { code, plannedStart } = sent;
  const vehiclePlate = normalPlate(sent.vehiclePlate) || sent.vehiclePlate;
  const heading = { code, vehiclePlate, driver: sent.driver ?? '', plannedStart };
  const { trip, stops, receipt } = await takeIn(tx, heading, sent);
  const { id, stored, joiningCount } = trip;
  if (!id || (!stored && joiningCount === 0)) throw new ApiError('already_planned');
  if (stops > 0) {
    const type = stored ? 'trip.updated' : 'trip.created';
    tx.record({ type, subjectId: id, subjectLabel: code, tripId: id, after: { stops } });
  }
  return { id, ...receipt };
};

export const takeDeliveries = async (
  tx: Transaction,
  sent: ErpDeliveries,
): Promise<Omit<ErpReceipt, 'id'>> => {
  const { stops, receipt } = await takeIn(tx, NO_TRIP, sent);
  if (stops > 0)
    tx.record({
      type: 'import.created',
      subjectId: randomUUID(),
      subjectLabel: 'ERP',
      after: { stops },
    });
  return receipt;
};
