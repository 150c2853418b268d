import { existsSync } from 'node:fs';
import { palette } from '@haulnote/presentation/look/palette';
import sharp from 'sharp';
import { GAP, makeRoom, MARGIN, pen, WIDTH, type Paper } from './paper.util';
import type { Proof } from './proof.query';

export interface NamedFile {
  label: string;
  storageKey: string;
}

const PER_LINE = 3;
const FRAME = { width: (WIDTH - (PER_LINE - 1) * GAP) / PER_LINE, height: 124 };
const CAPTION_HEIGHT = 18;
const LONG_SIDE_PIXELS = 1000;

// Upright and on white, so that a transparent signature prints.
const asJpeg = async (path: string): Promise<Buffer> =>
  sharp(path)
    .rotate()
    .resize(LONG_SIDE_PIXELS, LONG_SIDE_PIXELS, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: palette.card })
    .jpeg({ quality: 75 })
    .toBuffer();

/** The picture, or the words to print in its place. */
const loadPicture = async ({ files, t }: Proof, storageKey: string): Promise<Buffer | string> => {
  const file = files.get(storageKey);
  if (!file || !existsSync(file.path)) return t('fileMissing');
  // The type comes from the file's bytes, and is never an image type for an SVG.
  const image = file.mime.startsWith('image/') && (await asJpeg(file.path).catch(() => null));
  return image || t('notAPicture');
};

export const printPictures = async (
  paper: Paper,
  proof: Proof,
  pictures: NamedFile[],
): Promise<void> => {
  const images = await Promise.all(
    pictures.map(({ storageKey }) => loadPicture(proof, storageKey)),
  );
  let top = 0;
  pictures.forEach(({ label }, index) => {
    if (index % PER_LINE === 0) {
      makeRoom(paper, FRAME.height + CAPTION_HEIGHT + GAP);
      top = paper.y + GAP / 2;
    }
    const left = MARGIN + (index % PER_LINE) * (FRAME.width + GAP);
    const image = images[index] ?? '';
    if (typeof image !== 'string')
      paper.image(image, left, top, {
        fit: [FRAME.width, FRAME.height],
        align: 'center',
        valign: 'center',
      });
    else
      pen(paper, 'small').text(image, left + GAP, top + GAP, {
        width: FRAME.width - 2 * GAP,
      });
    paper.rect(left, top, FRAME.width, FRAME.height).lineWidth(0.5).stroke(palette.fieldBorder);
    pen(paper, 'small').text(label, left, top + FRAME.height + 2, { lineBreak: false });
    paper.y = top + FRAME.height + CAPTION_HEIGHT;
  });
};
