import { createCompanyKey } from '@haulnote/contract/erp/company-key.route';
import {
  cancelErpTrip,
  findErpInvoices,
  getErpInvoiceProof,
  withdrawErpInvoice,
} from '@haulnote/contract/erp/erp-invoice.route';
import { sendErpTrip } from '@haulnote/contract/erp/erp.route';
import { expect, test } from 'vitest';
import { createApiClient } from '../../../../../dev/api-client';
import { createCarrier } from '../../../../../test/support/carrier';
import { openPdf } from '../../../../../test/support/pdf';
import {
  accessKeyOf,
  now,
  plannedStop,
  plannedStopWithInvoices,
} from '../../../../../test/support/records';
import { serverForSuite } from '../../../../../test/support/suite';

const server = await serverForSuite();

const onTheRoad = async () => {
  const carrier = await createCarrier(server);
  const { secret } = await carrier.admin.call(createCompanyKey, { body: { name: 'ERP' } });
  const erp = createApiClient(server.url, { authorization: `Bearer ${secret}` });
  const trip = await carrier.addTrip({
    deliveries: [plannedStopWithInvoices(1, 2), plannedStop(2)],
  });
  await carrier.driver.start(trip);
  return {
    ...carrier,
    erp,
    trip,
    stops: trip.deliveries,
    find: async query => (await erp.call(findErpInvoices, { query })).invoices,
    withdraw: params => erp.attempt(withdrawErpInvoice, { params }),
  };
};

test('an ERP reads an invoice’s result and proof by its key or number', async () => {
  const { erp, driver, stops, find, withdraw } = await onTheRoad();
  await driver.deliver(stops[1]);
  const [invoice] = await find({ accessKey: accessKeyOf(1002) });
  expect(invoice).toMatchObject({
    number: '1002',
    outcome: 'delivered',
    receiverName: 'Ana Conceição',
  });
  expect(invoice.items[0].deliveredQuantity).toBe('10');
  expect(await find({ number: '001.002' })).toEqual([invoice]);
  expect(await find({ number: '9' })).toEqual([]);
  expect((await erp.attempt(findErpInvoices)).status).toBe(400);
  expect((await openPdf(await erp.fetch(getErpInvoiceProof, { params: invoice }))).text).toMatch(
    /Invoice 1002 .*Delivered/,
  );
  expect((await withdraw(invoice)).body.code).toBe('invoice_resolved');
});

test('invoices that are withdrawn while the driver delivers them offline lose nothing', async () => {
  const { driver, trip, stops, readTrip, deviations, find, withdraw } = await onTheRoad();
  const [besideAnother, alone] = [stops[0].invoices[1], stops[1].invoices[0]];
  for (const invoice of [besideAnother, alone, besideAnother, alone]) {
    expect((await withdraw(invoice)).status).toBe(200);
    expect(await find({ number: invoice.number })).toMatchObject([
      { state: 'withdrawn', outcome: null },
    ]);
  }
  const left = (await readTrip(trip)).deliveries.filter(({ tripId }) => tripId);
  expect(left.flatMap(({ invoices }) => invoices.map(({ number }) => number))).toEqual(['1001']);

  for (const stop of stops) await driver.deliver(stop, { seenEditedAt: null });
  expect(await find({ number: '2001' })).toMatchObject([{ state: 'delivered' }]);
  expect(await find({ number: '1002' })).toMatchObject([
    {
      hasLateNote: true,
      visits: [{ note: { flag: 'after_removal' }, invoice: { outcome: 'delivered' } }],
    },
  ]);
  expect((await deviations()).map(({ kind }) => kind)).toEqual(
    expect.arrayContaining(['unseen_edit', 'after_removal']),
  );
  expect((await withdraw(alone)).status).toBe(409);
});

test('an ERP cancels a trip, with or without a reason, unless it has finished', async () => {
  const { erp, driver, addTrip, readTrip, trip, stops } = await onTheRoad();
  const spare = await addTrip({ deliveries: [plannedStop(3)] });
  await erp.call(cancelErpTrip, { params: spare, body: { reason: 'Order cancelled' } });
  await erp.call(cancelErpTrip, { params: spare });
  expect((await readTrip(spare)).status).toBe('cancelled');

  for (const stop of stops) await driver.note(stop);
  await driver.end(trip);
  expect((await erp.attempt(cancelErpTrip, { params: trip })).body.code).toBe('trip_closed');
});

test('a withdrawn invoice goes out again when the ERP sends it again', async () => {
  const { erp, vehicle, find, withdraw } = await onTheRoad();
  const deliveries = [plannedStopWithInvoices(5, 2), plannedStop(6)];
  const body = { code: 'R-1', vehiclePlate: vehicle.plate, plannedStart: now(), deliveries };
  await erp.call(sendErpTrip, { body });
  const numbers = ['2005', '1006'];
  for (const number of numbers) await withdraw((await find({ number }))[0]);
  await erp.call(sendErpTrip, { body });
  for (const number of numbers)
    expect(await find({ number })).toMatchObject([{ state: 'pending', tripCode: 'R-1' }]);
});
