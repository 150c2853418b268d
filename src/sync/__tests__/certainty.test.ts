import { expect, onTestFinished, test } from 'vitest';
import { startMemoryServer } from '../../../test/memory-server/memory-server';
import { openHeadlessPhone } from '../../../test/support/headless-phone';
import { expenseItem, journeyItem, noteItems, startItem } from '../../../test/support/outbox-items';
import { isFailed } from '../../store/outbox/item.rule';
import { RecordLocked } from '../outbox.service';

const onTrip = async () => {
  const server = await startMemoryServer();
  onTestFinished(server.stop);
  const driver = server.addDriver();
  const trip = server.addTrip({ driverId: driver.id, stops: 1 });
  const phone = await openHeadlessPhone(server.url, driver);
  await phone.save(startItem(trip));
  await phone.sync();
  const tryManyTimes = async () => {
    for (let turn = 0; turn < 6; turn++) await phone.sync();
  };
  return { server, trip, phone, tryManyTimes };
};

const refuseConnection = () => Promise.reject(new Error('Failed to connect'));
const answer = (status, code) => async () => ({
  status,
  text: JSON.stringify({ code, message: '' }),
});

test('a signed note cannot be discarded while the server is down', async () => {
  const { trip, phone, tryManyTimes } = await onTrip();
  phone.wire = refuseConnection;
  await phone.save(noteItems(trip, trip.deliveries[0], { signature: await phone.photo() }));
  await tryManyTimes();
  expect(phone.pending.map(isFailed)).toEqual([true]);
  await expect(phone.workspace.outbox.discard(phone.pending[0].id)).rejects.toThrow(RecordLocked);
});

test.each([
  ['note', trip => noteItems(trip, trip.deliveries[0])[0]],
  ['journey event', journeyItem],
  ['expense', expenseItem],
])('a %s that got a proxy’s 504 may be on the server, whatever follows', async (_, itemOf) => {
  const { trip, phone } = await onTrip();
  const item = itemOf(trip);
  phone.wire = async ({ body }, send) => {
    const reply = await send();
    return body?.id === item.id ? { status: 504, text: 'Gateway Timeout' } : reply;
  };
  await phone.save(item);
  await phone.sync();
  phone.wire = answer(403, 'forbidden');
  await phone.restart();
  await phone.sync();
  expect(phone.pending).toMatchObject([{ state: 'rejected', isUnconfirmed: true }]);

  phone.device.online.set(false);
  await phone.workspace.outbox.replace(item.id, [item]);
  expect(phone.pending).toMatchObject([{ state: 'queued', isUnconfirmed: true }]);
});

test.each([
  [400, 'invalid_input', { state: 'rejected', isUnconfirmed: false }],
  [409, 'id_reused', { state: 'rejected', isUnconfirmed: true }],
  [429, 'rate_limited', { state: 'queued', isUnconfirmed: false, attempts: 0 }],
  [500, 'server_error', { state: 'queued', isUnconfirmed: true }],
])('a record that is only ever answered %i %s is %o', async (status, code, progress) => {
  const { trip, phone, tryManyTimes } = await onTrip();
  phone.wire = answer(status, code);
  await phone.save(journeyItem(trip), expenseItem(trip));
  await tryManyTimes();
  expect(phone.pending).toMatchObject([progress, progress]);
});

test.each([
  ['connections are refused', refuseConnection],
  ['a proxy answers for a server that is down', async () => ({ status: 502, text: 'Bad Gateway' })],
  ['a Wi-Fi’s sign-in page answers', async () => ({ status: 200, text: '<h1>Welcome</h1>' })],
])('an expense stays editable while %s', async (_cause, wire) => {
  const { server, trip, phone, tryManyTimes } = await onTrip();
  const expense = expenseItem(trip);
  phone.wire = wire;
  await phone.save(expense);
  await tryManyTimes();
  expect(phone.requests).not.toContain('POST /expenses');

  await phone.workspace.outbox.replace(expense.id, [
    { ...expense, payload: { ...expense.payload, amount: '20.00' } },
  ]);
  phone.wire = (_, send) => send();
  await phone.sync();
  expect(server.readTrip(trip).expenses).toMatchObject([{ amount: '20.00' }]);
});
