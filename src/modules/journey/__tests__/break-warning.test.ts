import { randomUUID } from 'node:crypto';
import { expect, onTestFinished, test } from 'vitest';
import { createCarrier } from '../../../../test/support/carrier';
import { startedAgo } from '../../../../test/support/driving-day';
import { createFakeDevice } from '../../../../test/support/fake-device';
import { serverForSuite } from '../../../../test/support/suite';
import { createSession } from '../../../session/session.service';
import { breakWarningFeature } from '../break-warning.feature';

const server = await serverForSuite();

const drivingFor = async minutes => {
  const carrier = await createCarrier(server);
  const day = await startedAgo(carrier, minutes);
  await day.log([0, 'driving_start']);
  const device = createFakeDevice(server.url);
  const session = createSession({ device, features: [breakWarningFeature] });
  await session.launch();
  await session.signIn(carrier.driver);
  onTestFinished(session.signOut);

  const warnings = () =>
    Object.fromEntries(
      [...device.system.notifications].map(([id, { at }]) => [
        id,
        at ? new Date(at).toJSON() : 'now',
      ]),
    );
  const expectWarnings = wanted => expect.poll(warnings).toEqual(wanted);
  return { ...carrier, ...day, device, session, expectWarnings };
};

test('each limit is announced 30 minutes ahead, and follows what the driver logs offline', async () => {
  const { trip, at, device, session, expectWarnings } = await drivingFor(100);
  await expectWarnings({ 'driving-break': at(300), 'driving-daily_work': at(570) });

  device.online.set(false);
  const log = (minute, type) =>
    session.getState().workspace.outbox.save([
      {
        id: randomUUID(),
        kind: 'journey_event',
        trip: { id: trip.id, code: trip.code },
        payload: { type, at: at(minute), lat: null, lng: null, note: null },
      },
    ]);
  await log(80, 'rest');
  await expectWarnings({});
  await log(90, 'driving_start');
  await expectWarnings({ 'driving-break': at(310), 'driving-daily_work': at(580) });

  await session.signOut();
  await expectWarnings({});
});

test('a limit under 30 minutes away warns at once, until the trip is cancelled', async () => {
  const { trip, at, changeTrip, session, expectWarnings } = await drivingFor(315);
  await expectWarnings({ 'driving-break': 'now', 'driving-daily_work': at(570) });
  await changeTrip(trip, { status: 'cancelled' });
  await session.getState().workspace.sync.pull();
  await expectWarnings({});
});
