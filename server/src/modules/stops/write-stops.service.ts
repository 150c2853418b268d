import { isDeepStrictEqual } from 'node:util';
import { mapInSlices, sideBySide } from '../../core/database/batches';
import { copyMany } from '../../core/database/copy-many';
import { isAnyOf } from '../../core/database/database';
import { ApiError } from '../../core/http/api-error';
import { timeOrderedId } from '../../core/database/time-ordered-id';
import type { CompanyTransaction } from '../../core/transaction';
import { addSites, completeSites, type Site } from '../address-book';
import { expectGoodsBack } from './goods-left-aboard.service';
import { openInvoiceRegister, type InvoiceRegister } from './register-invoices.service';
import { loadRevisions } from './revisions.query';
import { appendRevisions, insertBareStops, type FirstRevision } from './revisions.service';
import { recordForEachTrip } from './stop-events.service';
import { columnsOf, fieldsOf, fillFromSite } from './stop-rows';
import type { NewStop, RevisionRow, StopChange, StopFields } from './stop.interface';

// Sites and invoices are matched for this many stops at a time, so that memory stays flat.
const STOPS_PER_ROUND = 1000;

interface AddedStop {
  id: string;
  tripId: string | null;
}

const firstRevisionOf = (stop: NewStop, site: Site, register: InvoiceRegister): FirstRevision => {
  const { id = timeOrderedId(), tripId = null, sequence, plannedAt, tripDriverId } = stop;
  const content = Object.assign(fillFromSite(columnsOf(stop.fields), site), {
    customerId: site.customerId,
    siteId: site.id,
    invoices: register.identify(stop.invoices, site.customerId),
  });
  return { id, tripId, sequence, plannedAt, tripDriverId, content };
};

/**
 * Adds stops with their customers, sites, shippers and invoices, and gives their ids. PostgreSQL stores
 * one round's stops while the next round's sites are matched, and its revisions while the next are built.
 */
export const insertStops = async (
  tx: CompanyTransaction,
  stops: readonly NewStop[],
  onProgress?: (stopsWritten: number) => void,
): Promise<string[]> => {
  const added: AddedStop[] = [];
  const siteGains = [];
  let storeLastStops = async (): Promise<RevisionRow[]> => [];

  while (added.length < stops.length) {
    const round = stops.slice(added.length, added.length + STOPS_PER_ROUND);
    const [lastRevisions, sites] = await sideBySide(
      storeLastStops(),
      addSites(tx, round.map(({ fields }) => fields), () => 'file'),
    );
    const register = await openInvoiceRegister(tx, round.flatMap(({ invoices }) => invoices));
    const [, firsts] = await sideBySide(
      copyMany(tx.db, 'stopRevisions', lastRevisions),
      mapInSlices(round, (stop, index) => firstRevisionOf(stop, sites.ofStops[index] as Site, register)),
    );
    storeLastStops = async () => {
      const revisions = await insertBareStops(tx, firsts);
      await register.save();
      return revisions;
    };
    added.push(...firsts.map(({ id, tripId }) => ({ id, tripId })));
    siteGains.push(sites.gains);
    onProgress?.(added.length);
  }
  await copyMany(tx.db, 'stopRevisions', await storeLastStops());
  for (const gains of siteGains) await completeSites(tx, gains);
  recordForEachTrip(tx, 'stops.added', added);
  return added.map(({ id }) => id);
};

// A stop on no trip has no trip to lock, so it may have been planned since the caller read it.
const lockAsSeen = async (
  { db, companyId }: CompanyTransaction,
  changes: readonly StopChange[],
): Promise<void> => {
  const pending = await db
    .selectFrom('deliveries')
    .select(['id', 'tripId'])
    .where(eb => eb.and({ companyId, status: 'pending' }))
    .where(
      isAnyOf(
        'id',
        changes.map(({ id }) => id),
      ),
    )
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  const tripIdOf = new Map(pending.map(({ id, tripId }) => [id, tripId]));
  if (changes.some(({ id, seenTripId }) => tripIdOf.get(id) !== seenTripId))
    throw new ApiError('changed_meanwhile', {
      message: 'One of these stops was planned meanwhile. Try again.',
    });
};

const withChanges = (fields: StopFields, changes: Partial<StopFields>): StopFields => ({
  ...fields,
  ...Object.fromEntries(Object.entries(changes).filter(([, value]) => value !== undefined)),
});

/**
 * Gives pending stops new revisions, where anything differs. An operator's blanks stay blank, and
 * their pins are ones that no file replaces. A stop that a file takes to another site gets that site's
 * defaults for its blanks.
 */
export const changeStops = async (
  tx: CompanyTransaction,
  changes: readonly StopChange[],
  { source }: { source: 'operator' | 'file' },
): Promise<void> => {
  if (changes.length === 0) return;
  await lockAsSeen(tx, changes);
  const revisionsOf = await loadRevisions(
    tx.db,
    changes.map(({ id }) => id),
  );
  const allFields = changes.map(({ id, fields }) =>
    withChanges(fieldsOf(revisionsOf(id)[0]), fields),
  );
  const sites = await addSites(tx, allFields, index =>
    changes[index]?.fields.lat === undefined ? null : source,
  );
  const register = await openInvoiceRegister(
    tx,
    changes.flatMap(({ invoices = [] }) => invoices),
  );

  const revised = changes.flatMap(({ id, seenTripId: tripId, invoices }, index) => {
    const [newest] = revisionsOf(id);
    const site = sites.ofStops[index] as Site;
    const columns = columnsOf(allFields[index] as StopFields);
    const earlier = revisionsOf(id).flatMap(revision => revision.invoices);
    const revision: RevisionRow = {
      ...newest,
      ...(source === 'file' && site.id !== newest.siteId ? fillFromSite(columns, site) : columns),
      invoices: invoices ? register.identify(invoices, site.customerId, earlier) : newest.invoices,
    };
    if (isDeepStrictEqual(revision, newest)) return [];
    return {
      id,
      tripId,
      before: newest,
      revision: { ...revision, customerId: site.customerId, siteId: site.id },
    };
  });

  await expectGoodsBack(tx, revised);
  await appendRevisions(
    tx,
    revised.map(({ revision }) => revision),
  );
  await register.save();
  await completeSites(tx, sites.gains);
  recordForEachTrip(tx, 'stops.updated', revised);
};
