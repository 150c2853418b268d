import { CHAT_EVENTS } from '@haulnote/contract/chat/chat.schema';
import { Receipt } from '@haulnote/contract/trips/record.schema';
import { expect, onTestFinished, test } from 'vitest';
import { startMemoryServer } from '../../../test/memory-server/memory-server';
import { openHeadlessPhone } from '../../../test/support/headless-phone';
import { chatItem, noteItems, startItem } from '../../../test/support/outbox-items';
import { chatFeature } from '../../modules/chat/chat.feature';
import { readKnown } from '../known-values';

const onTrip = async () => {
  const server = await startMemoryServer();
  onTestFinished(server.stop);
  const driver = server.addDriver();
  const trip = server.addTrip({ driverId: driver.id, stops: 1 });
  return { trip, phone: await openHeadlessPhone(server.url, driver, [chatFeature]) };
};

test('a new enum value is let through as unknown, and any other departure is not', () => {
  expect(readKnown(Receipt, { id: 'a', flag: 'later' })).toEqual({ id: 'a', flag: 'unknown' });
  for (const reply of [{ flag: 'later' }, { id: 'a' }, { id: 'a', flag: 1 }, '<html>', null])
    expect(readKnown(Receipt, reply)).toBeUndefined();
});

test.each(['flag', 'outcome'])('a note with an unknown %s does not stand', async field => {
  const { trip, phone } = await onTrip();
  const [stop] = trip.deliveries;
  phone.wire = async ({ line }, send) => {
    const reply = await send();
    if (line !== `GET /trips/${trip.id}/changes`) return reply;
    const sent = JSON.parse(reply.text);
    for (const { whole } of sent.changes.stops) {
      whole.status = 'pending';
      whole.notes.forEach(note => (note[field] = 'later'));
    }
    return { ...reply, text: JSON.stringify(sent) };
  };
  await phone.save(startItem(trip), noteItems(trip, stop));
  await phone.sync();

  phone.device.online.set(false);
  await phone.save(noteItems(trip, stop, { signature: await phone.photo() }));
  expect(phone.trip(trip).deliveries).toMatchObject([
    { status: 'delivered', notes: [{ [field]: 'unknown' }, { outcome: 'delivered' }] },
  ]);
});

test('a socket’s message from a new kind of author is not taken for the driver’s own', async () => {
  const { phone } = await onTrip();
  await phone.save(chatItem('Hello'));
  await phone.sync();
  const later = { ...phone.state.chat.messages[0], id: 'b', seq: 2, authorRole: 'shipper' };
  phone.workspace.socket.listeners(CHAT_EVENTS.message).forEach(listener => listener(later));
  expect(phone.state.chat.messages.map(({ authorRole }) => authorRole)).toEqual([
    'driver',
    'tower',
  ]);
});
