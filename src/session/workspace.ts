import type { Socket } from 'socket.io-client';
import { createApi, type Api } from '../core/api.client';
import { ignore } from '../core/async.util';
import type { Clock } from '../core/clock';
import type { DeviceServices, Unsubscribe } from '../core/device.interface';
import type { ServerConnection } from '../core/http.client';
import { openLiveLink } from '../core/socket.client';
import type { TokenKeeper } from '../core/tokens.service';
import { createTripsRepository, type TripsRepository } from '../modules/catalog';
import { spentDraftIds } from '../store/drafts/drafts.rule';
import { draftsDropped } from '../store/drafts/drafts.slice';
import { isUnsent } from '../store/outbox/item.rule';
import { recordIdOf } from '../store/outbox/outbox.rule';
import { itemsRemoved } from '../store/outbox/outbox.slice';
import { openRows, type Rows } from '../store/persistence/rows.service';
import { isKeptAfterSignOut } from '../store/root.reducer';
import { openStore, type DriverStore } from '../store/store';
import { createMediaRepository, type MediaRepository } from '../sync/media.repository';
import type { Outbox } from '../sync/outbox.service';
import { createSync, type Sync } from '../sync/sync.service';
import { createCamera, type Camera } from './camera.service';
import { createPosition, type Position } from './position.service';

/** Everything that belongs to one signed-in driver. Nothing in it outlives the sign-in. */
export interface Workspace {
  driverId: string;
  device: DeviceServices;
  clock: Clock;
  api: Api;
  socket: Socket;
  store: DriverStore;
  outbox: Outbox;
  sync: Sync;
  trips: TripsRepository;
  media: MediaRepository;
  position: Position;
  camera: Camera;
  /** Adds a step to the sign-out that removes the server's data from the phone. */
  onForget(step: () => Promise<void>): void;
}

/** A module's work outside React, which runs for as long as a driver is signed in. */
export type Feature = (workspace: Workspace) => Unsubscribe;

export interface OpenWorkspace extends Workspace {
  close(options: { forgetSynced: boolean }): Promise<void>;
}

interface WorkspaceParts {
  driverId: string;
  device: DeviceServices;
  clock: Clock;
  connection: ServerConnection;
  tokens: TokenKeeper;
  features: readonly Feature[];
}

/** Rejects if the driver's stored work cannot be read, leaving it untouched. */
export const openWorkspace = async ({
  driverId,
  device,
  clock,
  connection,
  tokens,
  features,
}: WorkspaceParts): Promise<OpenWorkspace> => {
  let isClosed = false;
  const rows = openRows(device.storage, driverId);
  const store = await openStore(rows, error =>
    device.reportCrash({ kind: 'storage_failed', code: 'write', error }),
  );
  const stored = store.getState();
  store.dispatch(draftsDropped(spentDraftIds(stored.drafts, stored.outbox.items)));

  const api = createApi(connection, tokens, clock, device);
  const media = createMediaRepository(api, store, device, driverId);
  await media.sweep().catch(ignore);

  // A fetch that ends after a sign-out must not put a trip back on the phone.
  const whileOpen =
    (write: Rows['write']): Rows['write'] =>
    async (name, text) => {
      if (isClosed) throw new Error('The workspace is closed');
      await write(name, text);
    };
  const tripRows = {
    ...rows,
    write: whileOpen(rows.write),
    appendChange: whileOpen(rows.appendChange),
  };
  const trips = createTripsRepository(api, store, tripRows, clock);
  const link = openLiveLink(connection, tokens, clock);
  const { sync, outbox, start } = createSync({ device, clock, api, link, store, trips, media });
  const forgetSteps = [device.mediaCache.clear];
  const workspace: Workspace = {
    driverId,
    device,
    clock,
    api,
    socket: link.socket,
    store,
    outbox,
    sync,
    trips,
    media,
    position: createPosition(device, clock),
    camera: createCamera(store, device.pickers, clock),
    onForget: step => forgetSteps.push(step),
  };

  const stops = [...features.map(feature => feature(workspace)), start()];
  trips.recallCurrent();

  const forgetServerCopies = (): Promise<void> =>
    rows.removeWhere(name => !isKeptAfterSignOut(name));

  const forgetSyncedRecords = async (): Promise<void> => {
    // An old copy of a trip that outlived these records would offer its stops a second time.
    await forgetServerCopies();
    const { items } = store.getState().outbox;
    const unsentIds = items.filter(isUnsent).map(({ id }) => id);
    store.dispatch(
      itemsRemoved(
        items
          .filter(item => !isUnsent(item) && !unsentIds.includes(recordIdOf(item)))
          .map(({ id }) => id),
      ),
    );
    await store.rewrite('outbox', 'drafts');
    await media.sweep();
  };

  return {
    ...workspace,
    close: async ({ forgetSynced }) => {
      isClosed = true;
      stops.forEach(stop => stop());
      if (forgetSynced) await forgetSyncedRecords().catch(ignore);
      await store.close();
      if (forgetSynced)
        await Promise.allSettled([forgetServerCopies(), ...forgetSteps.map(step => step())]);
    },
  };
};
