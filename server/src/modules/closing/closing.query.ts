import {
  bringBackOf,
  goodsWithoutInvoice,
  isSameCount,
  lineKeyOf,
} from '@haulnote/contract/closing/bring-back.rule';
import type { UndeliveredStop } from '@haulnote/contract/closing/bring-back.schema';
import type { ClosingLine } from '@haulnote/contract/closing/closing.schema';
import { groupBy } from '@haulnote/contract/core/group-by.util';
import { sql, type NotNull } from 'kysely';
import type { Database } from '../../core/database/database';
import { notFound } from '../../core/http/api-error';
import { loadDeliveries } from '../stops';

const WITHOUT_INVOICE = sql`${JSON.stringify(goodsWithoutInvoice(''))}::jsonb || jsonb_build_object('id', invoice_id)`;

export const loadUndelivered = async (db: Database, tripId: string): Promise<UndeliveredStop[]> => {
  const { rows } = await sql<UndeliveredStop>`
    select returned.delivery_id as id, max(name) as customer_name, min(cause) as cause,
      jsonb_agg(coalesce(invoice - 'shipperId', ${WITHOUT_INVOICE}) order by place) as invoices
    from returned_invoices returned
    join stop_revisions on stop_revisions.delivery_id = returned.delivery_id and number = revision_number
    left join jsonb_array_elements(invoices) with ordinality listed (invoice, place) on invoice ->> 'id' = invoice_id::text
    where trip_id = ${tripId} and note_id is null
    group by returned.delivery_id, entry order by entry`.execute(db);
  return rows;
};

const loadCheckIns = (db: Database, tripId: string) =>
  db
    .selectFrom('checkIns')
    .innerJoin('accounts', 'accounts.id', 'createdBy')
    .select(['kind', 'deliveryId as stopId', 'noteId', 'invoiceId', 'expected', 'received'])
    .select(['comment', 'name as authorName', 'checkIns.createdAt as at'])
    .where('tripId', '=', tripId)
    .orderBy('checkIns.id')
    .execute();

/** The lines that a driver need not be reminded of. */
export const loadKeysReceivedInFull = async (db: Database, tripId: string): Promise<string[]> => {
  const lastOf = new Map((await loadCheckIns(db, tripId)).map(row => [lineKeyOf(row), row]));
  return [...lastOf.values()].filter(row => isSameCount(row.expected, row.received)).map(lineKeyOf);
};

const loadDecisions = (db: Database, tripId: string) =>
  db
    .selectFrom('returnDecisions')
    .innerJoin('accounts', 'accounts.id', 'createdBy')
    .select(['deliveryId as stopId', 'invoiceId', 'destination'])
    .select(['name as authorName', 'returnDecisions.createdAt as at'])
    .where('tripId', '=', tripId)
    .orderBy('returnDecisions.id')
    .execute();

const loadReturns = (db: Database, tripId: string) =>
  db
    .selectFrom('invoiceReturns')
    .leftJoin('deliveries as nextStop', 'nextStop.id', 'nextDeliveryId')
    // A cancelled trip keeps its pending stops, which wait all the same.
    .leftJoin('trips', join =>
      join.onRef('trips.id', '=', 'nextStop.tripId').on('nextStop.returnedAt', 'is', null),
    )
    .select(['deliveryId as stopId', 'invoiceId', 'destination'])
    .select(['nextDeliveryId', 'hasLeftAgain', 'trips.code as tripCode'])
    .where('invoiceReturns.tripId', '=', tripId)
    .$narrowType<{ stopId: NotNull; invoiceId: NotNull; hasLeftAgain: NotNull }>()
    .execute();

const placeOf = ({ stopId, invoiceId }: { stopId: string; invoiceId: string }): string =>
  `${stopId}:${invoiceId}`;

export const loadClosingLines = async (
  db: Database,
  companyId: string,
  tripId: string,
): Promise<ClosingLine[]> => {
  await db
    .selectFrom('trips')
    .select('id')
    .where(eb => eb.and({ companyId, id: tripId }))
    .executeTakeFirstOrThrow(notFound);
  const deliveries = await loadDeliveries(db, companyId, sql`trip_id = ${tripId}`);
  const undelivered = await loadUndelivered(db, tripId);
  const checkIns = groupBy(await loadCheckIns(db, tripId), lineKeyOf);
  const decisions = groupBy(await loadDecisions(db, tripId), placeOf);
  const returns = groupBy(await loadReturns(db, tripId), placeOf);

  return bringBackOf({ deliveries, undelivered }).map(line => {
    const place = line.kind === 'goods' ? placeOf({ ...line, invoiceId: line.invoice.id }) : '';
    const [returned] = returns.get(place) ?? [];
    return {
      ...line,
      checkIns: (checkIns.get(line.key) ?? []).map(({ received, comment, authorName, at }) => ({
        received,
        comment,
        authorName,
        at,
      })),
      decisions: (decisions.get(place) ?? []).map(({ destination, authorName, at }) => ({
        destination,
        authorName,
        at,
      })),
      destination: returned?.destination ?? null,
      nextStop: returned?.nextDeliveryId
        ? {
            id: returned.nextDeliveryId,
            tripCode: returned.tripCode,
            hasLeft: returned.hasLeftAgain,
          }
        : null,
    };
  });
};

export const isClosedOnPaper = async (db: Database, tripId: string): Promise<boolean> => {
  const { rows } = await sql`
    select from trips
    where id = ${tripId} and status in ('finished', 'cancelled')
      and not exists (select from unclosed_trips where trip_id = ${tripId})
      and (awaits_check_in(id) or awaits_settlement(id))`.execute(db);
  return rows.length > 0;
};
