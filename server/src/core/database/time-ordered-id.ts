import { randomBytes } from 'node:crypto';

const COUNTS = 0x1000;
const RANDOM_DIGITS = 15;
const IDS_PER_DRAW = 256;

let last = { time: 0, prefix: '', count: 0 };
let drawnDigits = '';

const prefixOf = (time: number): string => {
  const digits = time.toString(16).padStart(12, '0');
  return `${digits.slice(0, 8)}-${digits.slice(8)}-7`;
};

const takeRandomDigits = (count: number): string => {
  drawnDigits ||= randomBytes((RANDOM_DIGITS * IDS_PER_DRAW) / 2).toString('hex');
  const taken = drawnDigits.slice(0, count);
  drawnDigits = drawnDigits.slice(count);
  return taken;
};

/** A UUID of version 7. It counts up within a millisecond, so a large import only appends to its indexes. */
export const timeOrderedId = (): string => {
  const time = Date.now();
  if (time !== last.time) last = { time, prefix: prefixOf(time), count: 0 };
  const count = (last.count++ % COUNTS).toString(16).padStart(3, '0');
  // Joined, it is one string. A template would keep all its parts in memory.
  return [last.prefix, count, '-8', takeRandomDigits(3), '-', takeRandomDigits(12)].join('');
};
