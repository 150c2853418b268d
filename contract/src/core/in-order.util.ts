/** The rows with these ids, each once, in the order of the ids. Of two with one id, the later counts. */
export const inOrderOf = <Row extends { id: string }>(
  ids: readonly string[],
  rows: readonly Row[],
): Row[] => {
  const byId = new Map(rows.map(row => [row.id, row]));
  return [...new Set(ids)].flatMap(id => byId.get(id) ?? []);
};

/** Puts `moved` before the row that is now at `index`, taking them from wherever they were. */
export const movedBefore = <Row extends { id: string }>(
  rows: readonly Row[],
  moved: readonly Row[],
  index: number,
): Row[] => {
  const movedIds = new Set(moved.map(({ id }) => id));
  const staying = (some: readonly Row[]): Row[] => some.filter(({ id }) => !movedIds.has(id));
  return [...staying(rows.slice(0, index)), ...moved, ...staying(rows.slice(index))];
};
