import { mapInSlices, sideBySide } from '../../core/database/batches';
import { timeOrderedId } from '../../core/database/time-ordered-id';
import type { CompanyTransaction } from '../../core/transaction';
import { completeSites, matchSites, type Site, type Sites } from '../address-book';
import { openInvoiceRegister } from './register-invoices.service';
import { insertFirstRevisions } from './revisions.service';
import { recordForEachTrip } from './stop-events.service';
import { columnsOf, fillFromSite } from './stop-rows';
import type { NewStop } from './stop.interface';

// Sites and invoices are matched for this many stops at a time, so that memory stays flat.
export const STOPS_PER_ROUND = 1000;

interface AddedStop {
  id: string;
  tripId: string | null;
}

const insertRound = async (
  tx: CompanyTransaction,
  stops: readonly NewStop[],
  sites: readonly Site[],
  finish: () => Promise<void>,
): Promise<AddedStop[]> => {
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
  await insertFirstRevisions(tx, firsts);
  await sideBySide(register.save(), finish());
  return firsts.map(({ id, tripId }) => ({ id, tripId }));
};

/**
 * Adds stops with their customers, sites, shippers and invoices, and gives their ids.
 * `finishRound` runs beside the last write for the stops from `start` to `end`.
 */
export const insertStops = async (
  tx: CompanyTransaction,
  stops: readonly NewStop[],
  finishRound: (start: number, end: number) => Promise<void> = async () => {},
): Promise<string[]> => {
  const roundFrom = (start: number): NewStop[] => stops.slice(start, start + STOPS_PER_ROUND);
  const siteGains: Sites['gains'][] = [];
  const saveSitesFrom = async (start: number): Promise<Site[]> => {
    const fields = roundFrom(start).map(stop => stop.fields);
    const { ofStops, gains, save } = await matchSites(tx, fields, () => 'file');
    await save();
    siteGains.push(gains);
    return ofStops;
  };

  // Sites run ahead of their stops, so that PostgreSQL has rows to store while this process builds others.
  const sitesByRound: Promise<Site[]>[] = [];
  let sitesSaved: Promise<unknown> = Promise.resolve();
  for (let start = 0; start < stops.length; start += STOPS_PER_ROUND) {
    const sites = sitesSaved.then(() => saveSitesFrom(start));
    sitesByRound.push(sites);
    sitesSaved = sites;
  }

  const added: AddedStop[] = [];
  const insertRounds = async (): Promise<void> => {
    for (let sites = sitesByRound.shift(); sites; sites = sitesByRound.shift()) {
      const start = added.length;
      const round = roundFrom(start);
      const finish = (): Promise<void> => finishRound(start, start + round.length);
      added.push(...(await insertRound(tx, round, await sites, finish)));
    }
  };
  await sideBySide(sitesSaved, insertRounds());
  for (const gains of siteGains) await completeSites(tx, gains);
  recordForEachTrip(tx, 'stops.added', added);
  return added.map(({ id }) => id);
};
