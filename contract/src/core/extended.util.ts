/**
 * As `{ ...base, ...more, ...most }`, for what a large fleet causes all day. Under Node 20, a spread that gains
 * fields takes seven times as long, and leaves garbage that only a full collection frees.
 */
export const extended = <
  Base extends object,
  More extends object,
  Most extends object = Record<never, never>,
>(
  base: Base,
  more: More,
  most?: Most,
): Omit<Base, keyof More | keyof Most> & Omit<More, keyof Most> & Most =>
  Object.assign({}, base, more, most);
