import { holds, type Tile } from '@haulnote/contract/map/tile.rule';
import type { Services } from '../../core/module';
import { openStoredFile } from '../media';
import { readTile, regionFolderOf, regionPathOf } from './region-file';
import { stackTiles } from './stack-tiles';
import { loadRegions, manifestOf, type StoredRegion } from './streets.query';

export interface StreetTiles {
  version: string;
  /** Gives nothing where no region reaches. */
  read(tile: Tile): Promise<Buffer | undefined>;
}

/** A company's regions as one map. */
export const openStreetTiles = async (
  { db, settings, log }: Services,
  companyId: string,
): Promise<StreetTiles> => {
  const regions = await loadRegions(db, companyId);
  const folder = regionFolderOf(settings.MEDIA_DIR, companyId);
  const readFrom = async (region: StoredRegion, tile: Tile): Promise<Buffer> => {
    const path = regionPathOf(folder, region.version);
    const file = await openStoredFile(path, log, { regionId: region.id });
    return readTile(file, region, tile).finally(() => file.close());
  };
  return {
    version: manifestOf(regions).version,
    read: async tile => {
      const holders = regions.filter(region => holds(region, tile));
      return stackTiles(await Promise.all(holders.map(region => readFrom(region, tile))));
    },
  };
};
