import BlobUtil from 'react-native-blob-util';
import { v4 as uuid } from 'uuid';
import type { MediaCache } from '../../core/device.interface';
import { discard, inCache, inDocuments, makeFolderFor, move, uriOfPath } from './disk.util';
import { runTransfer } from './transfer.util';

// iOS looks for a ".png" beside an image whose name has no ending. Any ending makes it read the bytes.
const pathOf = (name: string): string => inCache(`${name}.bin`);

const isWebPage = (headers: Record<string, string> = {}): boolean =>
  Object.entries(headers).some(
    ([name, value]) => name.toLowerCase() === 'content-type' && value.startsWith('text/'),
  );

export const mediaCache: MediaCache = {
  find: async name => ((await BlobUtil.fs.exists(pathOf(name))) ? uriOfPath(pathOf(name)) : null),

  adopt: (path, name) => move(inDocuments(path), pathOf(name)),

  download: async ({ name, ...transfer }) => {
    // Under another name until it is whole, so that half a photo is never found.
    const path = inCache(`${uuid()}.part`);
    await makeFolderFor(path);
    try {
      const response = await runTransfer(transfer, { path });
      const { status, headers } = response.info();
      if (status !== 200 || isWebPage(headers)) return { status, text: await response.text() };
      await move(path, pathOf(name));
      return { status, text: '' };
    } finally {
      await discard(path);
    }
  },

  clear: () => discard(inCache('')),
};
