import { LIMITS } from '@haulnote/contract/core/limits';
import { getMedia } from '@haulnote/contract/media/media.route';
import sharp from 'sharp';
import { expect, test } from './support/fixtures';
import { inspectPhoneScreen } from './support/inspect';
import { chooseOccurrence, countTaps, onTheRoad, recordSigned } from './support/on-the-road';
import { openStop, stopRow } from './support/trip-page';

const notesOf = async (carrier, trip) =>
  (await carrier.readTrip(trip)).deliveries.flatMap(({ notes }) => notes);

test('Acceptance 3: Occurrence required', async ({ carrier, phone }) => {
  const trip = await onTheRoad(carrier, phone);
  await phone.button('Record delivery').click();
  await phone.role('radio', 'Refused').click();
  await phone.field('Notes').fill('Manager away');
  await phone.button('Save').click();
  await expect(phone.text('Choose an occurrence')).toBeInViewport();
  await expect(phone.field('Notes')).toHaveValue('Manager away');
  expect(await notesOf(carrier, trip)).toEqual([]);
});

test('Acceptance 4: Offline note', async ({ carrier, phone }) => {
  const trip = await onTheRoad(carrier, phone);
  await phone.page.context().setOffline(true);
  await phone.button('Record delivery').click();
  await phone.sign();
  await phone.addPhotos(2);
  await expect(phone.button('Photo 2')).toBeVisible();
  await phone.button('Save').click();
  await expect(phone.text('local')).toBeVisible();
  await phone.expectPending(3);

  await phone.page.context().setOffline(false);
  await phone.expectPending(0);
  await expect(phone.text('synced')).toBeVisible();
  expect(await notesOf(carrier, trip)).toMatchObject([
    { signatureKey: expect.any(String), attachments: [{}, {}] },
  ]);
});

test('Two taps record a signed delivery and lead to the next stop', async ({ carrier, phone }) => {
  const trip = await onTheRoad(carrier, phone);
  const taps = await countTaps(phone);
  await expect(phone.button('Record delivery')).toBeInViewport({ ratio: 1 });
  await phone.button('Record delivery').click();
  await expect(phone.page.getByTestId('signature-pad')).toBeInViewport({ ratio: 1 });
  await phone.sign();
  await phone.button('Save').click();

  await expect(phone.text('Next stop').locator('../..')).toContainText('Customer 2');
  expect(await taps()).toBe(2);
  await expect
    .poll(() => notesOf(carrier, trip))
    .toMatchObject([{ outcome: 'delivered', signatureKey: expect.any(String) }]);
});

test('The last receiver is offered, a dot is no signature, and a far stop asks first', async ({
  carrier,
  phone,
}) => {
  const earlier = await carrier.addTrip({ stops: 1 });
  await carrier.driver.start(earlier);
  await carrier.driver.deliver(earlier.deliveries[0], { receiverDoc: 'RG 77' });
  await carrier.driver.end(earlier);
  const trip = await onTheRoad(carrier, phone);
  await phone.set({ position: 'away' });
  await phone.button('Record delivery').click();
  await expect(phone.field('Receiver’s name')).toHaveValue('');
  await phone.button('Last time: Ana Conceição').click();

  await phone.page.getByTestId('signature-pad').click();
  await phone.button('Save').click();
  await expect(phone.text('Collect a signature or request acceptance by message')).toBeVisible();
  await phone.sign();
  await phone.button('Save').click();
  await expect(phone.text('You are 4 km from this stop')).toBeVisible();
  await inspectPhoneScreen(phone, 'note-far');
  await phone.button('Save anyway').click();
  await expect
    .poll(() => notesOf(carrier, trip))
    .toMatchObject([{ receiverName: 'Ana Conceição', receiverDoc: 'RG 77' }]);
});

