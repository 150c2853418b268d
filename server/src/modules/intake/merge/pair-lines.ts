import { groupBy } from '@haulnote/contract/core/group-by.util';
import { plainWords } from '@haulnote/contract/core/plain-words.util';
import type { Value } from './values';

/** An item, as one version of an invoice lists it. */
export interface Line {
  description: string;
  amount: Value;
  /** If its words are another source's: the amount that this source gave it. */
  othersAmount?: Value;
}

interface Worded<Each extends Line> {
  line: Each;
  words: string[];
}

const ABBREVIATION = /^[a-z]{3,}$/;

const wordedOf = <Each extends Line>(line: Each): Worded<Each> => ({
  line,
  words: plainWords(line.description)
    .replace(/(\d) (?=[a-z])/g, '$1')
    .split(' '),
});

const abbreviates = (short: string, long: string): boolean =>
  long.startsWith(short) && ABBREVIATION.test(short);

/** Zero for other goods. */
const likenessOf = (a: Worded<Line>, b: Worded<Line>): number => {
  const shared = a.words.filter(word =>
    b.words.some(other => word === other || abbreviates(word, other) || abbreviates(other, word)),
  ).length;
  const { amount, othersAmount } = b.line;
  const hasSameAmount = a.line.amount === amount || a.line.amount === othersAmount;
  const isWithin = shared >= Math.min(a.words.length, b.words.length);
  if (!isWithin && !(othersAmount && hasSameAmount)) return 0;
  return Number(hasSameAmount) + shared / Math.max(a.words.length, b.words.length);
};

/**
 * Finds each line in another version of its invoice, also if it gained or lost words. Taken for a new
 * item, it would be delivered again after an offline driver had signed for it. Another source's
 * may use any words, and is then known by its amount. A tie is not guessed.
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
  const candidates = lines
    .filter(line => !pairs.has(line))
    .map(wordedOf)
    .flatMap(a =>
      unpaired
        .map(b => ({ line: a.line, other: b.line, likeness: likenessOf(a, b) }))
        .filter(({ likeness }) => likeness > 0),
    )
    .sort((first, second) => second.likeness - first.likeness);
  const decided = new Set<Line>();
  for (const alike of groupBy(candidates, ({ likeness }) => likeness).values()) {
    const open = alike.filter(({ line, other }) => !decided.has(line) && !decided.has(other));
    const claims = groupBy(
      open.flatMap(({ line, other }): Line[] => [line, other]),
      line => line,
    );
    for (const { line, other } of open)
      if (claims.get(line)?.length === 1 && claims.get(other)?.length === 1) pair(line, other);
    for (const line of claims.keys()) decided.add(line);
  }
  return pairs;
};
