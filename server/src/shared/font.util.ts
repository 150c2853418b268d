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

/** PDFKit takes a parsed font, though its typings name only files. */
export type PaperFont = Font & string;

const parsed = new Map<string, PaperFont>();

const fontOf = (file: string): PaperFont => {
  if (!parsed.has(file)) {
    const bytes = readFileSync(resolve(file));
    parsed.set(file, rememberingWords(createFont(bytes) as Font) as PaperFont);
  }
  return parsed.get(file) as PaperFont;
};

// PDF's built-in fonts lack many letters that names hold.
export const REGULAR = fontOf('@expo-google-fonts/noto-sans/400Regular/NotoSans_400Regular.ttf');
export const BOLD = fontOf('@expo-google-fonts/noto-sans/700Bold/NotoSans_700Bold.ttf');

// Each is read only when the ones before it lack a character.
const FALLBACKS = [
  '@expo-google-fonts/noto-sans-arabic/400Regular/NotoSansArabic_400Regular.ttf',
  '@expo-google-fonts/noto-emoji/400Regular/NotoEmoji_400Regular.ttf',
  '@expo-google-fonts/noto-sans-sc/400Regular/NotoSansSC_400Regular.ttf',
  '@expo-google-fonts/noto-sans-kr/400Regular/NotoSansKR_400Regular.ttf',
];

const has = (font: Font, character: string): boolean =>
  font.hasGlyphForCodePoint(character.codePointAt(0) as number);

export const canSpell = (font: Font, text: string): boolean =>
  text.match(/[^\p{ASCII}\s]/gu)?.every(character => has(font, character)) ?? true;

export const fontFor = (character: string, preferred: PaperFont): PaperFont => {
  if (canSpell(preferred, [...character][0] ?? '')) return preferred;
  const file = FALLBACKS.find(each => has(fontOf(each), character));
  return file ? fontOf(file) : preferred;
};
