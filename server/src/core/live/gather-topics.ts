import type { Topic } from '@haulnote/contract/core/live';

export type Announce = (topics: readonly Topic[]) => void;

export interface Gatherer {
  announce: Announce;
  /** Lets out what is held. */
  flush(): void;
}

const PACE = { freeMessages: 10, restMs: 250 };

/**
 * A large fleet changes dozens of things a second. Past the first few, their topics go out together
 * once a rest, until a rest passes without any. An urgent one never waits, and takes the others along.
 */
export const gatherTopics = (
  announce: Announce,
  isUrgent: (topic: Topic) => boolean,
  { freeMessages, restMs } = PACE,
): Gatherer => {
  const held = new Set<Topic>();
  let freeLeft = freeMessages;
  let isResting = false;

  const flush = (): void => {
    if (held.size > 0) announce([...held]);
    held.clear();
  };

  const rest = (): void => {
    isResting = true;
    setTimeout(() => {
      isResting = false;
      freeLeft = held.size > 0 ? 0 : freeMessages;
      if (held.size === 0) return;
      flush();
      rest();
    }, restMs).unref();
  };

  return {
    flush,
    announce: topics => {
      for (const topic of topics) held.add(topic);
      if (!isResting) rest();
      if (freeLeft-- > 0 || topics.some(isUrgent)) flush();
    },
  };
};
