import { screen, waitFor } from '@testing-library/react-native';
import { TripsTabs } from '../../src/navigation/trips-tabs.navigator';
import {
  chatItem,
  endItem,
  expenseItem,
  journeyItem,
  noteItems,
  startItem,
} from '../support/outbox-items';
import { openApp, press } from './app';
import { SCREENS } from './screens';

const READS = ['GET /trip-list', 'GET /logbook', 'GET /logbook/changes', 'GET /chat/messages'];
const WRITES = ['POST /delivery-notes', 'POST /expenses'];

const spoil =
  (routes, fault) =>
  ({ server }) =>
    routes.forEach(route => server.spoil(route, { ...fault, times: 999 }));
const change =
  changes =>
  ({ server, trip }) =>
    server.changeTrip(trip, changes);
const reassign = change({ driverId: crypto.randomUUID() });
const turnTrackingOn = ({ server }) => Object.assign(server.company, { tracksTrips: true });
const signIn = async app => {
  await app.signIn();
  await waitFor(() => expect(app.workspace()).toBeTruthy());
};
const sync = app => app.workspace().sync.now();
const goOffline = ({ device }) => device.online.set(false);
const refusePermissions = ({ device }) =>
  Object.assign(device.system.permissions, {
    camera: 'blocked',
    location: 'blocked',
    notifications: 'blocked',
  });
const start = app => app.workspace().outbox.save([startItem(app.trip)]);
const work = async ({ trip, device, workspace }, { noteId }) => {
  const signature = await workspace().media.keep(device.pick(Buffer.from('signature')));
  await workspace().outbox.save([
    ...noteItems(trip, trip.deliveries[0], { id: noteId, signature, receiverName: 'Ana' }),
    journeyItem(trip),
    expenseItem(trip),
    chatItem('At the dock'),
  ]);
};
const end = ({ trip, workspace }) =>
  workspace().outbox.save([...noteItems(trip, trip.deliveries[1]), endItem(trip)]);

const planned = [signIn, sync];
const started = [...planned, start, sync];
const SITUATIONS = {
  loading: [spoil(READS, { hangs: true }), signIn],
  serverDown: [spoil(READS, { status: 500 }), ...planned],
  planned,
  withdrawn: [reassign, ...planned],
  withdrawnWhileOpen: [...planned, reassign, sync],
  started,
  tracked: [turnTrackingOn, ...started],
  notAllowed: [refusePermissions, ...started],
  unsent: [...started, goOffline, work, sync],
  refused: [...started, spoil(WRITES, { status: 409 }), work, sync],
  synced: [...started, work, sync],
  finished: [...started, work, end, sync],
  cancelled: [...started, change({ status: 'cancelled' }), sync],
};

const isShown = words =>
  screen.queryAllByText(words).length + screen.queryAllByLabelText(words).length > 0;

test.each(Object.keys(SITUATIONS))('every screen shows its state: %s', async situation => {
  const app = await openApp();
  const [recordedStopId, pendingStopId] = app.trip.deliveries.map(({ id }) => id);
  const ids = { tripId: app.trip.id, recordedStopId, pendingStopId, noteId: crypto.randomUUID() };
  for (const step of SITUATIONS[situation]) await step(app, ids);

  for (const [name, { params, shows }] of Object.entries(SCREENS)) {
    if (!shows[situation]) continue;
    app.openScreen(name, params?.(ids));
    const state = `${name} shows ${shows[situation]}`;
    await waitFor(() => expect(isShown(shows[situation]) && state).toBe(state));
  }
  expect(app.device.system.crashes.filter(({ kind }) => kind === 'screen_crashed')).toEqual([]);
});

test('every route has a case, and every case a situation', async () => {
  await (await openApp()).signIn();
  const { navigation } = (await waitFor(() => screen.UNSAFE_getByType(TripsTabs))).props;
  const covered = Object.keys(SCREENS).filter(name => {
    const situations = Object.keys(SCREENS[name].shows);
    return situations.length > 0 && situations.every(situation => situation in SITUATIONS);
  });
  expect(covered.sort()).toEqual([...navigation.getState().routeNames].sort());
});

test('saved work that cannot be read says so, and opens on another try', async () => {
  const app = await openApp();
  await signIn(app);
  const reads = jest.spyOn(app.device.storage, 'getMany').mockRejectedValue(new Error('I/O'));
  await app.restart();
  await screen.findByText('Your saved work could not be opened');
  reads.mockRestore();
  await press('Try again');
  expect(await screen.findByText(app.trip.code)).toBeOnTheScreen();
});
