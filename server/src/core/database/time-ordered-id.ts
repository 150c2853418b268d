import { randomUUID } from 'node:crypto';

const RANDOM_PART_START = 'tttttttt-tttt-7ccc'.length;
const COUNTS = 0x1000;

let last = { time: 0, prefix: '', count: 0 };

const prefixOf = (time: number): string => {
  const digits = time.toString(16).padStart(12, '0');
  return `${digits.slice(0, 8)}-${digits.slice(8)}-7`;
};

/** A UUID of version 7. It counts up within a millisecond, so a large import only appends to its indexes. */
export const timeOrderedId = (): string => {
  const time = Date.now();
  if (time !== last.time) last = { time, prefix: prefixOf(time), count: 0 };
  const count = (last.count++ % COUNTS).toString(16).padStart(3, '0');
  // Joined, it is one string. A template would keep all its parts in memory.
  return [last.prefix, count, randomUUID().slice(RANDOM_PART_START)].join('');
};
