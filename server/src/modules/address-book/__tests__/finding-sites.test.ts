import { listCustomers, updateCustomer } from '@haulnote/contract/customers/customer.route';
import { editStop } from '@haulnote/contract/planning/stop.route';
import { expect, test } from 'vitest';
import { editOf } from '../../../../../test/support/edits';
import { fileOf } from '../../../../../test/support/import-files';
import { createImporter } from '../../../../../test/support/importer';
import { serverForSuite } from '../../../../../test/support/suite';
import { importerOf, NOTHING_NEW } from '../../imports/registers/__tests__/register-importer';

const server = await serverForSuite();

const TAX_ID = '04252011000110';
const OTHER_TAX_ID = '11222333000181';
const SITES = [
  `Rede Boreal;${TAX_ID};Avenida Osvaldo Aranha;1200;Bom Fim;Porto Alegre;RS;90035-191;seg a sex 7-11;-30.0365;-51.211`,
  `Rede Boreal;${TAX_ID};Rua Brasil;10;;Canoas;RS;;seg a sex 8-12;-29.92;-51.18`,
  `Rede Boreal;${TAX_ID};Rua Brasil;10;;Esteio;RS;;seg a sex 9-12;;`,
  'Padaria Aurora;;Rua General Lima e Silva;776;;Porto Alegre;;;seg a sex 6-10;;',
];

const createOffice = async () => {
  const carrier = await createImporter(server);
  const titles = 'Cliente;CNPJ;Endereço;Número;Bairro;Cidade;UF;CEP;Horário;Latitude;Longitude';
  const list = importerOf(carrier.admin, 'sites', titles);
  await list.commit(SITES);
  const sheetOf = rows => [
    fileOf(
      'romaneio.csv',
      [
        'Romaneio;Placa;Saída;NF;Cliente;CNPJ;Endereço;Bairro;Cidade',
        ...rows.map((row, index) => `R-${index};RIO2A18;2027-01-18 07:30;${index + 1};${row}`),
      ].join('\n'),
    ),
  ];
  /** In the order of the sheet's rows, each with its stop's latitude. */
  const sitesOfStops = async () => {
    const { rows } = await server.services.pool.query(
      `select sites.id, sites.customer_id, receiving_hours #>> '{0,from}' as opens
      from deliveries join sites on sites.id = site_id join trips on trips.id = trip_id
      where deliveries.company_id = $1 order by trips.code`,
      [carrier.companyId],
    );
    const trips = await carrier.trips();
    return rows.map((site, index) => ({ ...site, lat: trips[index].deliveries[0].lat }));
  };
  const customers = async () => (await carrier.admin.call(listCustomers, { query: {} })).rows;
  return { ...carrier, list, sheetOf, sitesOfStops, customers };
};

test('a stop finds its listed site, hours and pin, however its file spells or shortens the address', async () => {
  const { list, sheetOf, commit, sitesOfStops, customers } = await createOffice();
  const sheet = sheetOf([
    `Rede Boreal;${TAX_ID};Av. Osvaldo Aranha, nº 1.200 - Bom Fim - Porto Alegre/RS, 90035191;;`,
    `REDE BOREAL;${TAX_ID};AV OSVALDO ARANHA 1200;;Porto Alegre`,
    'Rede Boreal;;Av. Osvaldo Aranha, 1200;;',
    'Rede Boreal;;R. Brasil, 10;;Esteio',
    'Padaria Aurora;;R. Gen. Lima e Silva, 776;Cidade Baixa;Porto Alegre',
  ]);
  await commit(sheet);

  expect(await sitesOfStops()).toMatchObject([
    ...Array(3).fill({ opens: '07:00', lat: -30.0365 }),
    { opens: '09:00', lat: null },
    { opens: '06:00' },
  ]);
  expect(await customers()).toMatchObject([{ siteCount: 1 }, { siteCount: 3 }]);
  expect(await commit(sheet)).toMatchObject(NOTHING_NEW);
  expect(await list.commit(SITES)).toMatchObject(NOTHING_NEW);
  expect(await list.commit(SITES.map(row => row.replace('Avenida', 'Av.')))).toMatchObject({
    added: 0,
    changes: [{ field: 'addressText', question: null }],
  });
});

test('another door, city or customer, and an address that fits two sites, join none', async () => {
  const { sheetOf, commit, sitesOfStops } = await createOffice();
  const rows = [
    `Rede Boreal;${TAX_ID};Av. Osvaldo Aranha, 120;;Porto Alegre`,
    `Rede Boreal;${TAX_ID};Av. Osvaldo Aranha, 1200, fundos;;Porto Alegre`,
    `Rede Boreal;${TAX_ID};Av. Osvaldo Aranha, 1200;;Alegrete`,
    `Rede Boreal;${TAX_ID};Av. Osvaldo Aranha, 1200, Bagé;;`,
    `Rede Boreal;${OTHER_TAX_ID};Av. Osvaldo Aranha, 1200;;Porto Alegre`,
    'Farmácia Lua;;Av. Osvaldo Aranha, 1200;;Porto Alegre',
    'Padaria Aurora;;Rua do Sol, 776;;Porto Alegre',
    `Rede Boreal;${TAX_ID};Rua Brasil, 10;;`,
  ];
  await commit(sheetOf(rows));

  const sites = await sitesOfStops();
  expect(sites).toMatchObject(rows.map(() => ({ opens: null, lat: null })));
  expect(new Set(sites.map(({ id }) => id)).size).toBe(rows.length);
});

test('a stop keeps its hours when a tax id comes or goes, and when its customer is renamed', async () => {
  const { admin, sheetOf, commit, trips, sitesOfStops, customers } = await createOffice();
  const [bakery, chain] = await customers();
  await commit(
    sheetOf([
      `Padaria Aurora;${OTHER_TAX_ID};R. Gen. Lima e Silva, 776;;`,
      `Rede Boreal;${TAX_ID};R. Brasil, 10;;Esteio`,
      'REDE BOREAL;;Av. Osvaldo Aranha, 1200;;',
    ]),
  );
  const [stop] = (await trips('R-1'))[0].deliveries;
  await admin.call(editStop, {
    params: stop,
    body: { from: { customer: stop.customer }, to: { customer: { ...stop.customer, taxId: '' } } },
  });
  await admin.call(updateCustomer, editOf(chain, { name: 'Boreal Supermercados' }));

  const sites = await sitesOfStops();
  expect(sites.map(({ opens }) => opens)).toEqual(['06:00', '09:00', '07:00']);
  expect(sites.map(site => [bakery.id, chain.id].includes(site.customer_id))).toEqual([
    false,
    false,
    true,
  ]);
});
