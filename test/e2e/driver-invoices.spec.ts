import { editStop } from '@haulnote/contract/planning/stop.route';
import { planOfStop } from '@haulnote/contract/planning/stop.rule';
import { createCarrier } from '../support/carrier';
import { plannedStopWithInvoices } from '../support/records';
import { stopOfTwoShippers } from '../support/shippers';
import { expect, test } from './support/fixtures';
import { inspectPhoneScreen } from './support/inspect';
import { chooseOccurrence, countTaps, onTheRoad } from './support/on-the-road';

const firstStopOf = async (carrier, trip) =>
  (await carrier.readTrip(trip)).deliveries.find(({ id }) => id === trip.deliveries[0].id);

const openFirstStop = phone =>
  phone
    .button(/^1 Customer 1/)
    .first()
    .click();

/** The 10 boxes of rice become 50, and an invoice for three televisions is added. */
const raiseTheOrder = ({ admin }, stop) => {
  const { invoices } = planOfStop(stop);
  const [rice, cheese] = invoices[0].items;
  const raised = [
    { ...invoices[0], items: [{ ...rice, quantity: '50' }, cheese] },
    {
      number: '77',
      totalValue: '9000',
      items: [{ description: 'Television', quantity: '3', unit: 'UN' }],
    },
  ];
  return admin.call(editStop, {
    params: stop,
    body: { from: { invoices }, to: { invoices: raised } },
  });
};

test('One invoice refused', async ({ carrier, phone }) => {
  const trip = await onTheRoad(carrier, phone, { deliveries: [plannedStopWithInvoices(1, 5)] });
  const taps = await countTaps(phone);
  await phone.button('Record delivery').click();
  await phone.role('radio', 'Partial').click();
  await inspectPhoneScreen(phone, 'note-invoices');
  await phone.role('checkbox', 'Refuse invoice 3001').click();
  await expect(phone.role('radio', 'Wrong price')).toBeInViewport();
  await inspectPhoneScreen(phone, 'note-invoice-occurrence');
  await phone.role('radio', 'Wrong price').click();
  await inspectPhoneScreen(phone, 'note-invoice-refused');
  await phone.sign();
  await phone.button('Save').click();
  await expect(phone.text('Delivery note saved')).toBeVisible();
  expect(await taps()).toBe(5);

  const delivered = { outcome: 'delivered', occurrenceCode: null };
  const refused = { number: '3001', outcome: 'refused', occurrenceCode: '08' };
  await expect
    .poll(() => firstStopOf(carrier, trip))
    .toMatchObject({
      status: 'partial',
      notes: [{ signatureKey: expect.any(String) }],
      invoices: [delivered, delivered, refused, delivered, delivered],
    });
  await openFirstStop(phone);
  await expect(phone.text('Wrong price')).toBeVisible();
  await inspectPhoneScreen(phone, 'stop-invoice-refused');
});

test('Required stubs are photographed one after another, and one is added to the saved note offline', async ({
  server,
  phone,
}) => {
  const carrier = await createCarrier(server, { requiresStubs: true });
  const trip = await onTheRoad(carrier, phone, { deliveries: [plannedStopWithInvoices(1, 3)] });
  const shoot = () =>
    phone.addPhotos(1, phone.page.getByRole('dialog').getByRole('button', { name: 'Take photo' }));
  await phone.set({ isOffline: true });
  await phone.button('Record delivery').click();
  await phone.sign();
  await phone.button('Save').click();
  await expect(phone.text('A signed stub is still required for 1001, 2001, 3001')).toBeInViewport();
  await inspectPhoneScreen(phone, 'note-stubs-required');
  await phone.button('Photograph the stubs').click();
  await shoot();
  await expect(phone.text('Stub of invoice 2001')).toBeVisible();
  await inspectPhoneScreen(phone, 'note-stub-step');
  await phone.button('It is in the last photo').click();
  await shoot();
  await expect(phone.text('Signed stubs (3 of 3)')).toBeVisible();
  await inspectPhoneScreen(phone, 'note-stubs');
  await phone.button('Save').click();

  await openFirstStop(phone);
  await phone.button('Add a photo or stub').click();
  await phone.addPhotos(1);
  await expect(phone.button('Photo 1')).toBeVisible();
  await phone.button('Photograph the stubs').click();
  await shoot();
  await expect(phone.text('Stub of invoice 2001')).toBeVisible();
  await phone.page.keyboard.press('Escape');
  await inspectPhoneScreen(phone, 'note-addition');
  await phone.button('Save').click();
  await phone.expectPending(5);
  await expect(phone.text('Added later')).toBeVisible();
  await inspectPhoneScreen(phone, 'stop-stubs');

  await phone.set({ isOffline: false });
  await phone.expectPending(0);
  const {
    invoices,
    notes: [note],
  } = await firstStopOf(carrier, trip);
  const [first, second, third] = invoices.map(
    ({ id }) => note.invoices.find(each => each.id === id).stubKey,
  );
  expect([second === first, third === first]).toEqual([true, false]);
  expect(note).toMatchObject({ attachments: [], additions: [{ kind: 'stub' }, { kind: 'photo' }] });
  expect(invoices.map(({ stubKey }) => stubKey)).toEqual([
    note.additions[0].storageKey,
    second,
    third,
  ]);
});

