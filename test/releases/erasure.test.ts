import { setAccountActive } from '@haulnote/contract/accounts/account.route';
import { cancelCompanyTrip } from '@haulnote/contract/planning/planning.route';
import { listStops } from '@haulnote/contract/planning/stop.route';
import { expect, onTestFinished, test } from 'vitest';
import { createApiClient } from '../../dev/api-client';
import * as present from '../faults/versions/present';
import { loadReleased } from '../faults/versions/released';
import { createCarrier } from '../support/carrier';
import { columnsHolding, privacyActions } from '../support/personal-data';
import { plannedStop } from '../support/records';
import { stopActions } from '../support/stop-actions';
import { serverForSuite } from '../support/suite';
import { RELEASES, upgradeServer } from './release';

const server = await serverForSuite();

test.each([
  ['present', async () => present],
  ['1.0.0', loadReleased],
])('the %s app drops whoever was erased while it had no signal', async (_name, load) => {
  const app = await load();
  const { admin, driver, addTrip } = await createCarrier(server);
  const customer = {
    name: 'Iracema Quintanilha',
    taxId: '52998224725',
    phone: '21 99817-2635',
    email: null,
  };
  const home = { ...plannedStop(1), customer, addressText: 'Rua das Jabuticabeiras, 77' };
  const trip = await addTrip({ deliveries: [home, plannedStop(2)] });
  await addTrip({ deliveries: [{ ...plannedStop(2), invoices: [] }] });

  const device = app.createFakeDevice(server.url);
  const session = app.launchSession(device, { transport: app.networkTransport });
  await session.launch();
  await session.signIn({ email: driver.email, password: driver.password });
  const { store, sync, close } = session.getState().workspace;
  onTestFinished(() => close({ forgetSynced: false }));
  const held = () => JSON.stringify([store.getState(), [...device.disk.rows]]);
  const details = [
    'Quintanilha',
    '52998224725',
    '99817-2635',
    'Jabuticabeiras',
    'Zuleica',
    '48.291.736',
  ];

  await driver.start(trip);
  await sync.now();
  await driver.deliver(trip.deliveries[0]);
  await driver.deliver(trip.deliveries[1], {
    receiverName: 'Zuleica Brandão',
    receiverDoc: '48.291.736-5',
  });
  await driver.end(trip);
  await sync.now();
  expect(details.filter(detail => held().includes(detail))).toEqual(details);

  device.online.set(false);
  await privacyActions(admin).erase('customer', 'iracema');
  await privacyActions(admin).erase('receiver', 'zuleica');
  device.online.set(true);
  await sync.now();
  expect(details.filter(detail => held().includes(detail))).toEqual([]);
  expect(app.selectTrip(store.getState(), trip.id).deliveries).toMatchObject([
    { status: 'delivered', customer: { name: '[erased]' }, addressText: '[erased]' },
    { customer: { name: 'Customer 2' }, notes: [{ receiverName: '[erased]' }] },
  ]);
});

test.each(RELEASES)(
  'erasure reaches all that $version stored of a person',
  async release => {
    const upgraded = await upgradeServer(release);
    const admin = createApiClient(upgraded.url, upgraded.headers.office);
    const { find, tryErase } = privacyActions(admin);
    const rowsOf = async query => (await upgraded.services.pool.query(query)).rows;
    for (const params of await rowsOf(
      `select id from trips where status in ('available', 'in_progress')`,
    ))
      await admin.call(cancelCompanyTrip, { params, body: { reason: 'Closed down' } });
    const { rows: stops } = await admin.call(listStops);
    const open = await rowsOf(
      `select id from deliveries where status = 'pending' and return_reason is distinct from 'dropped'`,
    );
    await stopActions(admin).move(
      open.map(({ id }) => stops.find(stop => stop.id === id)),
      'dropped',
    );
    for (const params of await rowsOf(`select id from accounts where role = 'driver'`))
      await admin.call(setAccountActive, { params, body: { active: false } });

    const typed = [
      'Maria da Silva',
      'Mercado Lagoa',
      'Padaria São Jorge',
      'Customer 51',
      '123.456.789-09',
      '99876-0001',
      'Davi Moreira',
    ];
    const details = [
      ...typed,
      '5555-0143',
      'Abreu Rangel',
      'Castro, 510',
      'Caio Brandão',
      '99876-0002',
    ];
    for (const text of typed) {
      expect(await find(text), text).not.toEqual([]);
      for (let [person] = await find(text); person; [person] = await find(text))
        expect(await tryErase(person), text).toMatchObject({ status: 200 });
    }
    expect(await columnsHolding(upgraded, details)).toEqual([]);
    expect(await find('Bia Lacerda')).toHaveLength(1);
  },
  120_000,
);
