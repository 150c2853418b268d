import { createCustomer, listCustomers } from '@haulnote/contract/customers/customer.route';
import { listSites, updateSite } from '@haulnote/contract/customers/site.route';
import { expect, test } from 'vitest';
import { rowOf } from '../../../../../../test/support/import-files';
import { createImporter } from '../../../../../../test/support/importer';
import { serverForSuite } from '../../../../../../test/support/suite';
import { changesIn, importerOf, NOTHING_NEW, problemsIn } from './register-importer';

const server = await serverForSuite();

const TITLES = 'Cliente;CNPJ;Loja;Endereço;Telefone;Horário';
const CENTRE = 'Rede Boreal;4252011000110;Boreal Centro;Rua Augusta, 12;;seg a sex 8-18';
const BEACH = 'Rede Boreal;04.252.011/0001-10;Boreal Praia;Av. Litorânea, 900;;sáb 8-12';
const BAKERY = 'Padaria Aurora;;;Rua do Sol, 7;2637-0001;';
const WEEKDAYS = [{ days: [1, 2, 3, 4, 5], from: '08:00', to: '18:00' }];

const createOffice = async () => {
  const carrier = await createImporter(server);
  const { admin } = carrier;
  const customers = async () => {
    const { rows } = await admin.call(listCustomers, { query: {} });
    return Promise.all(
      rows.map(async customer => ({
        ...customer,
        sites: (await admin.call(listSites, { params: { id: customer.id }, query: {} })).rows,
      })),
    );
  };
  return { ...carrier, ...importerOf(admin, 'sites', TITLES), customers };
};

test('rows become customers and their sites, once', async () => {
  const { admin, commit, customers } = await createOffice();
  await admin.call(createCustomer, { body: { name: 'Rede Boreal' } });
  const rows = [
    CENTRE,
    BEACH,
    BEACH.replace('sáb', 'dom'),
    BAKERY,
    'Padaria Aurora;;;Rua da Lua, 80;;',
  ];
  expect((await commit(rows)).lists).toMatchObject([
    { kind: 'site', added: 4 },
    { kind: 'customer', added: 2, updated: 1 },
  ]);
  expect(await customers()).toMatchObject([
    { name: 'Padaria Aurora', siteCount: 1 },
    { name: 'Padaria Aurora', siteCount: 1 },
    {
      taxId: '04252011000110',
      sites: [
        { name: 'Boreal Centro', receivingHours: WEEKDAYS },
        { name: 'Boreal Praia', receivingHours: [{ days: [6, 0], from: '08:00', to: '12:00' }] },
      ],
    },
  ]);
  expect(await commit(rows)).toMatchObject({ ...NOTHING_NEW, warnings: [] });
  expect(await commit(rows.toReversed())).toMatchObject(NOTHING_NEW);
});

test('a corrected name, address or tax id corrects, and a blank cell erases nothing', async () => {
  const { commit, customers } = await createOffice();
  await commit([CENTRE, BEACH, BAKERY]);
  const corrected = [
    'Rede Boreal SA;11222333000181;Boreal Centro;Rua Augusta, 120;;',
    'Rede Boreal SA;11222333000181;Boreal Praia;Av. Litorânea, 900;;',
    'Padaria Nova Aurora;;;Rua do Sol, 7;2637-0002;',
  ];
  const report = await commit(corrected);
  expect(changesIn(report)).toEqual([
    'addressText: Rua Augusta, 12 → Rua Augusta, 120, resembles, taken',
    'siteName: Padaria Aurora → Padaria Nova Aurora, resembles, taken',
    'phone: 2637-0001 → 2637-0002, taken',
    'customerName: Rede Boreal → Rede Boreal SA, taken',
    'taxId: 04252011000110 → 11222333000181, taken',
  ]);
  expect(await customers()).toMatchObject([
    { name: 'Padaria Nova Aurora', phone: '2637-0002', sites: [{ name: 'Padaria Nova Aurora' }] },
    {
      taxId: '11222333000181',
      sites: [{ addressText: 'Rua Augusta, 120', receivingHours: WEEKDAYS }, {}],
    },
  ]);
  expect(await commit(corrected)).toMatchObject({ ...NOTHING_NEW, warnings: [] });
});

