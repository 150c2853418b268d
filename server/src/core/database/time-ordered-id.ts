import { randomUUID } from 'node:crypto';

const RANDOM_PART_START = 'tttttttt-tttt-7'.length;

/** A UUID of version 7. Rows that are written together then share index pages, which a large import needs. */
export const timeOrderedId = (): string => {
  const time = Date.now().toString(16).padStart(12, '0');
  return `${time.slice(0, 8)}-${time.slice(8)}-7${randomUUID().slice(RANDOM_PART_START)}`;
};
