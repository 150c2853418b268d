import {
  createOperator,
  listOperators,
  resetPassword,
  setAccountActive,
  updateOperator,
} from '@haulnote/contract/accounts/account.route';
import {
  createDriver,
  getDriver,
  listDrivers,
  updateDriver,
} from '@haulnote/contract/accounts/driver.route';
import { listAuditEntries } from '@haulnote/contract/audit/audit.route';
import { getProfile, login, refresh, reportSync } from '@haulnote/contract/auth/auth.route';
import { getTowerSession } from '@haulnote/contract/auth/tower-session.route';
import { expect, test } from 'vitest';
import { signInDriver, signInStaff } from '../../../../../dev/api-client';
import { createCarrier } from '../../../../../test/support/carrier';
import { editOf } from '../../../../../test/support/edits';
import { connectSocket } from '../../../../../test/support/socket';
import { serverForSuite } from '../../../../../test/support/suite';
import { insertMany } from '../../../core/database/insert-many';

const server = await serverForSuite();

const password = 'a new password';

test('a new driver signs in, and a taken address or another company’s vehicle is marked', async () => {
  const [{ admin, vehicle }, other] = await Promise.all([
    createCarrier(server),
    createCarrier(server),
  ]);
  const body = {
    name: 'Bia Nunes',
    email: ' Bia@Example.com ',
    licenceNumber: '1',
    defaultVehicleId: vehicle.id,
    password,
  };
  await admin.call(createDriver, { body });
  const driver = await signInDriver(server.url, { email: 'bia@example.com', password });
  expect(await driver.call(getProfile)).toMatchObject({ vehicle: { plate: 'RIO2A18' } });

  expect((await admin.attempt(createDriver, { body })).body.fields).toEqual({ email: 'taken' });
  expect((await other.admin.attempt(createDriver, { body })).body.fields).toEqual({
    defaultVehicleId: 'unknown',
  });

  const { rows } = await admin.call(listAuditEntries);
  expect(rows).toMatchObject([
    { action: 'driver.created', actorName: admin.name, changes: { vehicle: { to: 'RIO2A18' } } },
  ]);
  expect(JSON.stringify(rows)).not.toContain('password');
});

test('a driver needs neither a password nor an e-mail address, and cannot sign in without them', async () => {
  const { admin, driver } = await createCarrier(server);
  const add = fields =>
    admin.attempt(createDriver, { body: { name: 'Caio', licenceNumber: '1', ...fields } });
  const added = [
    await add({ email: 'caio@example.com' }),
    await add({ email: '' }),
    await add({ email: ' ' }),
  ];
  expect(added.map(({ status }) => status)).toEqual([200, 200, 200]);
  expect((await add({ email: 'caio' })).body.fields).toEqual({ email: 'not_an_email' });
  expect((await add({ email: '', password })).body.fields).toEqual({ email: 'required' });
  const body = { email: 'caio@example.com', password };
  expect((await driver.attempt(login, { body })).status).toBe(401);
});

test('a deactivated driver’s address is free for another carrier, and they return once it is free again', async () => {
  const [first, next] = await Promise.all([createCarrier(server), createCarrier(server)]);
  const { email } = first.driver;
  const body = { name: 'Davi', email, licenceNumber: '1', password };
  const setActive = ({ admin }, params, active) =>
    admin.attempt(setAccountActive, { params, body: { active } });
  expect((await next.admin.attempt(createDriver, { body })).body.code).toBe('taken');

  await setActive(first, first.driver, false);
  expect((await first.admin.attempt(createDriver, { body })).body.code).toBe('taken');
  const moved = await next.admin.call(createDriver, { body });
  const signedIn = await signInDriver(server.url, body);
  expect((await signedIn.call(getProfile)).driver).toMatchObject({
    id: moved.id,
    companyId: next.companyId,
  });
  expect((await signedIn.attempt(login, { body: first.driver })).status).toBe(401);

  expect((await setActive(first, first.driver, true)).body.fields).toEqual({ email: 'taken' });
  await setActive(next, moved, false);
  expect((await setActive(first, first.driver, true)).status).toBe(200);
  expect((await signedIn.call(login, { body: first.driver })).driver.id).toBe(first.driver.id);
});

test('drivers page in alphabetical order, and are found whatever the accents and word order', async () => {
  const { admin, companyId } = await createCarrier(server);
  const names = ['Álvaro Conceição', ...Array.from({ length: 60 }, (_, n) => `zeca ${100 + n}`)];
  await insertMany(
    server.services.db,
    'accounts',
    names.map((name, n) => ({
      companyId,
      role: 'driver',
      name,
      email: `${n}@paged.example`,
      passwordHash: '',
    })),
  ).execute();
  const list = query => admin.call(listDrivers, { query });

  const first = await list({});
  const second = await list({ after: first.next });
  expect([...first.rows, ...second.rows].map(({ name }) => name)).toEqual(
    names.toSpliced(1, 0, 'Davi Moreira'),
  );
  expect((await list({ q: 'CONCEICAO alv' })).rows).toMatchObject([{ name: names[0] }]);
  expect((await list({ q: 'z%a' })).rows).toEqual([]);
});

