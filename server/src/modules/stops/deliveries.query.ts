import { withOutcome } from '@haulnote/contract/deliveries/delivery.rule';
import type { Customer, Delivery } from '@haulnote/contract/deliveries/delivery.schema';
import type { Attachment, Note } from '@haulnote/contract/deliveries/note.schema';
import { sql, type Expression, type SqlBool } from 'kysely';
import { isAnyOf, type Database } from '../../core/database/database';

const CUSTOMER = sql<Customer>`(
  select json_build_object('id', id, 'name', name, 'taxId', tax_id, 'phone', phone, 'email', email,
    'lastReceiverName', last_receiver_name, 'lastReceiverDoc', last_receiver_doc)
  from customers where id = deliveries.customer_id
)`;

const INVOICES = sql<Delivery['invoices']>`to_json(array(
  select json_build_object('id', id, 'deliveryId', delivery_id, 'number', number, 'accessKey', access_key,
    'totalValue', total_value::text, 'issuedAt', issued_at, 'items', array(
      select json_build_object('id', id, 'invoiceId', invoice_id, 'description', description,
        'quantity', quantity::text, 'unit', unit, 'deliveredQuantity', null)
      from items where invoice_id = invoices.id order by position))
  from invoices where delivery_id = deliveries.id order by position
))`;

const ATTACHMENTS = sql<Attachment[]>`to_json(array(
  select json_build_object('id', attachments.id, 'kind', kind, 'name', name, 'mime', mime,
    'sizeBytes', size_bytes, 'storageKey', storage_key)
  from attachments join media on media.id = storage_key where note_id = delivery_notes.id order by position
))`;

const loadNotes = (db: Database, companyId: string, which: Expression<SqlBool>): Promise<Note[]> =>
  db
    .selectFrom('deliveryNotes')
    .select([
      'id',
      'tripId',
      'driverId',
      'flag',
      'receivedAt',
      'deliveryId',
      'outcome',
      'occurrenceCode',
      'occurrenceLabel',
      'text',
      'receiverName',
      'receiverDoc',
      'signatureKey',
      'acceptancePhone',
      'acceptanceStatus',
      'acceptanceMessage',
      'acceptanceExpiresAt',
      'acceptedAt',
      'lat',
      'lng',
      'distanceMetres',
      'missedEdit',
      'missedEdit as isRevisionLost',
      'items',
      'createdAt',
      ATTACHMENTS.as('attachments'),
    ])
    .where('companyId', '=', companyId)
    .where(which)
    .orderBy('receivedAt')
    .execute();

/** Whole stops, in sequence, for the rows of `deliveries` that match. */
export const loadDeliveries = async (
  db: Database,
  companyId: string,
  which: Expression<SqlBool>,
): Promise<Delivery[]> => {
  const rows = await db
    .selectFrom('deliveries')
    .select([
      'id',
      'tripId',
      'sequence',
      'status',
      'lat',
      'lng',
      'addressText',
      'customerId',
      'editedAt',
      CUSTOMER.as('customer'),
      INVOICES.as('invoices'),
    ])
    .where('companyId', '=', companyId)
    .where(which)
    .orderBy('sequence')
    .execute();
  const deliveries = new Map<string, Delivery>(rows.map(row => [row.id, { ...row, notes: [] }]));
  for (const note of await loadNotes(
    db,
    companyId,
    isAnyOf('deliveryId', [...deliveries.keys()]),
  )) {
    deliveries.get(note.deliveryId)?.notes.push(note);
  }
  return [...deliveries.values()].map(withOutcome);
};
