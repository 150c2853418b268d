import { loadStateOf } from '@haulnote/contract/loading/load.rule';
import { expect, test } from 'vitest';
import { createCarrier } from '../../../../test/support/carrier';
import { openHeadlessPhone } from '../../../../test/support/headless-phone';
import { loadCheckItem } from '../../../../test/support/load-checks';
import { startItem } from '../../../../test/support/outbox-items';
import { serverForSuite } from '../../../../test/support/suite';

const server = await serverForSuite();

test('a check that cannot be sent holds back its correction, and not the start', async () => {
  const { addTrip, driver, readTrip, deviations } = await createCarrier(server);
  const trip = await addTrip();
  const phone = await openHeadlessPhone(server.url, driver);
  phone.device.online.set(false);
  const checks = [loadCheckItem(trip, [trip.deliveries[0]]), loadCheckItem(trip)];
  await phone.save(...checks, startItem(trip));
  await phone.restart();
  expect(loadStateOf(phone.trip(trip))).toMatchObject({ missing: [], loaded: [{}, {}] });

  phone.wire = ({ line }, send) =>
    line === 'POST /load-checks' ? { status: 500, text: '' } : send();
  phone.device.online.set(true);
  await phone.sync();
  expect(await readTrip(trip)).toMatchObject({ status: 'in_progress', loadChecks: [] });

  phone.wire = (_, send) => send();
  await phone.sync();
  expect((await readTrip(trip)).loadChecks).toMatchObject(checks.map(({ id }) => ({ id })));
  expect(await deviations()).toMatchObject([{ kind: 'not_loaded', closedAt: expect.any(String) }]);
});
