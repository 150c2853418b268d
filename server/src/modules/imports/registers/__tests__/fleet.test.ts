import { randomUUID } from 'node:crypto';
import { setAccountActive } from '@haulnote/contract/accounts/account.route';
import { listDrivers, updateDriver } from '@haulnote/contract/accounts/driver.route';
import { LANGUAGES } from '@haulnote/contract/core/language';
import { REGISTER_ROUTES } from '@haulnote/contract/imports/register.route';
import { REGISTERS } from '@haulnote/contract/imports/register.schema';
import { listVehicles } from '@haulnote/contract/vehicles/vehicle.route';
import { expect, test } from 'vitest';
import { createCarrier } from '../../../../../../test/support/carrier';
import { fileOf } from '../../../../../../test/support/import-files';
import { serverForSuite } from '../../../../../../test/support/suite';
import { readRegister } from '../reader/register.reader';
import { changesIn, importerOf, NOTHING_NEW, problemsIn } from './register-importer';

const server = await serverForSuite();

const TITLES = 'Motorista;CNH;Celular;E-mail;Placa;Modelo;Capacidade';
const ANA = 'Ana Souza;11111111111;(21) 99876-0001;;ABC-1234;Iveco Daily;3,5 t';
const BETO = 'Beto Lima;22222222222;21998760002;;KLM4E56;Fiat Ducato;1.500 kg';

const createOffice = async () => {
  const carrier = await createCarrier(server);
  const { admin } = carrier;
  const driverNamed = async q => (await admin.call(listDrivers, { query: { q } })).rows[0];
  return {
    ...carrier,
    ...importerOf(admin, 'drivers', TITLES),
    driverNamed,
    plates: async () =>
      (await admin.call(listVehicles, { query: {} })).rows.map(({ plate }) => plate),
    correct: async (name, to) => {
      const driver = await driverNamed(name);
      await admin.call(updateDriver, { params: { id: driver.id }, body: { from: driver, to } });
    },
    eventTypes: async () => {
      const events = await server.services.db
        .selectFrom('events')
        .select('type')
        .where('companyId', '=', carrier.companyId)
        .execute();
      return events.map(({ type }) => type).sort();
    },
  };
};

test('one sheet adds drivers with their trucks, audits each, and adds nothing the second time', async () => {
  const { preview, commit, driverNamed, plates, eventTypes } = await createOffice();
  const rows = [
    ANA,
    BETO,
    'Caio Dias;33333333333;;;abc1234;;',
    'Duda Reis;44444444444;;;RIO-2A18;;',
  ];
  const { fingerprint, lists } = await preview(rows);
  expect(lists).toMatchObject([
    { kind: 'driver', added: 4 },
    { kind: 'vehicle', added: 2, kept: 1 },
  ]);
  expect(await plates()).toEqual(['RIO2A18']);

  await commit(rows, { previewed: fingerprint });
  expect(await driverNamed('Ana')).toMatchObject({
    mobile: '(21) 99876-0001',
    vehiclePlate: 'ABC1234',
  });
  expect(await driverNamed('Caio')).toMatchObject({ email: '', vehiclePlate: 'ABC1234' });
  expect(await driverNamed('Duda')).toMatchObject({ vehiclePlate: 'RIO2A18' });

  await expect(commit(rows, { previewed: fingerprint })).rejects.toThrow('import_not_ready');
  expect(await commit(rows)).toMatchObject({ ...NOTHING_NEW, warnings: [] });
  expect(await eventTypes()).toEqual([
    ...Array(4).fill('driver.created'),
    'import.created',
    ...Array(2).fill('vehicle.created'),
  ]);
});

test('two imports of one sheet at once add each driver once', async () => {
  const { commit } = await createOffice();
  const reports = await Promise.all([commit([ANA]), commit([ANA])]);
  expect(reports.map(({ added }) => added).sort()).toEqual([0, 2]);
});

test('a corrected name, licence or plate corrects, and a blank cell erases nothing', async () => {
  const { commit, driverNamed, plates } = await createOffice();
  await commit([ANA, BETO]);
  const corrected = [
    'Ana Sousa;11111111111;;;ABC1C34;;',
    'Beto Lima;22222222229;21998760002;;KLM4E65;Fiat Ducato;1,6 t',
  ];
  const report = await commit(corrected);
  expect(report.added).toBe(0);
  expect(changesIn(report)).toEqual([
    'vehiclePlate: KLM4E56 → KLM4E65, resembles, taken',
    'driverName: Ana Souza → Ana Sousa, resembles, taken',
    'vehiclePlate: ABC1234 → ABC1C34, taken',
    'capacityKg: 1500 → 1600, taken',
    'licenceNumber: 22222222222 → 22222222229, taken',
  ]);
  expect(await driverNamed('Ana')).toMatchObject({
    mobile: '(21) 99876-0001',
    vehiclePlate: 'ABC1C34',
  });
  expect(await plates()).toEqual(['ABC1C34', 'KLM4E65', 'RIO2A18']);
  expect(await commit(corrected)).toMatchObject(NOTHING_NEW);
  expect(await commit(['Ana Sousa;11111111111;;;ABC-1234;;'])).toMatchObject(NOTHING_NEW);
});

