import { plainWords } from '@haulnote/contract/core/plain-words.util';
import type { Value } from './values';

/** An item, as one version of an invoice lists it. */
export interface Line {
  description: string;
  amount: Value;
}

interface Worded {
  line: Line;
  words: string[];
  /** The words that start with a digit, such as a pack's size. */
  sizes: string[];
}

const SHORTEST_ABBREVIATION = 3;

const wordedOf = (line: Line): Worded => {
  const words = plainWords(line.description)
    .replace(/(\d) (?=[a-z])/g, '$1')
    .split(' ');
  return { line, words, sizes: words.filter(word => /^\d/.test(word)) };
};

const isSameWord = (a: string, b: string): boolean =>
  a === b ||
  (Math.min(a.length, b.length) >= SHORTEST_ABBREVIATION && (a.startsWith(b) || b.startsWith(a)));

const countShared = (a: string[], b: string[]): number =>
  a.filter(word => b.some(other => isSameWord(word, other))).length;

/** Zero for other goods. An item may gain or lose words, or change some if it keeps its amount and its size. */
const likenessOf = (a: Worded, b: Worded): number => {
  const shared = countShared(a.words, b.words);
  if (shared === 0) return 0;
  const hasSameAmount = a.line.amount === b.line.amount;
  const isResized = a.sizes.length > 0 && b.sizes.length > 0 && countShared(a.sizes, b.sizes) === 0;
  const isWithin = shared >= Math.min(a.words.length, b.words.length);
  if (!isWithin && (!hasSameAmount || isResized)) return 0;
  return Number(hasSameAmount) + shared / Math.max(a.words.length, b.words.length);
};

/**
 * Finds each line in another version of its invoice, also if it was reworded. Taken for a new item, it
 * would be delivered again after an offline driver had signed for it.
 */
export const pairLines = <A extends Line, B extends Line>(
  lines: readonly A[],
  others: readonly B[],
): Map<A, B> => {
  const pairs = new Map<A, B>();
  const free = new Set(others);
  const pair = (line: A, other: B | undefined): void => {
    if (other && !pairs.has(line) && free.delete(other)) pairs.set(line, other);
  };
  const findFree = (fits: (other: B) => boolean): B | undefined => {
    for (const other of free) if (fits(other)) return other;
    return undefined;
  };

  for (const needsAmount of [true, false])
    for (const line of lines.filter(each => !pairs.has(each)))
      pair(
        line,
        findFree(
          ({ description, amount }) =>
            description === line.description && (!needsAmount || amount === line.amount),
        ),
      );

  const unpaired = [...free].map(wordedOf);
  lines
    .filter(line => !pairs.has(line))
    .map(wordedOf)
    .flatMap(a =>
      unpaired
        .map(b => ({ a, b, likeness: likenessOf(a, b) }))
        .filter(({ likeness }) => likeness > 0),
    )
    .sort((first, second) => second.likeness - first.likeness)
    .forEach(({ a, b }) => pair(a.line as A, b.line as B));
  return pairs;
};
