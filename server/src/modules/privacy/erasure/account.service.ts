import { sql } from 'kysely';
import { hashPassword, newToken } from '../../../core/access/secrets';
import { isAnyOf } from '../../../core/database/database';
import { forbidden } from '../../../core/http/api-error';
import { endSessions } from '../../auth';
import { blankEntriesOf, mark, markDetails, markKeys, runAll, type Erasure } from './erasure';
import { forgetSheetEntries } from './sheets.service';

const NO_PLACE = sql`lat = null, lng = null`;

/** Closes the account for good, and takes its name off all that it did. */
export const eraseAccount = async (erasure: Erasure): Promise<void> => {
  const { tx, scope, marker } = erasure;
  const { companyId, id, noteIds } = scope;
  // Two administrators who erased each other at once would leave the company with none.
  await tx.db
    .selectFrom('accounts')
    .select('id')
    .where(eb => eb.and({ id: tx.actor.id, role: 'admin', active: true }))
    .executeTakeFirstOrThrow(forbidden);

  const author = (column: string) => markKeys(erasure, column, ['authorName']);
  const subjectsOf = (kind: string) => sql`select subject_id from audited_events
    where company_id = ${companyId} and split_part(type, '.', 1) = ${kind} and actor_id = ${id}`;
  await endSessions(tx, id);
  await runAll(
    erasure,
    // An operator must have an address and a password, so theirs become ones that nobody can use.
    sql`update accounts set erased_at = now(), active = false, name = ${marker}, licence_number = '', mobile = '',
        email = case role when 'driver' then '' else id || '@erased.invalid' end,
        password_hash = ${await hashPassword(newToken())}, default_vehicle_id = null
      where id = ${id}`,
    sql`update events set ${mark(erasure, 'actorName')} where company_id = ${companyId} and actor_id = ${id}`,
    blankEntriesOf(erasure, [id]),
    sql`update chat_messages set author_name = ${marker} where company_id = ${companyId} and author_id = ${id}`,
    sql`update client_writes set ${author('answer')} where account_id = ${id} and answer -> 'reply' ? 'authorName'`,
    sql`update delivery_notes set ${author('enteredByOffice')} where ${isAnyOf('id', noteIds)}
      and entered_by_office is not null and (select account_id from client_writes where id = delivery_notes.id) = ${id}`,
    sql`update note_additions set author_name = ${marker}, ${author('enteredByOffice')} where author_id = ${id}`,
    sql`update note_standings set author_name = ${marker} where author_id = ${id}`,
    sql`update trip_corrections set author_name = ${marker}, ${NO_PLACE} where author_id = ${id}`,
    sql`update journey_events set ${author('correction')}
      where correction is not null and id::text in (${subjectsOf('journey_event')})`,
    sql`update packs set author_name = ${marker} where id::text in (${subjectsOf('pack')})`,
  );
};

/** Their trips, hours and amounts stay under no name. Their chat and their whereabouts go. */
export const eraseDriver = async (erasure: Erasure): Promise<void> => {
  const { companyId, id, noteIds, tripIds } = erasure.scope;
  const onTrips = isAnyOf('tripId', tripIds);
  const isEntryAbout = (kind: string, table: string) => sql`company_id = ${companyId}
    and split_part(type, '.', 1) = ${kind}
    and subject_id in (select id::text from ${sql.table(table)} where driver_id = ${id})`;
  await eraseAccount(erasure);
  await forgetSheetEntries(erasure, [id]);
  await runAll(
    erasure,
    ...['invitations', 'syncReports', 'drivingWatches'].map(
      table => sql`delete from ${sql.table(table)} where driver_id = ${id}`,
    ),
    sql`update draft_trips set driver_id = null where company_id = ${companyId} and driver_id = ${id}`,
    sql`update delivery_notes set ${markKeys(erasure, 'names', ['driver'])} where ${isAnyOf('id', noteIds)}`,
    sql`update expenses set ${mark(erasure, 'note')}, ${markKeys(erasure, 'original', ['note'])}
      where driver_id = ${id} and (note is not null or original is not null)`,

    sql`update audited_events set ${markDetails(erasure, 'changes', ['driver'])}
      where company_id = ${companyId} and changes ? 'driver'
        and (${onTrips} or trip_id is null and subject_label in (select code from trips where ${isAnyOf('trips.id', tripIds)}))`,
    sql`update audited_events set ${mark(erasure, 'subjectLabel')} where ${isEntryAbout('journey_event', 'journeyEvents')}`,
    sql`update audited_events set ${markKeys(erasure, 'changes', ['note'])} where ${isEntryAbout('expense', 'expenses')}`,

    sql`update client_writes set ${markKeys(erasure, 'answer', ['body'])}
      where id in (select id from chat_messages where conversation_id = ${id})`,
    sql`delete from chat_messages where conversation_id = ${id}`,
    sql`delete from conversations where id = ${id}`,

    sql`delete from location_points where ${onTrips} and driver_id = ${id}`,
    sql`delete from trip_positions where trip_id in (select id from trips where driver_id = ${id})`,
    sql`update trips set start_lat = null, start_lng = null, end_lat = null, end_lng = null where driver_id = ${id}`,
    sql`update journey_events set ${NO_PLACE}, ${mark(erasure, 'note')} where driver_id = ${id}`,
    sql`update problem_reports set ${NO_PLACE} where ${onTrips} and driver_id = ${id}`,
    sql`update deviations set context = context - 'lat' - 'lng' where driver_id = ${id} and context ? 'lat'`,
  );
};
