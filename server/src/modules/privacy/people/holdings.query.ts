import type { ErasureObstacle, Holdings } from '@haulnote/contract/privacy/privacy.schema';
import { sql, type RawBuilder } from 'kysely';
import { isAnyOf, type Database } from '../../../core/database/database';
import { IS_KEPT_PACK, isMakingPack } from '../../packs';
import { findSharedNames } from './details.query';
import { holdsProofOf, isOwnMedia, printedStopsOf, type Scope } from './scope.query';

/** A driver still needs the address, or a phone on the road may hold a note with it. */
const hasOpenStop = ({ kind, id, siteIds, stopIds }: Scope): RawBuilder<unknown> =>
  kind === 'customer' || kind === 'site'
    ? sql`exists (
        select from deliveries stop where ${isAnyOf('stop.id', stopIds)} and (
          status = 'pending' and return_reason is distinct from 'dropped'
            and (customer_id = ${id} or ${isAnyOf('siteId', siteIds)})
          or exists (select from trips where trips.status = 'in_progress' and trips.id = any(
            stop.trip_id || array(select trip_id from former_stops where delivery_id = stop.id)))))`
    : sql`false`;

const unsentCountOf = ({ id }: Scope): RawBuilder<number> =>
  sql`coalesce((select pending_count from sync_reports where driver_id = ${id}), 0)`;

/** A lost phone never sends, so a deactivated driver's unsent work is only warned of. */
export const findObstacle = async (
  db: Database,
  scope: Scope,
  actorId: string,
): Promise<ErasureObstacle | null> => {
  const { companyId, id } = scope;
  if (id === actorId) return 'own_account';
  const { rows } = await sql<Pick<Holdings, 'obstacle'>>`select case
    when exists (select from trips where driver_id = ${id} and status in ('available', 'in_progress')) then 'open_trip'
    when ${unsentCountOf(scope)} > 0 and (select active from accounts where id = ${id}) then 'unsent_work'
    when ${hasOpenStop(scope)} then 'open_stop'
    when ${isMakingPack(companyId)} then 'pack_in_progress'
  end as obstacle`.execute(db);
  return rows[0]?.obstacle ?? null;
};

export const loadHoldings = async (
  db: Database,
  scope: Scope,
  actorId: string,
): Promise<Holdings> => {
  const { unsentCount, ...counts } = await db
    .selectNoFrom([
      sql<number>`(select count(*) from media where ${isOwnMedia(scope)})`.as('pictures'),
      sql<number>`(select count(*) from chat_messages where conversation_id = ${scope.id})`.as(
        'messages',
      ),
      sql<number>`(select count(*) from packs where ${IS_KEPT_PACK} and ${holdsProofOf(printedStopsOf(scope))})`.as(
        'packs',
      ),
      unsentCountOf(scope).as('unsentCount'),
    ])
    .executeTakeFirstOrThrow();
  return {
    counts: { stops: scope.stopIds.length, notes: scope.noteIds.length, ...counts },
    hasNamesake: (await findSharedNames(db, scope)).length > 0,
    unsentCount,
    obstacle: await findObstacle(db, scope, actorId),
  };
};
