import { readFile } from 'node:fs/promises';
import { listErpChanges } from '@haulnote/contract/erp/erp.route';
import { commitImport } from '@haulnote/contract/imports/import.route';
import { listCompanyTrips } from '@haulnote/contract/planning/planning.route';
import { editStop } from '@haulnote/contract/planning/stop.route';
import iconv from 'iconv-lite';
import { createApiClient } from '../../dev/api-client';
import { editOf } from '../support/edits';
import { csvOf, fileOf, importForm, rowOf, xmlOf, zipOf } from '../support/import-files';
import { expect, test } from './support/fixtures';
import { inspectPage } from './support/inspect';
import { upload } from './support/upload';

const MORNING = `Entregas do dia

Romaneio;Placa;Motorista;Saída;Cliente;Local;Latitude;Longitude;NF;Valor;Produto;Qtde;Un;Vendedor;Recado;Obs. da nota
R-101;RIO-2A18;Davi Moreira;04/02/2027 07:30;Padaria São João;Álvares de Castro, 120;;;48213;1.250,50;Farinha 25 kg;10;SC;Rui;Entrar pela doca 2;Entregar no depósito dos fundos, até as 11h
R-101;RIO-2A18;Davi Moreira;04/02/2027 07:30;Padaria São João;Álvares de Castro, 120;;;48214;310,00;Fermento;2,5;KG
R-101;RIO-2A18;Davi Moreira;04/02/2027 07:30;Mercado Conceição;Av. Roberto Silveira, 900;-22,9141;-42,8262;48215;4.980,00;Arroz 5 kg;1.200;UN
R-102;RIO-2A18;;04/02/2027 13:00;Bar do Zé;Rua Abreu Rangel, 7;-42,8190;-22,9170;48216;96,40;Café 500 g;8;UN
`;

const downloadBy = async (tower, link) =>
  (await Promise.all([tower.page.waitForEvent('download'), link.click()]))[0];

test('A morning’s file is imported and delivered, and its invoice leads to the proof', async ({
  carrier,
  tower,
  phone,
}) => {
  const morning = fileOf('manhã.csv', iconv.encode(MORNING, 'windows-1252'));
  await tower.visit('/trips');
  await tower.role('link', 'Import').click();
  await expect(tower.button('Choose files')).toBeVisible();
  await inspectPage(tower, 'import-empty');
  await upload(tower, morning);
  await expect(tower.text(/^No column was recognised as the address/)).toBeVisible();
  await tower.role('tab', /^Columns/).click();
  await tower.field('Local').selectOption('Address');
  await tower.text('Day/month/year').click();
  await expect(
    tower.text('2 columns have values that are not imported: Vendedor, Recado.'),
  ).toBeVisible();
  await tower.field('Recado').selectOption('Instructions');
  await expect(tower.text('One column has values that are not imported: Vendedor.')).toBeVisible();
  await expect(tower.text('Ready to import. See the warnings below.')).toBeVisible();
  await inspectPage(tower, 'import-columns');
  await tower.role('tab', /^Warnings/).click();
  await expect(
    tower.role('row', /manhã\.csv 7 Latitude Latitude and longitude look swapped/),
  ).toBeVisible();
  await tower.role('tab', /^Trips/).click();
  await tower.button('2 stops').click();
  await expect(
    tower.role('row', /^Padaria São João.*Entrar pela doca 2.*48213, 48214.*1,560\.50 No pin New/),
  ).toBeVisible();
  await inspectPage(tower, 'import-stops');
  await tower.button('Close').click();
  await tower.button('Import 3 stops').click();
  await expect(tower.text('3 stops imported')).toBeVisible();
  await inspectPage(tower, 'import-done');
  await tower.button('Import more files').click();
  await upload(tower, morning);
  await expect(tower.text(/^Everything in these files is already/)).toBeVisible();

  await phone.signIn(carrier.driver);
  await phone.openTrip({ code: 'R-101' });
  await phone.enterOdometer('Start trip', '12000');
  await phone
    .button(/^1 Padaria São João/)
    .first()
    .click();
  await phone.text(/^Entregar no depósito dos fundos/).scrollIntoViewIfNeeded();
  await expect(phone.text(/^Entregar no depósito dos fundos/)).toBeVisible();
  await inspectPage(phone, 'stop-invoice-remark');
  await phone.button('Record delivery').click();
  await phone.sign();
  await phone.field('Receiver’s name').fill('Ana Conceição');
  await phone.button('Save').click();

  await tower.field('Search everything').fill('48214');
  await tower.role('option', /^Padaria São João/).click();
  const stop = tower.role('article', 'Padaria São João');
  await expect(stop).toContainText('Ana Conceição');
  await stop.getByRole('button', { name: 'Proof PDF' }).click();
  const proof = await downloadBy(tower, tower.role('menuitem', /48214/));
  expect((await readFile(await proof.path())).toString('latin1')).toMatch(
    /^%PDF.*\/Subtype \/Image/s,
  );

  await stop.getByRole('button', { name: 'Keep as pin' }).click();
  await inspectPage(tower, 'pin-offer');
  await tower
    .role('dialog', /^Keep this place/)
    .getByRole('button', { name: 'Keep as pin' })
    .click();
  await expect(tower.button('Keep as pin')).toHaveCount(0);
});

