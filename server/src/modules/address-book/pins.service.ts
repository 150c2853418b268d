import { isLocated, type Point } from '@haulnote/contract/core/place.util';
import { addressKeyIn } from '@haulnote/contract/imports/place.rule';
import { sql, type SqlBool } from 'kysely';
import type { CompanyTransaction } from '../../core/transaction';
import { loadSitesByPlace, type Site } from './sites.query';

export type KnownPin = Point & { isConfirmed: boolean };

/** Of the sites at one place, the one whose pin counts: an operator's before any other. */
export const pinnedSiteOf = (sites: readonly Site[]): (Site & Point) | undefined => {
  const pinned = sites.filter(isLocated);
  return pinned.find(({ pinSource }) => pinSource === 'operator') ?? pinned[0];
};

/** The pins on record for these places, by `placeKeyOf`. */
export const loadKnownPins = async (
  tx: Pick<CompanyTransaction, 'db' | 'companyId'>,
  placeKeys: readonly string[],
  { onlyConfirmed = false } = {},
): Promise<Map<string, KnownPin>> => {
  const which = onlyConfirmed
    ? sql<SqlBool>`pin_source = 'operator'`
    : sql<SqlBool>`lat is not null`;
  const pins = new Map<string, KnownPin>();
  for (const [placeKey, sites] of await loadSitesByPlace(tx, placeKeys, which)) {
    const site = pinnedSiteOf(sites);
    if (site)
      pins.set(placeKey, {
        lat: site.lat,
        lng: site.lng,
        isConfirmed: site.pinSource === 'operator',
      });
  }
  return pins;
};

/** Those of these stops at whose address an operator has set a pin. It reads all the company's sites once. */
export const filterByConfirmedAddress = async <Stop extends { key: string }>(
  { db, companyId }: Pick<CompanyTransaction, 'db' | 'companyId'>,
  stops: readonly Stop[],
): Promise<Stop[]> => {
  const confirmed = await db
    .selectFrom('sites')
    .select('addressKey')
    .where(eb => eb.and({ companyId, pinSource: 'operator' }))
    .execute();
  const addressKeys = new Set(confirmed.map(({ addressKey }) => addressKey));
  return stops.filter(({ key }) => addressKeys.has(addressKeyIn(key)));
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
