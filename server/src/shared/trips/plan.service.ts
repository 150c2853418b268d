import { randomUUID } from 'node:crypto';
import { isLocated, NOWHERE } from '@haulnote/contract/core/place.util';
import { customerIdentityOf } from '@haulnote/contract/planning/customer.rule';
import type {
  PlannedCustomer,
  PlannedDelivery,
  PlannedInvoice,
  PlannedTrip,
} from '@haulnote/contract/planning/plan.schema';
import { sql } from 'kysely';
import { insertMany } from '../../core/database/insert-many';
import { conflict, onViolation, refuseProblems } from '../../core/http/api-error';
import type { CompanyWork } from '../../core/work';

export type PlacedDelivery = PlannedDelivery & { tripId: string; sequence: number };

export type PlacedInvoice = PlannedInvoice & { deliveryId: string; position: number };

/** Customer ids by identity. A known customer keeps its details, and gains the ones that it lacks. */
export const ensureCustomers = async (
  work: CompanyWork,
  customers: readonly PlannedCustomer[],
): Promise<Map<string, string>> => {
  const byIdentity = new Map(customers.map(customer => [customerIdentityOf(customer), customer]));
  // In one order, so that two plans with the same customers cannot deadlock.
  const rows = [...byIdentity]
    .sort(([a], [b]) => (a < b ? -1 : 1))
    .map(([identity, { name, taxId, phone, email }]) => ({
      companyId: work.companyId,
      identity,
      name,
      taxId,
      phone,
      email,
    }));
  const stored = await insertMany(work.db, 'customers', rows)
    .onConflict(known =>
      known.columns(['companyId', 'identity']).doUpdateSet({
        phone: sql`coalesce(nullif(customers.phone, ''), excluded.phone)`,
        email: sql`coalesce(customers.email, excluded.email)`,
      }),
    )
    .returning(['id', 'identity'])
    .execute();
  work.announce('customers');
  return new Map(stored.map(({ id, identity }) => [identity, id]));
};

export const insertInvoices = async (
  { db, companyId }: CompanyWork,
  placed: readonly PlacedInvoice[],
): Promise<void> => {
  const invoices = placed.map(invoice => ({ ...invoice, id: randomUUID() }));
  const itemRows = invoices.flatMap(({ id, items }) =>
    items.map(({ description, quantity, unit }, position) => ({
      companyId,
      invoiceId: id,
      position,
      description,
      quantity,
      unit,
    })),
  );
  const invoiceRows = invoices.map(
    ({ id, deliveryId, position, number, accessKey, totalValue, issuedAt }) => ({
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

/** Adds stops with their customers, invoices and items in four statements, and gives their ids. */
export const insertDeliveries = async (
  work: CompanyWork,
  placed: readonly PlacedDelivery[],
): Promise<string[]> => {
  if (placed.length === 0) return [];
  const customerIds = await ensureCustomers(
    work,
    placed.map(({ customer }) => customer),
  );
  const deliveries = placed.map(delivery => ({ ...delivery, id: randomUUID() }));
  await insertMany(
    work.db,
    'deliveries',
    deliveries.map(delivery => {
      const { id, tripId, sequence, addressText, customer } = delivery;
      const { lat, lng } = isLocated(delivery) ? delivery : NOWHERE;
      return {
        id,
        companyId: work.companyId,
        tripId,
        sequence,
        addressText,
        lat,
        lng,
        customerId: customerIds.get(customerIdentityOf(customer)) as string,
      };
    }),
  ).execute();
  await insertInvoices(
    work,
    deliveries.flatMap(({ id, invoices }) =>
      invoices.map((invoice, position) => ({ ...invoice, deliveryId: id, position })),
    ),
  );
  deliveries.forEach(({ tripId }) => work.touchTrip(tripId));
  return deliveries.map(({ id }) => id);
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
