import { LIMITS } from '@haulnote/contract/core/limits';
import type { MediaSize } from '@haulnote/contract/media/media.route';
import { v4 as uuid } from 'uuid';
import type { Api } from '../core/api.client';
import { ignore } from '../core/async.util';
import type { DeviceServices, PickedFile } from '../core/device.interface';
import type { LocalFile, OutboxItem } from '../store/outbox/outbox.interface';
import type { DriverStore } from '../store/store';

export interface MediaRepository {
  /** Moves a picked file to the documents folder, which the system never empties. */
  keep(picked: PickedFile): Promise<LocalFile>;
  keepPng(base64: string): Promise<LocalFile>;
  /** A URI to show: the phone's own file if it has one, else a download. Rejects with a `Failure`. */
  uriOf(media: LocalFile | string, size?: MediaSize): Promise<string>;
  /** Moves the files of released items to the cache, so that they still show offline. */
  retire(items: OutboxItem[]): Promise<void>;
  /** Empties the cache, so that each picture is asked for again. */
  forgetCopies(): void;
  /** Deletes the files that nothing stored points at. Safe only before any form can open. */
  sweep(): Promise<void>;
}

export const createMediaRepository = (
  api: Api,
  store: DriverStore,
  { files, mediaCache }: DeviceServices,
  driverId: string,
): MediaRepository => {
  const folder = `media/${driverId}`;
  let forgetting: Promise<unknown> | undefined;

  const create = async (
    mime: string,
    name: string | null,
    write: (path: string) => Promise<number>,
  ): Promise<LocalFile> => {
    const id = uuid();
    // iOS will not show an image whose name has no ending.
    const path = `${folder}/${id}.${/^image\/(jpeg|png)$/.exec(mime)?.[1] ?? 'bin'}`;
    return {
      id,
      path,
      mime,
      name: name?.slice(-LIMITS.shortText) ?? null,
      sizeBytes: await write(path),
    };
  };

  return {
    keep: ({ uri, mime, name }) => create(mime, name, path => files.keep(uri, path)),

    keepPng: base64 => create('image/png', null, path => files.writeBase64(path, base64)),

    uriOf: async (media, size = 'original') => {
      if (typeof media !== 'string') return files.uriOf(media.path);
      const own = store
        .getState()
        .outbox.items.find(
          ({ file, storageKey }) => file?.id === media || storageKey === media,
        )?.file;
      if (own) return files.uriOf(own.path);
      await forgetting;
      return (await mediaCache.find(media)) ?? api.download(media, size);
    },

    retire: async items => {
      await Promise.all(
        items.map(
          ({ file, storageKey }) =>
            file && storageKey && mediaCache.adopt(file.path, storageKey).catch(ignore),
        ),
      );
    },

    forgetCopies: () => {
      forgetting = mediaCache.clear().catch(ignore);
    },

    sweep: async () => {
      const names = await files.list(folder);
      const { outbox, drafts } = store.getState();
      const stored = JSON.stringify([outbox, drafts]);
      names
        .filter(name => !stored.includes(name))
        .forEach(name => files.remove(`${folder}/${name}`).catch(ignore));
    },
  };
};
