import { createCompanyKey } from '@haulnote/contract/erp/company-key.route';
import { sendErpTrip } from '@haulnote/contract/erp/erp.route';
import { expect, test } from 'vitest';
import { createApiClient } from '../../../../../dev/api-client';
import { csvOf, rowOf } from '../../../../../test/support/import-files';
import { createImporter, numbersOf } from '../../../../../test/support/importer';
import { plannedStop } from '../../../../../test/support/records';
import { serverForSuite } from '../../../../../test/support/suite';

const server = await serverForSuite();

const HEADING = { code: 'R-1', vehiclePlate: 'RIO2A18', plannedStart: '2027-01-18T07:30:00-03:00' };

const connectErp = async (carrier?) => {
  const { admin, readTrip } = carrier ?? (await createImporter(server));
  const { secret } = await admin.call(createCompanyKey, { body: { name: 'Billing' } });
  const erp = createApiClient(server.url, { authorization: `Bearer ${secret}` });
  return async (deliveries, heading = {}) =>
    readTrip(await erp.call(sendErpTrip, { body: { ...HEADING, ...heading, deliveries } }));
};

const moreFor = ({ customer: { name, taxId }, addressText }, n) => ({
  customer: { name, taxId },
  addressText,
  invoices: plannedStop(n).invoices,
});

test('sending only what is new keeps the driver, and the phone and pin of a stop that gains an invoice', async () => {
  const send = await connectErp();
  const before = await send([plannedStop(1), plannedStop(2)], { driver: 'Davi Moreira' });
  const after = await send([plannedStop(3), moreFor(plannedStop(1), 4)]);
  const { customer, lat, lng } = before.deliveries[0];
  expect(numbersOf(after)).toEqual(['1001,1004', '1002', '1003']);
  expect(after.driverName).toBe('Davi Moreira');
  expect(after.deliveries[0]).toMatchObject({ customer, lat, lng });
});

test('a new stop replaces neither a namesake’s address nor another order’s instructions', async () => {
  const send = await connectErp();
  const branchAt = addressText => ({ customer: { name: 'Escola' }, addressText, invoices: [] });
  await send([{ ...plannedStop(1), instructions: 'Dock 1' }, plannedStop(2), branchAt('Rua A, 1')]);
  const { deliveries } = await send([
    { ...moreFor(plannedStop(1), 3), instructions: 'Dock 2' },
    moreFor(plannedStop(2), 4),
    branchAt('Rua B, 2'),
  ]);
  expect(deliveries).toMatchObject([
    { instructions: 'Dock 1' },
    { invoices: [{}, {}] },
    { addressText: 'Rua A, 1' },
    { instructions: 'Dock 2' },
    { addressText: 'Rua B, 2' },
  ]);
});

test('further invoices in another order leave the stops in theirs', async () => {
  const send = await connectErp();
  await send([1, 2, 3].map(n => plannedStop(n)));
  const after = await send([moreFor(plannedStop(2), 4), moreFor(plannedStop(1), 5)]);
  expect(numbersOf(after)).toEqual(['1001,1005', '1002,1004', '1003']);
  const reordered = await send([3, 2, 1].map(n => plannedStop(n)));
  expect(numbersOf(reordered)).toEqual(['1003', '1002,1004', '1001,1005']);
});

test('a repeated request undoes nothing that a sheet has corrected, and a changed one is taken', async () => {
  const carrier = await createImporter(server);
  const send = await connectErp(carrier);
  const withRice = quantity => {
    const stop = plannedStop(1);
    const items = [{ description: 'Rice', quantity, unit: 'CX' }];
    return [{ ...stop, invoices: [{ ...stop.invoices[0], items }] }, plannedStop(2)];
  };
  await send(withRice('10'));
  await carrier.importRows(
    rowOf(1, { 'Planned start': '2027-01-18 09:30', Item: 'Rice', Quantity: 12 }),
    rowOf(2, { Trip: 'R-2' }),
  );
  const corrected = await carrier.trips();
  expect(corrected).toMatchObject([{ plannedStart: '2027-01-18T12:30:00.000Z' }, { code: 'R-2' }]);
  await send(withRice('10'));
  expect(await carrier.trips()).toEqual(corrected);
  expect((await send(withRice('8'))).deliveries).toMatchObject([
    { invoices: [{ items: [{ quantity: '8' }] }] },
  ]);
});

test('a stop that a sheet removed returns when it is listed again, though the ERP spoke last', async () => {
  const carrier = await createImporter(server);
  const send = await connectErp(carrier);
  await carrier.importRows(rowOf(1), rowOf(2));
  await send([plannedStop(1), plannedStop(2)]);
  await carrier.commit([csvOf([rowOf(1)])], { answers: { missing: true } });
  expect((await carrier.trips()).map(numbersOf)).toEqual([['1001']]);
  await carrier.importRows(rowOf(1), rowOf(2));
  expect((await carrier.trips()).map(numbersOf)).toEqual([['1001', '1002']]);
});
