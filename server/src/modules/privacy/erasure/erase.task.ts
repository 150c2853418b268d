import { ERASED } from '@haulnote/contract/privacy/erased.rule';
import type { PersonKind, SeenCounts } from '@haulnote/contract/privacy/privacy.schema';
import { sql, type SqlBool } from 'kysely';
import { isAnyOf, NOW } from '../../../core/database/database';
import { lockName } from '../../../core/database/lock-name';
import { ApiError } from '../../../core/http/api-error';
import { defineTask } from '../../../core/tasks/task';
import { transact, type Transaction } from '../../../core/transaction';
import { intakeLockOf } from '../../address-book';
import { loadCompany, lockCompany, refreshProfiles } from '../../company';
import { removeMedia } from '../../media';
import { lockPacks, removePacks } from '../../packs';
import { IS_OPEN_OR_RECENT, lockOpenTrips } from '../../trips';
import { loadDetails } from '../people/details.query';
import { findObstacle } from '../people/holdings.query';
import { newReference, type PersonRequest } from '../people/request';
import {
  everNamedAt,
  holdsProofOf,
  isOwnMedia,
  loadScope,
  printedStopsOf,
  type Scope,
} from '../people/scope.query';
import { deleteRemovedFiles } from '../retention/removed-files.job';
import { eraseAccount, eraseDriver } from './account.service';
import type { Erasure } from './erasure';
import { eraseMentions } from './mentions.service';
import { eraseContact, eraseCustomer, eraseSites } from './place.service';
import { eraseReceivers } from './receiver.service';

type ErasureRequest = PersonRequest & { seen: SeenCounts };

const ERASERS: Record<PersonKind, (erasure: Erasure) => Promise<void>> = {
  customer: eraseCustomer,
  site: eraseSites,
  contact: eraseContact,
  receiver: eraseReceivers,
  driver: eraseDriver,
  operator: eraseAccount,
};

/** Checks that the person may go, and lets this one transaction rewrite who is named in evidence. */
const begin = async (tx: Transaction, { person, seen }: ErasureRequest): Promise<Erasure> => {
  const { db, companyId } = tx;
  // An import or a pack that ran alongside would write back what it had read before.
  await lockName(db, intakeLockOf(companyId));
  await lockPacks(db, companyId);
  await lockCompany(tx);

  const scope = await loadScope(db, companyId, person);
  if (await findObstacle(db, scope, tx.actor.id)) throw new ApiError('erasure_blocked');
  if (scope.stopIds.length !== seen.stops || scope.noteIds.length !== seen.notes)
    throw new ApiError('holdings_changed');

  await sql`set local haulnote.erasing = 'on'`.execute(db);
  const { language } = await loadCompany(db, companyId);
  return {
    tx,
    scope,
    details: await loadDetails(db, scope),
    marker: sql`${ERASED[language]}::text`,
  };
};

/** A phone offers a site's last receiver at each of its stops. */
const findStopsOffering = async (
  { db }: Transaction,
  { kind, stopIds }: Scope,
): Promise<string[]> => {
  if (kind !== 'receiver') return [];
  const { rows } = await sql<{ id: string }>`
    select deliveries.id from deliveries join trips on trips.id = trip_id
    where site_id in (select site_id from deliveries where ${isAnyOf('id', stopIds)})
      and customer_id in (select customer_id from deliveries where ${isAnyOf('id', stopIds)})
      and ${IS_OPEN_OR_RECENT}`.execute(db);
  return rows.map(({ id }) => id);
};

const distinct = (ids: readonly (string | null)[]): string[] => [
  ...new Set(ids.flatMap(id => id ?? [])),
];

const erase = async (erasure: Erasure): Promise<{ reference: string }> => {
  const { tx, scope } = erasure;
  const { db, companyId } = tx;
  // This reads all of the company's text, so it comes before any driver has to wait.
  const rewritten = await eraseMentions(erasure);
  const offering = await findStopsOffering(tx, scope);
  const stopIds = distinct([
    ...everNamedAt(scope),
    ...offering,
    ...rewritten.map(row => row.stopId),
  ]);
  const otherTripIds = distinct([...scope.tripIds, ...rewritten.map(row => row.tripId)]);
  await lockOpenTrips(
    tx,
    sql<SqlBool>`(${isAnyOf('id', otherTripIds)} or id in (select trip_id from deliveries where ${isAnyOf('deliveries.id', stopIds)}))`,
  );

  const pictureCount = await removeMedia(db, companyId, isOwnMedia(scope));
  const printed = distinct([
    ...printedStopsOf(scope),
    ...rewritten.map(row => (row.isPrinted ? row.stopId : null)),
  ]);
  const packCount = await removePacks(db, companyId, holdsProofOf(printed));
  await ERASERS[scope.kind](erasure);

  await db
    .updateTable('companies')
    .set({ lastErasureAt: NOW })
    .where('id', '=', companyId)
    .execute();
  refreshProfiles(tx);
  const reference = newReference();
  const after = { proofCount: scope.noteIds.length, pictureCount, packCount };
  tx.record({ type: 'person.erased', ...reference, stopIds, otherTripIds, after });
  return { reference: reference.subjectLabel };
};

/** One transaction, so an erasure that is cut off has changed nothing. A job deletes any file that it leaves. */
export const erasePersonTask = defineTask<ErasureRequest, { reference: string }>({
  name: 'erase-person',
  file: import.meta.url,
  length: 'seconds',
  run: async (request, context) => {
    const receipt = await transact(context, request.actor, async tx =>
      erase(await begin(tx, request)),
    );
    await deleteRemovedFiles(context, context.companyId);
    return receipt;
  },
});
