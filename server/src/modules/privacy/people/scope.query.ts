import type { PersonKind, PersonRef } from '@haulnote/contract/privacy/privacy.schema';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import { isAnyOf, type Database } from '../../../core/database/database';
import { notFound } from '../../../core/http/api-error';
import { CONTACT_KEY, RECEIVER_KEY, sightingsOf, type Sighting } from './sightings.query';

/** A person, and the records that are their own. */
export interface Scope extends PersonRef, OwnRecords {
  companyId: string;
  sightings: Sighting[];
}

interface OwnRecords extends Record<'siteIds' | 'stopIds' | 'noteIds' | 'tripIds', string[]> {
  /** Stops that were corrected to someone else. Only their earlier versions are the person's. */
  correctedStopIds: string[];
}

type Subject = PersonRef & { companyId: string };

/** The rows of `stop_revisions` that describe a customer, a site or a contact. */
export const isOwnRevision = ({
  companyId,
  kind,
  id,
  contactKey,
  siteIds,
}: Subject & Pick<Scope, 'siteIds'>): RawBuilder<SqlBool> => sql`(
  stop_revisions.company_id = ${companyId} and (customer_id = ${id} or ${isAnyOf('siteId', siteIds)})
  ${kind === 'contact' ? sql`and ${CONTACT_KEY} = ${contactKey}` : sql``})`;

export const isPlace = ({ kind }: Scope): boolean => kind === 'customer' || kind === 'site';

export const everNamedAt = ({ stopIds, correctedStopIds }: Scope): string[] => [
  ...stopIds,
  ...correctedStopIds,
];

const collect = async (db: Database, ids: RawBuilder<unknown>): Promise<string[]> => {
  const { rows } = await sql<{ id: string }>`
    select distinct id from (${ids}) found (id) where id is not null`.execute(db);
  return rows.map(({ id }) => id);
};

const withStops = async (
  db: Database,
  notes: RawBuilder<unknown>,
): Promise<Pick<OwnRecords, 'noteIds' | 'stopIds'>> => {
  const noteIds = await collect(db, notes);
  const stops = sql`select delivery_id from delivery_notes where ${isAnyOf('id', noteIds)}`;
  return { noteIds, stopIds: await collect(db, stops) };
};

const ofPlace = async (db: Database, subject: Subject): Promise<Partial<OwnRecords>> => {
  const { companyId, id, kind } = subject;
  const siteIds = await collect(
    db,
    sql`select id from sites where company_id = ${companyId} and (id = ${id} or customer_id = ${id})`,
  );
  const isOwn = isOwnRevision({ ...subject, siteIds });
  const named = await collect(db, sql`select delivery_id from stop_revisions where ${isOwn}`);
  if (kind === 'contact') return { siteIds, stopIds: named };
  const noteIds = await collect(
    db,
    sql`select id from delivery_notes join stop_revisions using (delivery_id)
      where ${isAnyOf('deliveryId', named)} and number = revision_number and ${isOwn}`,
  );
  const stopIds = await collect(
    db,
    sql`select delivery_id from stop_revisions where ${isAnyOf('deliveryId', named)} and ${isOwn}
        and number = (select shown_revision from deliveries where deliveries.id = delivery_id)
      union all select delivery_id from delivery_notes where ${isAnyOf('id', noteIds)}`,
  );
  const own = new Set(stopIds);
  return { siteIds, stopIds, noteIds, correctedStopIds: named.filter(stopId => !own.has(stopId)) };
};

// Most notes are ruled out by the name, which is far quicker to compare than the key.
const ofReceiver = (db: Database, { companyId, id }: Subject): Promise<Partial<OwnRecords>> =>
  withStops(
    db,
    sql`with signed as materialized (
        select code_key(receiver_name) as name_key, ${RECEIVER_KEY} as key from delivery_notes
        where company_id = ${companyId} and id = ${id} and erased_at is null
      ), spellings as materialized (
        select name from (select distinct coalesce(receiver_name, '') as name
          from delivery_notes where company_id = ${companyId} offset 0) typed, signed
        where code_key(name) is not distinct from name_key
      )
      select id from (
        select * from delivery_notes
        where company_id = ${companyId} and coalesce(receiver_name, '') in (select name from spellings) offset 0
      ) named where ${RECEIVER_KEY} = (select key from signed)`,
  );

const ofDriver = async (db: Database, { companyId, id }: Subject): Promise<Partial<OwnRecords>> => {
  const tripIds = await collect(
    db,
    sql`select id from trips where company_id = ${companyId} and driver_id = ${id}
      union all select trip_id from former_drivers where company_id = ${companyId} and driver_id = ${id}`,
  );
  const notes = sql`select id from delivery_notes where company_id = ${companyId} and driver_id = ${id}`;
  const { noteIds, stopIds } = await withStops(db, notes);
  const addedTo = await withStops(
    db,
    sql`select note_id from note_additions where author_id = ${id}`,
  );
  return { tripIds, noteIds, stopIds: [...new Set([...stopIds, ...addedTo.stopIds])] };
};

