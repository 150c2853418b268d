import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { create as createFont, type Font, type GlyphRun } from 'fontkit';
import { LRUCache } from 'lru-cache';

const { resolve } = createRequire(import.meta.url);

const REMEMBERED_WORDS = 1000;

/** Shaping words is over half of the time that a page's text takes, and PDFKit remembers them for one document only. */
const rememberingWords = (font: Font): Font => {
  const shape = font.layout.bind(font);
  const runs = new LRUCache<string, GlyphRun>({
    max: REMEMBERED_WORDS,
    memoMethod: word => shape(word),
  });
  font.layout = (word: string, ...options: unknown[]) => {
    if (options.some(Boolean)) return Reflect.apply(shape, font, [word, ...options]);
    const run = runs.memo(word);
    // PDFKit scales the positions in place.
    return Object.create(run, {
      positions: { value: run.positions.map(position => ({ ...position })) },
    });
  };
  return font;
};

/** A font for all documents. PDFKit takes a parsed one, though its typings name only files. */
export const parseFont = (file: string): string => {
  const bytes = readFileSync(resolve(`@expo-google-fonts/noto-sans/${file}`));
  return rememberingWords(createFont(bytes) as Font) as unknown as string;
};
