import { act, configure, fireEventAsync, render, screen } from '@testing-library/react-native';
import { configureReanimatedLogger, ReanimatedLogLevel } from 'react-native-reanimated';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { App } from '../../App';
import { launchSession } from '../../src/launch';
import { openFormChanged } from '../../src/store/drafts/drafts.slice';
import { startMemoryServer } from '../memory-server/memory-server';
import { createFakeDevice } from '../support/fake-device';
import { views } from './views';

configure({ asyncUtilTimeout: 20_000 });

// The bottom sheet draws a warning meant for its own authors from every one of its animations.
configureReanimatedLogger({ level: ReanimatedLogLevel.error });

// The server answers in its own time, so no act() could wrap every update.
beforeEach(() => {
  global.IS_REACT_ACT_ENVIRONMENT = false;
});

const SMALL_PHONE = {
  frame: { x: 0, y: 0, width: 360, height: 640 },
  insets: { top: 24, right: 0, bottom: 16, left: 0 },
};

const cleanUps = [];
afterEach(async () => {
  while (cleanUps.length > 0) await cleanUps.pop()();
});

export const find = (name, role = 'button') => screen.findByRole(role, { name });

export const press = async (name, role = 'button') =>
  fireEventAsync.press(await screen.findByRole(role, { name, disabled: false }));

export const type = async (label, text) =>
  fireEventAsync.changeText(await screen.findByLabelText(label), text);

const SIGNATURE = {
  pngBase64: Buffer.from('signature').toString('base64'),
  strokes: [
    [
      { x: 20, y: 90 },
      { x: 220, y: 40 },
    ],
  ],
};

export const sign = async () => {
  const pad = await screen.findByTestId('pad');
  await fireEventAsync(pad, 'strokeStart');
  await fireEventAsync(pad, 'strokeEnd', Promise.resolve(SIGNATURE));
};

/** The whole App on React Native's renderer, at Sign-in, with one trip waiting on the server. */
export const openApp = async ({ stops = 2, invoices = 1, company = {}, facts = {} } = {}) => {
  const server = await startMemoryServer();
  Object.assign(server.company, company);
  const driver = server.addDriver();
  const trip = server.addTrip({ driverId: driver.id, stops, invoices });
  const device = { ...createFakeDevice(server.url), views };
  Object.assign(device.facts, facts);
  let session = launchSession(device);
  const close = () => session.getState().workspace?.close({ forgetSynced: false });
  cleanUps.push(server.stop, close);

  const show = () =>
    render(
      <SafeAreaProvider initialMetrics={SMALL_PHONE}>
        <App device={device} session={session} />
      </SafeAreaProvider>,
    );
  show();

  return {
    server,
    driver,
    trip,
    device,
    signIn: async (password = driver.password) => {
      await type('E-mail', driver.email);
      await type('Password', password);
      await press('Sign in');
    },
    workspace: () => session.getState().workspace,
    /** Shows one screen by itself, in the way that the app restores an open form. */
    openScreen: (name, params?) => {
      screen.unmount();
      session.getState().workspace.store.dispatch(openFormChanged([{ name, params }]));
      show();
    },
    signOut: () => act(() => session.signOut()),
    openTrip: () => press(new RegExp(`^${trip.code}\\b`)),
    setOnline: isOnline => act(() => device.online.set(isOnline)),
    /** As when Android ends the activity and keeps the process. */
    rebuildScreens: () => {
      screen.unmount();
      show();
    },
    restart: async () => {
      await act(close);
      screen.unmount();
      session = launchSession(device);
      show();
    },
  };
};

export const enterOdometer = async (action, reading) => {
  await press(action);
  await type(/odometer$/i, reading);
  await press(action);
};

export const openAppOnTrip = async options => {
  const app = await openApp(options);
  await app.signIn();
  await app.openTrip();
  await enterOdometer('Start trip', '12000');
  await find('End trip');
  await find('Sync status, 0 pending');
  return app;
};
