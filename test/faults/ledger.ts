/** In place of a record's content: the server holds no such record. */
export const ABSENT = null;

export const keyOf = (kind, record) => `${kind.name} ${kind.keyOf?.(record) ?? record.id}`;

/** Remembers what the app told the driver, as the contents that each record is allowed to end with. */
export const createLedger = () => {
  const entries = new Map();
  const recordedTwice: string[] = [];

  /** Until the app confirms a change, the record may end up either way. After that, only one way. */
  const track = async (records, contentOf, change) => {
    const changes = records.map(record => {
      const { kind, id, fields } = record;
      const key = keyOf(kind, { id, ...fields });
      if (!entries.has(key)) entries.set(key, { kind, tripId: fields.tripId, allowed: [ABSENT] });
      return { key, id, entry: entries.get(key), content: contentOf(record) };
    });
    for (const { entry, content } of changes) entry.allowed.push(content);
    await change();
    for (const { key, id, entry, content } of changes) {
      const isSecond = (entry.confirmedId ?? id) !== id;
      if (isSecond && !entry.kind.isReplacedByLater) recordedTwice.push(key);
      Object.assign(entry, { confirmedId: id, allowed: [content] });
    }
  };

  return {
    entries,
    recordedTwice,
    /** By file id. */
    bytes: new Map<string, Buffer>(),
    trackSave: (records, save) =>
      track(records, ({ fields, fileId }) => ({ fields, fileId, savedAt: Date.now() }), save),
    trackDiscard: (record, discard) => track([record], () => ABSENT, discard),
  };
};
