import { mapInSlices, sideBySide } from '../../core/database/batches';
import { copyMany } from '../../core/database/copy-many';
import { timeOrderedId } from '../../core/database/time-ordered-id';
import type { CompanyTransaction } from '../../core/transaction';
import { addSites, completeSites, type Site } from '../address-book';
import { openInvoiceRegister, type InvoiceRegister } from './register-invoices.service';
import { insertBareStops, type FirstRevision } from './revisions.service';
import { recordForEachTrip } from './stop-events.service';
import { columnsOf, fillFromSite } from './stop-rows';
import type { NewStop, RevisionRow } from './stop.interface';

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
      addSites(
        tx,
        round.map(({ fields }) => fields),
        () => 'file',
      ),
    );
    const register = await openInvoiceRegister(
      tx,
      round.flatMap(({ invoices }) => invoices),
    );
    const [, firsts] = await sideBySide(
      copyMany(tx.db, 'stopRevisions', lastRevisions),
      mapInSlices(round, (stop, index) =>
        firstRevisionOf(stop, sites.ofStops[index] as Site, register),
      ),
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
