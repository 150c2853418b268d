import { randomBytes } from 'node:crypto';
import { onTestFinished } from 'vitest';
import { networkTransport } from '../../src/core/transport';
import { selectTrip } from '../../src/modules/catalog';
import { createSession } from '../../src/session/session.service';
import { selectPendingItems } from '../../src/store/outbox/outbox.selector';
import { createFakeDevice } from './fake-device';
import { createManualClock } from './manual-clock';

/** The app without its screens, signed in. Set `wire` to see or spoil its requests and uploads. */
export const openHeadlessPhone = async (serverUrl: string, account, features = []) => {
  const device = createFakeDevice(serverUrl);
  const clock = createManualClock();
  const { upload } = device.files;
  const through = (method, request, send) => {
    const line = `${method} ${new URL(request.url).pathname}`;
    phone.requests.push(line);
    return phone.wire({ ...request, line }, () => send(request));
  };
  device.files.upload = transfer => through('POST', transfer, upload);
  const transport = {
    ...networkTransport,
    send: request => through(request.method, request, networkTransport.send),
  };

  const phone = {
    device,
    clock,
    requests: [],
    wire: (_request, send) => send(),
    session: createSession({ device, clock, transport, features }),
    get workspace() {
      return phone.session.getState().workspace;
    },
    get state() {
      return phone.workspace.store.getState();
    },
    get pending() {
      return selectPendingItems(phone.state);
    },
    trip: ({ id }) => selectTrip(phone.state, id),
    save: (...items) => phone.workspace.outbox.save(items.flat()),
    sync: () => phone.workspace.sync.now(),
    photo: (bytes = randomBytes(64)) => phone.workspace.media.keep(device.pick(bytes)),
    signIn: async ({ email, password }) => {
      await phone.session.signIn({ email, password });
      await phone.sync();
    },
    close: () => phone.workspace?.close({ forgetSynced: false }),
    /** A kill: whatever was not yet on disk is gone. Hand in another build to update the app. */
    restart: async (app = { createSession }) => {
      const rows = new Map(device.disk.rows);
      await phone.close();
      device.disk.rows.clear();
      rows.forEach((value, key) => device.disk.rows.set(key, value));
      phone.session = app.createSession({ device, clock, transport, features });
      await phone.session.launch();
      await phone.workspace?.trips.recallCurrent();
    },
  };
  onTestFinished(phone.close);
  await phone.session.launch();
  await phone.signIn(account);
  return phone;
};
