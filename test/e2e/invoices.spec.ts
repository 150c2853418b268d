import { readFile } from 'node:fs/promises';
import { CARRIER_TAX_ID, occurrencesIn, ocorenLinesOf, unzip } from '../support/packs';
import { openPdf } from '../support/pdf';
import { stopOfTwoShippers } from '../support/shippers';
import { expect, test } from './support/fixtures';
import { inspectPage } from './support/inspect';
import { onTheRoad, recordSigned } from './support/on-the-road';
import { choose, confirm } from './support/tower-dialogs';

test('Refused, returned, redelivered', async ({ carrier, phone, tower }) => {
  test.slow();
  const stop = stopOfTwoShippers();
  stop.invoices.push({ ...stop.invoices[2], shipper: null, number: '900000001', items: [] });
  const trip = await onTheRoad(carrier, phone, { deliveries: [stop] });
  await phone.button('Record delivery').click();
  await phone.role('radio', 'Partial').click();
  await phone.role('checkbox', 'Refuse invoice 7781').click();
  await phone.role('radio', 'Wrong price').click();
  await phone.sign();
  await phone.button('Save').click();
  await phone.enterOdometer('End trip', '12080');
  await expect(phone.text('Bring back')).toBeVisible();
  await phone.expectPending(0);

  const second = await carrier.addTrip({ stops: 0 });
  await tower.visit(`/trips/${trip.id}`);
  await tower.role('link', 'Close trip').click();
  await tower.button('All is here').click();
  await tower.button(/^Out again/).click();
  await expect(tower.text('Waits to be planned')).toBeVisible();

  await tower.role('link', 'Invoices').click();
  await tower.button('Value').click();
  await expect(tower.text('4 invoices · R$19,554.50')).toBeVisible();
  await inspectPage(tower, 'invoices');
  await tower.role('link', '7781').click();
  const history = tower.role('list', 'History').getByRole('listitem');
  await expect(history).toContainText([/Pending.*Waits to be planned/, /Refused.*Wrong price/]);
  const invoicePage = tower.page.url();
  await tower.role('link', 'Open the stop').first().click();
  await tower.button('Move to a trip').click();
  await choose(tower, 'Trip', new RegExp(`^${second.code}`));
  await confirm(tower, /^Move/);

  await phone.restart();
  await phone.openTrip(second);
  await phone.enterOdometer('Start trip', '12080');
  await recordSigned(phone);
  await tower.page.goto(invoicePage);
  await expect(history).toContainText([/Delivered.*T-2/, /Refused.*T-1/]);

  await tower.visit('/invoices/packs');
  await tower.text('No proof packs yet').waitFor();
  await inspectPage(tower, 'packs-empty');
  await tower.role('link', 'Show').click();
  await tower.role('checkbox', 'Select invoice 900000001').click();
  await tower.button('Set the shipper of 1 selected').click();
  await choose(tower, 'Shipper', 'Eletro Sul');
  await inspectPage(tower, 'invoices-shipper');
  await confirm(tower, 'Save');

  await tower.role('link', 'Proof packs').click();
  await tower.button('New pack').click();
  await choose(tower, 'Shipper', 'Eletro Sul');
  await expect(tower.text('2 invoices')).toBeVisible();
  await tower.field('Your company’s CNPJ').fill(CARRIER_TAX_ID);
  await inspectPage(tower, 'pack-dialog');
  await confirm(tower, 'Make the pack');
  await inspectPage(tower, 'pack-progress');
  await expect(tower.text(/up to 8 digits: 900000001$/)).toBeVisible({ timeout: 60_000 });
  await inspectPage(tower, 'packs');
  const [download] = await Promise.all([
    tower.page.waitForEvent('download'),
    tower.role('link', 'Download').click(),
  ]);

  const files = await unzip(await readFile(await download.path()));
  expect(Object.keys(files).sort().slice(1)).toEqual([
    'PDF/7781.pdf',
    'PDF/900000001.pdf',
    'index.xlsx',
  ]);
  expect(occurrencesIn(files)).toEqual(['7781 08 01', '7781 24 00']);
  const { text } = await openPdf(new Response(files['PDF/7781.pdf']));
  expect(text).toMatch(
    /Delivered .*T-2.*Television 3 UN 3 UN.* Refused .*T-1.*Television 3 UN 0 UN/,
  );
  const everything = [text, ocorenLinesOf(files), Object.values(await unzip(files['index.xlsx']))];
  expect(everything.join()).not.toMatch(/Serra Azul|11222333000181|\b4821[34]\b|\bRice\b|Beans/i);

  await tower.page.goto(invoicePage);
  await expect(tower.role('link', /· Olívia Ramos$/)).toBeVisible();
  await inspectPage(tower, 'invoice');
});
