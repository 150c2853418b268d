import { editTrip } from '@haulnote/contract/planning/planning.route';
import { expect, test } from 'vitest';
import { createCarrier } from '../../../../test/support/carrier';
import { editOf } from '../../../../test/support/edits';
import { openHeadlessPhone } from '../../../../test/support/headless-phone';
import { endItem, expenseItem, noteItems, startItem } from '../../../../test/support/outbox-items';
import { serverForSuite } from '../../../../test/support/suite';
import { selectFailedCount } from '../../../store/outbox/outbox.selector';

const server = await serverForSuite();

/** The driver starts one trip offline and takes a signature, while the Tower hands them another. */
const startWhileHandedAnother = async () => {
  const carrier = await createCarrier(server);
  const colleague = await carrier.addDriver();
  const own = await carrier.addTrip({ stops: 1 });
  const handed = await carrier.addTrip({ stops: 1, driverId: colleague.id });
  await colleague.start(handed);
  const phone = await openHeadlessPhone(server.url, carrier.driver);
  const handTo = async ({ id }) =>
    carrier.admin.call(editTrip, editOf(await carrier.readTrip(handed), { driverId: id }));

  phone.device.online.set(false);
  const start = startItem(own);
  await phone.save(start);
  await phone.save(noteItems(own, own.deliveries[0], { signature: await phone.photo() }));
  await handTo(carrier.driver);
  phone.device.online.set(true);
  await phone.sync();
  return { carrier, phone, own, handed, start, giveBack: () => handTo(colleague) };
};

test('a start that must wait for another trip holds back no record, and goes through after that trip’s end', async () => {
  const { carrier, phone, own, handed, start } = await startWhileHandedAnother();
  expect((await carrier.readTrip(own)).deliveries).toMatchObject([
    { status: 'delivered', notes: [{ flag: null, signatureKey: expect.any(String) }] },
  ]);

  await phone.restart();
  await phone.save(expenseItem(own), endItem(own));
  for (let tries = 0; tries < 6; tries++) await phone.sync();
  expect(phone.pending.map(({ kind }) => kind)).toEqual(['start', 'end']);
  expect(selectFailedCount(phone.state)).toBe(0);
  expect(await carrier.deviations()).toMatchObject([{ kind: 'start_postponed', tripId: own.id }]);

  await phone.save(noteItems(handed, handed.deliveries[0]), endItem(handed));
  await expect.poll(() => phone.pending).toEqual([]);
  expect(await carrier.readTrip(own)).toMatchObject({
    status: 'finished',
    startedAt: start.payload.at,
  });
});

test('it also goes through when the Tower takes the other trip back', async () => {
  const { carrier, phone, own, giveBack } = await startWhileHandedAnother();
  await giveBack();
  await phone.workspace.sync.pull();
  await expect.poll(() => phone.pending).toEqual([]);
  expect((await carrier.readTrip(own)).status).toBe('in_progress');
  expect(phone.state.outbox.notices).toEqual([{ reason: 'trip_taken', tripCode: 'T-2' }]);
});

test('a further trip behind it sends its notes too, and the trips then run in their order', async () => {
  const { carrier, phone, own, handed } = await startWhileHandedAnother();
  const further = await carrier.addTrip({ stops: 1 });
  await phone.sync();
  phone.device.online.set(false);
  await phone.save(endItem(own), startItem(further, { odometer: 12_080 }));
  await phone.save(noteItems(further, further.deliveries[0], { signature: await phone.photo() }));
  await phone.restart();
  phone.device.online.set(true);
  await phone.sync();
  const waiting = { status: 'available', isStartPostponed: true, resolvedCount: 1 };
  expect(await carrier.readTrip(further)).toMatchObject(waiting);

  await phone.save(noteItems(handed, handed.deliveries[0]), endItem(handed));
  await expect.poll(() => phone.pending).toEqual([]);
  expect(await Promise.all([own, further].map(carrier.readTrip))).toMatchObject([
    { status: 'finished', isStartPostponed: false },
    { status: 'in_progress', isStartPostponed: false },
  ]);
});

test('a trip that is started after the other one’s end does not overtake it', async () => {
  const { carrier, phone, own, handed } = await startWhileHandedAnother();
  const further = await carrier.addTrip({ stops: 1 });
  await phone.sync();
  await phone.save(
    endItem(own),
    noteItems(handed, handed.deliveries[0]),
    endItem(handed),
    startItem(further),
  );
  await expect.poll(() => phone.pending).toEqual([]);
  expect((await carrier.readTrip(own)).status).toBe('finished');
});
