import { afterAll, expect, test } from 'vitest';
import { startMemoryServer } from '../../../../test/memory-server/memory-server';
import { openHeadlessPhone } from '../../../../test/support/headless-phone';
import { startItem } from '../../../../test/support/outbox-items';
import { finishSendingFeature } from '../finish-sending.feature';

const server = await startMemoryServer();
afterAll(server.stop);

test('a background task is held while a record is being sent, and taken anew after it ran out', async () => {
  const driver = server.addDriver();
  const trip = server.addTrip({ driverId: driver.id });
  const phone = await openHeadlessPhone(server.url, driver, [finishSendingFeature]);
  const { foreground, system } = phone.device;
  expect(system.backgroundTasks.size).toBe(0);

  let letThrough;
  const gate = new Promise(resolve => (letThrough = resolve));
  phone.wire = (_request, send) => gate.then(send);
  await phone.save(startItem(trip));
  foreground.set(false);
  expect(system.backgroundTasks.size).toBe(1);

  system.backgroundTasks.clear();
  foreground.set(true);
  expect(system.backgroundTasks.size).toBe(1);

  letThrough();
  await phone.sync();
  expect(phone.pending).toEqual([]);
  expect(system.backgroundTasks.size).toBe(0);
});
