import { editStop } from '@haulnote/contract/planning/stop.route';
import { editOf } from '../support/edits';
import { accessKeyOf, plannedStop } from '../support/records';
import { expect, test } from './support/fixtures';
import { inspectPage } from './support/inspect';
import { confirm } from './support/tower-dialogs';
import { stopRows } from './support/trip-page';

const branch = (n, name, phone) => ({
  ...plannedStop(n),
  customer: { name, taxId: '58716523000119', phone, email: null },
});
const BRANCHES = [
  branch(1, 'Aurora Centro', '2126370001'),
  branch(2, 'Aurora Barra', '2126370002'),
];

test('Two sites under one tax id keep their own, and an edit reaches only the pending stop', async ({
  carrier,
  tower,
}) => {
  const trip = await carrier.addTrip({ deliveries: BRANCHES });
  await carrier.driver.start(trip);
  await carrier.driver.deliver(trip.deliveries[0], { receiverDoc: '12.345.678-9' });
  await tower.visit('/customers');
  await expect(tower.role('row', /58\.716\.523\/0001-19 2 sites/)).toBeVisible();
  await inspectPage(tower, 'customers');
  await tower.role('link', /^Aurora/).click();

  await tower.button('Edit Aurora Barra').click();
  await tower.field('Address').fill('Rua Álvares de Castro, 20, loja B – Maricá');
  await expect(tower.field('Pin')).toHaveValue('');
  await tower.field('Instructions for the driver').fill('Dock 4, ring twice');
  await tower.button('Add receiving hours').click();
  await tower.field('Sat').check();
  await inspectPage(tower, 'site-edit');
  await tower.button('It is the same place').click();
  await confirm(tower, 'Save');

  await expect(tower.role('row', /^Aurora Centro/)).toContainText(
    /\(21\) 2637-0001.*Ana Conceição/,
  );
  await expect(tower.role('row', /^Aurora Barra/)).toContainText(
    /2637-0002Mon–Sat 08:00–17:00Dock 4, ring twice—/,
  );
  await inspectPage(tower, 'customer');
  expect((await carrier.readTrip(trip)).deliveries).toMatchObject([
    { editedAt: null, instructions: null },
    {
      addressText: expect.stringContaining('loja B'),
      lat: BRANCHES[1].lat,
      instructions: 'Dock 4, ring twice',
    },
  ]);
});

test('A typed stop loses a stale pin, keeps its details, and is checked as an import is', async ({
  carrier,
  tower,
}) => {
  const trip = await carrier.addTrip({ deliveries: BRANCHES });
  const added = async () => (await carrier.readTrip(trip)).deliveries[2];
  await carrier.driver.start(trip);
  await tower.visit('/invoices');
  await tower.page.getByRole('main').locator(tower.role('link', 'Shippers')).click();
  await expect(tower.role('heading', 'Shippers')).toBeVisible();
  await expect(tower.button(/^Edit /)).toHaveCount(1);
  await tower.visit(`/trips/${trip.id}`);
  await tower.button('Add stop').click();
  await expect(tower.text('Shippers')).toBeHidden();
  await tower.field('Customer').fill('aurora');
  await tower.role('option', /^Aurora Barra/).click();
  await expect(tower.field('Pin')).toHaveValue('-22.914, -42.814');
  await tower.field('Address').fill('Avenida Nova, 900');
  await expect(tower.field('Pin')).toHaveValue('');
  await tower.button('Add invoice').click();
  await inspectPage(tower, 'stop-folded');

  await tower.field('Invoice number').fill('48213');
  await tower.field('Value (BRL)').fill('R$ 980,00');
  await tower.field('Access key').fill(accessKeyOf(48_213).slice(1));
  await tower.field('Pin').fill('22.9194, 42.8186');
  await tower.button('Reference, window and instructions').click();
  await tower.field('Order reference').fill('PO-77');
  await tower.field('Deliver from').fill('2027-03-01T08:00');
  await tower.field('Deliver by').fill('2027-03-01T11:00');
  await tower.button('Shipper, weight and remark').click();
  await tower.field('Shipper').fill('Moinho Real');
  await tower.field('Weight (kg)').fill('120,5');
  await expect(tower.button('Save')).toBeInViewport({ ratio: 1 });
  await tower.button('Save').click();
  await expect(tower.text(/This has 43$/)).toBeInViewport();
  await inspectPage(tower, 'stop-unfolded');
  await tower.field('Access key').fill('');
  await tower.button('Save').click();
  await expect(tower.text(/Check the minus signs$/)).toBeInViewport();
  await tower.field('Pin').fill('');
  await confirm(tower, 'Save');

  await stopRows(tower).filter({ hasText: '48213' }).click();
  await tower.page
    .getByRole('article')
    .filter({ hasText: 'PO-77' })
    .locator(tower.button(/^Actions/))
    .click();
  await tower.role('menuitem', 'Edit stop').click();
  await tower.field('Customer').fill('Aurora Nova');
  await tower.field('Volumes').fill('12');
  await tower.field('Value (BRL)').fill('990');
  await tower.field('Reason (optional)').fill('Typo in the name');
  const seen = await added();
  await carrier.admin.call(
    editStop,
    editOf(seen, { invoices: [{ ...seen.invoices[0], totalValue: '985.00', remark: 'Keep dry' }] }),
  );
  await tower.button('Save').click();
  await expect(tower.text(/^Invoices: Invoice 48213 · R\$985\.00/)).toBeVisible();
  await inspectPage(tower, 'invoice-clash');
  await confirm(tower, 'Replace with mine');
  expect(await added()).toMatchObject({
    customer: { name: 'Aurora Nova', taxId: '58716523000119', phone: '2126370002' },
    lat: null,
    window: { from: '2027-03-01T11:00:00.000Z', to: '2027-03-01T14:00:00.000Z' },
    invoices: [{ totalValue: '990.00', weightKg: '120.5', volumes: 12, remark: 'Keep dry' }],
  });
  expect(seen.invoices[0].totalValue).toBe('980.00');
  expect((await carrier.auditOf(seen)).at(-1).changes.reason.to).toBe('Typo in the name');

  await tower.role('link', 'Shippers').click();
  await tower.button('Edit Moinho Real').click();
  await tower.field('Require signed stubs').check();
  await inspectPage(tower, 'shipper-edit');
  await confirm(tower, 'Save');
  await expect(tower.role('row', /^Moinho Real/)).toContainText('Required');
  await inspectPage(tower, 'shippers');
});