const SHOWS_ITS_AUTHOR =
  '^(trip.corrected|trip.ended|journey_event|expense|advance|payment|check_in)';

const ofOperator = async (
  db: Database,
  { companyId, id }: Subject,
): Promise<Partial<OwnRecords>> => {
  const tripIds = await collect(
    db,
    sql`select trip_id from audited_events
      where company_id = ${companyId} and actor_id = ${id} and type ~ ${SHOWS_ITS_AUTHOR}`,
  );
  const notes = sql`
    select id from delivery_notes join client_writes using (id)
    where entered_by_office is not null and account_id = ${id}
    union all select note_id from note_additions where author_id = ${id}
    union all select note_id from note_standings where author_id = ${id}`;
  return { tripIds, ...(await withStops(db, notes)) };
};

const FINDERS: Record<PersonKind, typeof ofPlace> = {
  customer: ofPlace,
  site: ofPlace,
  contact: ofPlace,
  receiver: ofReceiver,
  driver: ofDriver,
  operator: ofOperator,
};

const isOwnSighting = ({ kind, id, contactKey }: Subject, own: OwnRecords): RawBuilder<unknown> => {
  if (kind === 'receiver') return sql`kind = 'receiver' and ${isAnyOf('id', own.noteIds)}`;
  const isPerson = sql`kind = ${kind} and id = ${id} and contact_key = ${contactKey}`;
  return kind === 'customer'
    ? sql`(${isPerson} or kind = 'site' and id <> ${id} and ${isAnyOf('id', own.siteIds)})`
    : isPerson;
};

/** Refuses someone of whom nothing is held, which is also so once they are erased. */
export const loadScope = async (
  db: Database,
  companyId: string,
  person: PersonRef,
): Promise<Scope> => {
  const subject = { ...person, companyId };
  const found = await FINDERS[person.kind](db, subject);
  const own = {
    siteIds: [],
    stopIds: [],
    correctedStopIds: [],
    noteIds: [],
    tripIds: [],
    ...found,
  };
  const isWanted = {
    place: own.siteIds.length > 0 ? isAnyOf('siteId', own.siteIds) : sql`false`,
    note: person.kind === 'receiver' ? isAnyOf('id', own.noteIds) : sql`false`,
  };
  const { rows: sightings } = await sql<Sighting>`
    select distinct name, document, phone, email, address from ${sightingsOf(companyId, isWanted)} sightings
    where ${isOwnSighting(subject, own)} and num_nonnulls(name, document, phone, email, instructions) > 0
  `.execute(db);
  if (sightings.length === 0) throw notFound();
  return { ...subject, ...own, sightings };
};

const filesOfNotes = (noteIds: readonly string[]): RawBuilder<unknown> =>
  sql`select files_of_note(note) from delivery_notes note where ${isAnyOf('note.id', noteIds)}`;

/** Those of these files that no other note has, unless it is erased. `files_of_note` on every note is far slower. */
const onNoOtherNote = (
  files: RawBuilder<unknown>,
  companyId: string,
  noteIds: readonly string[],
): RawBuilder<unknown> => sql`
  with own (id) as materialized (${files})
  select id from own except select storage_key from (
    select company_id, id as note_id, signature_key as storage_key from delivery_notes
    union all select company_id, id, (jsonb_path_query(invoices, '$[*].stubKey') #>> '{}')::uuid from delivery_notes
    union all select company_id, note_id, storage_key from attachments
    union all select company_id, note_id, storage_key from note_additions
  ) files where storage_key in (select id from own) and company_id = ${companyId} and not ${isAnyOf('noteId', noteIds)}
    and note_id not in (select id from delivery_notes where company_id = ${companyId} and erased_at is not null)`;

/**
 * The rows of `media` that are the person's own. A delivery's pictures are its receiver's, whoever took them,
 * and one that is on someone else's proof too stays for them.
 */
export const isOwnMedia = (scope: Scope): RawBuilder<SqlBool> => {
  const { companyId, kind, id, noteIds } = scope;
  if (kind === 'operator') return sql`false`;
  const ofDriversOwn = sql`
    select id from media where company_id = ${companyId} and uploader_id = ${id}
    union select media_key from chat_messages where conversation_id = ${id}`;
  const ids =
    kind === 'driver'
      ? onNoOtherNote(ofDriversOwn, companyId, [])
      : onNoOtherNote(filesOfNotes(noteIds), companyId, noteIds);
  return sql`(media.removed_at is null and media.id = any(array(${ids})))`;
};

/** The rows of `packs` with a proof of one of these stops. */
export const holdsProofOf = (stopIds: readonly string[]): RawBuilder<SqlBool> => sql`packs.id in (
  select pack_id from pack_invoices join stop_invoices using (invoice_id) where ${isAnyOf('deliveryId', stopIds)})`;

/** A proof prints no contact. */
export const printedStopsOf = ({ kind, stopIds }: Scope): string[] =>
  kind === 'contact' ? [] : stopIds;
