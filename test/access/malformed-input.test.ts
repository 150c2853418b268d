import { urlOf } from '@haulnote/contract/core/route';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createApiClient } from '../../dev/api-client';
import { connectSocket } from '../support/socket';
import { serverForSuite } from '../support/suite';
import { inputOf, named, ROUTES, sampleOf, SOCKET_EVENTS } from './samples';
import { emitAndSettle } from './socket-events';
import { ADMITTED, createWorld } from './world';

const errorLog = [];
const server = await serverForSuite({}, { write: line => errorLog.push(line) });
const world = await createWorld(server, 'ALFA');
const idOf = meaning => world.ids[meaning];
const callerOf = ({ access }) =>
  world.callers[ADMITTED[access]?.[0]] ?? createApiClient(server.url);

const AWKWARD_TEXTS = [
  '',
  ' ',
  'a\0b',
  '%_\\',
  "'; --",
  '0',
  '0.00',
  '-1',
  '1e400',
  '9'.repeat(13),
  '9'.repeat(30),
  '0000-00-00',
  '2027-02-30',
  '1900-01-01T00:00:00+23:59',
  '2999-12-31T23:59:59Z',
  'é'.repeat(200),
  'x'.repeat(5000),
  '00000000-0000-0000-0000-000000000000',
];

const awkward = fc.oneof(
  { weight: 4, arbitrary: fc.constantFrom(...AWKWARD_TEXTS) },
  fc.constantFrom('\ud83d', null, undefined, -1, 0, 0.5, 2 ** 31, 1e308, [], {}, [null]),
  fc.jsonValue({ maxDepth: 2 }),
);

const placesIn = value =>
  value && typeof value === 'object'
    ? Object.keys(value).flatMap(key => [[value, key], ...placesIn(value[key])])
    : [];

/** Valid input with one part of it replaced, so that it gets as deep as bad input can. */
const spoiled = (sample, values) =>
  fc.noBias(fc.tuple(fc.nat(), values)).map(([choice, value]) => {
    const input = sample();
    const places = placesIn(input);
    const [holder, key] = places[choice % places.length];
    holder[key] = value;
    return input;
  });

const expectNoServerError = async answer => {
  const response = await answer;
  expect(await response.text()).not.toContain('"unauthorized"');
  expect(response.status, errorLog.at(-1)).toBeLessThan(500);
};

test.each(named(ROUTES.filter(({ body }) => body)))(
  '%s answers a malformed body with no server error',
  (_, route) =>
    fc.assert(
      fc.asyncProperty(
        spoiled(() => ({ body: inputOf(route, idOf).body }), awkward),
        input =>
          expectNoServerError(callerOf(route).fetch(route, { ...inputOf(route, idOf), ...input })),
      ),
      { numRuns: 40 },
    ),
);

test.each(
  named(
    ROUTES.filter(({ method }) => method !== 'GET').filter(route => route.body || route.multipart),
  ),
)('%s refuses what is not a body at all', async (_, route) => {
  const bodies = [
    ['application/json', '{"id":'],
    ['application/json', '{"__proto__":{}}'],
    ['application/json', '['.repeat(50_000)],
    ['text/xml', '<a/>'],
    ['multipart/form-data; boundary=x', '--x\r\nbroken'],
  ];
  for (const [type, body] of bodies) {
    await expectNoServerError(
      fetch(server.url + urlOf(route, inputOf(route, idOf)), {
        method: route.method,
        body,
        headers: { ...callerOf(route).headers, 'content-type': type },
      }),
    );
  }
});

test.each(named(ROUTES.filter(({ params, query }) => params || query)))(
  '%s answers an odd address with no server error',
  async (_, route) => {
    for (const part of ['params', 'query'].filter(name => route[name])) {
      await fc.assert(
        fc.asyncProperty(
          spoiled(() => inputOf(route, idOf)[part], fc.constantFrom(...AWKWARD_TEXTS)),
          values =>
            expectNoServerError(
              callerOf(route).fetch(route, { ...inputOf(route, idOf), [part]: values }),
            ),
        ),
        { numRuns: part === 'query' ? 15 : 4 },
      );
    }
  },
);

test.each(SOCKET_EVENTS)('$name takes a malformed payload with no server error', async event => {
  const socket = await connectSocket(server.url, callerOf(event));
  errorLog.length = 0;
  await fc.assert(
    fc.asyncProperty(
      spoiled(() => ({ payload: sampleOf(event.payload, idOf) }), awkward),
      ({ payload }) => emitAndSettle(server, socket, event, payload),
    ),
    { numRuns: 60 },
  );
  expect(errorLog).toEqual([]);
});
