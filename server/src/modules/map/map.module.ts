import { getMapManifest, getMapTile } from '@haulnote/contract/map/map.route';
import { tilePath } from '@haulnote/contract/map/tile.rule';
import { ApiError } from '../../core/http/api-error';
import { handle, type ServerModule } from '../../core/module';
import { BUNDLED_PACK, readPack, type TilePack } from './tile-pack';

let opened: Promise<TilePack> | null = null;

// Read on first use: a process that serves only drivers never needs it.
const openPack = (): Promise<TilePack> =>
  (opened ??= readPack(BUNDLED_PACK).catch(error => {
    opened = null;
    throw error;
  }));

export const mapModule: ServerModule = {
  endpoints: [
    handle(getMapManifest, async () => (await openPack()).manifest),
    handle(getMapTile, async ({ params, query, reply }) => {
      const { manifest, tiles } = await openPack();
      const png = tiles.get(tilePath(params));
      if (!png) throw new ApiError('not_found', { message: 'The map has no such tile.' });
      if (query.version === manifest.version) {
        reply.header('cache-control', 'public, max-age=31536000, immutable');
      }
      return reply.type('image/png').send(png);
    }),
  ],
};
