import * as v from 'valibot';
import { digestOf } from './digest.util';

/** What a reader holds of a list: its length, one digest of all but its last items, and one of each of those. */
export const ListMark = v.optional(
  v.pipe(v.string(), v.regex(/^\d{1,6}(\.[0-9a-z]{1,11}){0,65}$/)),
);

export const Place = v.pipe(v.number(), v.integer(), v.minValue(0));

/** The items that differ from the reader's. A list with none, and of the same length, is left out. */
export interface ListChanges<Item> {
  length: number;
  items: { at: number; item: Item }[];
}

export const listChanges = <Item extends v.GenericSchema>(
  item: Item,
): v.OptionalSchema<v.GenericSchema<ListChanges<v.InferOutput<Item>>>, undefined> =>
  v.optional(
    v.object({
      length: Place,
      items: v.array(v.object({ at: Place, item })),
    }) as v.GenericSchema<ListChanges<v.InferOutput<Item>>>,
  );

// Nothing changes an item in place, so a phone reads each only once a day.
const knownDigests = new WeakMap<object, string>();

const digestOfItem = (item: unknown): string => {
  if (typeof item !== 'object' || item === null) return digestOf(item);
  if (!knownDigests.has(item)) knownDigests.set(item, digestOf(item));
  return knownDigests.get(item) as string;
};

const digestOfFirst = (count: number, list: readonly unknown[]): string =>
  count > 0 ? digestOf(list.slice(0, count).map(digestOfItem)) : '0';

/** Each of the last `singles` items can be sent alone. A change before them brings all that stand before them. */
export const markOfList = (held: readonly unknown[] = [], singles = 2): string | undefined => {
  if (held.length === 0) return undefined;
  const last = held.slice(-singles).map(digestOfItem);
  return [held.length, digestOfFirst(held.length - last.length, held), ...last].join('.');
};

export const changesOfList = <Item>(
  list: readonly Item[],
  mark = '0',
): ListChanges<Item> | undefined => {
  const [heldLength, ofFirst, ...ofLast] = mark.split('.');
  const firstCount = Number(heldLength) - ofLast.length;
  const holdsFirst = digestOfFirst(firstCount, list) === ofFirst;
  const items = list.flatMap((item, at) => {
    const isHeld = at < firstCount ? holdsFirst : ofLast[at - firstCount] === digestOfItem(item);
    return isHeld ? [] : { at, item };
  });
  return items.length > 0 || list.length !== Number(heldLength)
    ? { length: list.length, items }
    : undefined;
};

/** Gives `held` itself when nothing changed. */
export const withListChanges = <Item>(held: Item[] = [], changes?: ListChanges<Item>): Item[] => {
  if (!changes) return held;
  const list = held.slice(0, changes.length);
  for (const { at, item } of changes.items) list[at] = item;
  return list;
};
