import type { Decision, Proposal, Propose } from './change-log';
import { mergeValue } from './merge-values';
import { pairLines, type Line } from './pair-lines';
import { isSameJson, type InvoiceWord } from './said';
import { amountOf, type Item, type Value } from './values';

interface ItemVersions {
  said: InvoiceWord;
  /** What other kinds of source said. `said` is among them when this kind has not spoken yet. */
  others: InvoiceWord[];
  stored: Item[];
  given: Item[];
}

type ItemLine = Line & { item: Item };

/** One item, in each version that has it. */
interface Lines {
  said?: Line;
  stored?: ItemLine;
  given?: ItemLine;
}

const lineOf = (item: Item, othersAmount?: Value): ItemLine => ({
  description: item.description,
  amount: amountOf(item),
  othersAmount,
  item,
});

/** The source and a person may each have reworded an item, so both are traced from what was said. */
const alignLines = (versions: ItemVersions): Lines[] => {
  const isOthers = versions.others.includes(versions.said);
  const othersAmounts = new Map(versions.others.flatMap(({ items }) => items));
  const said = versions.said.items.map(([description, amount]): Line => ({
    description,
    amount,
    othersAmount: isOthers ? amount : undefined,
  }));
  const stored = versions.stored.map(item => lineOf(item, othersAmounts.get(item.description)));
  const given = versions.given.map(item => lineOf(item));
  const saidOf = pairLines(given, said);
  const storedOfSaid = pairLines(said, stored);
  const traced = new Set(storedOfSaid.values());
  const storedOfNew = pairLines(
    given.filter(line => !storedOfSaid.has(saidOf.get(line) as Line)),
    stored.filter(line => !traced.has(line)),
  );

  const listed = given.map((line): Lines => {
    const before = saidOf.get(line);
    return {
      said: before,
      stored: (before && storedOfSaid.get(before)) ?? storedOfNew.get(line),
      given: line,
    };
  });
  const taken = new Set(listed.map(lines => lines.stored));
  const saidOfStored = new Map([...storedOfSaid].map(([before, line]) => [line, before]));
  const unlisted = stored.filter(line => !taken.has(line));
  return [...listed, ...unlisted.map(line => ({ said: saidOfStored.get(line), stored: line }))];
};

/** Gives the item as it is to be stored, and as it is to be remembered. Either may be nothing. */
const mergeLines = (
  { said, stored, given }: Lines,
  propose: Propose,
): { item?: Item; said?: InvoiceWord['items'][number] } => {
  const { description: storedWording } = (stored ?? given) as ItemLine;
  // No person is behind what another source gave.
  const ask = (proposal: Proposal): Decision =>
    propose(
      stored && stored.amount === stored.othersAmount
        ? { ...proposal, question: undefined }
        : proposal,
    );
  const wording = mergeValue(
    {
      said: said?.amount === null ? null : said?.description,
      stored: storedWording,
      given: given?.description ?? storedWording,
    },
    change => ask({ field: 'description', ...change }),
  );
  const description = wording.result as string;
  const amount = mergeValue(
    { said: said?.amount, stored: stored?.amount, given: given?.amount },
    change => ask({ field: 'quantity', item: description, ...change }),
  );

  // It keeps its id, since a phone may have counted against it.
  const counted =
    amount.result === stored?.amount
      ? stored?.item
      : given && { ...given.item, id: stored?.item.id };
  const item =
    counted && counted.description !== description ? { ...counted, description } : counted;
  if (amount.said === undefined) return { item };
  // An open question about words that are not on record stays open as an unknown item.
  return { item, said: wording.said ? [wording.said, amount.said] : [description, null] };
};

export const mergeItems = (
  versions: ItemVersions,
  propose: Propose,
): { items: Item[]; said: Omit<InvoiceWord, 'values'> } => {
  const { said, stored, given } = versions;
  const { mayLackItems } = said;
  if (given.length === 0) return { items: stored, said: { items: said.items, mayLackItems } };
  const unknown = mayLackItems && { description: '', amount: null };
  const merged = alignLines(versions).map(lines =>
    mergeLines({ ...lines, said: lines.said ?? unknown }, propose),
  );
  const items = merged.flatMap(({ item }) => item ?? []);
  const saidNow = merged.flatMap(each => (each.said ? [each.said] : []));
  const kept = new Set(stored);
  return {
    items: items.length === kept.size && items.every(item => kept.has(item)) ? stored : items,
    said: { items: isSameJson(saidNow, said.items) ? said.items : saidNow },
  };
};
