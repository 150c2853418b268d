import { LIMITS } from '@haulnote/contract/core/limits';
import type { PickedFile, Pickers } from '../../../src/core/device.interface';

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

const resize = async (file: File): Promise<PickedFile> => {
  const image = await createImageBitmap(file);
  const scale = Math.min(1, LIMITS.photoLongSide / Math.max(image.width, image.height));
  const canvas = new OffscreenCanvas(
    Math.round(image.width * scale),
    Math.round(image.height * scale),
  );
  canvas.getContext('2d')?.drawImage(image, 0, 0, canvas.width, canvas.height);
  return asPicked(
    await canvas.convertToBlob({ type: 'image/jpeg', quality: LIMITS.photoQuality }),
    null,
  );
};

export const pickers: Pickers = {
  takePhoto: async () =>
    Promise.all((await askForFiles({ accept: 'image/*', capture: 'environment' })).map(resize)),
  choosePhotos: async limit =>
    Promise.all((await askForFiles({ accept: 'image/*', multiple: limit > 1 })).map(resize)),
  chooseDocuments: async () =>
    (await askForFiles({ multiple: true })).map(file => asPicked(file, file.name)),
};