test('the next plate on a sheet of its own is another truck, and a namesake another driver', async () => {
  const { commit, plates } = await createOffice();
  await commit([BETO]);
  const rows = ['Beto Lima;55555555555;21998760005;;KLM4E57;Fiat Ducato;1500'];
  const report = await commit(rows);
  expect(report).toMatchObject({ added: 2, changeCount: 0 });
  expect(changesIn(report)).toEqual(['vehiclePlate: KLM4E56 → KLM4E57, resembles, left']);
  expect(await plates()).toEqual(['KLM4E56', 'KLM4E57', 'RIO2A18']);
  expect(await commit([BETO, ...rows])).toMatchObject(NOTHING_NEW);
});

test('a person’s correction stays until the file changes that field, and then they choose', async () => {
  const { commit, correct, driverNamed } = await createOffice();
  await commit([ANA]);
  await correct('Ana', {
    name: 'Ana Maria Souza',
    licenceNumber: '999',
    mobile: '21998760009',
    defaultVehicleId: null,
  });
  expect(await commit([ANA])).toMatchObject({ ...NOTHING_NEW, warningCount: 4 });

  const changed = [ANA.replace('0001', '0007')];
  const conflict = 'mobile: 21998760009 → (21) 99876-0007, conflict';
  expect(changesIn(await commit(changed))).toEqual([`${conflict}, left`]);
  expect(changesIn(await commit(changed, { answers: { conflict: false } }))).toEqual([
    `${conflict}, left`,
  ]);
  expect(await commit(changed)).toMatchObject(NOTHING_NEW);

  await commit([ANA.replace('0001', '0008')], { answers: { conflict: true } });
  expect(await driverNamed('Ana')).toMatchObject({
    name: 'Ana Maria Souza',
    licenceNumber: '999',
    mobile: '(21) 99876-0008',
    vehiclePlate: null,
  });
});

test('a row gets the form’s checks, and one error saves nothing', async () => {
  const [office, other] = await Promise.all([createOffice(), createOffice()]);
  const email = `${randomUUID()}@example.com`;
  await other.commit([`Rui Melo;77777777777;;${email};;;`]);
  const rows = [
    ANA,
    `Eva Melo;66666666666;;${email};;;`,
    'Ivo Paz;;21998760003;;XYZ9A87;Kombi;',
    'Lia Paz;11111111111;;;XYZ1B11;Kombi;14',
    'Téo Paz;88888888888;;;;Kombi;2000 t',
  ];
  expect(problemsIn((await office.preview(rows)).errors).sort()).toEqual([
    '3 E-mail taken',
    '4 CNH required',
    '4 Capacidade required',
    '5 Capacidade not_a_weight',
    '5 Motorista two_drivers:2',
    '6 Capacidade too_large:1000000',
    '6 Placa required',
  ]);
  await expect(office.commit(rows)).rejects.toThrow('import_not_ready');
  expect(await office.plates()).toEqual(['RIO2A18']);
  // An address that passes to another person does not make them the same driver.
  expect(problemsIn((await other.preview([rows[1]])).errors)).toEqual(['2 E-mail taken']);
});

test('what is not taken is named, and an unknown plate is taken once its vehicle exists', async () => {
  const { admin, commit, driverNamed } = await createOffice();
  await commit([ANA]);
  await admin.call(setAccountActive, {
    params: { id: (await driverNamed('Ana')).id },
    body: { active: false },
  });
  const rows = [ANA.replace('0001', '0007'), 'Beto Lima;22222222222;;;KLM4E56;;'];
  const report = await commit(rows);
  expect(report).toMatchObject({ added: 1, changeCount: 0, unchangeableCount: 2 });
  expect(problemsIn(report.warnings)).toEqual([
    '2 Motorista entry_inactive',
    '3 Placa vehicle_left_out',
  ]);

  const vehicles = importerOf(admin, 'vehicles', TITLES);
  expect(await vehicles.commit([BETO])).toMatchObject({
    lists: [{ kind: 'vehicle', added: 1 }],
    warningCount: 3,
  });
  expect(changesIn(await commit(rows))).toEqual(['vehiclePlate: null → KLM4E56, taken']);
});

test.each(REGISTERS)('the template of %s reads alike in every language', async register => {
  const { admin } = await createCarrier(server);
  const readings = [];
  for (const [index, language] of LANGUAGES.entries()) {
    const format = index === 0 ? 'xlsx' : 'csv';
    const reply = await admin.fetch(REGISTER_ROUTES[register].template, {
      query: { format, language },
    });
    const file = fileOf(`template.${format}`, new Uint8Array(await reply.arrayBuffer()));
    const reading = await readRegister(register, [file], { country: 'BR' });
    expect(reading).toMatchObject({ errors: [], warnings: [] });
    expect(reading.layouts[0].columns.filter(({ field }) => !field)).toEqual([]);
    readings.push(reading[register][0].values);
  }
  expect(readings).toEqual(LANGUAGES.map(() => readings[0]));
});