test('a password reset ends the sessions and sockets at once, and only the new password works', async () => {
  const { admin, driver } = await createCarrier(server);
  const socket = await connectSocket(server.url, driver);
  await admin.call(resetPassword, { params: driver, body: { password } });

  expect((await driver.attempt(getProfile)).status).toBe(401);
  expect((await driver.attempt(refresh, { body: driver })).status).toBe(401);
  expect((await driver.attempt(login, { body: driver })).status).toBe(401);
  expect((await driver.attempt(login, { body: { ...driver, password } })).status).toBe(200);
  await expect.poll(() => socket.connected).toBe(false);
});

test('a deactivated driver is shut out until reactivated', async () => {
  const { admin, driver } = await createCarrier(server);
  const socket = await connectSocket(server.url, driver);
  await admin.call(setAccountActive, { params: driver, body: { active: false } });
  await expect.poll(() => socket.connected).toBe(false);
  expect((await driver.attempt(login, { body: driver })).status).toBe(401);
  expect((await admin.call(listDrivers, { query: { status: 'active' } })).rows).toEqual([]);

  await admin.call(setAccountActive, { params: driver, body: { active: true } });
  expect((await driver.attempt(getProfile)).status).toBe(401);
  expect((await driver.attempt(login, { body: driver })).status).toBe(200);
});

test('an operator manages accounts only once made an administrator, which signs them out', async () => {
  const { admin } = await createCarrier(server);
  const fields = { name: 'Otto', email: 'otto@example.com', role: 'operator' };
  const { id } = await admin.call(createOperator, { body: { ...fields, password } });
  const signIn = () => signInStaff(server.url, { ...fields, password });
  const operator = await signIn();
  expect((await operator.attempt(listDrivers)).status).toBe(200);
  expect((await operator.attempt(listOperators)).status).toBe(403);

  await admin.call(updateOperator, editOf({ id, ...fields }, { role: 'admin' }));
  expect((await operator.attempt(getTowerSession)).status).toBe(401);
  expect((await (await signIn()).call(listOperators)).rows).toHaveLength(2);
});

test('the last active administrator stays, even when two remove each other at once', async () => {
  const { admin, addStaff, companyId } = await createCarrier(server);
  const deactivate = (by, whom) =>
    by.attempt(setAccountActive, { params: whom, body: { active: false } });
  const [own] = (await admin.call(listOperators)).rows;
  expect((await deactivate(admin, admin)).body.code).toBe('last_administrator');
  expect((await admin.attempt(updateOperator, editOf(own, { role: 'operator' }))).body.code).toBe(
    'last_administrator',
  );

  const second = await addStaff('admin');
  await Promise.all([deactivate(admin, second), deactivate(second, admin)]);
  const remaining = await server.services.db
    .selectFrom('accounts')
    .select('id')
    .where(eb => eb.and({ companyId, role: 'admin', active: true }))
    .execute();
  expect(remaining).toHaveLength(1);
});

test('an account of another company or kind cannot be changed', async () => {
  const [{ admin, driver }, other] = await Promise.all([
    createCarrier(server),
    createCarrier(server),
  ]);
  const record = await admin.call(getDriver, { params: driver });
  const answers = await Promise.all([
    other.admin.attempt(resetPassword, { params: driver, body: { password } }),
    other.admin.attempt(setAccountActive, { params: driver, body: { active: false } }),
    other.admin.attempt(updateDriver, editOf(record, { name: 'Taken over' })),
    admin.attempt(updateOperator, editOf(record, { role: 'admin' })),
  ]);
  expect(answers.map(({ status }) => status)).toEqual([404, 404, 404, 404]);
});

test('two edits of different fields both stand, and a second edit of one field is refused', async () => {
  const { admin, driver } = await createCarrier(server);
  const socket = await connectSocket(server.url, driver);
  const seen = await admin.call(getDriver, { params: driver });
  await admin.call(updateDriver, editOf(seen, { name: 'Davi M.' }));
  await admin.call(updateDriver, editOf(seen, { defaultVehicleId: null }));
  expect(
    await admin.attempt(updateDriver, editOf(seen, { name: 'D. Moreira', licenceNumber: '9' })),
  ).toMatchObject({
    status: 409,
    body: { fields: { name: 'changed_meanwhile' } },
  });
  expect(await driver.call(getProfile)).toMatchObject({
    driver: { name: 'Davi M.', licenceNumber: seen.licenceNumber },
    vehicle: null,
  });
  await expect.poll(() => socket.heard.flat()).toContain('profile:changed');
});

test('the Tower hears of a phone’s counts only when they change', async () => {
  const { admin, driver, addDriver, addTrip } = await createCarrier(server);
  await addDriver();
  const tower = await connectSocket(server.url, admin);
  for (const pendingCount of [0, 0, 3, 3])
    await driver.call(reportSync, { body: { pendingCount } });
  await addTrip();

  await expect.poll(() => tower.heard.flat(2)).toContain('trips');
  expect(tower.heard.flat(2).filter(topic => topic === 'sync-reports')).toHaveLength(2);
  expect((await admin.call(listDrivers, { query: { status: 'unsent' } })).rows).toMatchObject([
    { id: driver.id, openTripCount: 1, report: { pendingCount: 3, failedCount: 0 } },
  ]);
});
