import { setTimeout as sleep } from 'node:timers/promises';
import { createDisk } from '../support/fake-device';
import { startFaultyProcess } from './faulty-process';

const DRAIN_DEADLINE_MS = 30_000;

/** One phone's storage, on which the app is started again after each kill or upgrade. */
export const createSharedPhone = (firstVersion, serverUrl: string, weather) => {
  const disk = createDisk();
  const startApp = version => startFaultyProcess(version, serverUrl, disk, weather);
  const readState = () =>
    !phone.app.isDead && phone.app.session.getState().workspace?.store.getState();

  const phone = {
    disk,
    version: firstVersion,
    app: startApp(firstVersion),

    /** Gives the workspace, unless a fault kept the driver out. */
    open: async ({ email, password }) => {
      if (phone.app.isDead) phone.app = startApp(phone.version);
      const { session, succeeds } = phone.app;
      await succeeds(session.launch());
      if (['signed_out', 'expired'].includes(session.getState().phase))
        await succeeds(session.signIn({ email, password }));
      return phone.app.isDead ? null : session.getState().workspace;
    },

    install: version => {
      phone.app.kill();
      phone.version = version;
    },

    /** Whether a trip is running, with a record still queued that the server already holds. */
    isMidTripWithReplyLost: () => {
      const state = readState();
      return Boolean(
        state &&
        phone.version.selectActiveTrip(state) &&
        phone.version.selectPendingItems(state).some(({ id }) => weather.lostReplyIds.has(id)),
      );
    },

    hasQueued: (kindName: string) => {
      const state = readState();
      const { selectPendingItems, kindNameOf } = phone.version;
      return state && selectPendingItems(state).some(item => kindNameOf(item) === kindName);
    },

    /** Signs a driver in to send what is left, and names whatever stays. */
    drain: async driver => {
      await phone.open(driver);
      await phone.app.session.signOut();
      const { store, sync } = await phone.open(driver);
      const pending = () => phone.version.selectPendingItems(store.getState());
      const deadline = Date.now() + DRAIN_DEADLINE_MS;
      while (pending().length > 0 && Date.now() < deadline)
        await Promise.race([sync.now(), sleep(1000)]);
      const stuck = pending().map(
        item =>
          `${phone.version.kindNameOf(item)} ${item.id}: it never left the phone (${JSON.stringify(item.lastError)})`,
      );
      await phone.app.session.signOut();
      return stuck;
    },
  };
  return phone;
};
