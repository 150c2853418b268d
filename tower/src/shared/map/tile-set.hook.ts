import { urlOf } from '@haulnote/contract/core/route';
import { getMapManifest, getMapTile } from '@haulnote/contract/map/map.route';
import { useMemo } from 'react';
import { useLiveQuery } from '../hooks/live-query.hook';
import type { TileSet } from '@haulnote/pin-map/pack-layer';

/** The server's tile pack, once its manifest has arrived. */
export const useTileSet = (): TileSet | undefined => {
  const manifest = useLiveQuery(getMapManifest, {}, []).data;
  return useMemo<TileSet | undefined>(
    () =>
      manifest && {
        areas: manifest.areas,
        urlOf: tile => urlOf(getMapTile, { params: tile, query: { version: manifest.version } }),
      },
    [manifest],
  );
};
