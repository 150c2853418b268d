import { LIVE_EVENTS, MOST_WATCHED_TOPICS, type Topic } from '@haulnote/contract/core/live';
import type { Server, Socket } from 'socket.io';
import * as v from 'valibot';
import { gatherTopics, type Announce } from './gather-topics';

const WatchedTopics = v.pipe(
  v.array(v.pipe(v.string(), v.maxLength(100))),
  v.maxLength(MOST_WATCHED_TOPICS),
);

/** Lets a Tower hear its company's topics: those that it watches at once, and the rest at a pace. */
export const openTowerFeed = (socket: Socket): void => {
  let watched: string[] = [];
  socket.on(LIVE_EVENTS.watch, (topics: unknown) => {
    if (v.is(WatchedTopics, topics)) watched = topics;
  });
  socket.data.announce = gatherTopics(
    topics => socket.emit(LIVE_EVENTS.changed, topics),
    topic => watched.includes(topic),
  ).announce;
};

/** Reaches the room's Towers that are connected to this process. */
export const announceHere = (
  { sockets: { adapter, sockets } }: Server,
  room: string,
  topics: readonly Topic[],
): void => {
  for (const id of adapter.rooms.get(room) ?? [])
    (sockets.get(id)?.data.announce as Announce | undefined)?.(topics);
};
