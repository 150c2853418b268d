import { randomUUID } from 'node:crypto';
import { isLocated, NOWHERE } from '@haulnote/contract/core/place.util';
import { placeKeyOf } from '@haulnote/contract/imports/place.rule';
import { customerIdentityOf } from '@haulnote/contract/planning/customer.rule';
import type {
  PlannedCustomer,
  PlannedDelivery,
  PlannedInvoice,
  PlannedItem,
  PlannedTrip,
} from '@haulnote/contract/planning/plan.schema';
import { inBatches } from '../../core/database/batches';
import { insertMany } from '../../core/database/insert-many';
import { conflict, onViolation, refuseProblems } from '../../core/http/api-error';
import type { CompanyWork } from '../../core/work';
import { addCustomers } from './add-customers.service';
import { loadKnownPins, storePins } from './known-pins.service';
import type { StopSources } from './stop-sources.table';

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
  work: CompanyWork,
  customers: readonly PlannedCustomer[],
): Promise<Map<string, string>> => {
  const { ids, complete } = await addCustomers(work, customers);
  await complete();
  return ids;
};

export const insertInvoices = async (
  { db, companyId }: CompanyWork,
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
  work: CompanyWork,
  placed: readonly PlacedDelivery[],
  onProgress?: (stopsWritten: number) => void,
): Promise<string[]> => {
  if (placed.length === 0) return [];
  const customers = await addCustomers(
    work,
    placed.map(({ customer }) => customer),
  );
  const knownPins = await loadKnownPins(
    work,
    placed.filter(delivery => !isLocated(delivery)),
  );
  const { db, companyId } = work;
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
      work,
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
  rows.forEach(({ tripId }) => work.touchTrip(tripId));
  await customers.complete();
  await storePins(work, rows, { isConfirmed: false });
  return rows.map(({ id }) => id);
};

/** Refuses a vehicle or a driver that is not one of the company's active ones. */
export const checkAssignment = async (
  { db, companyId }: CompanyWork,
  { vehicleId, driverId }: Pick<PlannedTrip, 'vehicleId' | 'driverId'>,
): Promise<void> => {
  const vehicle = await db
    .selectFrom('vehicles')
    .select('id')
    .where(eb => eb.and({ companyId, id: vehicleId, active: true }))
    .executeTakeFirst();
  const driver =
    driverId &&
    (await db
      .selectFrom('accounts')
      .select('id')
      .where(eb => eb.and({ companyId, id: driverId, active: true, role: 'driver' }))
      .executeTakeFirst());
  refuseProblems({
    ...(!vehicle && { vehicleId: 'unknown' }),
    ...(driverId !== null && !driver && { driverId: 'unknown' }),
  });
};

export const refuseTakenCode = onViolation({
  trips_code_taken: () => conflict('code_taken', 'Another trip has this code.', { code: 'taken' }),
});

export const insertTrip = async (
  work: CompanyWork,
  { code, vehicleId, driverId, plannedStart, deliveries }: PlannedTrip,
): Promise<string> => {
  await checkAssignment(work, { vehicleId, driverId });
  const { id } = await work.db
    .insertInto('trips')
    .values({ companyId: work.companyId, code, vehicleId, driverId, plannedStart })
    .returning('id')
    .executeTakeFirstOrThrow()
    .catch(refuseTakenCode);
  await insertDeliveries(
    work,
    deliveries.map((delivery, index) => ({ ...delivery, tripId: id, sequence: index + 1 })),
  );
  work.touchTrip(id);
  return id;
};
