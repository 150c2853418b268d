import { randomUUID } from 'node:crypto';
import { isLocated, NOWHERE } from '@haulnote/contract/core/place.util';
import { placeKeyOf } from '@haulnote/contract/imports/place.rule';
import { customerIdentityOf } from '@haulnote/contract/planning/customer.rule';
import type {
  PlannedCustomer,
  PlannedDelivery,
  PlannedInvoice,
  PlannedItem,
} from '@haulnote/contract/planning/plan.schema';
import { inBatches } from '../../core/database/batches';
import { insertMany } from '../../core/database/insert-many';
import type { CompanyTransaction } from '../../core/transaction';
import { addCustomers, loadKnownPins, storePins } from '../address-book';
import type { StopSources } from './stop.interface';

export type PlacedDelivery = PlannedDelivery & {
  tripId: string;
  sequence: number;
  sources?: StopSources;
};

/** A row that replaces another keeps its id, since a phone may have counted against it. */
type Kept<Row> = Row & { id?: string };

export interface PlacedInvoice extends Kept<PlannedInvoice> {
  deliveryId: string;
  position: number;
  items: Kept<PlannedItem>[];
}

/** Customer ids by identity. A known customer keeps its details, and gains the ones that it lacks. */
export const ensureCustomers = async (
  tx: CompanyTransaction,
  customers: readonly PlannedCustomer[],
): Promise<Map<string, string>> => {
  const { ids, complete } = await addCustomers(tx, customers);
  await complete();
  return ids;
};

export const insertInvoices = async (
  { db, companyId }: CompanyTransaction,
  placed: readonly PlacedInvoice[],
): Promise<void> => {
  const invoices = placed.map(invoice => ({ id: invoice.id ?? randomUUID(), invoice }));
  const itemRows = invoices.flatMap(({ id, invoice: { items } }) =>
    items.map(({ id: itemId = randomUUID(), description, quantity, unit }, position) => ({
      id: itemId,
      companyId,
      invoiceId: id,
      position,
      description,
      quantity,
      unit,
    })),
  );
  const invoiceRows = invoices.map(
    ({ id, invoice: { deliveryId, position, number, accessKey, totalValue, issuedAt } }) => ({
      id,
      companyId,
      deliveryId,
      position,
      number,
      accessKey,
      totalValue,
      issuedAt,
    }),
  );
  if (invoiceRows.length > 0) await insertMany(db, 'invoices', invoiceRows).execute();
  if (itemRows.length > 0) await insertMany(db, 'items', itemRows).execute();
};

/**
 * Adds stops with their customers, invoices and items, and gives their ids. A stop without
 * coordinates takes the pin on record for its customer and address.
 */
export const insertDeliveries = async (
  tx: CompanyTransaction,
  placed: readonly PlacedDelivery[],
  onProgress?: (stopsWritten: number) => void,
): Promise<string[]> => {
  if (placed.length === 0) return [];
  const customers = await addCustomers(
    tx,
    placed.map(({ customer }) => customer),
  );
  const knownPins = await loadKnownPins(
    tx,
    placed.filter(delivery => !isLocated(delivery)),
  );
  const { db, companyId } = tx;
  const rowOf = (delivery: PlacedDelivery) => {
    const { tripId, sequence, addressText, customer, sources = null } = delivery;
    const { lat, lng } = isLocated(delivery)
      ? delivery
      : (knownPins.get(placeKeyOf(delivery)) ?? NOWHERE);
    const customerId = customers.ids.get(customerIdentityOf(customer)) as string;
    const id: string = randomUUID();
    return { id, companyId, tripId, sequence, customerId, addressText, lat, lng, sources };
  };
  const rows: ReturnType<typeof rowOf>[] = [];
  await inBatches(placed, async batch => {
    const added = batch.map(rowOf);
    const written = rows.push(...added);
    await insertMany(db, 'deliveries', added).execute();
    await insertInvoices(
      tx,
      added.flatMap(({ id: deliveryId }, index) =>
        (batch[index]?.invoices ?? []).map((invoice, position) => ({
          ...invoice,
          deliveryId,
          position,
        })),
      ),
    );
    onProgress?.(written);
  });
  rows.forEach(({ tripId }) => tx.touchTrip(tripId));
  await customers.complete();
  await storePins(tx, rows, { isConfirmed: false });
  return rows.map(({ id }) => id);
};