test('A stub photo is shared between the invoices of one shipper alone', async ({
  carrier,
  phone,
}) => {
  const {
    invoices: [rice, beans, televisions],
    ...stop
  } = stopOfTwoShippers();
  const unnamed = ['11', '22'].map(number => ({ ...beans, number, shipper: null }));
  const invoices = [rice, televisions, beans, { ...beans, number: '48215' }, ...unnamed];
  await onTheRoad(carrier, phone, { deliveries: [{ ...stop, invoices }] });
  await phone.button('Record delivery').click();
  await phone.button('Photograph the stubs').click();
  await phone.addPhotos(1, phone.page.getByRole('dialog').locator(phone.button('Take photo')));
  await phone.button('All of this shipper’s are in it').click();
  await expect(phone.text('Stub of invoice 7781')).toBeVisible();
  await expect(phone.button('It is in the last photo')).toHaveCount(0);
  await phone.button('Skip').click();
  await phone.addPhotos(1, phone.page.getByRole('dialog').locator(phone.button('Take photo')));
  await expect(phone.text('Stub of invoice 22')).toBeVisible();
  await expect(phone.button('It is in the last photo')).toHaveCount(0);
  await phone.button('Skip').click();
  await expect(phone.text(/48213, 48214, 48215$/)).toBeVisible();
});

test('A signature for 10 boxes stays one for 10 boxes when the Tower makes them 50', async ({
  carrier,
  phone,
}) => {
  const trip = await onTheRoad(carrier, phone, { stops: 1 });
  await phone.button('Record delivery').click();
  await phone.sign();
  await raiseTheOrder(carrier, trip.deliveries[0]);
  await expect(phone.text(/^The Control Tower has changed this stop/)).toBeVisible();
  await phone.button('Save').click();
  await expect(phone.text('Rice 5 kg: 10 CX → 50 CX')).toBeVisible();
  await expect(phone.text('Television: 3 UN')).toBeVisible();
  await inspectPhoneScreen(phone, 'note-stop-changed');
  await phone.button('Keep what was signed').click();

  await expect
    .poll(async () => (await carrier.readTrip(trip)).deliveries)
    .toMatchObject([
      {
        status: 'delivered',
        invoices: [{ items: [{ quantity: '10', deliveredQuantity: '10' }, {}] }],
      },
      { status: 'pending', invoices: [{ items: [{ quantity: '40' }] }, { number: '77' }] },
    ]);
  expect(await carrier.deviations()).toMatchObject([{ kind: 'unseen_edit' }]);
});

test('A partial draft shows a raised quantity first, and saves no shortfall that nobody typed', async ({
  carrier,
  phone,
}) => {
  const trip = await onTheRoad(carrier, phone, { stops: 1 });
  await phone.button('Record delivery').click();
  await phone.role('radio', 'Partial').click();
  await chooseOccurrence(phone, 'Wrong quantity');
  await phone.field('Rice 5 kg').fill('0');
  await phone.field('Cheese').fill('0');
  await phone.button('Save').click();
  await expect(phone.button('Save as Refused')).toBeVisible();
  await inspectPhoneScreen(phone, 'note-nothing-delivered');
  await phone.button('Check the note').click();
  await phone.field('Rice 5 kg').fill('10');
  await phone.field('Cheese').fill('1');
  await phone.sign();
  await phone.button('Close').click();
  await expect(phone.text('Draft not saved').first()).toBeVisible();
  await inspectPhoneScreen(phone, 'trip-with-draft');

  await raiseTheOrder(carrier, trip.deliveries[0]);
  await phone.button('Record delivery').click();
  await expect(phone.text('Rice 5 kg: 10 CX → 50 CX')).toBeVisible();
  await phone.button('Use the changes').click();
  await phone.button(/^Invoice 1001/).click();
  await expect(phone.field('Rice 5 kg')).toHaveValue('50');
  await inspectPhoneScreen(phone, 'note-invoice-counts');
  await phone.button('Save').click();
  await phone.button('Save without a signature').click();
  await expect
    .poll(() => firstStopOf(carrier, trip))
    .toMatchObject({
      notes: [{ missedEdit: false, signatureKey: null }],
      invoices: [
        { occurrenceCode: '35', items: [{ deliveredQuantity: '50' }, { deliveredQuantity: '1' }] },
        { outcome: 'delivered' },
      ],
    });
});

test('A signed draft is saved and sent after a reassignment and a restart, or after a cancellation', async ({
  carrier,
  phone,
}) => {
  const expectLateNote = (trip, flag) =>
    expect
      .poll(() => firstStopOf(carrier, trip))
      .toMatchObject({ notes: [{ flag, signatureKey: expect.any(String) }] });
  const stranded = phone.text(/^This stop is no longer yours/);

  const reassigned = await onTheRoad(carrier, phone);
  await phone.button('Record delivery').click();
  await phone.sign();
  await carrier.changeTrip(reassigned, { driverId: (await carrier.addDriver()).id });
  await expect(stranded).toBeVisible();
  await inspectPhoneScreen(phone, 'note-stranded');
  await phone.restart();
  await expect(stranded).toBeVisible();
  await phone.button('Save').click();
  await expectLateNote(reassigned, 'after_reassignment');

  const cancelled = await carrier.addTrip({ deliveries: [plannedStopWithInvoices(3, 1)] });
  await carrier.driver.start(cancelled);
  await phone.back();
  await phone.role('tab', /In progress/).click();
  await phone.openTrip(cancelled);
  await phone.button('Record delivery').click();
  await phone.sign();
  await phone.button('Close').click();
  await carrier.changeTrip(cancelled, { status: 'cancelled' });
  await expect(phone.button('Open draft')).toBeVisible();
  await inspectPhoneScreen(phone, 'trip-stranded-draft');
  await phone.button(/^Sync status/).click();
  await inspectPhoneScreen(phone, 'sync-drafts');
  await phone.button(/^Delivery note/).click();
  await phone.button('Save').click();
  await expectLateNote(cancelled, 'after_cancellation');
});
