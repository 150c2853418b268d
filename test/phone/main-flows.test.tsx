import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { enterOdometer, find, openApp, openAppOnTrip, press, sign, type } from './app';

test('a wrong password is refused, and the right one opens Trips', async () => {
  const app = await openApp();
  await app.signIn('not the password');
  expect(await screen.findByText('Invalid credentials')).toBeOnTheScreen();
  await app.signIn();
  expect(await screen.findByText(app.trip.code)).toBeOnTheScreen();
});

test('a delivery signed offline survives a restart, reaches the server, and lets the trip end', async () => {
  const { server, trip, ...app } = await openAppOnTrip({ stops: 1 });
  expect(await find('End trip')).toBeDisabled();

  app.setOnline(false);
  await press('Record delivery');
  await sign();
  await type('Receiver’s name', 'Ana Conceição');
  for (const photo of ['Photo 1', 'Photo 2']) {
    await press('Gallery');
    await find(photo);
  }
  await press('Save');
  await find('Sync status, 3 pending');

  await app.restart();
  await find('Sync status, 3 pending');
  app.setOnline(true);
  await find('Sync status, 0 pending');

  await app.openTrip();
  await enterOdometer('End trip', '12080');
  await waitFor(() => expect(server.readTrip(trip).status).toBe('finished'));
  expect(server.readTrip(trip).deliveries).toMatchObject([
    { status: 'delivered', notes: [{ receiverName: 'Ana Conceição', attachments: [{}, {}] }] },
  ]);
});

test('a refusal is held back until an occurrence is chosen from its sheet', async () => {
  const { server, trip } = await openAppOnTrip();
  await press('Record delivery');
  await press('Refused', 'radio');
  await press('Save');
  await screen.findByText('Choose an occurrence');

  await press(/^Occurrence/);
  await press('Order cancelled', 'radio');
  await press('Save');
  await waitFor(() =>
    expect(server.readTrip(trip).deliveries[0].notes).toMatchObject([{ occurrenceCode: '04' }]),
  );
});

test('the form holds still while a finger is on the signature pad', async () => {
  await openAppOnTrip();
  await press('Record delivery');
  const pad = await screen.findByTestId('pad');
  const lockedViews = () => screen.UNSAFE_queryAllByProps({ scrollEnabled: false });

  await fireEventAsync(pad, 'strokeStart');
  expect(lockedViews()).not.toHaveLength(0);
  await act(async () => pad.props.onStrokeEnd(Promise.reject(new Error('The web view died'))));
  expect(lockedViews()).toHaveLength(0);
});

test('a scanned invoice opens its stop', async () => {
  const { trip } = await openAppOnTrip();
  const [, { customer, invoices }] = trip.deliveries;
  await press(/^Scan/);
  await fireEventAsync(await screen.findByTestId('scanner'), 'scan', invoices[0].accessKey);
  await screen.findByText('Rice 5 kg');
  expect(screen.getAllByText(customer.name)).not.toHaveLength(0);
});

test('a pin on the map opens its stop', async () => {
  await openAppOnTrip();
  await press('Map');
  await press(/^Stop 2: Customer 2/);
  expect(await screen.findByText('Rice 5 kg')).toBeOnTheScreen();
});

test('an expense and a journey event reach the server', async () => {
  const { server, trip } = await openAppOnTrip();
  await press('Expenses');
  await press('Add expense');
  await press('Fuel', 'radio');
  await type(/^Amount/, '250.00');
  await type(/^Litres/, '40');
  await press('Save');
  await press('Back');

  await press(/^Journey/);
  await press('Add event');
  await press('Meal break', 'radio');
  await press('Save');
  await waitFor(() =>
    expect(server.readTrip(trip)).toMatchObject({
      expenses: [{ category: 'fuel', amount: expect.stringMatching(/^250(\.00)?$/) }],
      journeyEvents: [{ type: 'driving_start' }, { type: 'meal_break' }],
    }),
  );
});

test('a tap on a reply’s notification opens Chat, where an answer waits for the signal', async () => {
  const { server, driver, device, setOnline } = await openAppOnTrip();
  const { notifications, openListeners } = device.system;
  act(() => device.foreground.set(false));
  server.replyAsTower(driver, 'Use dock 3');
  await waitFor(() =>
    expect([...notifications.values()]).toMatchObject([
      { id: 'driving-break' },
      { id: 'driving-daily_work' },
      { topic: 'chat' },
    ]),
  );

  act(() => {
    device.foreground.set(true);
    openListeners.forEach(open => open('chat'));
  });
  await screen.findByText('Use dock 3');

  setOnline(false);
  await type('Message', 'Arrived at dock');
  await press('Send');
  await screen.findByText(/Queued/);
  setOnline(true);
  await find('Sync status, 0 pending');
  expect(screen.queryByText(/Queued/)).toBeNull();
});
