import { isDeepStrictEqual } from 'node:util';
import { taxIdentityOf } from '@haulnote/contract/planning/customer.rule';
import { inBatches, mapInSlices, sideBySide } from '../../core/database/batches';
import { isAnyOf } from '../../core/database/database';
import { ApiError } from '../../core/http/api-error';
import type { CompanyTransaction } from '../../core/transaction';
import { completeSites, matchSites, type Site, type StopAtSite } from '../address-book';
import { expectGoodsBack } from './goods-left-aboard.service';
import { openInvoiceRegister } from './register-invoices.service';
import { loadRevisions } from './revisions.query';
import { appendRevisions } from './revisions.service';
import { recordForEachTrip } from './stop-events.service';
import { columnsOf, fieldsOf, fillFromSite } from './stop-rows';
import type { RevisionRow, StopChange, StopFields } from './stop.interface';

type Source = 'operator' | 'file';

interface RevisedStop {
  id: string;
  tripId: string | null;
  before: RevisionRow;
  revision: RevisionRow;
}

// Few enough to be freed by the garbage collector's quick passes.
const CHANGES_PER_ROUND = 250;

// A stop on no trip has no trip to lock, so it may have been planned since the caller read it.
const lockAsSeen = (
  { db, companyId }: CompanyTransaction,
  changes: readonly StopChange[],
): Promise<void> =>
  inBatches(
    changes.toSorted((a, b) => (a.id < b.id ? -1 : 1)),
    async batch => {
      const locked = await db
        .selectFrom('deliveries')
        .select(['id', 'tripId'])
        // Not a filter, or old statistics could have PostgreSQL read all the company's pending stops.
        .select(eb => eb.and({ companyId, status: 'pending' }).as('isChangeable'))
        .where(
          isAnyOf(
            'id',
            batch.map(({ id }) => id),
          ),
        )
        .orderBy('id')
        .forNoKeyUpdate()
        .execute();
      const tripIdOf = new Map(
        locked.filter(stop => stop.isChangeable).map(({ id, tripId }) => [id, tripId]),
      );
      if (batch.some(({ id, seenTripId }) => tripIdOf.get(id) !== seenTripId))
        throw new ApiError('changed_meanwhile', {
          message: 'One of these stops was planned meanwhile. Try again.',
        });
    },
  );

const withChanges = (fields: StopFields, changes: Partial<StopFields>): StopFields => ({
  ...fields,
  ...Object.fromEntries(Object.entries(changes).filter(([, value]) => value !== undefined)),
});

/** By stop. One whose invoices alone change stays at its site, and has none here. */
const findSites = async (
  tx: CompanyTransaction,
  changes: readonly StopChange[],
  describe: (change: StopChange) => StopAtSite,
  source: Source,
): Promise<Map<string, Site | undefined>> => {
  const described = changes.filter(({ fields }) => Object.keys(fields).length > 0);
  const sites = await matchSites(tx, described.map(describe), index =>
    described[index]?.fields.lat === undefined ? null : source,
  );
  await sites.save();
  await completeSites(tx, sites.gains);
  return new Map(described.map(({ id }, index) => [id, sites.ofStops[index]]));
};

/** Stores the sites and invoices that these changes name, and gives the revisions that differ. */
const prepareRevisions = async (
  tx: CompanyTransaction,
  changes: readonly StopChange[],
  source: Source,
): Promise<RevisedStop[]> => {
  const revisionsOf = await loadRevisions(
    tx.db,
    changes.map(({ id }) => id),
  );
  const fieldsAfter = ({ id, fields }: StopChange): StopFields =>
    withChanges(fieldsOf(revisionsOf(id)[0]), fields);
  const describe = (change: StopChange): StopAtSite => ({
    ...fieldsAfter(change),
    hadTaxId: taxIdentityOf(revisionsOf(change.id)[0].taxId) !== null,
  });
  const sites = await findSites(tx, changes, describe, source);
  const register = await openInvoiceRegister(
    tx,
    changes.flatMap(({ invoices = [] }) => invoices),
  );

  const revised = await mapInSlices(changes, (change): RevisedStop | [] => {
    const { id, seenTripId: tripId, invoices } = change;
    const [before] = revisionsOf(id);
    const site = sites.get(id);
    const { customerId } = site ?? before;
    const revision = { ...before };
    if (site) {
      const columns = columnsOf(fieldsAfter(change));
      const takesDefaults = source === 'file' && site.id !== before.siteId;
      Object.assign(revision, takesDefaults ? fillFromSite(columns, site) : columns);
    }
    if (invoices) {
      const earlier = revisionsOf(id).flatMap(each => each.invoices);
      revision.invoices = register.identify(invoices, customerId, earlier);
    }
    if (isDeepStrictEqual(revision, before)) return [];
    Object.assign(revision, { customerId, siteId: site?.id ?? before.siteId });
    return { id, tripId, before, revision };
  });
  await register.save();
  return revised.flat();
};

const storeRevisions = async (
  tx: CompanyTransaction,
  stops: readonly RevisedStop[],
): Promise<void> => {
  await expectGoodsBack(tx, stops);
  await appendRevisions(
    tx,
    stops.map(({ revision }) => revision),
  );
};

/**
 * Gives pending stops new revisions, where anything differs. An operator's blanks stay blank, and
 * their pins are ones that no file replaces. A stop that a file takes to another site gets that site's
 * defaults for its blanks.
 */
export const changeStops = async (
  tx: CompanyTransaction,
  changes: readonly StopChange[],
  { source }: { source: Source },
): Promise<void> => {
  await lockAsSeen(tx, changes);
  const updated = [];
  let unstored: RevisedStop[] = [];
  for (let start = 0; start < changes.length; start += CHANGES_PER_ROUND) {
    [, unstored] = await sideBySide(
      storeRevisions(tx, unstored),
      prepareRevisions(tx, changes.slice(start, start + CHANGES_PER_ROUND), source),
    );
    updated.push(...unstored.map(({ id, tripId }) => ({ id, tripId })));
  }
  await storeRevisions(tx, unstored);
  recordForEachTrip(tx, 'stops.updated', updated);
};
