import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createFakeDevice } from '../../../test/support/fake-device';
import { openJournal } from '../persistence/journal.service';
import { openRows } from '../persistence/rows.service';

const asStored = value => JSON.parse(JSON.stringify(value));

const { value: anyValue } = fc.letrec(tie => ({
  value: fc.oneof(
    { maxDepth: 3 },
    fc.constantFrom(null, 0, 1, '', 'Conceição 🚚', true, undefined),
    fc.array(
      tie('value').filter(item => item !== undefined),
      { maxLength: 5 },
    ),
    fc.array(tie('record'), { maxLength: 6 }),
    tie('record'),
  ),
  record: fc.record(
    { id: fc.constantFrom('a', 'b', 'c', 'd'), text: tie('value'), more: tie('value') },
    { requiredKeys: [], noNullPrototype: true },
  ),
}));

const MISHAPS = ['none', 'none', 'failed write', 'failed write that landed', 'failed removal'];

test('after any writes, failures and kills, the disk holds the last value that was written, whole', async () => {
  const step = fc.record({
    field: anyValue,
    mishap: fc.constantFrom(...MISHAPS),
    isKilled: fc.boolean(),
  });
  const property = fc.asyncProperty(fc.array(step, { minLength: 5 }), async steps => {
    const { storage } = createFakeDevice('');
    let mishapNow;
    const faulty = {
      ...storage,
      setMany: async rows => {
        if (mishapNow !== 'failed write') await storage.setMany(rows);
        if (mishapNow.startsWith('failed write')) throw new Error(mishapNow);
      },
      removeMany: keys =>
        mishapNow === 'failed removal' ? Promise.reject(mishapNow) : storage.removeMany(keys),
    };
    const launch = () => openJournal(openRows(faulty, 'driver'), 'value');
    let journal = launch();
    let expected = null;
    for (const { field, mishap, isKilled } of steps) {
      mishapNow = mishap;
      const value = { field, padding: 'x'.repeat(300) };
      const error = await journal.write(value).catch(({ message }) => message);
      expect([undefined, mishap]).toContain(error);
      if (error !== 'failed write') expected = asStored(value);
      const relaunched = launch();
      expect(await relaunched.read()).toEqual(expected);
      if (isKilled) journal = relaunched;
    }
  });
  await fc.assert(property, { numRuns: 400 });
});

test('a write costs what it changed, a long journal reads back, and an emptied value leaves no trace', async () => {
  const { storage, disk } = createFakeDevice('');
  const launch = () => openJournal(openRows(storage, 'driver'), 'value');
  const storedText = () => [...disk.rows.values()].join('');
  const journal = launch();
  let items = Array.from({ length: 700 }, (_, id) => ({ id, text: 'Ana '.repeat(250) }));
  await journal.write(items);
  const before = storedText().length;
  while (items.length > 100) await journal.write((items = items.slice(1)));
  expect(storedText().length - before).toBeLessThan(600 * 40);
  expect(await launch().read()).toEqual(items);

  await journal.write([]);
  expect(storedText()).toBe('1:[]0');
});

test('a value with a change missing is not read as an older one', async () => {
  const { storage, disk } = createFakeDevice('');
  const launch = () => openJournal(openRows(storage, 'driver'), 'value', { onlyGrows: true });
  const journal = launch();
  await journal.write(['first']);
  await journal.write(['first', 'second']);
  disk.rows.delete('driver/value#+0');
  await expect(launch().read()).rejects.toThrow('incomplete');
});

test('a value that is removed while it is being read is next written whole', async () => {
  const { storage } = createFakeDevice('');
  const journalIn = rows => openJournal(rows, 'value', { onlyGrows: true });
  await journalIn(openRows(storage, 'driver')).write(['first']);

  const rows = openRows(storage, 'driver');
  const journal = journalIn(rows);
  const { getMany } = storage;
  let removal;
  storage.getMany = async keys => {
    const found = await getMany(keys);
    removal ??= rows.removeWhere(() => true);
    return found;
  };
  await journal.read();
  await removal;
  await journal.write(['first', 'second']);
  expect(await journalIn(openRows(storage, 'driver')).read()).toEqual(['first', 'second']);
});

test('old changes that could not be removed are gone after the next removal of anything', async () => {
  const { storage, disk } = createFakeDevice('');
  const failing = { ...storage, removeMany: () => Promise.reject(new Error('Killed')) };
  const journal = openJournal(openRows(failing, 'driver'), 'value', { onlyGrows: true });
  await journal.write([]);
  await journal.write(['Ana']);
  await journal.write(['Ana', 'Conceição']);
  await journal.writeWhole([]);
  await journal.write(['kept']);

  const rows = openRows(storage, 'driver');
  await rows.read('value');
  await rows.removeWhere(() => false);
  expect([...disk.rows.values()].join()).not.toContain('Conceição');
  expect(await openJournal(openRows(storage, 'driver'), 'value').read()).toEqual(['kept']);
});
