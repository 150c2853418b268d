import type { MissingInvoice, NewLoadCheck } from '@haulnote/contract/loading/load-check.schema';
import { loadStateOf } from '@haulnote/contract/loading/load.rule';
import type { Receipt } from '@haulnote/contract/trips/record.schema';
import { sql } from 'kysely';
import { notFound } from '../../core/http/api-error';
import type { Answer } from '../../shared/write-once.service';
import {
  acknowledgeRecord,
  flagRecord,
  lockDriverTrip,
  type DriverRecord,
  type DriverTransaction,
} from '../driver-records';
import { loadTrip } from '../trips';

const KIND = 'not_loaded';

interface Shortage {
  id: string;
  invoices: MissingInvoice[];
}

/** The deviation that no later check has ended, whether or not an operator has closed it. */
const findShortage = ({ db }: DriverTransaction, tripId: string): Promise<Shortage | undefined> =>
  db
    .selectFrom('deviations')
    .select(['id', sql<MissingInvoice[]>`context -> 'invoices'`.as('invoices')])
    .where(eb => eb.and({ tripId, kind: KIND }))
    .where(sql`context ->> 'endedAt'`, 'is', null)
    .executeTakeFirst();

const reviseShortage = async (
  tx: DriverTransaction,
  { id }: Shortage,
  change: { endedAt: string } | { invoices: MissingInvoice[] },
): Promise<void> => {
  const { tripId } = await tx.db
    .updateTable('deviations')
    .set({
      context: sql`context || ${JSON.stringify(change)}::jsonb`,
      closedAt: 'endedAt' in change ? sql`coalesce(closed_at, now())` : undefined,
    })
    .where('id', '=', id)
    .returning('tripId')
    .executeTakeFirstOrThrow();
  tx.record({ type: 'deviation.revised', subjectId: id, tripId, after: { kind: KIND } });
};

/** A trip has one shortage at a time. The office is alerted again only to an invoice that it was not told of. */
const reportShortage = async (tx: DriverTransaction, record: DriverRecord): Promise<void> => {
  const missing = loadStateOf(await loadTrip(tx.db, tx.companyId, record.trip.id))?.missing ?? [];
  const invoices = missing.map(({ invoice: { id, number }, stop }) => ({
    id,
    number,
    customerName: stop.customer.name,
  }));
  const earlier = await findShortage(tx, record.trip.id);
  const told = new Set(earlier?.invoices.map(({ id }) => id));
  const hasNews = invoices.some(({ id }) => !told.has(id));
  const isEarlierOver = hasNews || invoices.length === 0;
  if (earlier)
    await reviseShortage(tx, earlier, isEarlierOver ? { endedAt: record.at } : { invoices });
  if (hasNews) await flagRecord(tx, { ...record, context: { invoices } }, KIND);
};

export const recordLoadCheck = async (
  tx: DriverTransaction,
  check: NewLoadCheck,
): Promise<Answer<Receipt>> => {
  const trip = await lockDriverTrip(tx, check.tripId);
  const flag = trip.lateFlag;
  await tx.db
    .selectFrom('vehicles')
    .select('id')
    .where(eb => eb.and({ id: check.vehicleId, companyId: tx.companyId }))
    .executeTakeFirstOrThrow(notFound);
  await tx.db
    .insertInto('loadChecks')
    .values({ ...check, companyId: tx.companyId, driverId: tx.actor.id, flag })
    .execute();
  const record: DriverRecord = { id: check.id, subject: 'load_check', trip, at: check.at, flag };
  if (!flag && check.vehicleId === trip.vehicleId) await reportShortage(tx, record);
  return acknowledgeRecord(tx, record);
};
