import {
  bringBackFromStop,
  invoiceToRedeliver,
  lineKeyOf,
} from '@haulnote/contract/closing/bring-back.rule';
import { planOfInvoice } from '@haulnote/contract/planning/stop.rule';
import { isAnyOf, type Database } from '../../core/database/database';
import { loadStopsById } from './deliveries.query';
import type { InvoiceToWrite } from './stop.interface';

/**
 * For each resolved stop, the invoices that came back, with only the goods that did.
 * Given to `insertStops`, they go out again under the same ids.
 */
export const loadGoodsToRedeliver = async (
  db: Database,
  companyId: string,
  stopIds: readonly string[],
): Promise<Map<string, InvoiceToWrite[]>> => {
  if (stopIds.length === 0) return new Map();
  const stops = await loadStopsById(db, companyId, stopIds);
  const invoiceIds = stops.flatMap(({ invoices }) => invoices.map(({ id }) => id));
  const checkIns = await db
    .selectFrom('checkIns')
    .select(['kind', 'deliveryId as stopId', 'noteId', 'invoiceId', 'received'])
    .where(isAnyOf('invoiceId', invoiceIds))
    .orderBy('id')
    .execute();
  const lastCountOf = new Map(checkIns.map(row => [lineKeyOf(row), row.received]));
  return new Map(
    stops.map(stop => [
      stop.id,
      bringBackFromStop(stop)
        .filter(({ kind }) => kind === 'goods')
        .flatMap(line => invoiceToRedeliver(line, lastCountOf.get(line.key) ?? null) ?? [])
        .map(invoice => ({ ...planOfInvoice(invoice), isPart: invoice.isPart })),
    ]),
  );
};
