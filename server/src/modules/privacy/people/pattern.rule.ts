import { groupBy } from '@haulnote/contract/core/group-by.util';
import { plainWords } from '@haulnote/contract/core/plain-words.util';

// These give regular expressions for PostgreSQL. Only letters and digits of a text reach one.

const LATIN_LETTERS = Array.from({ length: 0x180 }, (_, code) => String.fromCharCode(code)).filter(
  letter => /\p{Lu}|\p{Ll}/u.test(letter),
);
const SPELLINGS = groupBy(LATIN_LETTERS, plainWords);

// Spelt out, since PostgreSQL's own classes depend on the database's locale.
const ALPHANUMERIC = '0-9A-Za-z\u00c0-\u1fff';
const LOOSE_ACCENTS = '\u0300-\u036f';
const WITHIN_NUMBER = '[ .()/-]{0,2}';

// Enough to tell one phone from another, and the part that people never leave out.
const LOCAL_DIGITS = 8;

const MATCHES_NOTHING = '$.';
export const WHOLE_TEXT = '^.+$';

export const wordsOf = (text: string): string[] =>
  text
    .normalize('NFC')
    .replace(/['’]/g, '')
    .match(/[\p{L}\p{N}]+/gu) ?? [];

export const digitsOf = (text: string): string => text.replace(/\D/g, '');

const anySpellingOf = (letter: string): string => {
  const known = SPELLINGS.get(plainWords(letter)) ?? [];
  return `[${[...new Set([...known, letter.toLowerCase(), letter.toUpperCase()])].join('')}]`;
};

/** The words in their order, whatever the case, accents and punctuation. */
export const phrasePattern = (text: string): string =>
  wordsOf(text)
    .map(
      word => `${Array.from(word, anySpellingOf).join(`[${LOOSE_ACCENTS}'’]?`)}[${LOOSE_ACCENTS}]?`,
    )
    .join(`[^${ALPHANUMERIC}]{1,3}`);

/** A document's number, with any punctuation or none. */
export const codePattern = (text: string): string =>
  Array.from(wordsOf(text).join(''), anySpellingOf).join(WITHIN_NUMBER);

/** A phone number, with as much of its country and area codes as was written. */
export const phonePattern = (number: string): string => {
  const digits = digitsOf(number);
  const codes = [...digits.slice(0, -LOCAL_DIGITS)].reduce(
    (earlier, digit) => `(?:${earlier}0?${digit}${WITHIN_NUMBER})?`,
    '',
  );
  return `[+(]{0,2}${codes}${codePattern(digits.slice(-LOCAL_DIGITS))}`;
};

export const anyOf = (patterns: readonly string[]): string =>
  `(?:${patterns.join('|') || MATCHES_NOTHING})`;

/** Not as a part of a longer word or number. */
export const standingAlone = (pattern: string): string =>
  `(?<![${ALPHANUMERIC}])${pattern}(?![${ALPHANUMERIC}])`;
