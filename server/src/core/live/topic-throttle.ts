import { isOfOneRecord, type Topic } from '@haulnote/contract/core/live';

type Announce = (room: string, topics: Topic[]) => void;

const PACE = { freeRepeats: 20, restMs: 250 };

/**
 * A large fleet changes its lists dozens of times a second, and every open Tower would hear of each.
 * So a list's topic that keeps coming goes out once a rest, until a rest passes without it.
 */
export const throttleTopics = (announce: Announce, { freeRepeats, restMs } = PACE): Announce => {
  const streaks = new Map<string, { length: number }>();

  const startStreak = (room: string, topic: Topic, key: string): { length: number } => {
    const streak = { length: 0 };
    let lengthAtLastRest = 0;
    const rests = setInterval(() => {
      if (streak.length === lengthAtLastRest) {
        clearInterval(rests);
        streaks.delete(key);
      } else if (streak.length > freeRepeats) announce(room, [topic]);
      lengthAtLastRest = streak.length;
    }, restMs).unref();
    streaks.set(key, streak);
    return streak;
  };

  const isDue = (room: string, topic: Topic): boolean => {
    if (isOfOneRecord(topic)) return true;
    const key = `${room} ${topic}`;
    return ++(streaks.get(key) ?? startStreak(room, topic, key)).length <= freeRepeats;
  };

  return (room, topics) => {
    const due = topics.filter(topic => isDue(room, topic));
    if (due.length > 0) announce(room, due);
  };
};
