import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { find, openAppOnTrip, press, type } from './app';

const chooseOutcome = async outcome => {
  await press('Record delivery');
  await press(outcome, 'radio');
  await press(/^Occurrence/);
  await press('Order cancelled', 'radio');
};

const notesOn = (server, trip) => server.readTrip(trip).deliveries[0].notes;

test('Save waits for photos that are still being resized', async () => {
  const { server, trip, device } = await openAppOnTrip();
  const picked = await device.pickers.choosePhotos(1);
  let finishResizing;
  const resized = new Promise(resolve => (finishResizing = resolve));
  device.pickers.choosePhotos = () => resized;

  await chooseOutcome('Refused');
  fireEvent.press(await find('Gallery'));
  expect(await find('Save')).toBeDisabled();
  finishResizing(picked);
  await press('Save');
  await waitFor(() => expect(notesOn(server, trip)).toMatchObject([{ attachments: [{}] }]));
});

test('the edit of a saved expense survives a kill, also once its trip is gone', async () => {
  const { server, trip, device, ...app } = await openAppOnTrip();
  const killBehindCamera = async () => {
    act(() => device.foreground.set(false));
    await app.restart();
    act(() => device.foreground.set(true));
  };
  app.setOnline(false);
  await press('Expenses');
  await press('Add expense');
  await press('Toll', 'radio');
  await type(/^Amount/, '12');
  await press('Save');
  await press(/Toll/);
  await press('Edit');
  await type(/^Amount/, '21');
  await killBehindCamera();
  await screen.findByDisplayValue('21');

  server.trips.delete(trip.id);
  app.setOnline(true);
  await waitFor(() => expect([...device.disk.rows.keys()].join()).not.toContain(trip.id));
  await killBehindCamera();
  await screen.findByDisplayValue('21');
  await press('Close');
  await app.restart();
  expect(await find('Profile')).toBeOnTheScreen();
});

test('one short item among 990 is found by name, and a wrong count never hides', async () => {
  const { server, trip, setOnline } = await openAppOnTrip({ stops: 1 });
  const [invoice] = server.changeTrip(trip, { code: 'T-990' }).deliveries[0].invoices;
  invoice.items = Array.from({ length: 990 }, (_, index) => ({
    ...invoice.items[0],
    id: crypto.randomUUID(),
    description: `Feijão ${index}`,
    quantity: '5',
  }));
  setOnline(false);
  setOnline(true);
  await screen.findByText('T-990');

  await chooseOutcome('Partial');
  await find('Show more (980)');
  await type('Find an item', 'feijao 777');
  await type('Feijão 777', '9');
  await type('Find an item', 'rice');
  await press('Save');
  await type('Feijão 777', '3');
  await press('Save');
  await press('Save without a signature');
  await waitFor(() =>
    expect(notesOn(server, trip)).toMatchObject([
      { items: [{ id: invoice.items[777].id, deliveredQuantity: '3' }] },
    ]),
  );
});

test('a form closed while it waits for GPS still saves, and closes no other screen', async () => {
  const { device } = await openAppOnTrip();
  await press(/^Journey/);
  await press('Add event');
  await press('Waiting', 'radio');
  device.locator.locate = jest.fn(() => new Promise(() => {}));
  const close = await find('Close');
  await press('Save');
  await waitFor(() => expect(device.locator.locate).toHaveBeenCalled());
  fireEvent.press(close);
  await waitFor(() => expect(screen.getAllByText('synced')).toHaveLength(2));
  expect(await find('Add event')).toBeOnTheScreen();
});

test('a screen that crashes is reported, and works again on another try', async () => {
  const { device } = await openAppOnTrip();
  const quiet = jest.spyOn(console, 'error').mockImplementation(() => {});
  const { SignaturePad } = device.views;
  device.views.SignaturePad = () => {
    throw new Error('The pad broke');
  };
  await press('Record delivery');
  await screen.findByText('This screen stopped working');
  expect(device.system.crashes).toMatchObject([{ kind: 'screen_crashed' }]);

  device.views.SignaturePad = SignaturePad;
  quiet.mockRestore();
  await press('Try again');
  expect(await find('Save')).toBeEnabled();
});
