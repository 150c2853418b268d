import type { MapArea, MapManifest } from '@haulnote/contract/map/map.schema';
import { keyOfTile, tilePath, tilesOf } from '@haulnote/contract/map/tile.rule';
import { Platform } from 'react-native';
import ReactNativeBlobUtil from 'react-native-blob-util';
import type { OwnStreets } from '../../shared/device-views.interface';

export interface TileFiles {
  areas: MapArea[];
  urlTemplate: string;
}

const { fs } = ReactNativeBlobUtil;
const isAndroid = (): boolean => Platform.OS === 'android';
const fileUrl = (path: string): string => `file://${encodeURI(path)}`;
const bundledFolder = (): string =>
  isAndroid() ? fs.asset('map') : `${fs.dirs.MainBundleDir}/map`;

export const mapFolderUrl = (): string =>
  fileUrl(isAndroid() ? '/android_asset/map' : bundledFolder());

const ANY_TILE = { z: '{z}', x: '{x}', y: '{y}' };

export const urlTemplateOf = ({ pathOf }: OwnStreets): string =>
  `${fileUrl(fs.dirs.DocumentDir)}/${pathOf(keyOfTile(ANY_TILE))}`;

// On Android, react-native-maps scales up only tiles that are real files, which assets are not.
const copyOutOfAssets = async ({ version, areas }: MapManifest): Promise<string> => {
  const copy = `${fs.dirs.DocumentDir}/map`;
  const finished = `${copy}/${version}`;
  if (await fs.exists(finished)) return copy;
  if (await fs.exists(copy)) await fs.unlink(copy);

  const paths = areas.flatMap(tilesOf).map(tilePath);
  for (const column of new Set(paths.map(path => path.slice(0, path.lastIndexOf('/'))))) {
    await fs.mkdir(`${copy}/${column}`);
  }
  // One at a time, so that saving a photo never queues behind the map.
  for (const path of paths) await fs.cp(`${bundledFolder()}/${path}`, `${copy}/${path}`);
  await fs.writeFile(finished, '', 'utf8');
  return copy;
};

/** The bundled tiles, where react-native-maps can read them. */
export const prepareTileFiles = async (): Promise<TileFiles> => {
  const manifest: MapManifest = JSON.parse(
    await fs.readFile(`${bundledFolder()}/manifest.json`, 'utf8'),
  );
  const folder = isAndroid() ? await copyOutOfAssets(manifest) : bundledFolder();
  return {
    areas: manifest.areas,
    urlTemplate: `${fileUrl(folder)}/${tilePath(ANY_TILE)}`,
  };
};
