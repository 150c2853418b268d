import { reportSync } from '@haulnote/contract/auth/auth.route';
import { LIVE_EVENTS } from '@haulnote/contract/core/live';
import { isVersionMismatch } from '@haulnote/contract/core/version';
import type { Api } from '../core/api.client';
import { coalesced, ignore } from '../core/async.util';
import { every, type Clock } from '../core/clock';
import type { DeviceServices, Unsubscribe } from '../core/device.interface';
import { asFailure } from '../core/failure';
import type { LiveLink } from '../core/socket.client';
import { isPostponed } from '../store/outbox/item.rule';
import { kindOf } from '../store/outbox/outbox.rule';
import { selectFailedCount, selectPendingCount } from '../store/outbox/outbox.selector';
import { noticeRaised } from '../store/outbox/outbox.slice';
import { statusChanged } from '../store/status/status.slice';
import type { DriverStore } from '../store/store';
import { createEngine } from './engine.service';
import type { MediaRepository } from './media.repository';
import { createOutbox, type Outbox } from './outbox.service';
import type { ServerCopy } from './server-copy.interface';
import { createStep } from './step.service';

/** None of these rejects: failures show in the store. */
export interface Sync {
  /** Sends and fetches at once, without waiting out any backoff. */
  now(): Promise<void>;
  /** As `now`, and tries again what the server refused: one item, or all. */
  retry(id?: string): Promise<void>;
  /** Fetches what changed on the server. */
  pull(): Promise<void>;
  /** Adds a task that every sync starts before any upload. */
  onRun(task: () => Promise<void>): Unsubscribe;
}

interface SyncParts {
  device: DeviceServices;
  clock: Clock;
  api: Api;
  link: LiveLink;
  store: DriverStore;
  trips: ServerCopy;
  media: MediaRepository;
}

const SYNC_EVERY_MS = 60_000;

/** Joins the outbox, the engine and the server's copy. `start` wires the triggers and gives their undoing. */
export const createSync = ({
  device,
  clock,
  api,
  link,
  store,
  trips,
  media,
}: SyncParts): { sync: Sync; outbox: Outbox; start(): Unsubscribe } => {
  const { online, foreground, reportCrash } = device;
  const tasks = new Set<() => Promise<void>>();
  let isProfileStale = true;
  let isStopped = false;

  const outbox = createOutbox(store, () => sendReady());
  const takeStep = createStep({
    outbox,
    online,
    reportCrash,
    api,
    socket: link.socket,
    clock,
    notify: notice => store.dispatch(noticeRaised(notice)),
  });
  const engine = createEngine({
    clock,
    online,
    items: outbox.items,
    takeStep: async item => {
      const wait = await takeStep(item);
      // The oldest start must be the first to ask, or a later trip would take the freed place.
      if (item.kind === 'end' && !wait) engine.clearWaits(isPostponed);
      return wait;
    },
    onSending: sendingIds => {
      store.dispatch(statusChanged({ sendingIds }));
      if (sendingIds.length === 0) pull();
    },
  });

  const sendReady = (): void => {
    engine.clearWaits(item => kindOf(item).lane.retriesEagerly);
    engine.pump();
  };

  const resumePostponed = (): void => {
    if (trips.hasRunningTrip() || !outbox.items().some(isPostponed)) return;
    engine.clearWaits(isPostponed);
    engine.pump();
  };

  const reportCounts = (): Promise<unknown> => {
    const state = store.getState();
    return api.call(reportSync, {
      body: { pendingCount: selectPendingCount(state), failedCount: selectFailedCount(state) },
    });
  };

  const pullInTurn = coalesced(async () => {
    if (isStopped) return;
    // Only what was acknowledged before this pull began is sure to be in the copy that it brings.
    const syncedIds = outbox
      .items()
      .filter(({ state }) => state === 'synced')
      .map(({ id }) => id);
    const needsProfile = isProfileStale;
    isProfileStale = false;
    try {
      if (needsProfile) await trips.pullProfile();
      await trips.pullTrips();
      resumePostponed();
      await media.retire(await outbox.release(syncedIds));
      await reportCounts();
      trips.markSynced();
      store.dispatch(statusChanged({ refreshFailure: null }));
    } catch (error) {
      isProfileStale ||= needsProfile;
      const { kind } = asFailure(error);
      store.dispatch(statusChanged({ refreshFailure: kind }));
      // The Tower must still learn of this app, and of the work that it holds.
      if (isVersionMismatch(kind)) await reportCounts().catch(ignore);
    }
  });

  const pull = (): Promise<void> => {
    trips.expectNews();
    return pullInTurn();
  };

  const run = async (): Promise<void> => {
    const started = [...tasks].map(task => task().catch(ignore));
    engine.pump();
    await Promise.all([...started, pull(), engine.isSending() && engine.idle().then(pull)]);
  };

  const now = (): Promise<void> => {
    isProfileStale = true;
    link.wake();
    engine.clearWaits();
    return run();
  };

  const retry = async (id?: string): Promise<void> => {
    const refused = outbox
      .items()
      .filter(item => item.state === 'rejected' && item.id === (id ?? item.id));
    await Promise.all(refused.map(item => outbox.progress(item, { state: 'queued' })));
    await now();
  };

  const tidyIfIdle = (): void => {
    if (!engine.isSending() && !store.getState().drafts.openForm) store.tidy();
  };

  const start = (): Unsubscribe => {
    const pullWithProfile = (): void => {
      isProfileStale = true;
      pull();
    };
    link.socket
      .on('connect', sendReady)
      .on('connect', pullWithProfile)
      .on(LIVE_EVENTS.profileChanged, pullWithProfile)
      // Each record of a backlog changes its trip; one pull follows the last of them.
      .on(LIVE_EVENTS.tripChanged, () => engine.isSending() || pull());
    const stops = [
      every(clock, SYNC_EVERY_MS, tidyIfIdle),
      every(clock, SYNC_EVERY_MS, run),
      online.subscribe(now),
      foreground.subscribe(isForeground => (isForeground ? now() : store.commit())),
      device.push.onMessage(now),
      engine.stop,
      link.close,
    ];
    now();
    return () => {
      isStopped = true;
      stops.forEach(stop => stop());
    };
  };

  const onRun: Sync['onRun'] = task => {
    tasks.add(task);
    return () => tasks.delete(task);
  };
  return { outbox, start, sync: { now, retry, pull, onRun } };
};
