import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';

const { fs, ios } = BlobUtil;

export const inDocuments = (path: string): string => `${fs.dirs.DocumentDir}/${path}`;

/** Emptied at sign-out. */
export const inCache = (path: string): string => `${fs.dirs.CacheDir}/media/${path}`;

export const pathOfUri = (uri: string): string => decodeURIComponent(uri.replace(/^file:\/\//, ''));

export const uriOfPath = (path: string): string => `file://${encodeURI(path)}`;

export const sizeAt = async (path: string): Promise<number> => (await fs.stat(path)).size;

export const discard = async (path: string): Promise<void> => {
  if (await fs.exists(path)) await fs.unlink(path);
};

export const makeFolderFor = async (path: string): Promise<void> => {
  const folder = path.slice(0, path.lastIndexOf('/'));
  await fs.mkdir(folder).catch(error => {
    if (error.code !== 'EEXIST') throw error;
  });
  // Android's backups are off in the manifest.
  if (Platform.OS === 'ios') await ios.excludeFromBackupKey(folder);
};

/** Replaces any file at the target, which iOS would refuse to do. */
export const move = async (source: string, target: string): Promise<void> => {
  await Promise.all([makeFolderFor(target), discard(target)]);
  await fs.mv(source, target);
};
