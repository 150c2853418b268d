import createBidi from 'bidi-js';
import { fontFor, type PaperFont } from './font.util';

// PDFKit sets a text in one font, from left to right. This lays out one that needs more.

/** Letters that join, or else one character. */
interface Piece {
  text: string;
  font: PaperFont;
  width: number;
}

interface Face {
  font: PaperFont;
  size: number;
}

type Box = Pick<PDFKit.Mixins.TextOptions, 'width' | 'height' | 'align'>;

const bidi = createBidi();

const JOINING = /^(?=\p{L})\p{Script_Extensions=Arabic}/u;

const split = (text: string, granularity: 'word' | 'grapheme'): string[] =>
  Array.from(new Intl.Segmenter('en', { granularity }).segment(text), ({ segment }) => segment);

const widthOf = (pieces: readonly Piece[]): number =>
  pieces.reduce((sum, { width }) => sum + width, 0);

const piecesOf = (word: string, face: Face): Piece[] =>
  (JOINING.test(word)
    ? word.split(/([^\p{Script_Extensions=Arabic}]|\p{N})/u)
    : split(word, 'grapheme')
  )
    .filter(Boolean)
    .map(text => {
      const font = fontFor(text, face.font);
      return { text, font, width: (font.layout(text).advanceWidth * face.size) / font.unitsPerEm };
    });

/** A word is broken only if it is wider than a whole line. */
const wrap = (paragraph: string, face: Face, width: number): Piece[][] => {
  const unbroken = split(paragraph, 'word')
    .map(word => piecesOf(word, face))
    .flatMap(word => (widthOf(word) > width ? word.map(piece => [piece]) : [word]));
  let line: Piece[] = [];
  const lines = [line];
  for (const pieces of unbroken) {
    const overflows = line.length > 0 && widthOf(line) + widthOf(pieces) > width;
    if (overflows && pieces[0]?.text !== ' ') lines.push((line = []));
    line.push(...pieces);
  }
  return lines;
};

const linesOf = (text: string, face: Face, { width = Infinity }: Box): Piece[][] =>
  text.split(/\r?\n/).flatMap(paragraph => wrap(paragraph, face, width));

const inVisualOrder = (line: readonly Piece[]): Piece[] => {
  const text = line.map(piece => piece.text).join('');
  const levels = bidi.getEmbeddingLevels(text);
  const pieceAt = line.flatMap(piece => [piece, ...Array<undefined>(piece.text.length - 1)]);
  return bidi.getReorderedIndices(text, levels).flatMap(index => {
    const piece = pieceAt[index];
    if (!piece) return [];
    const isRightToLeft = (levels.levels[index] ?? 0) % 2 === 1;
    return {
      ...piece,
      text: (isRightToLeft && bidi.getMirroredCharacter(piece.text)) || piece.text,
    };
  });
};

/** So that a reader can search for whole words. A font would reverse the order of Arabic pieces again. */
const joinNeighbours = (line: readonly Piece[]): Omit<Piece, 'width'>[] => {
  const runs: Omit<Piece, 'width'>[] = [];
  for (const { text, font } of line) {
    const last = runs.at(-1);
    if (last?.font === font && !/\p{Script=Arabic}/u.test(last.text + text)) last.text += text;
    else runs.push({ text, font });
  }
  return runs;
};

const lineHeightOf = ({ font, size }: Face): number =>
  ((font.ascent - font.descent) * size) / font.unitsPerEm;

export const heightOfMixedText = (text: string, face: Face, box: Box): number =>
  linesOf(text, face, box).length * lineHeightOf(face);

/** Starts at the paper's `y`, and leaves that below the last line. */
export const printMixedText = (
  paper: PDFKit.PDFDocument,
  text: string,
  face: Face & { colour: string },
  left: number,
  box: Box,
): void => {
  const { width = 0, height = Infinity, align } = box;
  const lineHeight = lineHeightOf(face);
  const lines = linesOf(text, face, box).slice(0, Math.max(1, Math.floor(height / lineHeight)));
  for (const line of lines) {
    if (paper.y + lineHeight > paper.page.maxY()) paper.addPage();
    const top = paper.y;
    const baseline = top + (face.font.ascent * face.size) / face.font.unitsPerEm;
    let x = align === 'right' ? left + width - widthOf(line) : left;
    paper.fontSize(face.size).fillColor(face.colour);
    for (const piece of joinNeighbours(inVisualOrder(line))) {
      paper
        .font(piece.font)
        .text(piece.text, x, baseline, { lineBreak: false, baseline: 'alphabetic' });
      x += paper.widthOfString(piece.text);
    }
    paper.y = top + lineHeight;
  }
};
