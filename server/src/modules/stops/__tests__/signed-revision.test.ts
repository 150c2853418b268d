import { createNote } from '@haulnote/contract/deliveries/delivery.route';
import { editStop, getStop, listStops, reopenStop } from '@haulnote/contract/planning/stop.route';
import { planOfStop } from '@haulnote/contract/planning/stop.rule';
import { search } from '@haulnote/contract/search/search.route';
import { expect, test } from 'vitest';
import { createCarrier } from '../../../../../test/support/carrier';
import { noteBody, plannedStop } from '../../../../../test/support/records';
import { withMoreRice } from '../../../../../test/support/stop-actions';
import { serverForSuite } from '../../../../../test/support/suite';

const server = await serverForSuite();
const { db, pool } = server.services;

const invoiceOf = (number, quantity, description = 'Boxes') => ({
  number,
  accessKey: '',
  totalValue: String(quantity * 10),
  issuedAt: null,
  items: [{ description, quantity: String(quantity), unit: '' }],
});
const stopWith = (n, ...invoices) => ({ ...plannedStop(n), invoices });

const goodsOf = ({ invoices }) =>
  invoices.flatMap(({ number, totalValue, items }) =>
    items.map(
      item =>
        `${number}: ${item.deliveredQuantity ?? '-'}/${item.quantity} ${item.description}, ${totalValue}`,
    ),
  );

const onTheRoad = async (deliveries, settings?) => {
  const carrier = await createCarrier(server, settings);
  const { admin, driver } = carrier;
  const trip = await carrier.addTrip({ deliveries });
  await driver.start(trip);
  const read = params => admin.call(getStop, { params });
  return {
    ...carrier,
    seen: trip.deliveries,
    read,
    stops: async () => (await carrier.readTrip(trip)).deliveries,
    edit: async (params, to) =>
      admin.call(editStop, { params, body: { from: planOfStop(await read(params)), to } }),
    sign: (stop, fields?) => driver.deliver(stop, { seenEditedAt: stop.editedAt, ...fields }),
    reopen: (params, { id }) => admin.call(reopenStop, { params, body: { noteId: id } }),
    find: async q => (await admin.call(search, { query: { q } })).stops,
  };
};

const signForTenOfFifty = async () => {
  const road = await onTheRoad([stopWith(1, invoiceOf('71', 10))]);
  const [stop] = road.seen;
  const [boxes] = stop.invoices;
  const raised = { ...boxes, totalValue: '500', items: [{ ...boxes.items[0], quantity: '50' }] };
  await road.edit(stop, { invoices: [raised, invoiceOf('72', 3, 'Televisions')] });
  return { ...road, note: await road.sign(stop) };
};

test('a signature for 10 boxes certifies 10, and what the Tower added meanwhile is still to deliver', async () => {
  const { stops, deviations } = await signForTenOfFifty();
  const [signed, rest] = await stops();
  expect(goodsOf(signed)).toEqual(['71: 10/10 Boxes, 100.00']);
  expect(goodsOf(rest)).toEqual(['71: -/40 Boxes, 400.00', '72: -/3 Televisions, 30.00']);
  expect(rest).toMatchObject({
    status: 'pending',
    sequence: 2,
    restOfId: signed.id,
    invoices: [{ id: signed.invoices[0].id }, {}],
  });
  expect(await deviations()).toMatchObject([{ kind: 'unseen_edit', deliveryId: signed.id }]);
});

test('reopening folds a pending rest back, and the note keeps what it was signed for', async () => {
  const { stops, read, reopen, note } = await signForTenOfFifty();
  const [signed, rest] = await stops();
  await reopen(signed, note);
  expect((await stops()).map(goodsOf)).toEqual([
    ['71: -/50 Boxes, 500.00', '72: -/3 Televisions, 30.00'],
  ]);
  expect(goodsOf((await read(signed)).notes[0].revision)).toEqual(['71: -/10 Boxes, 100.00']);
  expect(await read(rest)).toMatchObject({ returnReason: 'dropped', invoices: [] });
});

test('reopening does not offer again a rest that was delivered', async () => {
  const { stops, sign, reopen, note } = await signForTenOfFifty();
  const [signed, rest] = await stops();
  await sign(rest);
  await reopen(signed, note);
  expect((await stops()).map(goodsOf)).toEqual([
    ['71: -/10 Boxes, 100.00'],
    ['71: 40/40 Boxes, 400.00', '72: 3/3 Televisions, 30.00'],
  ]);
});

