import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { find, openAppOnTrip, press, sign, type } from './app';

const notesOn = (server, trip) => server.readTrip(trip).deliveries[0].notes;

const reconnect = ({ setOnline }) => [false, true].forEach(isOnline => setOnline(isOnline));

test('a stop has one draft, which shows and can be cleared', async () => {
  await openAppOnTrip({ stops: 1 });
  await press('Record delivery');
  await type('Notes', 'Gate 3');
  await press('Close');
  await screen.findAllByText('Draft not saved');

  fireEvent.press(screen.getAllByRole('button', { name: /Customer 1/ })[0]);
  await press('Could not deliver, try later');
  await screen.findByDisplayValue('Gate 3');
  expect(await find('Could not deliver, try later', 'radio')).toBeChecked();
  await press('Clear');
  await press('Clear draft');
  await press('Record delivery');
  expect(await screen.findByLabelText('Notes')).toHaveDisplayValue('');
  await type('Notes', 'x');
  await type('Notes', '');
  await press('Close');
  await find('Record delivery');
  expect(screen.queryByText('Draft not saved')).toBeNull();
});

test('drafts whose trip went to another driver are saved and sent after a sign-out', async () => {
  const app = await openAppOnTrip();
  const { server, trip } = app;
  await press('Record delivery');
  await sign();
  await press('Close');
  await press('Expenses');
  await press('Add expense');
  await press('Toll', 'radio');
  await type(/^Amount/, '12');
  await press('Close');
  await screen.findByText('Draft not saved');
  await press('Back');
  await press(/^Journey/);
  await press('Add event');
  await press('Waiting', 'radio');
  await press('Close');

  const reassignedAt = new Date().toISOString();
  server.changeTrip(trip, { driverId: server.addDriver().id });
  await app.restart();
  await press('Profile');
  await app.signOut();
  await app.signIn();
  await press('See drafts');
  for (const draft of [/^Delivery note/, /^Expense/, /^Journey event/]) {
    await press(draft);
    await press('Save');
  }
  const late = { flag: 'after_reassignment' };
  await waitFor(() =>
    expect(server.readTrip(trip)).toMatchObject({
      deliveries: [{ notes: [{ ...late, signatureKey: expect.any(String) }] }, {}],
      expenses: [{ ...late, category: 'toll' }],
      journeyEvents: [
        { flag: null, type: 'driving_start' },
        { ...late, type: 'waiting' },
      ],
    }),
  );
  expect(notesOn(server, trip)[0].createdAt < reassignedAt).toBe(true);
});

test('a note that is still on the phone shows the goods that were signed, though the stop has changed', async () => {
  const app = await openAppOnTrip({ stops: 1 });
  const { server, trip } = app;
  server.spoil('POST /delivery-notes', { status: 500, times: 100 });
  await press('Record delivery');
  await sign();
  await press('Save');
  server.editStop(trip.deliveries[0], ({ invoices }) => (invoices[0].items[0].quantity = '50'));
  reconnect(app);
  await press(/Customer 1/);
  await screen.findByText(/^This note is about the stop as it was/);
  expect(screen.getByText('10 CX')).toBeOnTheScreen();
  expect(notesOn(server, trip)).toEqual([]);
});

test('a stub taken while Android ended the app goes to its invoice, and stubs can be the signature', async () => {
  const app = await openAppOnTrip({ stops: 1, invoices: 2, company: { stubIsSignature: true } });
  const { server, trip, device } = app;
  const { takePhoto } = device.pickers;
  device.pickers.takePhoto = jest.fn(() => new Promise(() => {}));
  await press('Record delivery');
  await press('Photograph the stubs');
  await press('Skip');
  await screen.findByText('Stub of invoice 2001');
  fireEvent.press(screen.getAllByRole('button', { name: 'Take photo' })[0]);
  await waitFor(() => expect(device.pickers.takePhoto).toHaveBeenCalled());

  act(() => device.foreground.set(false));
  const photo = device.pick(Buffer.from('the second stub'));
  Object.assign(device.pickers, { takePhoto, recoverPhoto: async () => [photo] });
  await app.restart();
  act(() => device.foreground.set(true));
  await screen.findByText('Signed stubs (1 of 2)');
  await press('Save');
  await screen.findByText(/^Photograph every stub, collect a signature/);
  await press('Photograph the stub');
  await screen.findByText('Stub of invoice 1001');
  fireEvent.press(screen.getAllByRole('button', { name: 'Take photo' })[0]);
  await screen.findByText('Signed stubs (2 of 2)');
  await press('Save');

  await waitFor(() => expect(notesOn(server, trip)).toMatchObject([{ signatureKey: null }]));
  const [, { stubKey }] = server.readTrip(trip).deliveries[0].invoices;
  expect(String(server.media.get(stubKey).bytes)).toBe('the second stub');
});

test('a partial delivery that refuses every invoice is offered as Refused, and each keeps its occurrence', async () => {
  const { server, trip } = await openAppOnTrip({ stops: 1, invoices: 2 });
  await press('Record delivery');
  await press('Partial', 'radio');
  await press('Refuse invoice 1001', 'checkbox');
  await press('Order cancelled', 'radio');
  await press('Refuse invoice 2001', 'checkbox');
  await press('Wrong price', 'radio');
  await press('Save');
  await press('Save as Refused');
  await waitFor(() =>
    expect(server.readTrip(trip).deliveries).toMatchObject([
      { status: 'refused', invoices: [{ occurrenceCode: '04' }, { occurrenceCode: '08' }] },
    ]),
  );
});
