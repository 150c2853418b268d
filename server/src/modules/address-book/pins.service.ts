import { isLocated, type Point } from '@haulnote/contract/core/place.util';
import { addressKeyIn } from '@haulnote/contract/imports/place.rule';
import { sql, type SqlBool } from 'kysely';
import type { CompanyTransaction } from '../../core/transaction';
import { doorOf, type DescribedStop } from './alike-sites.rule';
import { loadSiteIndex, type Site } from './sites.query';

export type KnownPin = Point & { isConfirmed: boolean };

/** Of the sites at one place, the one whose pin counts: an operator's before any other. */
export const pinnedSiteOf = (sites: readonly Site[]): (Site & Point) | undefined => {
  const pinned = sites.filter(isLocated);
  return pinned.find(({ pinSource }) => pinSource === 'operator') ?? pinned[0];
};

/** The pins on record for these stops. `keyOf` gives a stop's `placeKeyOf`, which the caller may have already. */
export const loadKnownPins = async <Stop extends DescribedStop>(
  tx: Pick<CompanyTransaction, 'db' | 'companyId'>,
  stops: readonly Stop[],
  { keyOf, onlyConfirmed = false }: { keyOf(stop: Stop): string; onlyConfirmed?: boolean },
): Promise<Map<Stop, KnownPin>> => {
  const which = onlyConfirmed
    ? sql<SqlBool>`pin_source = 'operator'`
    : sql<SqlBool>`lat is not null`;
  const pinned = await loadSiteIndex(tx, stops.map(keyOf), which);
  // A site without a pin may be as like such a stop, and then neither is surely its site.
  const onlyAlike = stops.filter(
    stop => !pinned.byPlace.has(keyOf(stop)) && pinned.alikeTo(stop, keyOf(stop)).length > 0,
  );
  const all = await loadSiteIndex(tx, onlyAlike.map(keyOf));
  const sure = new Set(onlyAlike.filter(stop => all.alikeTo(stop, keyOf(stop)).length > 0));

  const pins = new Map<Stop, KnownPin>();
  for (const stop of stops) {
    const sites = sure.has(stop)
      ? pinned.alikeTo(stop, keyOf(stop))
      : pinned.byPlace.get(keyOf(stop));
    const site = sites && pinnedSiteOf(sites);
    if (site)
      pins.set(stop, {
        lat: site.lat,
        lng: site.lng,
        isConfirmed: site.pinSource === 'operator',
      });
  }
  return pins;
};

/** Those of these stops at whose street and number an operator has set a pin. It reads all the company's sites once. */
export const filterByConfirmedAddress = async <Stop extends { key: string }>(
  { db, companyId }: Pick<CompanyTransaction, 'db' | 'companyId'>,
  stops: readonly Stop[],
): Promise<Stop[]> => {
  const confirmed = await db
    .selectFrom('sites')
    .select('addressKey')
    .where(eb => eb.and({ companyId, pinSource: 'operator' }))
    .execute();
  const doors = new Set(confirmed.map(({ addressKey }) => doorOf(addressKey)));
  return stops.filter(({ key }) => doors.has(doorOf(addressKeyIn(key))));
};

/** An operator's pin, which no file replaces. */
export const setSitePin = async (
  { db, companyId }: CompanyTransaction,
  id: string,
  { lat, lng }: Point,
): Promise<void> => {
  await db
    .updateTable('sites')
    .set({ lat, lng, pinSource: 'operator' })
    .where(eb => eb.and({ companyId, id }))
    .execute();
};
