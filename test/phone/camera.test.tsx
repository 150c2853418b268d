import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { find, openAppOnTrip, press, type } from './app';

const behindTheCamera = async () => {
  const app = await openAppOnTrip();
  const { pickers, foreground } = app.device;
  let shoot;
  pickers.takePhoto = jest.fn(() => new Promise(resolve => (shoot = resolve)));
  await press('Expenses');
  await press('Add expense');
  await press('Toll', 'radio');
  await type(/^Amount/, '12');
  fireEvent.press(await find('Take photo'));
  await waitFor(() => expect(pickers.takePhoto).toHaveBeenCalled());
  act(() => foreground.set(false));
  return { ...app, shoot, photo: app.device.pick(Buffer.from('the receipt')) };
};

const saveAndReadReceipt = async ({ server, trip, device }) => {
  act(() => device.foreground.set(true));
  await press('Save');
  await waitFor(() => expect(server.readTrip(trip).expenses).toHaveLength(1));
  return String(server.media.get(server.readTrip(trip).expenses[0].receiptKey)?.bytes);
};

test('a photo taken while Android ended the app goes to the form that asked for it', async () => {
  const app = await behindTheCamera();
  app.device.pickers.recoverPhoto = async () => [app.photo];
  await app.restart();
  expect(await saveAndReadReceipt(app)).toBe('the receipt');
});

test('a photo that arrives after Android rebuilt the screens goes to the new form', async () => {
  const app = await behindTheCamera();
  app.rebuildScreens();
  await waitFor(async () => expect(await find('Save')).toBeDisabled());
  app.shoot([app.photo]);
  expect(await saveAndReadReceipt(app)).toBe('the receipt');
});

test('a photo that cannot be found is asked for again, once', async () => {
  const app = await behindTheCamera();
  app.device.pickers.recoverPhoto = jest.fn(async () => []);
  await app.restart();
  await screen.findByText('No photo came back from the camera. Take it again.');
  await app.restart();
  await screen.findByDisplayValue('12');
  expect(app.device.pickers.recoverPhoto).toHaveBeenCalledTimes(1);
});
