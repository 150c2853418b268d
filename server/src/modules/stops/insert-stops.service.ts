import { mapInSlices, sideBySide } from '../../core/database/batches';
import { timeOrderedId } from '../../core/database/time-ordered-id';
import type { CompanyTransaction } from '../../core/transaction';
import { completeSites, matchSites, type Site } from '../address-book';
import { openInvoiceRegister, type InvoiceRegister } from './register-invoices.service';
import { insertFirstRevisions, type FirstRevision } from './revisions.service';
import { recordForEachTrip } from './stop-events.service';
import { columnsOf, fillFromSite } from './stop-rows';
import type { NewStop } from './stop.interface';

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
 * Adds stops with their customers, sites, shippers and invoices, and gives their ids. The rounds
 * overlap, so that PostgreSQL always has rows to store while this process builds others.
 */
export const insertStops = async (
  tx: CompanyTransaction,
  stops: readonly NewStop[],
  onProgress?: (stopsWritten: number) => void,
): Promise<string[]> => {
  const roundFrom = (start: number): NewStop[] => stops.slice(start, start + STOPS_PER_ROUND);
  const matchSitesFrom = (start: number) =>
    matchSites(
      tx,
      roundFrom(start).map(({ fields }) => fields),
      () => 'file',
    );

  const added: AddedStop[] = [];
  const siteGains = [];
  let storeLastRound = async (): Promise<void> => {};
  let sites = await matchSitesFrom(0);
  await sites.save();

  for (let start = 0; start < stops.length; start += STOPS_PER_ROUND) {
    const round = roundFrom(start);
    const [, nextSites] = await sideBySide(
      storeLastRound(),
      matchSitesFrom(start + STOPS_PER_ROUND),
    );
    const register = await openInvoiceRegister(
      tx,
      round.flatMap(({ invoices }) => invoices),
    );
    const [, firsts] = await sideBySide(
      nextSites.save(),
      mapInSlices(round, (stop, index) =>
        firstRevisionOf(stop, sites.ofStops[index] as Site, register),
      ),
    );
    storeLastRound = async () => {
      await insertFirstRevisions(tx, firsts);
      await register.save();
      added.push(...firsts.map(({ id, tripId }) => ({ id, tripId })));
      onProgress?.(added.length);
    };
    siteGains.push(sites.gains);
    sites = nextSites;
  }
  await storeLastRound();
  for (const gains of siteGains) await completeSites(tx, gains);
  recordForEachTrip(tx, 'stops.added', added);
  return added.map(({ id }) => id);
};
