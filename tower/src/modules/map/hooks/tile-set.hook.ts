import type { TileSet } from '@haulnote/pin-map/pack-layer';
import { useMemo } from 'react';
import { useLiveQuery } from '../../../shared/hooks/live-query.hook';
import { mapRepository } from '../map.repository';

/** The server's tile pack, once its manifest has arrived. */
export const useTileSet = (): TileSet | undefined => {
  const manifest = useLiveQuery(mapRepository.manifest, {}).data;
  return useMemo<TileSet | undefined>(
    () =>
      manifest && {
        areas: manifest.areas,
        urlOf: mapRepository.tileUrlsOf(manifest.version),
      },
    [manifest],
  );
};