test('a stop that was delivered offline shows what the driver saw, in the API, lists and search', async () => {
  const { seen, admin, edit, sign, read, find } = await onTheRoad([
    stopWith(1, invoiceOf('71', 10)),
  ]);
  const [stop] = seen;
  await edit(stop, { addressText: 'Rua Nova, 1', pin: { lat: -20, lng: -40 } });
  await edit(stop, { customer: { name: 'Another', taxId: '99' } });
  await edit(stop, { invoices: [{ ...stop.invoices[0], number: '99' }] });
  await sign(stop);

  const signed = await read(stop);
  expect(planOfStop(signed)).toEqual(planOfStop(stop));
  expect(signed).toMatchObject({
    editedAt: null,
    notes: [{ missedEdit: true, distanceMetres: 0 }],
  });
  const row = {
    id: stop.id,
    customerName: 'Customer 1',
    addressText: stop.addressText,
    invoiceNumbers: ['71'],
  };
  for (const query of [{ invoice: '71' }, { customerId: stop.customerId }])
    expect((await admin.call(listStops, { query })).rows).toMatchObject([row]);
  for (const typed of ['NF 71', 'Customer 1']) expect(await find(typed)).toMatchObject([row]);
});

test('an invoice that was moved to another stop while it was signed for leaves that stop', async () => {
  const { seen, edit, sign, stops } = await onTheRoad([
    plannedStop(1),
    stopWith(2, invoiceOf('72', 1)),
  ]);
  const [first, second] = seen;
  await edit(first, { invoices: [] });
  await edit(second, { invoices: [...second.invoices, ...plannedStop(1).invoices] });
  await sign(first);
  expect((await stops()).map(({ invoices }) => invoices.map(({ number }) => number))).toEqual([
    ['1001'],
    ['72'],
  ]);
});

test('so does one that was delivered only in part', async () => {
  const { seen, edit, sign, stops } = await onTheRoad([
    plannedStop(1),
    stopWith(2, invoiceOf('72', 1)),
  ]);
  const [first, second] = seen;
  await edit(first, { invoices: [] });
  await edit(second, { invoices: [...second.invoices, ...plannedStop(1).invoices] });
  const items = [{ id: first.invoices[0].items[0].id, deliveredQuantity: '1' }];
  await sign(first, { outcome: 'partial', occurrenceCode: '35', items });
  expect(await stops()).toMatchObject([
    { status: 'partial', invoices: [{ number: '1001' }] },
    { status: 'pending', invoices: [{ number: '72' }] },
  ]);
});

test('such an invoice is to be delivered again when its note is set aside', async () => {
  const { seen, edit, sign, reopen, stops } = await onTheRoad([
    plannedStop(1),
    stopWith(2, invoiceOf('72', 1)),
  ]);
  const [first, second] = seen;
  await edit(first, { invoices: [] });
  await edit(second, { invoices: [...second.invoices, ...plannedStop(1).invoices] });
  await reopen(first, await sign(first));
  expect(await stops()).toMatchObject([
    { status: 'pending', invoices: [{ number: '1001' }] },
    { status: 'pending', invoices: [{ number: '72' }] },
  ]);
});

test('nobody is sent to a stop whose only invoice was signed for elsewhere', async () => {
  const { seen, edit, sign, stops } = await onTheRoad([plannedStop(1), plannedStop(2)]);
  const [first, second] = seen;
  await edit(second, { invoices: [] });
  await edit(first, { invoices: [...first.invoices, ...plannedStop(2).invoices] });
  await sign(first);
  await sign(second);
  expect(await stops()).toMatchObject([{ status: 'delivered' }, { status: 'delivered' }]);
});

test('only the goods that were signed for leave the other stop', async () => {
  const { seen, edit, sign, stops } = await onTheRoad([plannedStop(1), stopWith(2)]);
  const [first, second] = seen;
  await edit(first, { invoices: [] });
  await edit(second, withMoreRice(plannedStop(1)));
  await sign(first);
  expect(goodsOf((await stops())[1])).toEqual(['1001: -/40 Rice 5 kg, 0.00']);
});