test('An operator leaves a cancelled invoice out of a zip, and plans the rest', async ({
  carrier,
  newTower,
}) => {
  const tower = await newTower(await carrier.addStaff('operator'), { locale: 'pt-BR' });
  await tower.visit('/trips/import');
  await tower.button('Modelo').click();
  expect((await downloadBy(tower, tower.role('menuitem', 'XLSX'))).suggestedFilename()).toMatch(
    /\.xlsx$/,
  );
  await upload(tower, zipOf([xmlOf(1), xmlOf(2), xmlOf(3, { status: '101' })], 'notas.zip'));
  await expect(tower.role('row', /^notas\.zip\/1003\.xml.*Esta nota foi cancelada/)).toBeVisible();
  await expect(tower.button('Importar 2 paradas')).toBeDisabled();
  await inspectPage(tower, 'import-errors');
  await tower.button('Ignorar arquivo').click();
  await expect(tower.text(/2 paradas não têm viagem e ficarão a planejar/)).toBeVisible();
  await inspectPage(tower, 'import-choices');

  await tower.field('Viagem').fill('X-7');
  await expect(tower.text('Complete as viagens marcadas abaixo.')).toBeVisible();
  await tower.field('Veículo').click();
  await tower.role('option', /^RIO2A18/).click();
  await tower.field('Motorista').click();
  await tower.role('option', /^Davi Moreira/).click();
  await tower.field('Saída prevista').fill('2027-02-04T07:30');
  await tower.button('Importar 2 paradas').click();
  await tower.role('link', 'Ver as viagens').click();
  await expect(tower.role('row', /X-7/)).toContainText(/Davi Moreira.*RIO2A18.*04\/02.*07:30/);
});

test('A corrected file shows each change, asks where it must, and says what was not done', async ({
  carrier,
  tower,
}) => {
  const { admin } = carrier;
  await admin.call(commitImport, importForm([csvOf([1, 2, 3, 4].map(n => rowOf(n)))]));
  const [trip] = (await admin.call(listCompanyTrips, { query: {} })).rows;
  const stops = async () => (await carrier.readTrip(trip)).deliveries;
  await admin.call(editStop, editOf((await stops())[0], { addressText: 'Rua Certa, 1' }));

  await tower.visit('/trips/import');
  await upload(
    tower,
    csvOf([rowOf(1, { Address: 'Rua Nova, 1' }), rowOf(2, { Value: 1250.51 })]),
    xmlOf(9),
  );
  await expect(tower.role('row', /1,250\.50.*1,250\.51.*Will change/)).toBeVisible();
  await tower
    .role('row', /Rua Certa, 1.*Rua Nova, 1/)
    .getByText('Use the file’s')
    .click();
  await tower
    .role('row', /1003.*not in the file/)
    .getByText('Remove')
    .click();
  await expect(tower.text(/will still differ from the files in one place/)).toBeVisible();
  await inspectPage(tower, 'import-changes');

  await tower.button('Import 1 stop and make 3 changes').click();
  await expect(tower.text('1 stop imported, 3 changes made')).toBeVisible();
  await expect(tower.role('row', /1004.*Left as it was/)).toBeVisible();
  await expect(tower.role('link', 'Plan the stops')).toHaveAttribute('href', '/tower/plan');
  await inspectPage(tower, 'import-changes-done');
  expect(await stops()).toMatchObject([{ addressText: 'Rua Nova, 1' }, {}, {}]);
});

test('An administrator sees a new ERP key once, and revokes it', async ({ tower, server }) => {
  await tower.visit('/erp-keys');
  await tower.button('New key').click();
  await tower.field('Name').fill('Billing system');
  await tower.button('Create key').click();
  const erp = createApiClient(server.url, {
    authorization: `Bearer ${await tower.field('Key').inputValue()}`,
  });
  await inspectPage(tower, 'erp-key-new');
  await tower.button('Done').click();
  expect((await erp.attempt(listErpChanges)).status).toBe(200);

  await tower.button('Revoke').click();
  await tower
    .role('dialog', /^Revoke/)
    .getByRole('button', { name: 'Revoke' })
    .click();
  await expect(tower.role('row', /^Billing system.*Revoked/)).toBeVisible();
  expect((await erp.attempt(listErpChanges)).status).toBe(401);
});
