import { createExpense } from '@haulnote/contract/expenses/expense.route';
import * as v from 'valibot';
import { expect, test } from 'vitest';
import { createManualClock } from '../../../test/support/manual-clock';
import { endItem, expenseItem, journeyItem, startItem } from '../../../test/support/outbox-items';
import { createSignal } from '../../core/signal.util';
import { openWorkspace } from '../../session/workspace';
import { selectPendingItems } from '../../store/outbox/outbox.selector';
import { backoffMs } from '../engine.service';

const trip = { id: '5b0c1c0e-7d1e-4c55-9a57-0d6f3f1f8a01', code: 'T-1', deliveries: [] };

const reply = (status, body) => ({ status, text: JSON.stringify(body) });
const accept = ({ id }) => reply(200, { id, flag: null });

const silentSocket = { on: () => silentSocket, disconnect: () => silentSocket, connect: () => {} };

/** A driver's store and sync, offline, on a disk and a wire that need nothing of Node. */
const openPhone = async (rows = {}) => {
  const phone = { rows, sent: [], answer: accept, isDiskFull: false };
  const clock = createManualClock();
  const online = createSignal(false);
  const device = {
    online,
    foreground: createSignal(true),
    push: { onMessage: () => () => {} },
    reportCrash: () => {},
    facts: { appVersion: '2.0.0' },
    storage: {
      getMany: async keys => Object.fromEntries(keys.map(key => [key, rows[key] ?? null])),
      setMany: async entries => {
        if (phone.isDiskFull) throw new Error('The disk is full');
        Object.assign(rows, entries);
      },
      removeMany: async keys => keys.forEach(key => delete rows[key]),
    },
    mediaCache: { clear: async () => {} },
    files: {
      list: async () => [],
      writeBase64: async () => 3,
      sizeOf: async () => 3,
      upload: async ({ id }) => reply(200, { id, storageKey: id, sizeBytes: 3 }),
    },
  };
  const transport = {
    openSocket: () => silentSocket,
    send: async ({ body }) => {
      if (!body?.id) return reply(500, { code: 'server_error', message: 'Records only' });
      phone.sent.push(JSON.parse(JSON.stringify(body)));
      return phone.answer(body);
    },
  };
  const { store, outbox, sync, media } = await openWorkspace({
    driverId: 'driver',
    device,
    clock,
    connection: { serverUrl: 'https://carrier.example', transport, online },
    tokens: { current: () => ({ token: 'token' }) },
    features: [],
  });
  return Object.assign(phone, {
    clock,
    outbox,
    media,
    pending: () => selectPendingItems(store.getState()),
    connect: () => {
      online.set(true);
      return sync.now();
    },
  });
};

const idsOf = records => records.map(({ id }) => id);

test('a day saved offline outlives a kill, and is sent once, in order and unchanged', async () => {
  const killed = await openPhone();
  const receipt = await killed.media.keepPng('AAAA');
  const expense = expenseItem(trip, { amount: '1234.50', note: 'Pedágio 🚚' }, receipt);
  const day = [startItem(trip), journeyItem(trip), endItem(trip)];
  for (const item of [...day, expense]) await killed.outbox.save([item]);

  const phone = await openPhone({ ...killed.rows });
  await phone.connect();
  await phone.connect();
  expect(phone.pending()).toEqual([]);
  expect(phone.sent).toHaveLength(4);
  expect(idsOf(phone.sent).filter(id => id !== expense.id)).toEqual(idsOf(day));
  const sentExpense = phone.sent.find(({ id }) => id === expense.id);
  expect(v.parse(createExpense.body, sentExpense)).toMatchObject({
    amount: '1234.50',
    note: 'Pedágio 🚚',
    receiptKey: receipt.id,
  });
});

test('after a captive portal’s page, the same record goes again when its wait is over', async () => {
  const phone = await openPhone();
  await phone.outbox.save([startItem(trip)]);
  phone.answer = () => ({ status: 200, text: '<html>Welcome</html>' });
  await phone.connect();
  expect(phone.pending()).toMatchObject([{ state: 'queued', attempts: 1 }]);

  phone.clock.advance(backoffMs(1) - 1);
  expect(phone.sent).toHaveLength(1);
  phone.clock.advance(1);
  expect(phone.sent).toEqual([phone.sent[0], phone.sent[0]]);
});

test('a refused start is kept with its reason, and holds back what follows it', async () => {
  const phone = await openPhone();
  await phone.outbox.save([startItem(trip), journeyItem(trip)]);
  phone.answer = () => reply(409, { code: 'trip_already_started', error: 'No', message: 'No' });
  await phone.connect();
  expect(phone.sent).toHaveLength(1);
  expect(phone.pending()).toMatchObject([
    { state: 'rejected', lastError: { code: 'trip_already_started' } },
    { state: 'queued', attempts: 0 },
  ]);
});

test('a save on a full disk fails and changes nothing, and its second try is the only copy', async () => {
  const phone = await openPhone();
  const start = startItem(trip);
  phone.isDiskFull = true;
  await expect(phone.outbox.save([start])).rejects.toThrow('The disk is full');
  expect(phone.pending()).toEqual([]);

  phone.isDiskFull = false;
  await phone.outbox.save([start]);
  expect(idsOf((await openPhone({ ...phone.rows })).pending())).toEqual([start.id]);
});

test('an outbox too large for one row reads back whole', async () => {
  const phone = await openPhone();
  const events = Array.from({ length: 600 }, () => journeyItem(trip, { note: '🚚'.repeat(450) }));
  await phone.outbox.save(events);
  expect(Object.keys(phone.rows)).toContain('driver/outbox#1');
  expect((await openPhone({ ...phone.rows })).pending()).toMatchObject(events);
});
