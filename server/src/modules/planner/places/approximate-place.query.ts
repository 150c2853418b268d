import { groupBy } from '@haulnote/contract/core/group-by.util';
import type { Point } from '@haulnote/contract/core/place.util';
import { plainWords } from '@haulnote/contract/core/plain-words.util';
import type { AddressParts } from '@haulnote/contract/deliveries/revision.schema';
import type { PlanPlace } from '@haulnote/contract/planner/planner.schema';
import { sql, type SqlBool } from 'kysely';
import { LRUCache } from 'lru-cache';
import type { Database } from '../../../core/database/database';
import type { Services } from '../../../core/module';
import { townFinderOf, type Town, type TownFinder } from './town.rule';
import { townsTask } from './towns.task';

interface Area {
  key: string;
  precision: PlanPlace['precision'];
}

const townFinders = new LRUCache<string, TownFinder, () => Promise<Town[]>>({
  max: 8,
  fetchMethod: async (country, _stale, { context: read }) => townFinderOf(await read(), country),
});

/** The smallest first. A small town has one postal code, so a district says more than a code alone. */
const areasOf = (address: AddressParts): Area[] => {
  const code = plainWords(address.postalCode ?? '')
    .replaceAll(' ', '')
    .replace(/^0+$/, '');
  const district = plainWords(address.district ?? '');
  const town = address.city
    ? plainWords(`${address.city} ${address.state ?? ''}`)
    : address.municipalityCode;
  const areas: Area[] = [];
  if (code && district) areas.push({ key: `${code}/${district}`, precision: 'postal_code' });
  if (town && district) areas.push({ key: `${town}:${district}`, precision: 'district' });
  if (code) areas.push({ key: code, precision: 'postal_code' });
  return areas;
};

/** The median, which one misplaced pin cannot drag away. */
const middleOf = (points: readonly Point[]): Point => {
  const median = (axis: keyof Point): number =>
    points.map(point => point[axis]).sort((a, b) => a - b)[Math.floor(points.length / 2)] as number;
  return { lat: median('lat'), lng: median('lng') };
};

const loadAreaCentres = async (
  db: Database,
  companyId: string,
  addresses: readonly AddressParts[],
): Promise<Map<string, Point>> => {
  const shares = (part: keyof AddressParts) => {
    const values = [...new Set(addresses.flatMap(address => address[part] ?? []))];
    return sql<SqlBool>`code_key(address_parts ->> ${sql.lit(part)})
      in (select code_key(value) from unnest(${values}::text[]) value)`;
  };
  const neighbours = await db
    .selectFrom('sites')
    .select([
      sql<AddressParts>`address_parts`.as('address'),
      sql<number>`percentile_disc(0.5) within group (order by lat)`.as('lat'),
      sql<number>`percentile_disc(0.5) within group (order by lng)`.as('lng'),
    ])
    .where('companyId', '=', companyId)
    .where('lat', 'is not', null)
    .where(({ or }) => or([shares('postalCode'), shares('district')]))
    .groupBy('addressParts')
    .execute();
  const pins = neighbours.flatMap(({ address, ...pin }) =>
    areasOf(address).map(({ key }) => ({ key, ...pin })),
  );
  return new Map(
    [...groupBy(pins, ({ key }) => key)].map(([key, inArea]) => [key, middleOf(inArea)]),
  );
};

/** Places each address among the pinned sites of its postal code or district, or else at its town's centre. */
export const approximatePlaces = async (
  { db, tasks }: Pick<Services, 'db' | 'tasks'>,
  { id: companyId, country }: { id: string; country: string },
  addresses: readonly AddressParts[],
): Promise<Map<AddressParts, PlanPlace>> => {
  const places = new Map<AddressParts, PlanPlace>();
  if (addresses.length === 0) return places;
  const centres = await loadAreaCentres(db, companyId, addresses);
  for (const address of addresses) {
    const area = areasOf(address).find(({ key }) => centres.has(key));
    if (area)
      places.set(address, { ...(centres.get(area.key) as Point), precision: area.precision });
  }

  const inTowns = addresses.filter(
    address => !places.has(address) && (address.city || address.municipalityCode),
  );
  if (inTowns.length === 0) return places;
  const findTown = await townFinders.forceFetch(country, {
    // Others may wait for the same answer, so it goes on if this caller leaves.
    context: () =>
      tasks.run(townsTask, country, { companyId, signal: new AbortController().signal }),
  });
  for (const address of inTowns) {
    const town = findTown(address);
    if (town) places.set(address, { lat: town.lat, lng: town.lng, precision: 'town' });
  }
  return places;
};
