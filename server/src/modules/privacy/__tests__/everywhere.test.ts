import { listAuditEntries } from '@haulnote/contract/audit/audit.route';
import { getProfile } from '@haulnote/contract/auth/auth.route';
import { getTowerSession } from '@haulnote/contract/auth/tower-session.route';
import { getClosing } from '@haulnote/contract/closing/closing.route';
import { listCustomers } from '@haulnote/contract/customers/customer.route';
import { listDeviations } from '@haulnote/contract/deviations/deviation.route';
import { listExpenses } from '@haulnote/contract/expenses/review.route';
import { getPackFile, listPacks } from '@haulnote/contract/packs/pack.route';
import { listStops } from '@haulnote/contract/planning/stop.route';
import { exportPerson } from '@haulnote/contract/privacy/privacy.route';
import { getTripProof } from '@haulnote/contract/proof/proof.route';
import { Trip } from '@haulnote/contract/trips/trip.schema';
import * as v from 'valibot';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startLocalGateway } from '../../../../../dev/sms-gateway';
import { PUBLIC_URL } from '../../../../../test/support/acceptance';
import { unzip } from '../../../../../test/support/packs';
import { openPdf } from '../../../../../test/support/pdf';
import {
  columnsHolding,
  mediaFilesOf,
  personInput,
  privacyActions,
  textColumnsOf,
} from '../../../../../test/support/personal-data';
import { serverForSuite } from '../../../../../test/support/suite';
import { DAYS_FILE, importRegisters, PEOPLE, playBusyDay } from './busy-day';

// These tests follow one another: each erasure leaves the other people to the next.

/** Their text is codes, digests, and the names of things and of companies. Any other table must come up in the busy day. */
const IMPERSONAL_TABLES =
  `acceptance_links companies company_keys company_paces deliveries draft_trips erased_rows
  import_layouts invitations invoice_states invoices load_checks map_extracts map_regions media occurrence_types pack_invoices
  password_tries payments plan_settings problem_reports report_days report_facts return_decisions sessions shippers
  stop_invoices stop_taps sync_reports tracking_links tracking_messages trip_sources trips undelivered_invoices
  vehicles`.split(/\s+/);

const gateway = await startLocalGateway();
const server = await serverForSuite({ SMS_GATEWAY_URL: gateway.url, PUBLIC_URL });
afterAll(gateway.stop);

let day;
let privacy;
beforeAll(async () => {
  day = await playBusyDay(server, gateway);
  privacy = privacyActions(day.admin);
}, 120_000);

const EVERY_DETAIL = Object.values(PEOPLE).flatMap(({ details }) => details);

const NAMES = {
  receiver: /zuleica|48\.?291\.?736|99731-?4682/i,
  contact: /98642.?9753|heloisa@/i,
  site: /casimiro|colibris/i,
  customer: /iracema q|529\.?982\.?247|99817-2635/i,
  driver: /vasconcelos/i,
  operator: /gumercinda/i,
  nobody: /teobaldo|rita lobo/i,
};

const picturesOf = async person =>
  (await mediaFilesOf(server, day)).filter(({ name }) =>
    day.pictures[person].some(hash => name.startsWith(hash)),
  );

const exportOf = async kind => {
  const response = await day.admin.fetch(
    exportPerson,
    personInput(await privacy.findOne(kind, PEOPLE[kind].typed)),
  );
  const files = await unzip(Buffer.from(await response.arrayBuffer()));
  return {
    text: Object.entries(files)
      .flatMap(([name, bytes]) => (name.endsWith('.json') ? String(bytes) : []))
      .join(),
    read: name => JSON.parse(files[`${name}.json`]),
    pictureCount: Object.keys(files).filter(name => /^files\/.*\.png$/.test(name)).length,
  };
};

test('every table with text holds one of the day’s people, or is known to hold nobody', async () => {
  const holding = (await columnsHolding(server, EVERY_DETAIL)).map(place => place.split('.')[0]);
  const unexplained = (await textColumnsOf(server))
    .map(({ table }) => table)
    .filter(table => !holding.includes(table) && !IMPERSONAL_TABLES.includes(table))
    .filter(table => !/^graphile_worker|migration/.test(table));
  expect([...new Set(unexplained)]).toEqual([]);
});

test('an export has a person’s present and former details, records and pictures, and nobody else’s', async () => {
  const exports = {};
  for (const kind of Object.keys(PEOPLE)) {
    exports[kind] = await exportOf(kind);
    // The customer gets the photo of her delivery, and not its receiver's signature.
    expect(exports[kind].pictureCount, kind).toBe(
      kind === 'customer' ? 1 : day.pictures[kind].length,
    );
    for (const [other, names] of Object.entries(NAMES))
      if (other !== kind) expect(exports[kind].text, kind).not.toMatch(names);
    expect(exports[kind].read('mentions'), kind).toContainEqual(
      expect.stringContaining('took it for'),
    );
  }
  const { receiver, customer, contact, driver, operator } = exports;
  expect(receiver.read('delivery-notes')).toMatchObject([
    { customer: 'Padaria Aurora', receiverName: 'Zuleica Brandão', receiverDoc: '48.291.736-5' },
  ]);
  expect(customer.read('deliveries')).toMatchObject(
    [0, 1].map(revision => ({ revision, phone: '(21) 99817-2635' })),
  );
  expect(receiver.read('mentions')).toContain(
    'ZULEICA BRANDAO (482917365, 21997314682) took it for […], […]. Ring […], […], […], […], […].',
  );
  expect(contact.read('details')).toMatchObject([{ email: 'heloisa@padaria.example' }]);
  expect(driver.read('details').map(({ name }) => name)).toContain('Wandeco Vasconcelos');
  expect(driver.read('positions')).toMatchObject([{ lat: -22.924681 }]);
  expect(driver.read('messages')).toHaveLength(2);
  expect(JSON.stringify(driver.read('delivery-notes'))).not.toContain('Teobaldo');
  expect(operator.read('actions')).toContainEqual({ at: expect.any(String), type: 'pack.created' });
});

