import type { ErpReceipt, ErpTrip } from '@haulnote/contract/erp/erp.route';
import type { Finding } from '@haulnote/contract/imports/import.schema';
import { normalPlate } from '@haulnote/contract/vehicles/vehicle.schema';
import { ApiError } from '../../core/http/api-error';
import type { Transaction } from '../../core/transaction';
import { loadCompany } from '../company';
import {
  checkAccessKey,
  countStops,
  createFindings,
  explainProblem,
  groupRows,
  matchAndLock,
  writeMatch,
  type Findings,
  type IncomingRow,
  type Origin,
  type TripMatch,
} from '../intake';

/** A request's fields stand where a file's columns would. */
const originOf = (delivery: string, invoice: string): Origin => ({
  row: null,
  source: {
    file: invoice,
    columns: {
      tripCode: 'code',
      vehiclePlate: 'vehiclePlate',
      driver: 'driver',
      addressText: `${delivery}.addressText`,
      lat: `${delivery}.lat`,
      invoiceNumber: `${invoice}.number`,
      accessKey: `${invoice}.accessKey`,
      totalValue: `${invoice}.totalValue`,
      issuedAt: `${invoice}.issuedAt`,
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

const rowsOf = ({ deliveries, ...sent }: ErpTrip, findings: Findings): IncomingRow[] => {
  const trip = {
    ...sent,
    vehiclePlate: normalPlate(sent.vehiclePlate) || sent.vehiclePlate,
    driver: sent.driver ?? '',
  };
  return deliveries.flatMap(({ invoices, ...stop }, at) =>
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
};

const explain = ({ column, problem }: Finding) => ({
  field: column ?? 'body',
  ...explainProblem(problem),
});

const refusalOf = (errors: Finding[]): ApiError => {
  const explained = errors.map(explain);
  const message = explained.map(error => `${error.field}: ${error.message}`).join(' ');
  const fields = Object.fromEntries(explained.map(({ field, code }) => [field, code]));
  return fields.code === 'trip_closed'
    ? new ApiError('trip_closed', { message, fields })
    : new ApiError('invalid_input', { message, fields });
};

/** Takes a trip by the rules of an import, so that sending it again changes nothing. */
export const takeTrip = async (tx: Transaction, sent: ErpTrip): Promise<ErpReceipt> => {
  const { code } = sent;
  const company = await loadCompany(tx.db, tx.companyId);
  const findings = createFindings();
  const trips = groupRows(rowsOf(sent, findings), company.country, findings);
  // Named as a choice, the code stands for one trip whatever its day.
  const choices = { trips: Object.fromEntries(trips.map(({ key }) => [key, { code }])) };
  const match = await matchAndLock(tx, { company, trips, choices });
  const errors = [...findings.errors, ...match.findings.errors];
  if (errors.length > 0) throw refusalOf(errors);

  const [{ stored, stops }] = match.trips as [TripMatch];
  const [changedId] = await writeMatch(tx, match);
  const id = changedId ?? stored?.id;
  if (!id) throw new ApiError('already_planned');
  const counts = countStops(stops);
  if (changedId) {
    tx.record({
      type: stored ? 'trip.updated' : 'trip.created',
      subjectId: id,
      subjectLabel: code,
      tripId: id,
      after: { stops: counts.added + counts.updated },
    });
  }
  return {
    id,
    ...counts,
    warnings: [...findings.warnings, ...match.findings.warnings].map(explain),
  };
};
