import { extended } from '@haulnote/contract/core/extended.util';
import { groupBy } from '@haulnote/contract/core/group-by.util';
import { withOutcome } from '@haulnote/contract/deliveries/delivery.rule';
import type { Delivery, Invoice } from '@haulnote/contract/deliveries/delivery.schema';
import type { Note } from '@haulnote/contract/deliveries/note.schema';
import { sql, type Expression, type InferResult, type RawBuilder, type SqlBool } from 'kysely';
import { sideBySide } from '../../core/database/batches';
import { compiledForOneId } from '../../core/database/compiled-once';
import { isAnyOf, isOfCompany, type Database } from '../../core/database/database';
import { loadNotes, type StoredNote } from './notes.query';
import { IS_SHOWN_REVISION, loadRevisions } from './revisions.query';
import { fieldsOf, revisionOfRow } from './stop-rows';

/** Read from the notes that stand, so that whoever signed at the wrong stop is forgotten on reopening it. */
export const lastSignedNoteAt = (siteIdColumn: string): RawBuilder<unknown> => sql`(
  select receiver_name, receiver_doc, received_at
  from deliveries visit, lateral (
    select * from delivery_notes where delivery_id = visit.id
      and flag is null and outcome <> 'attempted' and receiver_name <> '' and erased_at is null
    offset 0
  ) note
  where visit.site_id = ${sql.ref(siteIdColumn)} and visit.status <> 'pending'
  order by visit.planned_at desc, visit.entry desc limit 1
)`;

export const lastReceiverAt = (
  siteIdColumn: string,
): RawBuilder<{ name: string; doc: string | null } | null> => sql`(
  select json_build_object('name', receiver_name, 'doc', receiver_doc) from ${lastSignedNoteAt(siteIdColumn)} signed
)`;

/** Null when the company requires the stubs of every shipper. */
export const shippersRequiringStubs = (
  companyId: string | Expression<string>,
): RawBuilder<string[] | null> => sql`(
  select array(select id from shippers where company_id = companies.id and requires_stubs)
  from companies where id = ${companyId} and not requires_stubs
)`;

const selectStops = (db: Database, companyId: string, which: Expression<SqlBool>) =>
  db
    .selectFrom(
      db
        .selectFrom('deliveries')
        .selectAll()
        .where(isOfCompany('deliveries', companyId))
        .where(which)
        .as('deliveries'),
    )
    .innerJoin('stopRevisions', join => join.on(IS_SHOWN_REVISION))
    .selectAll('stopRevisions')
    .select([
      'tripId',
      'sequence',
      'status',
      sql<string | null>`(select delivery_id from delivery_notes where id = rest_of_note_id)`.as(
        'restOfId',
      ),
      sql<
        Delivery['receivingHours']
      >`(select receiving_hours from sites where id = deliveries.site_id and status = 'pending')`.as(
        'receivingHours',
      ),
      lastReceiverAt('deliveries.siteId').as('lastReceiver'),
      shippersRequiringStubs(companyId).as('stubShipperIds'),
    ])
    .orderBy('sequence')
    .orderBy('entry');

type StopRow = InferResult<ReturnType<typeof selectStops>>[number];

const invoicesOf = ({ deliveryId, invoices, stubShipperIds }: StopRow): Invoice[] =>
  invoices.map(({ shipperId, ...invoice }) =>
    extended(invoice, {
      deliveryId,
      items: invoice.items.map(item =>
        extended(item, { invoiceId: invoice.id, deliveredQuantity: null }),
      ),
      stubRequired: stubShipperIds?.some(id => id === shipperId) ?? true,
      outcome: null,
      occurrenceCode: null,
      occurrenceLabel: null,
      stubKey: null,
    }),
  );

const deliveryOf = (row: StopRow, notes: Note[] = []): Delivery => {
  const { deliveryId: id, tripId, sequence, status, customerId, siteId, editedAt, restOfId } = row;
  const fields = fieldsOf(row);
  const customer = extended(fields.customer, {
    id: customerId,
    lastReceiverName: row.lastReceiver?.name ?? null,
    lastReceiverDoc: row.lastReceiver?.doc ?? null,
  });
  return withOutcome(
    extended(fields, {
      id,
      tripId,
      sequence,
      status,
      customerId,
      siteId,
      editedAt,
      restOfId,
      customer,
      invoices: invoicesOf(row),
      receivingHours: row.receivingHours,
      arrivedAt: null,
      arrivalSource: null,
      eta: null,
      notes,
    }),
  );
};

/** A note carries its own revision unless its stop shows that one. */
const withRevisions = async (
  db: Database,
  stops: readonly StopRow[],
  notes: readonly StoredNote[],
): Promise<Note[]> => {
  const shownNumberOf = new Map(stops.map(({ deliveryId, number }) => [deliveryId, number]));
  const apart = new Set(
    notes.filter(note => note.revisionNumber !== shownNumberOf.get(note.deliveryId)),
  );
  const revisionsOf = await loadRevisions(
    db,
    [...apart].map(({ deliveryId }) => deliveryId),
  );
  return notes.map(stored => {
    const { revisionNumber, ...note } = stored;
    const own =
      apart.has(stored) &&
      revisionsOf(note.deliveryId).find(({ number }) => number === revisionNumber);
    return extended(note, { revision: own ? revisionOfRow(own) : null });
  });
};

const deliveriesOf = async (
  db: Database,
  stops: readonly StopRow[],
  stored: readonly StoredNote[],
): Promise<Delivery[]> => {
  const notes = groupBy(await withRevisions(db, stops, stored), ({ deliveryId }) => deliveryId);
  return stops.map(stop => deliveryOf(stop, notes.get(stop.deliveryId)));
};

const withNotes = async (db: Database, stops: readonly StopRow[]): Promise<Delivery[]> =>
  deliveriesOf(
    db,
    stops,
    await loadNotes(
      db,
      stops.map(({ deliveryId }) => deliveryId),
    ),
  );

/** Whole stops, in sequence, for the rows of `deliveries` that match. */
export const loadDeliveries = async (
  db: Database,
  companyId: string,
  which: Expression<SqlBool>,
): Promise<Delivery[]> => withNotes(db, await selectStops(db, companyId, which).execute());

const loadStopRows = compiledForOneId((db, ids, { companyId }: { companyId: string }) =>
  selectStops(db, companyId, isAnyOf('deliveries.id', ids)),
);

export const loadStopsById = async (
  db: Database,
  companyId: string,
  ids: readonly string[],
): Promise<Delivery[]> => withNotes(db, await loadStopRows(db, ids, { companyId }));

/** A locked stop cannot gain a note between the two reads, so neither waits for the other. */
export const loadLockedStops = async (
  db: Database,
  companyId: string,
  ids: readonly string[],
): Promise<Delivery[]> =>
  deliveriesOf(db, ...(await sideBySide(loadStopRows(db, ids, { companyId }), loadNotes(db, ids))));
