import { plainWords } from '@haulnote/contract/core/plain-words.util';

/** For each English word, what else stands for it in a title: translations, abbreviations and phrases. */
export type Synonyms = Record<string, string>;

const LONGEST_TITLE = 100;
const LONGEST_PHRASE = 3;
const MOST_JOINED = 3;
const SMALL_WORDS = new Set(
  'a da das de del do dos e el em en for la o of on or ou para the y'.split(' '),
);

const splitWords = (text: string): string[] =>
  plainWords(
    text
      .replace(/R?\$/g, '')
      .replace(/#/g, ' number ')
      .replace(/(?<=\p{Ll})(?=\p{Lu})|(?<=\p{L})(?=\p{N})/gu, ' '),
  )
    .split(' ')
    .filter(Boolean);

export interface WordReader {
  /** The words of a title, each as its English synonym if it has one. */
  wordsOf(title: string): string[];
  isKnown(word: string): boolean;
}

export const createWordReader = (synonyms: Synonyms): WordReader => {
  const meanings = new Map(
    Object.entries(synonyms).flatMap(([word, others]) =>
      [word, ...others.split(', ').filter(Boolean)].map(spelling => [spelling, word] as const),
    ),
  );
  const meaningOf = (spelling: string): string | undefined =>
    meanings.get(spelling) ??
    meanings.get(spelling.replace(/(?<=..)s$/, '')) ??
    meanings.get(spelling.replace(/(?<=...)es$/, ''));

  /** Database exports run their words together: `NUMNOTA`, `vlrtotal`. */
  const splitJoined = (joined: string, most = MOST_JOINED): string[] | undefined => {
    const whole = meaningOf(joined);
    if (whole) return [whole];
    for (let length = joined.length - 2; most > 1 && length >= 2; length--) {
      const first = meanings.get(joined.slice(0, length));
      const rest = first && splitJoined(joined.slice(length), most - 1);
      if (rest) return [first, ...rest];
    }
    return undefined;
  };

  const wordsOf = (title: string): string[] => {
    const written = splitWords(title.slice(0, LONGEST_TITLE));
    const words: string[] = [];
    while (written.length > 0) {
      let length = Math.min(LONGEST_PHRASE, written.length);
      while (length > 1 && !meaningOf(written.slice(0, length).join(' '))) length--;
      const phrase = written.splice(0, length).join(' ');
      if (!SMALL_WORDS.has(phrase)) words.push(...(splitJoined(phrase) ?? [phrase]));
    }
    return [...new Set(words)];
  };
  return { wordsOf, isKnown: word => meanings.has(word) };
};
