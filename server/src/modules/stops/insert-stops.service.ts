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
export const STOPS_PER_ROUND = 1000;

interface AddedStop {
  id: string;
  tripId: string | null;
}

/** A round of stops that is ready to be stored. `start` is the place of its first among all. */
interface BuiltRound {
  start: number;
  firsts: FirstRevision[];
  register: InvoiceRegister;
}

const buildRevisions = async (
  tx: CompanyTransaction,
  stops: readonly NewStop[],
  sites: readonly Site[],
): Promise<Omit<BuiltRound, 'start'>> => {
  const register = await openInvoiceRegister(
    tx,
    stops.flatMap(({ invoices }) => invoices),
  );
  const firsts = await mapInSlices(stops, (stop, index) => {
    const { id = timeOrderedId(), tripId = null, sequence, plannedAt, tripDriverId } = stop;
    const site = sites[index] as Site;
    const content = Object.assign(fillFromSite(columnsOf(stop.fields), site), {
      customerId: site.customerId,
      siteId: site.id,
      invoices: register.identify(stop.invoices, site.customerId),
    });
    return { id, tripId, sequence, plannedAt, tripDriverId, content };
  });
  return { firsts, register };
};

/**
 * Adds stops with their customers, sites, shippers and invoices, and gives their ids. The rounds
 * overlap, so that PostgreSQL always has rows to store while this process builds others.
 * `besideRound` runs while the stops from `start` to `end` are being stored.
 */
export const insertStops = async (
  tx: CompanyTransaction,
  stops: readonly NewStop[],
  besideRound: (start: number, end: number) => Promise<void> = async () => {},
): Promise<string[]> => {
  const roundFrom = (start: number): NewStop[] => stops.slice(start, start + STOPS_PER_ROUND);
  const matchSitesFrom = (start: number) =>
    matchSites(
      tx,
      roundFrom(start).map(({ fields }) => fields),
      () => 'file',
    );

  const added: AddedStop[] = [];
  const store = async (round?: BuiltRound): Promise<void> => {
    if (!round) return;
    const { start, firsts, register } = round;
    await sideBySide(
      insertFirstRevisions(tx, firsts).then(register.save),
      besideRound(start, start + firsts.length),
    );
    added.push(...firsts.map(({ id, tripId }) => ({ id, tripId })));
  };

  const siteGains = [];
  let unstored: BuiltRound | undefined;
  let sites = await matchSitesFrom(0);
  await sites.save();
  for (let start = 0; start < stops.length; start += STOPS_PER_ROUND) {
    const [, nextSites] = await sideBySide(
      store(unstored),
      matchSitesFrom(start + STOPS_PER_ROUND),
    );
    const [built] = await sideBySide(
      buildRevisions(tx, roundFrom(start), sites.ofStops),
      nextSites.save(),
    );
    unstored = { start, ...built };
    siteGains.push(sites.gains);
    sites = nextSites;
  }
  await store(unstored);
  for (const gains of siteGains) await completeSites(tx, gains);
  recordForEachTrip(tx, 'stops.added', added);
  return added.map(({ id }) => id);
};
