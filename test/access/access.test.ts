import * as v from 'valibot';
import { expect, test } from 'vitest';
import { createApiClient } from '../../dev/api-client';
import { connectSocket } from '../support/socket';
import { catchUp } from '../../server/src/modules/reports/restate.service';
import { serverForSuite } from '../support/suite';
import { inputOf, named, ROUTES, sampleOf, SOCKET_EVENTS } from './samples';
import { emitAndSettle } from './socket-events';
import { ADMITTED, createWorld } from './world';

const SECRET = 'SIGILOSO';

const server = await serverForSuite();
const [victim, outsider] = await Promise.all([
  createWorld(server, SECRET),
  createWorld(server, 'OUTRA'),
]);
const { pool } = server.services;
const { rows: tables } = await pool.query(
  `select table_name from information_schema.columns where table_schema = 'public' and column_name = 'company_id'`,
);

/** Every stored row that is, or points at, one of these records. */
const rowsTouching = async ids => {
  // Or else reading a report would store its sums between two readings.
  for (const { id } of (await pool.query('select id from companies')).rows)
    await catchUp(server.services.db, id);
  const everyRow = tables
    .map(({ table_name }) => `select stored::text as row from ${table_name} stored`)
    .join(' union all ');
  return (
    await pool.query(`select row from (${everyRow}) rows where row like any($1) order by row`, [
      ids.map(id => `%${id}%`),
    ])
  ).rows;
};

/** A valid input with one of the victim's records in each place that takes one, then in all. */
const trespasses = route => {
  const places = new Set();
  inputOf(route, meaning => places.add(meaning) && outsider.ids[meaning]);
  const choices = [
    [],
    ...[...places].filter(meaning => meaning in victim.ids).map(meaning => [meaning]),
    [...places],
  ];
  return choices.map(stolen =>
    inputOf(route, meaning => (stolen.includes(meaning) ? victim : outsider).ids[meaning]),
  );
};

const expectKeptOut = async (caller, route, inputs, guarded) => {
  const before = await rowsTouching(guarded);
  for (const input of inputs) {
    for (const part of Object.keys(input)) v.parse(route[part], input[part]);
    // With no filters too, since a sample's filters may match nothing.
    for (const sent of route.query ? [input, { ...input, query: {} }] : [input]) {
      const response = await caller.fetch(route, sent);
      const text = await response.text();
      expect(guarded.filter(id => text.includes(id) && !JSON.stringify(sent).includes(id))).toEqual(
        [],
      );
      expect(response.status).toBeLessThan(500);
      if (Object.values(sent.params ?? {}).some(id => guarded.includes(id)))
        expect(response.status, text).toBe(404);
    }
  }
  expect(await rowsTouching(guarded)).toEqual(before);
};

test('only these routes are open to anyone', () => {
  expect(
    named(ROUTES.filter(({ access }) => access === 'public'))
      .map(([name]) => name)
      .sort(),
  ).toEqual([
    'GET /a/:token',
    'GET /health',
    'GET /i/:code',
    'GET /map/manifest',
    'GET /map/tiles/:z/:x/:y.png',
    'GET /openapi.json',
    'GET /privacy',
    'GET /t/:token',
    'POST /a/:token',
    'POST /auth/invitation',
    'POST /auth/invitation/accept',
    'POST /auth/login',
    'POST /auth/logout',
    'POST /auth/refresh',
    'POST /tower/api/session',
  ]);
});

test.each(named(ROUTES.filter(({ access }) => access !== 'public')))(
  '%s keeps out strangers, wrong roles, other drivers and other companies',
  async (_, route) => {
    const input = inputOf(route, meaning => victim.ids[meaning]);
    const admitted = ADMITTED[route.access];
    expect((await createApiClient(server.url).attempt(route, input)).status).toBe(401);
    for (const [role, caller] of Object.entries(victim.callers)) {
      if (!admitted.includes(role))
        expect((await caller.attempt(route, input)).status, role).toBe(403);
    }
    for (const role of admitted) {
      // Signing out would end a session that later routes need.
      const caller = route.path.endsWith('/session')
        ? await outsider.addStaff(role)
        : outsider.callers[role];
      await expectKeptOut(caller, route, trespasses(route), Object.values(victim.ids));
    }
    const { driverId, tripId, deliveryId, noteId, storageKey } = victim.ids;
    if (admitted.includes('driver'))
      await expectKeptOut(
        victim.colleague,
        route,
        [input],
        [driverId, tripId, deliveryId, noteId, storageKey],
      );
  },
);

test('a socket needs an account’s session, from the Tower’s own pages', async () => {
  const { erp, tracker, admin } = victim.callers;
  for (const caller of [
    {},
    { token: erp.headers.authorization.split(' ')[1] },
    { token: tracker.headers.authorization.split(' ')[1] },
    { headers: { ...admin.headers, origin: 'https://elsewhere.example' } },
  ]) {
    await expect(connectSocket(server.url, caller)).rejects.toThrow('unauthorized');
  }
});

test.each(SOCKET_EVENTS)(
  '$name from anyone else changes nothing of a driver’s, and the driver’s own reaches nobody else',
  async event => {
    const { driverId, storageKey } = victim.ids;
    const payload = () => sampleOf(event.payload, meaning => victim.ids[meaning]);
    const [own, tower, ...others] = await Promise.all(
      [
        victim.callers.driver,
        victim.callers.operator,
        victim.colleague,
        outsider.callers.driver,
        outsider.callers.admin,
      ].map(caller => connectSocket(server.url, caller)),
    );
    const before = await rowsTouching([driverId, storageKey, victim.callers.operator.id]);
    for (const socket of [tower, ...others]) await emitAndSettle(server, socket, event, payload());
    expect(await rowsTouching([driverId, storageKey, victim.callers.operator.id])).toEqual(before);

    await emitAndSettle(server, own, event, payload());
    await victim.callers.driver.spend({ id: victim.ids.tripId });
    await expect.poll(() => JSON.stringify(tower.heard)).toContain(victim.ids.tripId);
    expect(JSON.stringify(others.map(({ heard }) => heard))).not.toMatch(
      new RegExp(`${driverId}|${victim.ids.tripId}`),
    );
  },
);
