import { existsSync } from 'node:fs';
import type { FileRole } from '@haulnote/contract/proof/note-files.rule';
import { palette } from '@haulnote/presentation/look/palette';
import sharp from 'sharp';
import type { ProofFile, Visit } from '../proof.interface';

/** The most bytes that one picture of each role may take in a document. */
export type PictureBudget = (role: FileRole) => number;

export interface Picture {
  jpeg: Buffer;
  width: number;
  height: number;
}

export type PictureFault = 'stubWithheld' | 'fileRemoved' | 'fileMissing' | 'notAPicture';

/** `weight` is a picture's share of the document's bytes, and `longSide` its most pixels. */
const SIZES: Record<FileRole, { weight: number; longSide: number }> = {
  stub: { weight: 8, longSide: 1200 },
  photo: { weight: 1, longSide: 800 },
  signature: { weight: 0.75, longSide: 600 },
  file: { weight: 0, longSide: 0 },
};

const QUALITY = 55;

// What a detailed photo takes at that quality, for each pixel of the square on its long side.
const BYTES_PER_SQUARE_PIXEL = 0.07;

const LEAST_LONG_SIDE = 120;

// Each file is read once, so a cache would only hold memory and file handles.
sharp.cache(false);

/** Shares out a document's bytes. A photo never gets less than `leastPhotoBytes`, whatever the total. */
export const shareBytes = (
  visits: readonly Visit[],
  totalBytes: number,
  leastPhotoBytes = 0,
): PictureBudget => {
  const weights = visits
    .flatMap(({ files }) => files)
    .reduce((sum, { role, path }) => sum + (path ? SIZES[role].weight : 0), 0);
  return role => SIZES[role].weight * Math.max(totalBytes / weights, leastPhotoBytes);
};

// Upright and on white, so that a transparent signature prints. Cameras write small flaws that every viewer forgives.
const toJpeg = async (path: string, longSide: number): Promise<Picture> => {
  const { data, info } = await sharp(path, { failOn: 'none', autoOrient: true })
    .resize(longSide, longSide, { fit: 'inside', withoutEnlargement: true, kernel: 'linear' })
    .flatten({ background: palette.card })
    .jpeg({ quality: QUALITY, optimiseCoding: false })
    .toBuffer({ resolveWithObject: true });
  return { jpeg: data, width: info.width, height: info.height };
};

const shrinkToFit = async (path: string, wanted: number, mostBytes: number): Promise<Picture> => {
  const longSide = Math.max(Math.floor(wanted), LEAST_LONG_SIDE);
  const picture = await toJpeg(path, longSide);
  const { jpeg, width, height } = picture;
  if (jpeg.length <= mostBytes || longSide === LEAST_LONG_SIDE) return picture;
  const scale = 0.9 * Math.sqrt(mostBytes / jpeg.length);
  return shrinkToFit(path, Math.max(width, height) * scale, mostBytes);
};

export const loadPicture = async (
  { path, mime, role, removedAt }: ProofFile,
  budget: PictureBudget,
): Promise<Picture | PictureFault> => {
  if (!path) return 'stubWithheld';
  if (removedAt) return 'fileRemoved';
  if (!existsSync(path)) return 'fileMissing';
  // The type comes from the file's bytes, and is never an image type for an SVG.
  if (!mime.startsWith('image/')) return 'notAPicture';
  const mostBytes = budget(role);
  const longSide = Math.min(SIZES[role].longSide, Math.sqrt(mostBytes / BYTES_PER_SQUARE_PIXEL));
  return shrinkToFit(path, longSide, mostBytes).catch(() => 'notAPicture' as const);
};
