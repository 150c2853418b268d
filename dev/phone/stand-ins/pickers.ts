import { rethrowAsUnreadable } from '../../../src/core/device-error.rule';
import type { PickedFile, Pickers } from '../../../src/core/device.interface';
import { shrinkPhoto } from '@haulnote/presentation/browser/shrink-photo.util';

const askForFiles = (options: {
  accept?: string;
  capture?: string;
  multiple?: boolean;
}): Promise<File[]> =>
  new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      hidden: true,
      ...options,
    });
    input.onchange = input.oncancel = () => {
      resolve([...(input.files ?? [])]);
      input.remove();
    };
    document.body.append(input);
    input.click();
  });

const asPicked = (blob: Blob, name: string | null): PickedFile => ({
  uri: URL.createObjectURL(blob),
  mime: blob.type || 'application/octet-stream',
  name,
  sizeBytes: blob.size,
});

const resize = async (file: File): Promise<PickedFile> =>
  asPicked(await shrinkPhoto(file).catch(rethrowAsUnreadable), null);

export const pickers: Pickers = {
  takePhoto: async () =>
    Promise.all((await askForFiles({ accept: 'image/*', capture: 'environment' })).map(resize)),
  recoverPhoto: async () => [],
  choosePhotos: async limit =>
    Promise.all((await askForFiles({ accept: 'image/*', multiple: limit > 1 })).map(resize)),
  chooseDocuments: async () =>
    (await askForFiles({ multiple: true })).map(file => asPicked(file, file.name)),
};
