import { palette, tones, type Tone } from '@haulnote/presentation/look/palette';
import PDFDocument from 'pdfkit';
import { BOLD, canSpell, REGULAR } from './font.util';
import { heightOfMixedText, printMixedText } from './mixed-text.util';

export type Paper = PDFKit.PDFDocument;

export const MARGIN = 44;
export const WIDTH = 595 - 2 * MARGIN;
export const GAP = 10;

const STYLES = {
  title: { font: BOLD, size: 16, colour: palette.text },
  heading: { font: BOLD, size: 11, colour: palette.text },
  strong: { font: BOLD, size: 9, colour: palette.text },
  body: { font: REGULAR, size: 9, colour: palette.text },
  small: { font: REGULAR, size: 8, colour: palette.muted },
};

export type Style = keyof typeof STYLES;

export const newPaper = (options: PDFKit.PDFDocumentOptions): Paper =>
  new PDFDocument({
    size: 'A4',
    font: REGULAR,
    autoFirstPage: false,
    margins: { top: 76, bottom: 56, left: MARGIN, right: MARGIN },
    ...options,
  });

export const pen = (paper: Paper, style: Style, colour: string = STYLES[style].colour): Paper =>
  paper.font(STYLES[style].font).fontSize(STYLES[style].size).fillColor(colour);

type Words = Pick<Cell, 'text' | 'style' | 'colour'>;

/** For whatever users typed, which may be in any script. */
export const write = (
  paper: Paper,
  { text, style = 'body', colour = STYLES[style].colour }: Words,
  [left, top]: [number, number],
  box: PDFKit.Mixins.TextOptions,
): Paper => {
  if (canSpell(STYLES[style].font, text))
    return pen(paper, style, colour).text(text, left, top, box);
  paper.y = top;
  printMixedText(paper, text, { ...STYLES[style], colour }, left, box);
  return paper;
};

const heightOf = (
  paper: Paper,
  { text, style = 'body' }: Words,
  box: PDFKit.Mixins.TextOptions,
): number =>
  canSpell(STYLES[style].font, text)
    ? pen(paper, style).heightOfString(text, box)
    : heightOfMixedText(text, STYLES[style], box);

export const joined = (...parts: (string | false | null | undefined)[]): string =>
  parts.filter(Boolean).join(' · ');

export const roomLeft = (paper: Paper): number => paper.page.maxY() - paper.y;

/** Turns the page unless this much still fits on it. */
export const makeRoom = (paper: Paper, height: number): void => {
  if (height > roomLeft(paper)) paper.addPage();
};

export const paragraph = (paper: Paper, style: Style, text: string): Paper =>
  write(paper, { text, style }, [MARGIN, paper.y], { width: WIDTH });

export const rule = (paper: Paper, y: number = paper.y): Paper =>
  paper
    .moveTo(MARGIN, y)
    .lineTo(MARGIN + WIDTH, y)
    .lineWidth(0.5)
    .stroke(palette.fieldBorder);

interface Frame {
  carrier: string;
  title: string;
  footer: [left: string, right: string];
}

/** The head and foot of a page that has just been added. */
export const printFrame = (paper: Paper, { carrier, title, footer }: Frame): void => {
  const { height, margins } = paper.page;
  const oneLine = { width: WIDTH, height: 16, ellipsis: true };
  const half = { ...oneLine, width: WIDTH / 2 };
  write(paper, { text: carrier, style: 'heading' }, [MARGIN, 38], {
    ...oneLine,
    width: WIDTH * 0.68,
  });
  pen(paper, 'heading', palette.link).text(title, MARGIN, 38, { ...oneLine, align: 'right' });
  rule(paper, 60);
  pen(paper, 'small')
    .text(footer[0], MARGIN, height - 42, half)
    .text(footer[1], MARGIN + half.width, height - 42, { ...half, align: 'right' });
  // A long paragraph carries on from here.
  pen(paper, 'body').y = margins.top;
};

export const band = (paper: Paper, tone: Tone, text: string): void => {
  makeRoom(paper, 150);
  const top = paper.y + GAP;
  paper.roundedRect(MARGIN, top, WIDTH, 24, 6).fill(tones[tone].tint);
  write(paper, { text, style: 'heading', colour: tones[tone].ink }, [MARGIN + GAP, top + 4], {
    lineBreak: false,
  });
  paper.y = top + 24 + GAP / 2;
};

export interface Cell {
  text: string;
  /** Its part of the page's width. */
  share: number;
  style?: Style;
  colour?: string;
  align?: 'right';
}

const boxOf = ({ share, align }: Cell): PDFKit.Mixins.TextOptions => ({
  width: WIDTH * share - (align ? 0 : GAP),
  align,
});

export const heightOfRow = (paper: Paper, cells: Cell[], padding = 3): number =>
  Math.max(...cells.map(cell => heightOf(paper, cell, boxOf(cell)))) + 2 * padding;

/** Cells side by side, kept together on one page. */
export const row = (paper: Paper, cells: Cell[], padding = 3): void => {
  const height = heightOfRow(paper, cells, padding);
  makeRoom(paper, height);
  const top = paper.y;
  let left = MARGIN;
  for (const cell of cells) {
    write(paper, cell, [left, top + padding], boxOf(cell));
    left += WIDTH * cell.share;
  }
  paper.y = top + height;
};

export const tableRow = (
  paper: Paper,
  columns: readonly Omit<Cell, 'text'>[],
  texts: string[],
  look: Partial<Cell> = {},
): void => {
  row(
    paper,
    columns.map((column, index) => ({ ...column, ...look, text: texts[index] ?? '' })),
    2,
  );
  rule(paper);
};

export type Fact = [label: string, value: string | false | null | undefined];

/** Labelled values, each a third of the page wide. One with no value is left out. */
export const facts = (paper: Paper, all: Fact[], perLine = 3): void => {
  const known = all.filter(([, value]) => value);
  for (let first = 0; first < known.length; first += perLine) {
    const line = known.slice(first, first + perLine);
    makeRoom(paper, 44);
    row(
      paper,
      line.map(([text]) => ({ text, share: 1 / 3, style: 'small' })),
      0,
    );
    row(
      paper,
      line.map(([, text]) => ({ text: text || '', share: 1 / 3, style: 'strong' })),
      0,
    );
    paper.y += GAP / 2;
  }
};

const SIGNING_HEIGHT = 40;

export const signatureLines = (paper: Paper, labels: readonly string[]): void => {
  makeRoom(paper, SIGNING_HEIGHT + 30);
  paper.y += SIGNING_HEIGHT;
  const share = 1 / labels.length;
  labels.forEach((_, index) => {
    const left = MARGIN + index * share * WIDTH;
    paper
      .moveTo(left, paper.y)
      .lineTo(left + share * WIDTH - 2 * GAP, paper.y)
      .stroke(palette.text);
  });
  row(
    paper,
    labels.map(text => ({ text, share, style: 'small' })),
  );
};