test('another address on a sheet of its own is another site, unless the operator says that it moved', async () => {
  const { preview, commit } = await createOffice();
  await commit(['ACME;11222333000181;;Rua Augusta, 12;;']);
  const rows = ['ACME;11222333000181;;Av. Litorânea, 900;;'];
  expect(await preview(rows)).toMatchObject({
    added: 1,
    changes: [{ question: 'resembles', isTaken: false }],
  });
  expect(await commit(rows, { answers: { resembles: true } })).toMatchObject({
    added: 0,
    updated: 1,
  });
});

test('an emptied part of an address is kept, and a move warns of the pin that stays', async () => {
  const { admin } = await createOffice();
  const { commit } = importerOf(admin, 'sites', 'Cliente;Endereço;CEP;Coordenadas');
  await commit(['ACME;Rua do Sol, 7;24900-880;-22.91, -42.82']);
  expect(await commit(['ACME;Rua do Sol, 7;;'])).toMatchObject(NOTHING_NEW);
  const moved = await commit(['ACME;Rua do Sol, 700;24900-880;']);
  expect(problemsIn(moved.warnings)).toEqual(['2 Endereço old_pin_stays']);
});

test('a site that a person renamed and moved is still the sheet’s, and keeps their corrections', async () => {
  const { admin, commit, customers } = await createOffice();
  await commit([BAKERY]);
  const [site] = (await customers())[0].sites;
  const to = { name: 'Aurora (fundos)', addressText: 'Travessa do Sol, 9' };
  await admin.call(updateSite, { params: { id: site.id }, body: { from: site, to } });
  expect(await commit([`${BAKERY}seg a sex 8-18`])).toMatchObject({ added: 0, changeCount: 1 });
  expect(await customers()).toMatchObject([{ sites: [{ ...to, receivingHours: WEEKDAYS }] }]);
});

test('hours reach a site that came with a trip, and a trip that names the site otherwise', async () => {
  const { admin, importRows, customers } = await createOffice();
  const stop = rowOf(1, { 'Tax id': '11222333000181' });
  await importRows(stop);
  const hours = importerOf(admin, 'sites', 'CNPJ;Horário');
  expect(problemsIn((await hours.preview(['4252011000110;8-18'])).errors)).toEqual([
    'no_name_column',
    'no_address_column',
  ]);
  expect(await hours.commit(['11.222.333/0001-81;seg a sex 8-18'])).toMatchObject({
    added: 0,
    updated: 1,
  });

  const respelled = `${stop.Customer};${stop['Tax id']};;${stop.Address}, Brasil;;`;
  expect(await importerOf(admin, 'sites', TITLES).commit([respelled])).toMatchObject({
    added: 0,
    changes: [{ field: 'addressText', question: 'conflict', isTaken: false }],
  });

  await importRows(rowOf(2, { Trip: 'R-2', 'Tax id': stop['Tax id'], Address: stop.Address }));
  expect(await customers()).toMatchObject([
    { sites: [{ receivingHours: WEEKDAYS }, { receivingHours: WEEKDAYS }] },
  ]);
});

test('each corrected site passes its own correction on to its pending stop', async () => {
  const { commit, importRows, trips } = await createOffice();
  const stops = [rowOf(1), rowOf(2)];
  const listOf = phones =>
    stops.map(
      (stop, index) => `${stop.Customer};${stop['Tax id']};;${stop.Address};${phones[index]};`,
    );
  await commit(listOf(['2637-0001', '2637-0002']));
  await importRows(...stops.map(stop => ({ ...stop, Phone: '' })));
  await commit(listOf(['2637-0003', '2637-0004']));
  const [{ deliveries }] = await trips();
  expect(deliveries.map(({ customer }) => customer.phone)).toEqual(['2637-0003', '2637-0004']);
});
