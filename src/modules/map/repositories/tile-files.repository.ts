import type { Files } from '../../../core/device.interface';
import type { DriverStore } from '../../../store/store';
import { heldTilesChanged, type HeldTile } from '../store/streets.slice';

export interface TileFiles {
  held(): HeldTile[];
  /** A tile is listed, and so drawn, only once its file is whole. */
  write(version: string, tiles: { key: string; base64: string }[]): Promise<void>;
  drop(keys: string[]): Promise<void>;
  removeFolder(): Promise<void>;
  /** Makes the list and the folder agree, as a kill or another driver may have left them apart. */
  reconcile(): Promise<void>;
  /** Drops those of these tiles that a power cut has left short. */
  dropDamaged(keys: Set<string>): Promise<void>;
}

const FOLDER = 'streets';

export const pathOfTile = (key: string): string => `${FOLDER}/${key}.png`;

/** Touches one file at a time, so that saving a photo never queues behind the map. */
export const openTileFiles = (files: Files, store: DriverStore): TileFiles => {
  const foundWhole = new Set<string>();
  const held = (): HeldTile[] => store.getState().streets.tiles;
  const listOnly = (isKept: (tile: HeldTile) => boolean): void => {
    if (!held().every(isKept)) store.dispatch(heldTilesChanged(held().filter(isKept)));
  };
  const unlist = (keys: string[]): void => {
    const gone = new Set(keys);
    listOnly(({ key }) => !gone.has(key));
  };
  const drop = async (keys: string[]): Promise<void> => {
    unlist(keys);
    for (const key of keys) await files.remove(pathOfTile(key));
  };

  return {
    held,
    drop,
    removeFolder: () => files.remove(FOLDER),

    write: async (version, tiles) => {
      unlist(tiles.map(({ key }) => key));
      const written: HeldTile[] = [];
      for (const { key, base64 } of tiles)
        written.push({ key, version, bytes: await files.writeBase64(pathOfTile(key), base64) });
      written.forEach(({ key }) => foundWhole.add(key));
      store.dispatch(heldTilesChanged([...held(), ...written]));
      await store.commit('streets');
    },

    reconcile: async () => {
      const present = new Set((await files.list(FOLDER)).map(name => `${FOLDER}/${name}`));
      listOnly(({ key }) => present.has(pathOfTile(key)));
      const listed = new Set(held().map(({ key }) => pathOfTile(key)));
      for (const path of present) if (!listed.has(path)) await files.remove(path);
    },

    dropDamaged: async keys => {
      for (const { key, bytes } of held()) {
        if (!keys.has(key) || foundWhole.has(key)) continue;
        if ((await files.sizeOf(pathOfTile(key))) === bytes) foundWhole.add(key);
        else await drop([key]);
      }
    },
  };
};
