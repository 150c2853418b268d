/** The rows with these ids, each once, in the order of the ids. Of two with one id, the later counts. */
export const inOrderOf = <Row extends { id: string }>(
  ids: readonly string[],
  rows: readonly Row[],
): Row[] => {
  const byId = new Map(rows.map(row => [row.id, row]));
  return [...new Set(ids)].flatMap(id => byId.get(id) ?? []);
};
