import { LIMITS } from '@haulnote/contract/core/limits';
import { palette } from '../look/palette';

/** An upright JPEG within the photo limits. Rejects if the file is not an image that the browser reads. */
export const shrinkPhoto = async (file: Blob): Promise<Blob> => {
  const image = await createImageBitmap(file);
  const scale = Math.min(1, LIMITS.photoLongSide / Math.max(image.width, image.height));
  const scaled = (side: number): number => Math.max(1, Math.round(side * scale));
  const canvas = new OffscreenCanvas(scaled(image.width), scaled(image.height));
  const context = canvas.getContext('2d') as OffscreenCanvasRenderingContext2D;
  // JPEG would turn what is transparent black.
  context.fillStyle = palette.card;
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(image, 0, 0, canvas.width, canvas.height);
  return canvas.convertToBlob({ type: 'image/jpeg', quality: LIMITS.photoQuality });
};
