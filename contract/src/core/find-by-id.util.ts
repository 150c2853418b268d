const LONGEST_SEARCHED = 32;

const indexes = new WeakMap<object, Map<string, unknown>>();

/** The first entry with this id. A long list is indexed once, so it must not be changed afterwards. */
export const findById = <Entry extends { id: string }>(
  list: readonly Entry[],
  id: string,
): Entry | undefined => {
  if (list.length <= LONGEST_SEARCHED) return list.find(entry => entry.id === id);
  if (!indexes.has(list))
    indexes.set(list, new Map(list.map(entry => [entry.id, entry] as const).reverse()));
  return indexes.get(list)?.get(id) as Entry | undefined;
};