test.each(Object.keys(PEOPLE))('an erased %s is in no column and no file', async kind => {
  const { typed, details } = PEOPLE[kind];
  expect(await columnsHolding(server, details)).not.toEqual([]);
  expect(await picturesOf(kind)).toHaveLength(2 * day.pictures[kind].length);

  await privacy.erase(kind, typed);
  expect(await columnsHolding(server, details)).toEqual([]);
  expect(await picturesOf(kind)).toEqual([]);
  expect(await privacy.find(typed)).toEqual([]);
});

test('only a bystander’s picture is left, and no position of the driver or the customer', async () => {
  const [hash] = day.pictures.nobody;
  expect((await mediaFilesOf(server, day)).map(({ name }) => name).sort()).toEqual([
    hash,
    `${hash}.thumbnail`,
  ]);

  const { pool } = server.services;
  const { rows: columns } = await pool.query(
    `select table_name, column_name from information_schema.columns where table_schema = 'public' and column_name ~ '(^|_)lat$'`,
  );
  const searches = columns.map(
    ({ table_name, column_name }) =>
      `select '${table_name}' from ${table_name} where ${column_name} in (-22.924681, -22.913579)`,
  );
  expect((await pool.query(searches.join(' union '))).rows).toEqual([]);
});

test('proofs, lists and links say “erased”, and keep what happened', async () => {
  const { admin, trip, readTrip } = day;
  const { driverName, deliveries } = v.parse(Trip, await readTrip(trip));
  const stopOf = ({ id }) => deliveries.find(stop => stop.id === id);
  expect(driverName).toBe('[erased]');
  expect(stopOf(day.home)).toMatchObject({
    status: 'partial',
    customer: { name: '[erased]', taxId: '' },
    addressText: '[erased]',
    invoices: [{ number: '1001', items: [{ deliveredQuantity: '6' }] }],
  });
  expect(stopOf(day.bakery)).toMatchObject({
    customer: { name: 'Padaria Aurora', phone: '' },
    notes: [{ receiverName: '[erased]', erasedAt: expect.any(String) }],
  });
  expect(stopOf(day.shop).notes).toMatchObject([
    {
      receiverName: 'Rita Lobo',
      erasedAt: null,
      text: '[erased] ([erased], [erased]) took it for [erased], [erased]. Ring [erased], [erased], [erased], [erased], [erased].',
    },
  ]);

  const { text } = await openPdf(await admin.fetch(getTripProof, { params: trip }));
  expect(text).toContain('Personal details and pictures were erased from this proof');
  expect(text).toContain('This picture was removed.');
  expect(text).not.toMatch(/is missing|No location/);
  for (const route of [listStops, listCustomers, listDeviations, listExpenses, getClosing])
    v.parse(route.reply, await admin.call(route, { params: trip }));

  expect((await admin.call(listPacks)).rows).toMatchObject([{ removedAt: expect.any(String) }]);
  expect((await admin.attempt(getPackFile, { params: day.pack })).body.code).toBe('file_removed');
  for (const url of [day.acceptanceUrl, day.trackingUrl.replace(PUBLIC_URL, server.url)])
    expect((await fetch(url)).status).toBe(404);
  expect((await day.formerDriver.attempt(getProfile)).status).toBe(401);
  expect((await day.operator.attempt(getTowerSession)).status).toBe(401);
});

test('the audit trail says who exported and erased, and how much', async () => {
  const { rows } = await day.admin.call(listAuditEntries, { query: { subject: 'person' } });
  expect(rows.map(({ action }) => action)).toEqual([
    ...Array(6).fill('person.erased'),
    ...Array(6).fill('person.exported'),
  ]);
  expect(rows[5]).toMatchObject({
    actorName: 'Olívia Ramos',
    changes: { proofCount: { to: 1 }, pictureCount: { to: 4 }, packCount: { to: 1 } },
  });
});

test('importing the same files again brings nobody back', async () => {
  const { warnings } = await day.commit([DAYS_FILE]);
  expect(
    warnings.filter(({ problem }) => problem === 'person_erased').map(({ row }) => row),
  ).toEqual([2, 4]);
  expect((await day.admin.call(listStops)).rows).toHaveLength(4);
  for (const report of await importRegisters(day.admin))
    expect(report.warnings).toContainEqual(
      expect.objectContaining({ problem: 'entry_erased', row: 2 }),
    );
  expect(
    await columnsHolding(server, [
      '529.982.247-25',
      'Jabuticabeiras',
      'Colibris',
      'Heloísa',
      '98642-9753',
      'Wanderlei',
    ]),
  ).toEqual([]);
});
