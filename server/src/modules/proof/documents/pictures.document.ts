import { palette } from '@haulnote/presentation/look/palette';
import { labelFiles, type FileLabels } from '@haulnote/presentation/proof/file-labels.util';
import type { ProofFile, Visit } from '../proof.interface';
import {
  GAP,
  joined,
  makeRoom,
  MARGIN,
  paragraph,
  pen,
  roomLeft,
  row,
  WIDTH,
} from '../../../shared/paper.util';
import { loadPicture, type Picture, type PictureFault } from './picture.util';
import type { Sheet } from './sheet.util';

export interface LoadedPicture extends ProofFile, FileLabels {
  picture: Picture | PictureFault;
}

interface Frame {
  left: number;
  top: number;
  width: number;
  height: number;
}

const PER_LINE = 3;
const THIRD = WIDTH / PER_LINE;
const PHOTO_HEIGHT = 120;
const SIGNATURE_HEIGHT = 72;
const LINE_HEIGHT = 12;

// About 14 cm, at which a stamp and handwriting can be read on paper.
const LEAST_STUB_WIDTH = 400;
const MOST_STUB_HEIGHT = 600;

export const loadPictures = (sheet: Sheet, { files, invoices }: Visit): Promise<LoadedPicture[]> =>
  Promise.all(
    labelFiles(files, invoices, sheet)
      .filter(({ role }) => role !== 'file')
      .map(async file => ({ ...file, picture: await loadPicture(file, sheet.budget) })),
  );

const printFramed = (
  { paper, t }: Sheet,
  { picture }: LoadedPicture,
  { left, top, width, height }: Frame,
): void => {
  if (typeof picture === 'string')
    pen(paper, 'small').text(t(picture), left + GAP, top + GAP, { width: width - 2 * GAP });
  else
    paper.image(picture.jpeg, left, top, {
      fit: [width, height],
      align: 'center',
      valign: 'center',
    });
  paper.rect(left, top, width, height).lineWidth(0.5).stroke(palette.fieldBorder);
  paper.y = top + height;
};

/** In the page's last third, so that facts fit beside it. */
export const printSignature = (sheet: Sheet, signature: LoadedPicture): void => {
  const { paper } = sheet;
  const [left, top] = [MARGIN + 2 * THIRD, paper.y];
  pen(paper, 'small').text(signature.label, left, top, { lineBreak: false });
  printFramed(sheet, signature, {
    left,
    top: top + LINE_HEIGHT,
    width: THIRD,
    height: SIGNATURE_HEIGHT,
  });
};

export const printPhotos = (sheet: Sheet, pictures: readonly LoadedPicture[]): void => {
  const { paper } = sheet;
  const photos = pictures.filter(({ role }) => role === 'photo');
  for (let first = 0; first < photos.length; first += PER_LINE) {
    const line = photos.slice(first, first + PER_LINE);
    const captionLines = line.some(({ addedLater }) => addedLater) ? 4 : 1.5;
    makeRoom(paper, GAP + PHOTO_HEIGHT + captionLines * LINE_HEIGHT);
    const top = paper.y + GAP;
    line.forEach((photo, index) =>
      printFramed(sheet, photo, {
        left: MARGIN + index * THIRD,
        top,
        width: THIRD - GAP,
        height: PHOTO_HEIGHT,
      }),
    );
    const captions = line.map(({ label, addedLater }) => joined(label, addedLater));
    row(
      paper,
      captions.map(text => ({ text, share: 1 / PER_LINE, style: 'small' })),
      2,
    );
  }
};

const hashesHeight = (count: number): number => GAP + (count + 1.5) * LINE_HEIGHT;

/** As wide as the page, or a little less where that keeps it and the hashes on the page that is open. */
export const printStubs = (sheet: Sheet, pictures: readonly LoadedPicture[]): void => {
  const { paper } = sheet;
  const captionHeight = GAP + 1.25 * LINE_HEIGHT;
  for (const stub of pictures.filter(({ role }) => role === 'stub')) {
    const { picture } = stub;
    const ratio = typeof picture === 'string' ? 0.1 : picture.height / picture.width;
    const room = roomLeft(paper) - captionHeight - hashesHeight(pictures.length);
    const fullHeight = Math.min(WIDTH * ratio, MOST_STUB_HEIGHT);
    const height = room >= LEAST_STUB_WIDTH * ratio ? Math.min(room, fullHeight) : fullHeight;
    makeRoom(paper, captionHeight + LINE_HEIGHT + height);
    paper.y += GAP;
    paragraph(paper, 'small', joined(stub.label, stub.addedLater));
    printFramed(sheet, stub, { left: MARGIN, top: paper.y + 2, width: WIDTH, height });
  }
};

export const printHashes = (sheet: Sheet, visits: readonly Visit[]): void => {
  const { paper, t, format } = sheet;
  const withFiles = visits.filter(({ files }) => files.length > 0);
  if (withFiles.length === 0) return;
  makeRoom(paper, hashesHeight(1));
  paper.y += GAP;
  paragraph(paper, 'strong', t('hashes'));
  for (const { files, invoices, note } of withFiles) {
    const when =
      withFiles.length > 1 && `${format.date(note.createdAt)}, ${format.time(note.createdAt)}`;
    for (const { label, sha256 } of labelFiles(files, invoices, sheet)) {
      row(
        paper,
        [
          { text: joined(when, label), share: 0.38, style: 'small' },
          { text: sha256, share: 0.62, style: 'small', align: 'right' },
        ],
        0.5,
      );
    }
  }
};
