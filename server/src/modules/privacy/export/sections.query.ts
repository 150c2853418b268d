import type { PersonKind } from '@haulnote/contract/privacy/privacy.schema';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import { isAnyOf } from '../../../core/database/database';
import { everNamedAt, isOwnMedia, isOwnRevision, isPlace, type Scope } from '../people/scope.query';

/** Each becomes a file of the export. Only typed text can hold another person's details. */
type Sections = Record<string, RawBuilder<object>>;

const TRIP = sql`(select code from trips where trips.id = trip_id) as trip`;

const NOTE_FACTS = sql`created_at as recorded_at, outcome, occurrence_label as occurrence, lat, lng`;

const NOTE_FILES = sql`to_json(array(select distinct files_of_note(delivery_notes))) as files`;

const PHOTOS = sql`(
  select note_id, storage_key from attachments where kind = 'photo'
  union all select note_id, storage_key from note_additions where kind = 'photo') photos`;

/** The fields of the sections that hold what someone typed. */
export const TYPED_FIELDS = new Set([
  'body',
  'closingComment',
  'correction',
  'instructions',
  'note',
  'remark',
  'reviewComment',
  'text',
]);

/** The rows of `media` to hand over. A signature, a signed stub or a scanned document is the receiver's alone. */
export const isExportedMedia = (scope: Scope): RawBuilder<SqlBool> =>
  isPlace(scope)
    ? sql`${isOwnMedia(scope)} and id in (select storage_key from ${PHOTOS} where ${isAnyOf('noteId', scope.noteIds)})`
    : isOwnMedia(scope);

const ofPlace = (scope: Scope): Sections => ({
  sites: sql`select name, address_text, address_parts, phone, email, lat, lng, receiving_hours, instructions
    from sites where ${isAnyOf('id', scope.siteIds)}`,
  deliveries: sql`select delivery_id, number as revision, edited_at, name, tax_id, phone, email, address_text,
      lat, lng, reference, instructions, window_from, window_to, invoices
    from stop_revisions where ${isAnyOf('deliveryId', everNamedAt(scope))} and ${isOwnRevision(scope)}
    order by delivery_id, number`,
  'delivery-notes': sql`select delivery_id, ${NOTE_FACTS}, text, acceptance_status, accepted_at,
      to_json(array(select storage_key from ${PHOTOS} where note_id = delivery_notes.id)) as files
    from delivery_notes where ${isAnyOf('id', scope.noteIds)} order by created_at`,
});

const ofContact = (scope: Scope): Sections => ({
  deliveries: sql`select delivery_id, number as revision, name, address_text, phone, email, instructions
    from stop_revisions where ${isAnyOf('deliveryId', scope.stopIds)} and ${isOwnRevision(scope)}
    order by delivery_id, number`,
});

const ofReceiver = ({ noteIds }: Scope): Sections => ({
  'delivery-notes': sql`select names ->> 'customer' as customer, ${NOTE_FACTS}, receiver_name, receiver_doc,
      acceptance_phone, acceptance_status, accepted_at, ${NOTE_FILES}
    from delivery_notes where ${isAnyOf('id', noteIds)} order by created_at`,
  'acceptance-messages': sql`select phone, requested_at
    from acceptance_requests where ${isAnyOf('noteId', noteIds)} order by requested_at`,
});

const ofOperator = ({ companyId, id }: Scope): Sections => ({
  account: sql`select role, name, email, mobile, licence_number, active, created_at from accounts where id = ${id}`,
  messages: sql`select sent_at, author_role, body, media_key as file, read_at
    from chat_messages where company_id = ${companyId} and ${id} in (conversation_id, author_id) order by received_at`,
  actions: sql`select at, type from audited_events where company_id = ${companyId} and actor_id = ${id} order by id`,
});

const ofDriver = (scope: Scope): Sections => {
  const isOwn = sql`driver_id = ${scope.id} and ${isAnyOf('tripId', scope.tripIds)}`;
  return {
    ...ofOperator(scope),
    phone: sql`select app_version, pending_count, failed_count, reported_at from sync_reports where driver_id = ${scope.id}`,
    trips: sql`select code, status, started_at, ended_at, start_odometer, end_odometer, start_lat, start_lng, end_lat, end_lng
      from trips where driver_id = ${scope.id} order by planned_start`,
    'delivery-notes': sql`select ${TRIP}, ${NOTE_FACTS}, arrived_at, text from delivery_notes where ${isOwn} order by created_at`,
    arrivals: sql`select ${TRIP}, type, at from stop_taps where ${isOwn} order by at`,
    'load-checks': sql`select ${TRIP}, at from load_checks where ${isOwn} order by at`,
    journey: sql`select ${TRIP}, type, at, lat, lng, note, stands, correction ->> 'reason' as correction
      from journey_events where driver_id = ${scope.id} order by at`,
    expenses: sql`select ${TRIP}, date, category, amount, currency, litres, odometer, paid_by, note,
        review_status, review_comment, receipt_key as file
      from expenses where driver_id = ${scope.id} order by date`,
    advances: sql`select ${TRIP}, created_at, amount, currency, note from advances where ${isOwn} order by created_at`,
    payments: sql`select ${TRIP}, created_at, amount, currency from payments where ${isOwn} order by created_at`,
    problems: sql`select ${TRIP}, type, is_over, at, lat, lng from problem_reports where ${isOwn} order by at`,
    deviations: sql`select ${TRIP}, kind, figure, occurred_at, closed_at, closing_comment
      from deviations where driver_id = ${scope.id} order by occurred_at`,
    positions: sql`select at, lat, lng from location_points where ${isOwn} order by at`,
  };
};

export const SECTIONS: Record<PersonKind, (scope: Scope) => Sections> = {
  customer: ofPlace,
  site: ofPlace,
  contact: ofContact,
  receiver: ofReceiver,
  driver: ofDriver,
  operator: ofOperator,
};
