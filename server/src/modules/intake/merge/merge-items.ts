import { plainWords } from '@haulnote/contract/core/plain-words.util';
import type { Propose } from './change-log';
import { mergeValue } from './merge-values';
import { isSameJson, type SaidInvoice } from './said';
import { amountOf, descriptionOfKey, itemsByKey, type Item, type Value } from './values';

interface ItemVersions {
  said: SaidInvoice;
  stored: Item[];
  given: Item[];
}

/** One item, by its key in each version that has it. */
interface ItemKeys {
  said: string;
  stored: string;
  given: string;
}

const firstWordOf = ({ description }: Item): string | undefined =>
  plainWords(description).split(' ')[0];

/**
 * An item that the source or a person has reworded is still that item. Taken for a new one, it would
 * be delivered again after an offline driver had signed for it.
 */
const pairItems = (
  said: Map<string, Value>,
  stored: Map<string, Item>,
  given: Map<string, Item>,
): ItemKeys[] => {
  const unpaired = new Set(
    [...stored]
      .filter(([key]) => !given.has(key))
      .map(([key, item]) => ({ key, word: firstWordOf(item), amount: amountOf(item) })),
  );
  const alike = (key: string): ItemKeys => ({ said: key, stored: key, given: key });
  const pair = ([key, item]: [string, Item]): ItemKeys => {
    if (stored.has(key)) return alike(key);
    const [word, amounts] = [firstWordOf(item), [amountOf(item), said.get(key)]];
    // The source listed one of the two wordings before, and not the other.
    const candidates = [...unpaired].filter(other => said.has(other.key) !== said.has(key));
    const namesakes = candidates.filter(other => other.word === word);
    const hasAmount = ({ amount }: { amount: string }): boolean => amounts.includes(amount);
    const found = namesakes.find(hasAmount) ?? namesakes[0] ?? candidates.find(hasAmount);
    if (!found) return alike(key);
    unpaired.delete(found);
    return { said: said.has(key) ? key : found.key, stored: found.key, given: key };
  };
  return [...given].map(pair).concat([...unpaired].map(({ key }) => alike(key)));
};

/** An item that stays keeps its id, since a phone may have counted against it. */
export const mergeItems = (
  { said, stored, given }: ItemVersions,
  propose: Propose,
): Pick<SaidInvoice, 'mayLackItems'> & { items: Item[]; said: SaidInvoice['items'] } => {
  if (given.length === 0)
    return { items: stored, said: said.items, mayLackItems: said.mayLackItems };
  const saidAmounts = new Map(said.items);
  const storedItems = itemsByKey(stored);
  const givenItems = itemsByKey(given);
  const items: Item[] = [];
  const saidNow: SaidInvoice['items'] = [];

  for (const keys of pairItems(saidAmounts, storedItems, givenItems)) {
    const [before, after] = [storedItems.get(keys.stored), givenItems.get(keys.given)];
    const saidAmount =
      saidAmounts.has(keys.said) || !said.mayLackItems ? saidAmounts.get(keys.said) : null;
    const wording = mergeValue(
      {
        said: saidAmount === null ? null : descriptionOfKey(keys.said),
        stored: descriptionOfKey(keys.stored),
        given: descriptionOfKey(keys.given),
      },
      change => propose({ field: 'description', ...change }),
    );
    const description = wording.result as string;
    const storedAmount = before && amountOf(before);
    const amount = mergeValue(
      { said: saidAmount, stored: storedAmount, given: after && amountOf(after) },
      change => propose({ field: 'quantity', item: description, ...change }),
    );

    const counted = amount.result === storedAmount ? before : after && { ...after, id: before?.id };
    if (counted)
      items.push(counted.description === description ? counted : { ...counted, description });
    const isWordingHeard = wording.said === descriptionOfKey(keys.given);
    if (amount.said !== undefined)
      saidNow.push([
        isWordingHeard ? keys.given : keys.said,
        wording.said === null ? null : amount.said,
      ]);
  }
  const kept = new Set(stored);
  return {
    items: items.length === kept.size && items.every(item => kept.has(item)) ? stored : items,
    said: isSameJson(saidNow, said.items) ? said.items : saidNow,
  };
};
