import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import type { Files } from '../../core/device.interface';
import {
  discard,
  inCache,
  inDocuments,
  makeFolderFor,
  pathOfUri,
  sizeAt,
  uriOfPath,
} from './disk.util';
import { runTransfer } from './transfer.util';

const { fs, android, ios } = BlobUtil;

const LONGEST_NAME = 100;

const create = async (
  path: string,
  write: (target: string) => Promise<unknown>,
): Promise<number> => {
  const target = inDocuments(path);
  await makeFolderFor(target);
  await write(target);
  return sizeAt(target);
};

export const files: Files = {
  // Android lends a document as a content URI, which can be read but not moved.
  keep: (uri, path) =>
    create(path, target =>
      uri.startsWith('content:') ? fs.cp(uri, target) : fs.mv(pathOfUri(uri), target),
    ),

  writeBase64: (path, base64) => create(path, target => fs.writeFile(target, base64, 'base64')),

  readBase64: path => fs.readFile(inDocuments(path), 'base64'),

  sizeOf: async path => ((await fs.exists(inDocuments(path))) ? sizeAt(inDocuments(path)) : null),

  list: async folder => ((await fs.exists(inDocuments(folder))) ? fs.ls(inDocuments(folder)) : []),

  remove: path => discard(inDocuments(path)),

  freeBytes: async () => {
    const disk = await fs.df();
    return Number(Platform.OS === 'ios' ? disk.free : disk.internal_free);
  },

  uriOf: async path => uriOfPath(inDocuments(path)),

  upload: async ({ id, path, mime, ...transfer }) => {
    const response = await runTransfer(transfer, {
      form: [
        { name: 'id', data: id },
        { name: 'file', filename: id, type: mime, data: BlobUtil.wrap(inDocuments(path)) },
      ],
    });
    return { status: response.info().status, text: await response.text() };
  },

  open: async (uri, { mime, name }) => {
    // A viewer shows the file's name, and on iOS tells its type by the ending.
    const copy = inCache(`shown/${name.replace(/[^\wÀ-ÿ .-]/g, '_').slice(-LONGEST_NAME)}`);
    await discard(inCache('shown'));
    await makeFolderFor(copy);
    await fs.cp(pathOfUri(uri), copy);
    await (Platform.OS === 'ios' ? ios.presentPreview(copy) : android.actionViewIntent(copy, mime));
  },
};
