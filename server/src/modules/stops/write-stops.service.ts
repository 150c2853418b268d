import { randomUUID } from 'node:crypto';
import { isLocated, NOWHERE } from '@haulnote/contract/core/place.util';
import { placeKeyOf } from '@haulnote/contract/imports/place.rule';
import { inBatches } from '../../core/database/batches';
import { isAnyOf } from '../../core/database/database';
import { insertMany } from '../../core/database/insert-many';
import { updateMany } from '../../core/database/update-many';
import { ApiError } from '../../core/http/api-error';
import type { CompanyTransaction } from '../../core/transaction';
import { addCustomers, loadKnownPins, storePins } from '../address-book';
import { recordForEachTrip } from './stop-events.service';
import { columnsOf, invoiceRowsOf } from './stop-rows';
import type { NewStop, StopChange } from './stop.interface';

// PostgreSQL reads this text as the transaction's time.
const TRANSACTION_TIME = 'now';

/** Every change to what a driver is shown of a stop ends here, once its rows are written. */
const publishStops = async (
  tx: CompanyTransaction,
  type: 'stops.added' | 'stops.updated',
  stops: readonly { id: string; tripId: string | null }[],
): Promise<void> => recordForEachTrip(tx, type, stops);

const insertInvoices = async (
  { db, companyId }: CompanyTransaction,
  stops: Parameters<typeof invoiceRowsOf>[1],
): Promise<void> => {
  const { invoices, items } = invoiceRowsOf(companyId, stops);
  if (invoices.length > 0) await insertMany(db, 'invoices', invoices).execute();
  if (items.length > 0) await insertMany(db, 'items', items).execute();
};

/**
 * Adds stops with their customers, invoices and items, and gives their ids. A stop without
 * coordinates takes the pin on record for its customer and address.
 */
export const insertStops = async (
  tx: CompanyTransaction,
  stops: readonly NewStop[],
  onProgress?: (stopsWritten: number) => void,
): Promise<string[]> => {
  if (stops.length === 0) return [];
  const { db, companyId } = tx;
  const allFields = stops.map(({ fields }) => fields);
  const customers = await addCustomers(
    tx,
    allFields.map(({ customer }) => customer),
  );
  const knownPins = await loadKnownPins(
    tx,
    allFields.filter(fields => !isLocated(fields)),
  );

  const rowOf = ({ fields, tripId, sequence, sources }: NewStop) => {
    const { lat, lng } = isLocated(fields)
      ? fields
      : (knownPins.get(placeKeyOf(fields)) ?? NOWHERE);
    const id: string = randomUUID();
    const bookkeeping = { id, companyId, tripId, sequence, sources: sources ?? null };
    return Object.assign(columnsOf(fields, customers.ids), { lat, lng }, bookkeeping);
  };
  const rows: ReturnType<typeof rowOf>[] = [];
  await inBatches(stops, async batch => {
    const added = batch.map(rowOf);
    const written = rows.push(...added);
    await insertMany(db, 'deliveries', added).execute();
    await insertInvoices(
      tx,
      added.map(({ id }, index) => ({ id, invoices: batch[index]?.invoices ?? [] })),
    );
    onProgress?.(written);
  });
  await customers.complete();
  await storePins(tx, rows, { isConfirmed: false });
  await publishStops(tx, 'stops.added', rows);
  return rows.map(({ id }) => id);
};

const replaceInvoices = async (
  tx: CompanyTransaction,
  changes: readonly StopChange[],
): Promise<void> => {
  const removedIds = changes.flatMap(({ invoices }) => invoices?.removedIds ?? []);
  await tx.db.deleteFrom('invoices').where(isAnyOf('id', removedIds)).execute();
  await inBatches(changes, batch =>
    insertInvoices(
      tx,
      batch.map(({ id, invoices }) => ({ id, invoices: invoices?.written ?? [] })),
    ),
  );
};

/** Changes pending stops. A pin that an operator has confirmed is one that no file replaces. */
export const changeStops = async (
  tx: CompanyTransaction,
  changes: readonly StopChange[],
  { arePinsConfirmed }: { arePinsConfirmed: boolean },
): Promise<void> => {
  if (changes.length === 0) return;
  const customers = await addCustomers(
    tx,
    changes.flatMap(({ fields }) => fields.customer ?? []),
  );
  const rows = await updateMany(
    tx.db,
    'deliveries',
    changes.map(({ id, fields, invoices, sources }) => ({
      id,
      sources,
      editedAt: (invoices ?? fields.customer) && TRANSACTION_TIME,
      ...columnsOf(fields, customers.ids),
    })),
    ['tripId', 'status', 'customerId', 'addressText', 'lat', 'lng'],
  );

  const changeOf = new Map(changes.map(change => [change.id, change]));
  // A stop on no trip has no trip to lock.
  if (rows.some(row => row.status !== 'pending' || row.tripId !== changeOf.get(row.id)?.seenTripId))
    throw new ApiError('changed_meanwhile');

  await replaceInvoices(tx, changes);
  await customers.complete();
  const repinned = rows.filter(({ id }) => changeOf.get(id)?.fields.lat !== undefined);
  await storePins(tx, repinned, { isConfirmed: arePinsConfirmed });
  await publishStops(tx, 'stops.updated', rows);
};

/** A stop shows its customer's details, so editing those changes its stops on these locked trips. */
export const republishCustomerStops = async (
  tx: CompanyTransaction,
  customerId: string,
  tripIds: readonly string[],
): Promise<void> => {
  const stops = await tx.db
    .selectFrom('deliveries')
    .select(['id', 'tripId'])
    .where('customerId', '=', customerId)
    .where(isAnyOf('tripId', tripIds))
    .execute();
  await publishStops(tx, 'stops.updated', stops);
};
