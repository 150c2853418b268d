import { cancelCompanyTrip } from '@haulnote/contract/planning/planning.route';
import { editStop } from '@haulnote/contract/planning/stop.route';
import { drawCargoPhoto } from '../../dev/demo/pictures';
import { editOf } from '../support/edits';
import { plannedStop } from '../support/records';
import { expect, test } from './support/fixtures';
import { inspectPage } from './support/inspect';
import { choose, confirm } from './support/tower-dialogs';

test('A stop shows what was signed invoice by invoice, beside what the office had changed', async ({
  carrier,
  tower,
}) => {
  const invoices = [1, 2].flatMap(n => plannedStop(n).invoices);
  const trip = await carrier.addTrip({ deliveries: [{ ...plannedStop(1), invoices }] });
  const [stop] = trip.deliveries;
  const [taken, refused] = stop.invoices;
  const [rice, cheese] = taken.items;
  await carrier.driver.start(trip);
  const raised = { ...taken, items: [{ ...rice, quantity: '50' }, cheese] };
  await carrier.admin.call(
    editStop,
    editOf(stop, { invoices: [raised, refused, ...plannedStop(3).invoices] }),
  );
  await carrier.driver.deliver(stop, {
    seenEditedAt: null,
    outcome: 'partial',
    occurrenceCode: '04',
    invoices: [
      { id: taken.id, stubKey: await carrier.driver.upload(await drawCargoPhoto(1)) },
      { id: refused.id, outcome: 'refused', occurrenceCode: '04' },
    ],
  });

  await tower.visit(`/trips/${trip.id}?stop=${stop.id}`);
  const signed = tower.page.getByRole('article').first();
  await expect(signed.locator(tower.role('group', 'Invoice 1001'))).toContainText(
    /DeliveredSigned stub.*10 of 10 CX/,
  );
  await expect(tower.role('group', 'Invoice 1002')).toContainText(
    /Refused.*04 · Order cancelled.*0 of 10 CX/,
  );
  await expect(signed.getByRole('row')).toHaveText([
    /^What changed/,
    /1001.*10 CX Rice.*50 CX Rice/,
    /1003Not on the stop/,
  ]);
  await inspectPage(tower, 'stop-by-invoice');
  await tower.role('link', 'The rest, still to deliver').click();
  await expect(tower.page.getByRole('article')).toContainText(/Pending.*40 CX.*Invoice 1003/);
  await inspectPage(tower, 'stop-rest');

  await tower.role('link', 'Deliveries').click();
  await expect(tower.text('1002: Refused · Order cancelled')).toBeVisible();
  await tower.field('Search everything').fill('1002');
  await expect(tower.role('option', /^Customer 1/)).toContainText('1002: Refused');
  await inspectPage(tower, 'lists-by-invoice');

  await tower.visit('/deviations');
  await tower.text('Edit that the driver never saw').click();
  await expect(tower.page.getByRole('dialog')).toContainText(/50 CX Rice.*10 of 10 CX/);
  await inspectPage(tower, 'deviation-unseen-edit');
});

test('A late note is read before its stop is planned again, and an operator makes it stand', async ({
  carrier,
  tower,
}) => {
  const [trip, next] = [await carrier.addTrip(), await carrier.addTrip({ stops: 0 })];
  const [first, second] = trip.deliveries;
  await carrier.driver.start(trip);
  await carrier.admin.call(cancelCompanyTrip, { params: trip, body: {} });
  await expect(
    carrier.driver.deliver(first, {
      outcome: 'partial',
      occurrenceCode: '35',
      items: [{ id: first.invoices[0].items[0].id, deliveredQuantity: '7' }],
    }),
  ).rejects.toThrow('trip_cancelled');
  await expect(carrier.driver.note(second)).rejects.toThrow('trip_cancelled');

  await tower.visit('/deliveries?status=returned');
  await expect(tower.role('row', /Customer 1/)).toContainText('Late note');
  await tower.role('checkbox', 'Select Customer 2').check();
  await inspectPage(tower, 'returned-late');
  await tower.button('Move to a trip').click();
  await expect(tower.page.getByRole('dialog')).toContainText('0 of 10 CX');
  await choose(tower, 'Trip', /^T-2/);
  await tower.page.getByRole('dialog').locator(tower.button('Move to a trip')).click();
  await expect(tower.text('Confirm this to go on')).toBeVisible();
  await inspectPage(tower, 'move-late');
  await tower.field(/^I have read the note/).check();
  await confirm(tower, 'Move to a trip');
  expect((await carrier.readTrip(next)).deliveries).toMatchObject([{ id: second.id }]);

  await tower.role('link', 'Customer 1').click();
  const stop = tower.role('article', 'Customer 1');
  await expect(stop).toContainText(/Late note.*7 of 10 CX/);
  await inspectPage(tower, 'stop-late');
  await stop.locator(tower.button('Make it stand')).click();
  await tower.field('Reason').fill('The shop confirmed by phone');
  await inspectPage(tower, 'stop-stand');
  await confirm(tower, 'Make it stand');
  await expect(stop).not.toContainText('Late note');
  const { deliveries } = await carrier.readTrip(trip);
  expect(deliveries.find(({ id }) => id === first.id)).toMatchObject({
    status: 'partial',
    notes: [{ madeToStand: { reason: 'The shop confirmed by phone' } }],
  });
});

test('A typed invoice that a driver has recorded is pointed out, and a wrong late note is set aside', async ({
  carrier,
  tower,
}) => {
  const [trip, next] = [await carrier.addTrip({ stops: 1 }), await carrier.addTrip({ stops: 0 })];
  const [stop] = trip.deliveries;
  await carrier.driver.start(trip);
  await carrier.admin.call(cancelCompanyTrip, { params: trip, body: {} });
  await expect(carrier.driver.deliver(stop)).rejects.toThrow('trip_cancelled');

  await tower.visit(`/trips/${next.id}`);
  await tower.button('Add stop').first().click();
  await tower.button('Add invoice').click();
  await tower.field('Invoice number').fill('001.001');
  await expect(tower.page.getByRole('dialog')).toContainText(
    /already on a stop for Customer 1\.Late note/,
  );
  await inspectPage(tower, 'stop-known-invoice');

  const other = await tower.openTab();
  await other.visit(`/trips/${trip.id}?stop=${stop.id}`);
  await other.button('Set it aside').click();
  await other.field('Reason').fill('Signed at the wrong shop');
  await inspectPage(other, 'stop-set-aside');
  await confirm(other, 'Set it aside');
  await expect(other.text('Set aside by the office')).toBeVisible();
  await expect(other.button('Make it stand')).toHaveCount(0);
});
