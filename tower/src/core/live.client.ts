import {
  isOfOneRecord,
  LIVE_EVENTS,
  MOST_WATCHED_TOPICS,
  type Topic,
} from '@haulnote/contract/core/live';
import type { Query } from '@tanstack/react-query';
import { io } from 'socket.io-client';
import { queryClient, suspendSession } from './query.client';

const RETRY_MS = 2000;

// A busy fleet changes many times a second. Each query rests for a multiple of its own cost,
// and for twice as long each time that it is outdated again meanwhile.
const REST_FACTOR = 3;
const SHORTEST_REST_MS = 50;
const LONGEST_REST_MS = 1500;

// What a page is about is fetched and drawn before its side panels.
const HEAD_START_MS = 150;

export const socket = io({ transports: ['websocket'], autoConnect: false });

const reloading = new Map<Query, { isOutdated: boolean }>();

/** How long each query rested last, and until when a further change continues that streak. */
const streaks = new WeakMap<Query, { restMs: number; endsAt: number }>();

const topicsOf = (query: Query): Topic[] => (query.meta?.topics as Topic[] | undefined) ?? [];

/** A list that keeps changing goes on slowing down. What is about one trip or chat starts afresh. */
const firstRestOf = (query: Query): number => {
  const streak = streaks.get(query);
  const goesOn =
    streak && performance.now() < streak.endsAt && !topicsOf(query).some(isOfOneRecord);
  return goesOn ? 2 * streak.restMs : SHORTEST_REST_MS;
};

const leastRestOf = ({ meta: { restMs = 0 } = {} }: Query): number =>
  Number(typeof restMs === 'function' ? restMs() : restMs);

/** Reloads at once, and once more if something changed while it did. */
const reload = async (query: Query): Promise<void> => {
  const running = reloading.get(query);
  if (running) {
    running.isOutdated = true;
    return;
  }
  const state = { isOutdated: true };
  reloading.set(query, state);
  // A fetch that is already under way may have read the data before this change.
  await query.promise?.catch(() => undefined);
  for (let busyRestMs = firstRestOf(query); state.isOutdated; busyRestMs *= 2) {
    state.isOutdated = false;
    const startedAt = performance.now();
    await queryClient.invalidateQueries({ queryKey: query.queryKey, exact: true });
    const costRestMs = (performance.now() - startedAt) * REST_FACTOR;
    const earnedRestMs = Math.min(LONGEST_REST_MS, Math.max(costRestMs, busyRestMs));
    streaks.set(query, { restMs: busyRestMs, endsAt: performance.now() + LONGEST_REST_MS });
    await new Promise(resolve => setTimeout(resolve, Math.max(leastRestOf(query), earnedRestMs)));
  }
  reloading.delete(query);
};

const isMain = (query: Query): boolean => query.meta?.isMain === true && query.isActive();

const reloadWhere = (predicate: (query: Query) => boolean): void => {
  const queries = queryClient.getQueryCache().findAll({ predicate });
  const hasMain = queries.some(isMain);
  for (const query of queries)
    if (hasMain && !isMain(query)) setTimeout(reload, HEAD_START_MS, query);
    else reload(query);
};

let watched = '';

const watchWhatIsInView = (): void => {
  const inView = queryClient.getQueryCache().findAll({ type: 'active' }).flatMap(topicsOf);
  const topics = [...new Set(inView.filter(isOfOneRecord))].slice(-MOST_WATCHED_TOPICS);
  if (!socket.connected || topics.join() === watched) return;
  watched = topics.join();
  socket.emit(LIVE_EVENTS.watch, topics);
};

queryClient.getQueryCache().subscribe(({ type }) => {
  if (type === 'observerAdded' || type === 'observerRemoved') queueMicrotask(watchWhatIsInView);
});

let isWanted = false;

const connectIfWanted = (): unknown => isWanted && socket.connect();

socket.on(LIVE_EVENTS.changed, (changed: Topic[]) =>
  reloadWhere(query => topicsOf(query).some(topic => changed.includes(topic))),
);

socket.on('connect', () => {
  watched = '';
  watchWhatIsInView();
  // Whatever happened while the connection was down was announced to nobody.
  reloadWhere(query => topicsOf(query).length > 0);
});

socket.on('disconnect', reason => reason === 'io server disconnect' && connectIfWanted());

socket.on('connect_error', error => {
  if (error.message === 'unauthorized') suspendSession();
  else if (!socket.active) setTimeout(connectIfWanted, RETRY_MS);
});

/** Keeps the live feed open until the returned function is called. */
export const openLiveFeed = (): (() => void) => {
  isWanted = true;
  socket.connect();
  return () => {
    isWanted = false;
    socket.disconnect();
  };
};

export const isLiveFeedConnected = (): boolean => socket.connected;

export const watchLiveFeed = (onChange: () => void): (() => void) => {
  socket.on('connect', onChange).on('disconnect', onChange);
  return () => socket.off('connect', onChange).off('disconnect', onChange);
};
