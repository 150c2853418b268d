import type { ErasureObstacle, Holdings } from '@haulnote/contract/privacy/privacy.schema';
import { sql, type RawBuilder } from 'kysely';
import { isAnyOf, type Database } from '../../../core/database/database';
import { IS_KEPT_PACK, isMakingPack } from '../../packs';
import { hasNamesake } from './details.query';
import {
  everNamedAt,
  holdsProofOf,
  isOwnMedia,
  isPlace,
  printedStopsOf,
  type Scope,
} from './scope.query';

/** A driver still needs the address, or a phone on the road may hold a note with it. */
const hasOpenStop = (scope: Scope): RawBuilder<unknown> =>
  isPlace(scope)
    ? sql`exists (
        select from deliveries stop where ${isAnyOf('stop.id', everNamedAt(scope))} and (
          status = 'pending' and return_reason is distinct from 'dropped'
            and (customer_id = ${scope.id} or ${isAnyOf('siteId', scope.siteIds)})
          or exists (select from trips where trips.status = 'in_progress' and trips.id = any(
            stop.trip_id || array(select trip_id from former_stops where delivery_id = stop.id)))))`
    : sql`false`;

const unsentCountOf = ({ id }: Scope): RawBuilder<number> =>
  sql`coalesce((select pending_count from sync_reports where driver_id = ${id}), 0)`;

/** With no signal, a driver goes on recording on a trip that the office has closed or given to another. */
const isOutOfTouch = (scope: Scope): RawBuilder<unknown> => {
  const { kind, id, stopIds, tripIds } = scope;
  if (kind !== 'driver' && !isPlace(scope)) return sql`false`;
  const isConcerned =
    kind === 'driver'
      ? sql`accounts.id = ${id} and ${isAnyOf('trips.id', tripIds)}`
      : sql`taken.at > started_at and trips.id = any(array(
          select trip_id from deliveries where ${isAnyOf('id', stopIds)}
          union select trip_id from former_stops where ${isAnyOf('deliveryId', stopIds)}))`;
  return sql`exists (
    select from trips
    join accounts on accounts.id = any(trips.driver_id || array(select driver_id from former_drivers where trip_id = trips.id))
    join sync_reports on sync_reports.driver_id = accounts.id
    join audited_events taken on taken.trip_id = trips.id and taken.at > reported_at
    where ${isConcerned} and active and type in ('trip.cancelled', 'trip.ended', 'trip.reassigned'))`;
};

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
    when ${isOutOfTouch(scope)} then 'out_of_touch'
    when ${isMakingPack(companyId)} then 'pack_in_progress'
  end as obstacle`.execute(db);
  return rows[0]?.obstacle ?? null;
};

const presentNameOf = ({ kind, id }: Scope): RawBuilder<string | null> => sql`coalesce(
  (select name from accounts where id = ${id}),
  (select name from customers where id = ${id}),
  (select name from sites where id = ${id} and ${kind === 'site'}))`;

const loadCounts = (db: Database, scope: Scope) =>
  db
    .selectNoFrom([
      sql<number>`(select count(*) from media where ${isOwnMedia(scope)})`.as('pictures'),
      sql<number>`(select count(*) from chat_messages where conversation_id = ${scope.id})`.as(
        'messages',
      ),
      sql<number>`(select count(*) from packs where ${IS_KEPT_PACK} and ${holdsProofOf(printedStopsOf(scope))})`.as(
        'packs',
      ),
      presentNameOf(scope).as('presentName'),
      unsentCountOf(scope).as('unsentCount'),
    ])
    .executeTakeFirstOrThrow();

export const loadHoldings = async (
  db: Database,
  scope: Scope,
  actorId: string,
): Promise<Holdings> => {
  const [{ unsentCount, presentName, ...counts }, isNameShared, obstacle] = await Promise.all([
    loadCounts(db, scope),
    hasNamesake(db, scope),
    findObstacle(db, scope, actorId),
  ]);
  return {
    counts: { stops: scope.stopIds.length, notes: scope.noteIds.length, ...counts },
    hasNamesake: isNameShared,
    presentName,
    unsentCount,
    obstacle,
  };
};
