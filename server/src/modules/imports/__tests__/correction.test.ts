import { editStop } from '@haulnote/contract/planning/stop.route';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { editOf } from '../../../../../test/support/edits';
import { csvOf, rowOf } from '../../../../../test/support/import-files';
import { createImporter } from '../../../../../test/support/importer';
import { serverForSuite } from '../../../../../test/support/suite';

const server = await serverForSuite();

const CUSTOMERS = [0, 1, 2, 3];
const INVOICES = [0, 1, 2, 3, 4, 5];
const TOWER_EDIT = { addressText: 'Rua Certa, 1', instructions: 'Ring twice' };

/** A value in the first file and in its correction, which mostly leaves it as it was. */
const twice = (...values) =>
  fc
    .tuple(fc.constantFrom(...values), fc.constantFrom(...values), fc.boolean())
    .map(([first, second, isCorrected]) => [first, isCorrected ? second : first]);

const each = (list, fields) => fc.tuple(...list.map(() => fc.record(fields)));
const anyOrder = fc.shuffledSubarray(CUSTOMERS, { minLength: CUSTOMERS.length });

const anyPairOfFiles = fc.record({
  orders: fc.tuple(anyOrder, anyOrder),
  start: twice('2027-01-18 07:30', '2027-01-18 09:00'),
  customers: each(CUSTOMERS, {
    Trip: twice('A', 'B'),
    Customer: twice('Bakery', 'Market'),
    Address: twice('Rua Um', 'Rua Dois'),
    Phone: twice('21999990001', '21999990002'),
    Latitude: twice(-22.91, -22.92),
    Instructions: twice('', 'Dock 2'),
  }),
  invoices: each(INVOICES, {
    customer: twice(...CUSTOMERS, null),
    Value: twice(10, 10.01),
    items: twice(['Rice'], ['Rice', 'Oil'], ['Beans']),
    Quantity: twice(1, 2),
  }),
});

/** A run's trips, customers and invoices are its own, so that one company serves all runs. */
const rowsOf = ({ orders, start, customers, invoices }, version: number, run: number) => {
  const pick = fields =>
    Object.fromEntries(Object.keys(fields).map(name => [name, fields[name][version]]));
  const rowFor = (customer, invoice, { Trip, ...fields }) =>
    rowOf(run * 10 + customer, {
      Instructions: '',
      ...fields,
      Trip: `${run}-${Trip}`,
      'Planned start': start[version],
      Longitude: -42.82,
      Invoice: run * 10 + invoice,
      'Access key': '',
    });
  const rows = orders[version].flatMap(at =>
    invoices
      .map(pick)
      .flatMap(({ customer, items, ...invoice }, number) =>
        customer === at
          ? items.map(Item => rowFor(at, number, { ...pick(customers[at]), ...invoice, Item }))
          : [],
      ),
  );
  const { Value, Quantity } = pick(invoices[0]);
  // A file says nothing of a trip that it does not name, so each trip keeps one stop.
  const steady = ['A', 'B'].map((Trip, n) => rowFor(7 + n, 7 + n, { Trip, Latitude: -22.9 }));
  return [
    ...rows,
    ...steady,
    rowFor(9, 9, {
      Trip: customers[0].Trip[version],
      Customer: 'Edited',
      Latitude: -22.9,
      Value,
      Quantity,
    }),
  ];
};

const contentOf = ({ code, plannedStart, deliveries }) =>
  deliveries.map(
    ({ sequence, customer: { name, phone }, addressText, lat, instructions, invoices }) => ({
      ...{ code, plannedStart, sequence, name, phone, addressText, lat, instructions },
      invoices: invoices
        .map(({ number, totalValue, items }) =>
          [number, totalValue, ...items.map(item => item.description + item.quantity)].join(),
        )
        .sort(),
    }),
  );

test('a file and then its correction leave what the correction alone does, with the Tower’s edits kept', async () => {
  const [corrected, fresh] = await Promise.all([createImporter(server), createImporter(server)]);
  let run = 0;
  const editInTower = async ({ admin, trips }) => {
    const stops = (await trips(`${run}-`)).flatMap(({ deliveries }) => deliveries);
    await admin.call(
      editStop,
      editOf(
        stops.find(({ customer }) => customer.name === 'Edited'),
        TOWER_EDIT,
      ),
    );
  };
  const read = async ({ trips }) => (await trips(`${run}-`)).flatMap(contentOf);

  const property = fc.asyncProperty(anyPairOfFiles, async pair => {
    run++;
    const [first, correction] = [0, 1].map(version => [csvOf(rowsOf(pair, version, run))]);
    await corrected.commit(first);
    await editInTower(corrected);
    expect(await corrected.commit(correction, { answers: { missing: true } })).toMatchObject({
      declinedCount: 0,
      warnings: [],
    });
    await fresh.commit(correction);
    await editInTower(fresh);

    expect(await read(corrected)).toEqual(await read(fresh));
    expect(await corrected.preview(correction)).toMatchObject({
      added: 0,
      changes: [],
      warnings: [],
    });
  });
  await fc.assert(property, { seed: 15, numRuns: 20, endOnFailure: true });
});
