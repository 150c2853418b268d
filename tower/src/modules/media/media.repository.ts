import { urlOf } from '@haulnote/contract/core/route';
import { getMedia, uploadMedia } from '@haulnote/contract/media/media.route';
import { shrinkPhoto } from '@haulnote/presentation/browser/shrink-photo.util';
import { v4 as uuid } from 'uuid';
import { callApi } from '../../core/api.client';

export const mediaRepository = {
  urlOf: (storageKey: string): string => urlOf(getMedia, { params: { storageKey } }),
  thumbnailUrlOf: (storageKey: string): string =>
    urlOf(getMedia, { params: { storageKey }, query: { size: 'thumbnail' } }),
  /** Shrinks the photo first, and answers with its storage key. */
  uploadPhoto: async (file: File): Promise<string> => {
    const form = new FormData();
    form.set('id', uuid());
    form.set('file', await shrinkPhoto(file));
    return (await callApi(uploadMedia, { form })).storageKey;
  },
};
