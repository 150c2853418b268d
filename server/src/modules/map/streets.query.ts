import { createHash } from 'node:crypto';
import type { MapManifest } from '@haulnote/contract/map/map.schema';
import type { Region } from '@haulnote/contract/map/region.schema';
import type { Database } from '../../core/database/database';

export type StoredRegion = Region & { version: string };

/** In the order of drawing. */
export const loadRegions = (db: Database, companyId: string): Promise<StoredRegion[]> =>
  db
    .selectFrom('mapRegions')
    .select(['id', 'name', 'version', 'fileName', 'sizeBytes', 'drawnAt'])
    .select(['bounds', 'minZoom', 'maxZoom'])
    .where('companyId', '=', companyId)
    .orderBy('drawnAt')
    .orderBy('id')
    .execute();

export const manifestOf = (regions: StoredRegion[]): MapManifest => ({
  version: createHash('sha256')
    .update(regions.map(({ version }) => version).join())
    .digest('hex')
    .slice(0, 12),
  areas: regions.map(({ name, bounds, minZoom, maxZoom }) => ({ name, bounds, minZoom, maxZoom })),
});

/** What a company's regions cover, or nothing if it has none. */
export const loadStreets = async (
  db: Database,
  companyId: string,
): Promise<MapManifest | undefined> => {
  const regions = await loadRegions(db, companyId);
  return regions.length ? manifestOf(regions) : undefined;
};
