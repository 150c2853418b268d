import { groupBy } from '@haulnote/contract/core/group-by.util';
import type { ImportField } from '@haulnote/contract/imports/import.schema';
import type { Entry, Known, Values } from './register.interface';

/** One way to recognise a known driver, vehicle or site in an entry. */
export interface Likeness<Stored extends { id: string }> {
  /** The two must agree in this. Empty when the values do not give it. */
  keyOf(values: Values): string;
  accepts?(entry: Entry, known: Known<Stored>): boolean;
  /** The key tells too little to choose among several, on either side. */
  needsOnlyOne?: boolean;
  /** The operator is asked whether the entry corrects this field. */
  doubt?: { field: ImportField; isLikely(known: Known<Stored>): boolean };
}

export interface Pair<Stored extends { id: string }> {
  known: Known<Stored>;
  doubt?: Likeness<Stored>['doubt'];
}

export type Pairs<Stored extends { id: string }> = Map<Entry, Pair<Stored>>;

/**
 * Gives each entry the known one that it means, by the first likeness that finds one. A known one is also
 * recognised by what a sheet last said of it, so that a person's correction does not make it a stranger.
 */
export const pairUp = <Stored extends { id: string }>(
  entries: readonly Entry[],
  knowns: readonly Known<Stored>[],
  likenesses: readonly Likeness<Stored>[],
  earlier: Pairs<Stored> = new Map(),
): Pairs<Stored> => {
  const pairs = new Map(earlier);
  const taken = new Set([...pairs.values()].map(({ known }) => known));
  for (const { keyOf, accepts = () => true, needsOnlyOne, doubt } of likenesses) {
    for (const version of ['values', 'said'] as const) {
      const free = knowns.filter(known => !taken.has(known) && known[version]);
      const open = entries.filter(entry => !pairs.has(entry));
      if (free.length === 0 || open.length === 0) continue;
      const knownsByKey = groupBy(free, known => keyOf({ ...known.values, ...known[version] }));
      for (const [key, alike] of groupBy(open, ({ values }) => keyOf(values))) {
        if (!key || (needsOnlyOne && alike.length > 1)) continue;
        for (const entry of alike) {
          const [known, another] =
            knownsByKey.get(key)?.filter(each => !taken.has(each) && accepts(entry, each)) ?? [];
          if (!known || (needsOnlyOne && another)) continue;
          pairs.set(entry, { known, doubt });
          taken.add(known);
        }
      }
    }
  }
  return pairs;
};

/** Whether the files repeat entries of an earlier sheet, and so are likely that sheet, corrected. */
export const repeatsASheet = <Stored extends { id: string }>(pairs: Pairs<Stored>): boolean =>
  [...pairs.values()].some(({ known }) => known.said);
