import { randomUUID } from 'node:crypto';
import { NewNote } from '@haulnote/contract/deliveries/note.schema';
import * as v from 'valibot';
import { expect, test } from 'vitest';
import { noteBody, now } from '../../../../test/support/records';
import { fingerprintOf, isRetryOf } from '../write-fingerprint.rule';

const LaterNote = v.object({
  waitedMinutes: v.optional(v.number(), 5),
  gate: v.nullish(v.string()),
  seals: v.optional(v.array(v.string())),
  ...Object.fromEntries(Object.entries(NewNote.entries).reverse()),
  items: v.array(
    v.object({
      damaged: v.optional(v.string(), '0'),
      ...NewNote.entries.items.wrapped.item.entries,
    }),
  ),
});

const items = [{ id: randomUUID(), deliveredQuantity: '3' }];
const note = noteBody({ id: randomUUID(), lat: 0, lng: -42.8 }, { items, text: 'Wet' });

const takenBy = (schema, changes = {}, path = '/delivery-notes') => ({
  id: note.id,
  route: { path, body: schema },
  body: v.parse(schema, { ...note, ...changes }),
});

test.each([
  ['the server gained fields and reordered the rest', takenBy(NewNote), takenBy(LaterNote)],
  [
    'the app gained blank fields',
    takenBy(LaterNote),
    takenBy(LaterNote, { gate: null, seals: [] }),
  ],
  ['the app names a default', takenBy(LaterNote), takenBy(LaterNote, { waitedMinutes: 5 })],
  [
    'the first server dropped a field',
    takenBy(NewNote, { gate: 'B' }),
    takenBy(LaterNote, { gate: 'B' }),
  ],
])('a write is a retry although %s', (_, first, second) => {
  expect(isRetryOf(second, fingerprintOf(first))).toBe(true);
});

test.each([
  { outcome: 'delivered' },
  { text: null },
  { lat: null },
  { receiverName: 'Ana' },
  { seenEditedAt: now() },
  { items: [] },
  { items: [{ ...items[0], deliveredQuantity: '4' }] },
])('a write with %j is other content, with or without an upgrade', change => {
  for (const schema of [NewNote, LaterNote])
    expect(isRetryOf(takenBy(schema, change), fingerprintOf(takenBy(NewNote)))).toBe(false);
});

test('a new field counts once the server knows it, as do the route and its target', () => {
  const first = fingerprintOf(takenBy(LaterNote));
  expect(isRetryOf(takenBy(LaterNote, { gate: 'B' }), first)).toBe(false);
  expect(isRetryOf(takenBy(LaterNote, {}, '/expenses'), first)).toBe(false);
  expect(isRetryOf({ ...takenBy(LaterNote), targetId: randomUUID() }, first)).toBe(false);
});
