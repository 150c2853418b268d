import type { Ground } from '@haulnote/pin-map/pack-layer';
import { useMemo } from 'react';
import { useLiveQuery } from '../../../shared/hooks/live-query.hook';
import { mapRepository } from '../map.repository';

/** The server's tile pack once its manifest has arrived, with the company's own streets if it has any. */
export const useGround = (): Ground | undefined => {
  const pack = useLiveQuery(mapRepository.pack, {}).data;
  const own = useLiveQuery(mapRepository.streets, {}).data;
  const streets = own?.areas.length ? own : undefined;
  return useMemo<Ground | undefined>(
    () =>
      pack && {
        pack: mapRepository.packTilesOf(pack),
        streets: streets && mapRepository.streetTilesOf(streets),
      },
    [pack, streets],
  );
};
