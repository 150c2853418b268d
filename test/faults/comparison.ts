import { isDeepStrictEqual } from 'node:util';
import { ABSENT, keyOf } from './ledger';
import { KINDS } from './record-kinds';

/** Goes by the fields that the phone saved, so none can be left out. */
const differencesOf = (kind, { fields, savedAt }, stored) =>
  Object.entries(fields).flatMap(([field, recorded]) => {
    const agrees = kind.agrees?.[field];
    if (agrees?.(recorded, stored, savedAt) ?? isDeepStrictEqual(recorded, stored[field]))
      return [];
    const [name, expected] = [`${kind.name}.${field}`, JSON.stringify(recorded)];
    if (field in stored) return `${name} is ${JSON.stringify(stored[field])}, not ${expected}`;
    return agrees
      ? `${name} was ${expected}, which the server's copy contradicts`
      : `${name} is missing from what the Tower shows`;
  });

const checkRecord = async ({ kind, allowed }, copies, { ledger, tower, coverage }) => {
  if (copies.length === 0) return allowed.includes(ABSENT) ? [] : ['it never reached the server'];
  if (copies.length > 1) return [`the server holds it ${copies.length} times`];

  const [stored] = copies;
  const [closest] = allowed
    .filter(content => content !== ABSENT)
    .map(content => ({ ...content, differences: differencesOf(kind, content, stored) }))
    .sort((a, b) => a.differences.length - b.differences.length);
  if (!closest) return ['the server holds it, though the driver discarded it'];

  const { fields, fileId, differences } = closest;
  coverage.noteCompared(kind, fields, stored);
  const isFileWhole = !fileId || ledger.bytes.get(fileId).equals(await tower.readFile(fileId));
  return isFileWhole ? differences : [...differences, 'its file has other bytes'];
};

/** Every way in which the server's records differ from what the app told the drivers. */
export const findBreaches = async (ledger, tower, coverage) => {
  const stored = new Map<string, object[]>();
  for (const kind of Object.values(KINDS)) {
    for (const record of await kind.read(tower)) {
      const key = keyOf(kind, record);
      stored.set(key, [...(stored.get(key) ?? []), record]);
    }
  }

  const breaches = [
    ...ledger.recordedTwice.map(key => `${key}: the app had the driver record it twice`),
    ...tower.deviations
      .filter(({ kind }) => kind === 'duplicate_note')
      .map(({ deliveryId }) => `stop ${deliveryId}: the app had the driver record it twice`),
    ...[...stored.keys()]
      .filter(key => !ledger.entries.has(key))
      .map(key => `${key}: the server holds it, though no driver recorded it`),
  ];
  for (const [key, entry] of ledger.entries) {
    const problems = await checkRecord(entry, stored.get(key) ?? [], { ledger, tower, coverage });
    breaches.push(...problems.map(problem => `${key}: ${problem}`));
  }
  return breaches;
};
