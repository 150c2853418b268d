import { updateCompany } from '@haulnote/contract/company/company.route';
import {
  createShipper,
  listShippers,
  updateShipper,
} from '@haulnote/contract/shippers/shipper.route';
import { expect, test } from 'vitest';
import { createCarrier } from '../../../../../test/support/carrier';
import { editOf } from '../../../../../test/support/edits';
import { plannedStop } from '../../../../../test/support/records';
import { serverForSuite } from '../../../../../test/support/suite';

const server = await serverForSuite();

const withTwoShippers = async () => {
  const carrier = await createCarrier(server);
  const invoices = [
    {
      number: '7',
      accessKey: '',
      totalValue: '1',
      issuedAt: null,
      items: [],
      shipper: { name: 'Moinho', taxId: '' },
    },
  ];
  const trip = await carrier.addTrip({
    deliveries: [plannedStop(1), plannedStop(2), { ...plannedStop(3), invoices }],
  });
  const [shipper] = (await carrier.admin.call(listShippers, { query: { q: '11.222.333' } })).rows;
  const readInvoices = async () =>
    (await carrier.readTrip(trip)).deliveries.flatMap(stop => stop.invoices);
  return { ...carrier, trip, shipper, readInvoices };
};

test('a shipper’s or the company’s demand for stubs reaches the open trips, and edits no stop', async () => {
  const { admin, trip, shipper, readTrip, readInvoices } = await withTwoShippers();
  const required = async () => (await readInvoices()).map(({ stubRequired }) => stubRequired);
  await admin.call(updateShipper, editOf(shipper, { requiresStubs: true }));
  expect(await required()).toEqual([true, true, false]);
  await admin.call(updateCompany, editOf({ requiresStubs: false }, { requiresStubs: true }));
  expect(await required()).toEqual([true, true, true]);
  expect(await readTrip(trip)).toMatchObject({
    revision: trip.revision + 2,
    deliveries: Array(3).fill({ editedAt: null }),
  });
});

test('a shipper’s name reaches its pending invoices, and not a signed one', async () => {
  const { admin, driver, trip, shipper, readInvoices } = await withTwoShippers();
  await driver.start(trip);
  await driver.deliver(trip.deliveries[0]);
  const [signed, pending, another] = await readInvoices();
  await admin.call(updateShipper, editOf(shipper, { name: 'Laticínios Serra' }));
  expect(await readInvoices()).toEqual([
    signed,
    { ...pending, shipper: { name: 'Laticínios Serra', taxId: shipper.taxId } },
    another,
  ]);
});

test('a shipper needs a name or a tax id of its own', async () => {
  const { admin } = await withTwoShippers();
  const add = async body => (await admin.attempt(createShipper, { body })).body.fields;
  expect(await add({ taxId: 'ISENTO' })).toEqual({ name: 'required' });
  expect(await add({ name: 'MOINHO' })).toEqual({ name: 'taken' });
  expect(await add({ name: 'Outro', taxId: '11.222.333/0001-81' })).toEqual({ taxId: 'taken' });
});
