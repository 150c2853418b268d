import type {
  Attachment,
  MadeToStand,
  Note,
  NoteAddition,
} from '@haulnote/contract/deliveries/note.schema';
import { LATE_NOTE_FLAGS } from '@haulnote/contract/trips/record.schema';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import { compiledForOneId } from '../../core/database/compiled-once';
import { isAnyOf } from '../../core/database/database';

/** `isLateNote`, for a row of `delivery_notes`. */
export const IS_LATE_NOTE = sql<SqlBool>`(outcome <> 'attempted' and flag = any(${LATE_NOTE_FLAGS}))`;

/** Inside JSON, PostgreSQL would write a time in its own zone and precision. */
export const asInstant = (column: string): RawBuilder<string> =>
  sql`to_char(${sql.ref(column)} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;

const ATTACHMENTS = sql<Attachment[]>`to_json(array(
  select json_build_object('id', attachments.id, 'kind', kind, 'name', name, 'mime', mime,
    'sizeBytes', size_bytes, 'storageKey', storage_key)
  from attachments join media on media.id = storage_key where note_id = delivery_notes.id order by position
))`;

const ADDITIONS = sql<NoteAddition[]>`to_json(array(
  select json_build_object('id', id, 'kind', kind, 'storageKey', storage_key, 'invoiceIds', invoice_ids,
    'authorId', author_id, 'authorName', author_name, 'enteredByOffice', note_additions.entered_by_office,
    'createdAt', ${asInstant('createdAt')}, 'receivedAt', ${asInstant('receivedAt')})
  from note_additions where note_id = delivery_notes.id order by received_at
))`;

const MADE_TO_STAND = sql<MadeToStand | null>`(
  select json_build_object('authorName', author_name, 'reason', reason, 'at', ${asInstant('createdAt')},
    'formerFlag', former_flag)
  from note_standings where note_id = delivery_notes.id
)`;

export type StoredNote = Omit<Note, 'revision'> & { revisionNumber: number };

/** These stops' notes, in the order that they arrived. */
export const loadNotes = compiledForOneId<StoredNote>((db, stopIds) =>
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
      'enteredByOffice',
      'erasedAt',
      'revisionNumber',
      'isRevisionLost',
      'items',
      'invoices',
      'createdAt',
      'arrivedAt',
      'arrivalSource',
      sql<string | null>`names ->> 'driver'`.as('driverName'),
      sql<string | null>`names ->> 'trip'`.as('tripCode'),
      ATTACHMENTS.as('attachments'),
      ADDITIONS.as('additions'),
      MADE_TO_STAND.as('madeToStand'),
    ])
    .where(isAnyOf('deliveryId', stopIds))
    .orderBy('receivedAt'),
);
