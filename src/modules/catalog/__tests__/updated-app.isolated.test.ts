import { API_VERSION } from '@haulnote/contract/core/version';
import { expect, onTestFinished, test, vi } from 'vitest';
import { startMemoryServer } from '../../../../test/memory-server/memory-server';
import { openHeadlessPhone } from '../../../../test/support/headless-phone';
import { journeyItem, startItem } from '../../../../test/support/outbox-items';

const buildNextApp = () => {
  vi.resetModules();
  vi.doMock('@haulnote/contract/core/version', async importOriginal => ({
    ...(await importOriginal()),
    API_VERSION: API_VERSION + 1,
  }));
  return import('../../../session/session.service');
};

test('the update that the app asked for shows what it could not, though the trip has not changed', async () => {
  const server = await startMemoryServer();
  onTestFinished(server.stop);
  const driver = server.addDriver();
  const trip = server.addTrip({ driverId: driver.id, stops: 1 });
  const phone = await openHeadlessPhone(server.url, driver);
  const plainWire = phone.wire;
  phone.wire = async (_request, send) => {
    const reply = await send();
    return { ...reply, text: reply.text.replace('"waiting"', '"new_to_this_app"') };
  };
  await phone.save(startItem(trip), journeyItem(trip, { type: 'waiting' }));
  await phone.sync();
  expect(phone.trip(trip).journeyEvents).toMatchObject([{ type: 'unknown' }]);

  phone.wire = plainWire;
  const nextApp = await buildNextApp();
  await phone.restart(nextApp);
  await phone.sync();
  expect(phone.trip(trip).journeyEvents).toMatchObject([{ type: 'waiting' }]);

  phone.requests.length = 0;
  await phone.restart(nextApp);
  await phone.sync();
  expect(phone.requests).toContain('GET /trip-list');
  expect(phone.requests.join()).not.toContain(`GET /trips/${trip.id}`);
});
