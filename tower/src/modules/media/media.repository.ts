import { urlOf } from '@haulnote/contract/core/route';
import { getMedia, uploadMedia, type MediaSize } from '@haulnote/contract/media/media.route';
import { shrinkPhoto } from '@haulnote/presentation/browser/shrink-photo.util';
import { v4 as uuid } from 'uuid';
import { callApi } from '../../core/api.client';
import type { RequestError } from '../../core/request-error';

export const mediaRepository = {
  urlOf: (
    storageKey: string,
    query?: { size?: MediaSize; lastErasureAt?: string | null },
  ): string => urlOf(getMedia, { params: { storageKey }, query }),
  isRemoved: (storageKey: string): Promise<boolean> =>
    callApi(getMedia, { params: { storageKey }, query: { size: 'original' } }).then(
      () => false,
      (error: RequestError) => error.code === 'file_removed',
    ),
  /** Shrinks the photo first, and answers with its storage key. */
  uploadPhoto: async (file: File): Promise<string> => {
    const form = new FormData();
    form.set('id', uuid());
    form.set('file', await shrinkPhoto(file));
    return (await callApi(uploadMedia, { form })).storageKey;
  },
};
