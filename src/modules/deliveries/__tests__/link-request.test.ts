import { randomUUID } from 'node:crypto';
import { expect, onTestFinished, test } from 'vitest';
import { startMemoryServer } from '../../../../test/memory-server/memory-server';
import { openHeadlessPhone } from '../../../../test/support/headless-phone';
import { noteItems, startItem } from '../../../../test/support/outbox-items';
import { requestNewLink } from '../link-request.service';

const [MISTYPED, RIGHT] = ['+5521987650001', '+5521987650002'];
const LIMITED = { status: 429, text: JSON.stringify({ code: 'rate_limited', message: '' }) };

test.each([
  ['is never sent if it met the hourly limit', LIMITED, [RIGHT]],
  ['goes first if the server may hold it', { status: 504, text: 'Timeout' }, [MISTYPED, RIGHT]],
])('a request for a link whose number was then corrected %s', async (_, reply, numbers) => {
  const server = await startMemoryServer();
  onTestFinished(server.stop);
  const driver = server.addDriver();
  const trip = server.addTrip({ driverId: driver.id, stops: 1 });
  const phone = await openHeadlessPhone(server.url, driver);
  const [note] = noteItems(trip, trip.deliveries[0], { signature: await phone.photo() });
  await phone.save(startItem(trip), note);
  await phone.sync();
  const askFor = async number => {
    const payload = { noteId: note.id, phone: number };
    const request = { id: randomUUID(), kind: 'acceptance', trip: note.trip, payload };
    await requestNewLink(phone.workspace, request);
    await phone.sync();
  };

  phone.wire = async ({ body }, send) => (body?.phone ? reply : send());
  await askFor(MISTYPED);
  await phone.restart();
  await phone.sync();
  await askFor(RIGHT);

  const sentTo = [];
  phone.wire = ({ body }, send) => {
    if (body?.phone) sentTo.push(body.phone);
    return send();
  };
  await phone.sync();
  expect(sentTo).toEqual(numbers);
  expect(phone.pending).toEqual([]);
});