test('A form survives a kill behind the camera and a full disk, and a double tap saves it once', async ({
  carrier,
  phone,
}) => {
  const trip = await onTheRoad(carrier, phone);
  await phone.button('Record delivery').click();
  await phone.sign();
  await phone.addPhotos(1);
  await expect(phone.button('Photo 1')).toBeVisible();
  await phone.field('Receiver’s name').fill('Ana');
  await Promise.all([phone.page.waitForEvent('filechooser'), phone.button('Take photo').click()]);
  await phone.restart();
  await expect(phone.role('img', 'Signature').first()).toBeAttached();

  await phone.set({ isStorageFull: true });
  await phone.button('Save').click();
  await expect(phone.text(/^Not saved/)).toBeVisible();
  await inspectPhoneScreen(phone, 'note-not-saved');
  await phone.set({ isStorageFull: false });
  await phone.button('Save').dblclick();
  await expect(phone.text('synced')).toBeVisible();
  expect(await notesOf(carrier, trip)).toMatchObject([
    { receiverName: 'Ana', signatureKey: expect.any(String), attachments: [{}] },
  ]);
});

test('With camera and location denied, a partial note takes gallery photos and files within the limits', async ({
  carrier,
  newPhone,
}) => {
  const phone = await newPhone({ switches: { camera: 'blocked', location: 'blocked' } });
  const trip = await onTheRoad(carrier, phone);
  await phone.button('Record delivery').click();
  await phone.role('radio', 'Partial').click();
  await chooseOccurrence(phone, 'Wrong quantity');
  await phone.field('Cheese').fill('1,75');
  await expect(phone.button('Take photo')).toHaveCount(0);

  const buffer = await sharp({
    create: { width: 2400, height: 1200, channels: 3, background: 'teal' },
  })
    .png()
    .toBuffer();
  await phone.pickFiles(phone.button('Gallery'), {
    name: 'wide.png',
    mimeType: 'image/png',
    buffer,
  });
  await expect(phone.button('Photo 1')).toBeVisible();
  await phone.addPhotos(10);
  await expect(phone.text('Photos (10 of 10)')).toBeVisible();
  const pdf = (name, size) => ({ name, mimeType: 'application/pdf', buffer: Buffer.alloc(size) });
  await phone.pickFiles(phone.button('Attach file'), [
    pdf('laudo.pdf', 900),
    pdf('huge.pdf', LIMITS.fileBytes + 1),
  ]);
  await expect(phone.text('huge.pdf is over the limit of 10 MB.')).toBeVisible();
  await inspectPhoneScreen(phone, 'note-files');
  await phone.button('Save').click();
  await phone.button('Save without a signature').click();

  await expect
    .poll(() => notesOf(carrier, trip))
    .toMatchObject([{ lat: null, items: [{ deliveredQuantity: '1.75' }] }]);
  const [{ attachments }] = await notesOf(carrier, trip);
  expect(attachments.map(({ name }) => name)).toEqual([...Array(10).fill(null), 'laudo.pdf']);
  const photo = await carrier.admin.fetch(getMedia, { params: attachments[0] });
  expect(await sharp(await photo.arrayBuffer()).metadata()).toMatchObject({
    format: 'jpeg',
    width: 1600,
    height: 800,
  });
  expect(await carrier.deviations()).toMatchObject([{ kind: 'no_location' }, { kind: 'partial' }]);
});

test('A closed shop is tried, moved behind and handed back, all offline', async ({
  carrier,
  phone,
  tower,
}) => {
  const trip = await onTheRoad(carrier, phone);
  await tower.visit(`/trips/${trip.id}`);
  await phone.set({ isOffline: true });
  await phone.button('Record delivery').click();
  await phone.role('radio', 'Could not deliver, try later').click();
  await chooseOccurrence(phone, 'Closed');
  await phone.button('Save').click();
  await expect(phone.text('Next stop').locator('../..')).toContainText('Customer 2');
  await recordSigned(phone);

  await phone
    .button(/^1 Customer 1/)
    .first()
    .click();
  await phone.button('Hand back to the Control Tower').click();
  await phone.button('Hand back').click();
  await phone.enterOdometer('End trip', '12040');
  await phone.expectPending(5);
  await phone.set({ isOffline: false });

  await expect(stopRow(tower, 'Customer 1')).toContainText('Left this trip');
  await expect(await openStop(tower, 'Customer 1')).toContainText('21 · Closed');
  await expect
    .poll(() => carrier.readTrip(trip))
    .toMatchObject({ status: 'finished', deliveryCount: 1 });
  expect(await carrier.deviations()).toMatchObject([
    { kind: 'attempted' },
    { kind: 'handed_back' },
  ]);
});
