import { screen } from '@testing-library/react-native';
import { rethrowAsUnreadable } from '../../src/core/device-error.rule';
import { noteItems } from '../support/outbox-items';
import { find, openAppOnTrip, press, type } from './app';

const DISK_FULL = new Error('java.io.IOException: write failed: ENOSPC (No space left on device)');

const saveSignedNote = async ({ trip, device, workspace }, draft = {}) => {
  const signature = await workspace().media.keep(device.pick(Buffer.from('signature')));
  await workspace().outbox.save(noteItems(trip, trip.deliveries[0], { signature, ...draft }));
};

const tryManyTimes = async app => {
  for (let turn = 0; turn < 6; turn++) await app.workspace().sync.now();
};

test('Sync status names each cause, and offers Discard only for a refusal, with no promise', async () => {
  const app = await openAppOnTrip();
  const upload = jest.spyOn(app.device.files, 'upload');
  const notesGet = fault => {
    upload.mockRestore();
    app.server.spoil('POST /delivery-notes', { ...fault, times: 99 });
  };
  app.openScreen('SyncStatus');
  upload.mockRejectedValue(DISK_FULL);
  await saveSignedNote(app);

  for (const [spoil, cause] of [
    [() => upload.mockRejectedValue(DISK_FULL), /^This phone could not use its storage/],
    [() => upload.mockRejectedValue(new Error('timeout')), /^The server has not answered/],
    [() => notesGet({ status: 500 }), /^The server answers with an error/],
  ]) {
    spoil();
    await tryManyTimes(app);
    await screen.findByText(cause);
    expect(screen.queryByText('Discard')).toBeNull();
  }

  notesGet({ status: 409 });
  await press('Retry');
  await press('Discard');
  expect(await screen.findByText(/may have reached the Control Tower/)).toBeOnTheScreen();
});

test('a link past the hourly limit waits, and the note stays synced with the link that works', async () => {
  const { server, trip, ...app } = await openAppOnTrip();
  const [stop] = trip.deliveries;
  await saveSignedNote({ trip, ...app });
  await app.workspace().sync.now();
  Object.assign(server.changeTrip(trip, {}).deliveries[0].notes[0], {
    acceptanceStatus: 'pending',
    acceptanceMessage: 'sent',
    acceptancePhone: '+5521987650001',
  });
  await app.workspace().sync.now();

  server.spoil('POST /delivery-notes/:id/acceptance', {
    status: 429,
    code: 'rate_limited',
    times: 99,
  });
  app.openScreen('DeliveryDetail', { tripId: trip.id, deliveryId: stop.id });
  await press('Resend link');
  await type('Receiver’s mobile number', '21 98765-0002');
  await press('Send new link');
  await find('Sync status, 1 pending');
  await tryManyTimes(app);
  await screen.findByText(/0002 is still waiting on this phone. The server’s limit/);
  expect(screen.getByText(/^Acceptance by message.*0001$/)).toBeOnTheScreen();
  expect(screen.getByText('synced')).toBeOnTheScreen();
});

test('too many passwords, an unreadable image and a full disk each say so', async () => {
  const { server, trip, device, openScreen } = await openAppOnTrip();
  server.spoil('POST /me/password', { status: 429, code: 'rate_limited' });
  openScreen('PasswordForm');
  await type('Current password', 'not the password');
  await type('New password', 'a long new password');
  await press('Save');
  await screen.findByText(/^Too many tries/);

  openScreen('ExpenseForm', { tripId: trip.id });
  for (const [error, words] of [
    [new Error('Unable to load source image from path'), /could not be read/],
    [DISK_FULL, /free space/],
  ]) {
    device.pickers.choosePhotos = async () => rethrowAsUnreadable(error);
    await press('Gallery');
    expect(await screen.findByText(words)).toBeOnTheScreen();
  }
});