test.each([
  ['sites under one tax id', '11222333000181', ['Lagoa Centro', 'Lagoa Inoã'], 1],
  ['namesakes without one', 'ISENTO', ['Maria da Silva', 'Maria da Silva'], 2],
])(
  'two %s each keep their own name, phone and receiver',
  async (_, taxId, names, customerCount) => {
    const customers = names.map((name, n) => ({ name, taxId, phone: `5555-010${n}`, email: null }));
    const planWith = changes =>
      customers.map((customer, n) => ({ ...stopWith(n), customer: { ...customer, ...changes } }));
    const { seen, sign, addTrip, find } = await onTheRoad(planWith({}));
    await sign(seen[0], { receiverName: 'Caio', receiverDoc: '123' });

    const { deliveries } = await addTrip({ deliveries: planWith({ phone: '' }) });
    expect(deliveries.map(({ customer }) => customer)).toMatchObject([
      { ...customers[0], id: seen[0].customerId, lastReceiverName: 'Caio', lastReceiverDoc: '123' },
      { ...customers[1], id: seen[1].customerId, lastReceiverName: null, lastReceiverDoc: null },
    ]);
    expect(new Set(seen.map(({ customerId }) => customerId)).size).toBe(customerCount);
    expect((await find(names[1])).map(({ id }) => id)).toContain(seen[1].id);
  },
);

test('each invoice has its own result and stub, in the API and for SQL', async () => {
  const invoices = [invoiceOf('71', 10), invoiceOf('72', 4), { ...invoiceOf('73', 1), items: [] }];
  const { seen, driver, sign, read } = await onTheRoad([stopWith(1, ...invoices)]);
  const [whole, short, bare] = seen[0].invoices;
  const stubKey = await driver.upload(Buffer.from('stub'));
  await sign(seen[0], {
    outcome: 'partial',
    occurrenceCode: '35',
    items: [{ id: short.items[0].id, deliveredQuantity: '3' }],
    invoices: [
      { id: whole.id, stubKey },
      { id: short.id, stubKey },
      { id: bare.id, outcome: 'refused', occurrenceCode: '03' },
    ],
  });

  const results = [
    { outcome: 'delivered', occurrenceCode: null, stubKey },
    { outcome: 'partial', occurrenceCode: '35', stubKey },
    { outcome: 'refused', occurrenceCode: '03', stubKey: null },
  ];
  expect((await read(seen[0])).invoices).toMatchObject(results);
  const rows = db.selectFrom('stopInvoices').selectAll().where('deliveryId', '=', seen[0].id);
  expect(await rows.orderBy('totalValue', 'desc').execute()).toMatchObject(results);
});

test('a stub serves as the signature only where the company allows it, or did when the trip was made', async () => {
  const deliverOnStub = async settings => {
    const { seen, driver, companyId } = await onTheRoad([plannedStop(1)], settings);
    await db
      .updateTable('companies')
      .set({ stubIsSignature: false })
      .where('id', '=', companyId)
      .execute();
    const invoices = [
      { id: seen[0].invoices[0].id, stubKey: await driver.upload(Buffer.from('stub')) },
    ];
    return driver.attempt(createNote, {
      body: noteBody(seen[0], { outcome: 'delivered', occurrenceCode: null, invoices }),
    });
  };
  expect((await deliverOnStub({})).body.fields).toEqual({ signatureKey: 'proof_required' });
  expect((await deliverOnStub({ stubIsSignature: true })).status).toBe(200);
});

test('a shipper requires the stubs of its own invoices alone, and a note without them is still taken', async () => {
  const { seen, companyId, sign, read } = await onTheRoad([
    stopWith(1, ...plannedStop(1).invoices, invoiceOf('71', 1)),
  ]);
  await db
    .updateTable('shippers')
    .set({ requiresStubs: true })
    .where('companyId', '=', companyId)
    .execute();
  await sign(seen[0]);
  expect((await read(seen[0])).invoices).toMatchObject([
    { shipper: { name: '', taxId: '11222333000181' }, stubRequired: true, outcome: 'delivered' },
    { shipper: null, stubRequired: false },
  ]);
});

test.each([
  "update stop_revisions set name = ''",
  'delete from stop_revisions',
  'update delivery_notes set revision_number = 0',
])('the database refuses to %s', statement =>
  expect(pool.query(statement)).rejects.toThrow('never changed'),
);
