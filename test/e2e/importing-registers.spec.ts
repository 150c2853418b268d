import { listDrivers, updateDriver } from '@haulnote/contract/accounts/driver.route';
import iconv from 'iconv-lite';
import { fileOf, xlsxOf } from '../support/import-files';
import { expect, test } from './support/fixtures';
import { inspectPage } from './support/inspect';
import { upload } from './support/upload';

const FLEET = `Motoristas e frota

Motorista;CPF;CNH;Celular;Placa;Veículo;Leva
João Araújo;123.456.789-09;1234567890;(21) 99876-0001;KLM-4E56;Iveco Daily;3,5 t
Rita Conceição Lopes;987.654.321-00;98765432100;21998760002;lrx2345;Fiat Ducato;1.500 kg
`;

const csvOf = text => fileOf('frota.csv', iconv.encode(text, 'windows-1252'));

test('An office’s own sheets bring in its drivers, trucks and sites, and correct them later', async ({
  carrier: { admin },
  tower,
}) => {
  await tower.visit('/drivers');
  await tower.role('link', 'Import').click();
  await expect(tower.button('Choose files')).toBeVisible();
  await inspectPage(tower, 'register-empty');
  await upload(tower, csvOf(FLEET));
  await expect(tower.text(/^A new vehicle needs its capacity/)).toBeVisible();
  await inspectPage(tower, 'register-errors');
  await tower.button('Choose columns').click();
  await tower.field('Leva').selectOption('Capacity (kg)');
  await expect(tower.text('One column has values that are not imported: CPF.')).toBeVisible();
  await inspectPage(tower, 'register-columns');
  await tower.role('tab', /^Drivers/).click();
  await expect(tower.role('row', /João Araújo.*01234567890.*KLM4E56.*New/)).toBeVisible();
  await inspectPage(tower, 'register-drivers');
  await tower.button('Import 2 drivers and 2 vehicles').click();
  await expect(tower.text('2 drivers and 2 vehicles imported')).toBeVisible();
  await inspectPage(tower, 'register-done');
  await tower.role('link', 'Invite the drivers').click();
  await expect(tower.role('row', /Rita Conceição Lopes.*LRX2345/)).toBeVisible();
  await inspectPage(tower, 'register-to-invite');

  const [rita] = (await admin.call(listDrivers, { query: { q: 'Rita' } })).rows;
  await admin.call(updateDriver, {
    params: { id: rita.id },
    body: { from: rita, to: { mobile: '21998760009' } },
  });
  await tower.visit('/drivers/import');
  await upload(
    tower,
    csvOf(FLEET.replace('4E56', '4E65').replace('1.500', '1.650').replace('760002', '760003')),
  );
  await expect(tower.role('row', /LRX2345.*Capacity.*1,500.*1,650.*Will change/)).toBeVisible();
  await expect(tower.role('row', /KLM4E56.*KLM4E65.*This may be a correction/)).toBeVisible();
  await inspectPage(tower, 'register-changes');
  await tower.button('Make 2 changes').click();
  await expect(tower.text(/still differs from the files in one place/)).toBeVisible();
  await expect(tower.role('row', /Rita.*Mobile.*Left as it was/)).toBeVisible();
  await inspectPage(tower, 'register-corrected');

  await tower.visit('/customers');
  await expect(tower.role('link', 'Import from a sheet')).toBeVisible();
  await inspectPage(tower, 'register-no-customers');
  await tower.role('link', 'Import from a sheet').click();
  const sites = [
    ['Razão social', 'CNPJ', 'Loja', 'Endereço', 'Cidade', 'Telefone', 'Recebimento', 'Obs.'],
    [
      'Rede Boreal',
      4252011000110,
      'Boreal Centro',
      'Rua Abreu Rangel, 7',
      'Maricá',
      '2126370001',
      'seg a sex 8-12 / 13h30 às 17h',
      'Doca 2',
    ],
    [
      'Rede Boreal',
      4252011000110,
      'Boreal Praia',
      'Av. Litorânea, 900',
      'Maricá',
      '',
      'a combinar',
      '',
    ],
  ];
  await upload(tower, await xlsxOf({ Clientes: sites }, 'clientes.xlsx'));
  await expect(tower.role('row', /Boreal Centro.*04\.252\.011\/0001-10/)).toBeVisible();
  await inspectPage(tower, 'register-sites');
  await tower.page.setViewportSize({ width: 390, height: 844 });
  await inspectPage(tower, 'register-sites-narrow');
  await tower.page.setViewportSize({ width: 1366, height: 768 });
  await tower.button('Import 2 sites and 1 customer').click();
  await expect(tower.role('row', /Recebimento.*hours are left out.*a combinar/)).toBeVisible();
  await inspectPage(tower, 'register-sites-done');
  await tower.role('link', 'See the customers').click();
  await tower.role('link', 'Rede Boreal').click();
  await expect(tower.text('Mon–Fri 08:00–12:00; Mon–Fri 13:30–17:00')).toBeVisible();
});
