import { normalPlate } from '@haulnote/contract/vehicles/vehicle.schema';
import type { Findings, IncomingRow, TripHeading } from '../../intake';
import { readInvoice, readItems } from './invoice.reader';
import type { MappedTable } from './reader.interface';
import { createRowReader, type RowValues } from './row-values';
import { readTime } from './sheets/cell.rule';
import { readStop } from './stop.reader';

const readTrip = (row: RowValues): TripHeading => {
  const start = row.moment('plannedStart');
  const typedTime = row.text('plannedTime');
  const time = typedTime && (readTime(typedTime) ?? row.error('invalid', 'plannedTime'));
  return {
    code: row.code('tripCode'),
    vehiclePlate: normalPlate(row.text('vehiclePlate')),
    driver: row.text('driver'),
    plannedStart: start && time ? `${start.slice(0, 10)}T${time}` : start,
  };
};

/** Reads each row of cells, and empties the tables as it goes so that memory never holds both. */
export function* readIncomingRows(
  tables: readonly MappedTable[],
  country: string,
  findings: Findings,
): Generator<IncomingRow> {
  for (const table of tables) {
    const valuesOf = createRowReader(table, findings);
    const unread = table.rows.reverse();
    for (let cells = unread.pop(); cells; cells = unread.pop()) {
      const row = valuesOf(cells);
      const incoming = {
        origin: row.origin,
        trip: readTrip(row),
        stop: readStop(row, country),
        invoice: readInvoice(row, country, findings),
      };
      if (table.isOneInvoice) {
        for (const item of unread.splice(0).reverse())
          incoming.invoice?.items.push(...readItems(valuesOf(item)));
      }
      yield incoming;
    }
  }
}
