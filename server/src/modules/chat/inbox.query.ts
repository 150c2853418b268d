import type { Correspondent, InboxFilter, InboxRow } from '@haulnote/contract/chat/inbox.route';
import type { Page } from '@haulnote/contract/core/page.schema';
import { sql } from 'kysely';
import type { Database } from '../../core/database/database';
import { paginate } from '../../core/database/paginate';
import { notFound } from '../../core/http/api-error';
import { hasWords } from '../../shared/has-words.query';

const PLATE = sql<
  string | null
>`(select plate from vehicles where id = accounts.default_vehicle_id)`;

const LAST_MESSAGE = sql<InboxRow['lastMessage']>`(
  select json_build_object('authorRole', author_role, 'body', left(body, 120), 'sentAt', sent_at)
  from chat_messages where conversation_id = conversations.id and seq = conversations.last_seq
)`;

const RUNNING_TRIP = sql<Correspondent['runningTrip']>`(
  select json_build_object('id', id, 'code', code)
  from trips where driver_id = accounts.id and status = 'in_progress'
)`;

const driversOf = (db: Database, companyId: string) =>
  db
    .selectFrom('accounts')
    .select(['accounts.id', 'name', PLATE.as('plate')])
    .where('accounts.companyId', '=', companyId)
    .where('role', '=', 'driver');

export const loadCorrespondent = (
  db: Database,
  companyId: string,
  driverId: string,
): Promise<Correspondent> =>
  driversOf(db, companyId)
    .select(['active', RUNNING_TRIP.as('runningTrip')])
    .where('id', '=', driverId)
    .executeTakeFirstOrThrow(notFound);

export const loadInbox = (
  db: Database,
  companyId: string,
  { show, q, after }: InboxFilter,
): Promise<Page<InboxRow>> => {
  const rows = driversOf(db, companyId)
    .leftJoin('conversations', 'conversations.id', 'accounts.id')
    .select([
      sql<number>`coalesce(unread_count, 0)`.as('unreadCount'),
      LAST_MESSAGE.as('lastMessage'),
    ])
    .$if(show === 'unread', query => query.where('unreadCount', '>', 0));

  return q
    ? paginate(
        rows
          .where(hasWords('accounts', q))
          .where(eb => eb('active', '=', true).or('lastSeq', 'is not', null)),
        { by: ['sortName', 'accounts.id'], direction: 'asc', after },
      )
    : paginate(rows.where('conversations.companyId', '=', companyId), {
        by: ['lastReceivedAt', 'conversations.id'],
        direction: 'desc',
        after,
      });
};

export const countUnread = (db: Database, companyId: string): Promise<{ count: number }> =>
  db
    .selectFrom('conversations')
    .select(sql<number>`coalesce(sum(unread_count), 0)`.as('count'))
    .where('companyId', '=', companyId)
    .where('unreadCount', '>', 0)
    .executeTakeFirstOrThrow();
