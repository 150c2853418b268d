import { useMemo } from 'react';
import { useApp } from '../../../shared/app.context';
import type { OwnStreets } from '../../../shared/device-views.interface';
import { useAppSelector } from '../../../store/store.hook';
import { pathOfTile } from '../repositories/tile-files.repository';
import { selectHeldTiles, selectStreets } from '../store/streets.selector';

export const useOwnStreets = (): OwnStreets => {
  const { files } = useApp().device;
  const { areas } = useAppSelector(selectStreets);
  const tiles = useAppSelector(selectHeldTiles);
  return useMemo(
    () => ({
      areas,
      keys: tiles.map(({ key }) => key),
      pathOf: pathOfTile,
      readBase64: key => files.readBase64(pathOfTile(key)),
    }),
    [areas, files, tiles],
  );
};
