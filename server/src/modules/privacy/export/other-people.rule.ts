import { plainWords } from '@haulnote/contract/core/plain-words.util';
import { tellingWordsOf } from '../people/name.rule';
import { anyOf, phrasePattern, standingAlone } from '../people/pattern.rule';

const LEFT_OUT = '[…]';
const LONGEST_NAME = 12;

const EMAIL = '[\\w.+-]{1,64}@[\\w-]+(?:\\.[\\w-]+)+';
const PHONE_OR_DOCUMENT =
  '(?:\\+|\\((?=\\d{2,3}\\)))?\\d(?:[ .()-]{0,2}\\d){7,}(?:/\\d{4}-?\\d\\d)?';

const keyOf = (text: string): string => plainWords(text.replace(/['’]/g, ''));

/** The longest first. */
const phrasesIn = (words: string[]): string[] =>
  Array.from({ length: LONGEST_NAME }, (_, shorter) => LONGEST_NAME - shorter).flatMap(length =>
    words.slice(length - 1).map((_, first) => words.slice(first, first + length).join(' ')),
  );

/** Gives a way to take other people's names, numbers and e-mail addresses out of typed text. */
export const leavingOutOthers = (
  ownPatterns: readonly string[],
  otherNames: readonly string[],
): ((text: string) => string) => {
  const isOwn = new RegExp(`^${anyOf(ownPatterns)}$`);
  const names = new Set(otherNames.map(keyOf));
  return text => {
    const named = phrasesIn(keyOf(text).split(' ')).filter(
      phrase => names.has(phrase) && tellingWordsOf(phrase).length > 0,
    );
    const anybodys = anyOf([EMAIL, ...ownPatterns, PHONE_OR_DOCUMENT, ...named.map(phrasePattern)]);
    return text.replace(new RegExp(standingAlone(anybodys), 'g'), detail =>
      isOwn.test(detail) ? detail : LEFT_OUT,
    );
  };
};
