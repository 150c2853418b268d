/* eslint-disable no-bitwise */

/** A short name for a JSON value, the same in every program. It tells copies apart, and is no defence against forgery. */
export const digestOf = (value: unknown): string => {
  const text = JSON.stringify(value);
  // Two lanes in the manner of FNV-1a, as one of 32 bits would now and then collide in a large fleet.
  let low = 0x811c9dc5;
  let high = 0x811c9dc5;
  for (let index = 0; index < text.length; index++) {
    const code = text.charCodeAt(index);
    low = Math.imul(low ^ code, 0x01000193);
    high = Math.imul(high ^ (high >>> 15) ^ code, 0x5bd1e995);
  }
  return ((high >>> 13) * 2 ** 32 + (low >>> 0)).toString(36);
};
