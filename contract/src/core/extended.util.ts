/**
 * As `{ ...base, ...more }`, for what a large fleet causes all day. Under Node 20, a spread that gains
 * fields takes seven times as long, and leaves garbage that only a full collection frees.
 */
export const extended = <Base extends object, More extends object>(
  base: Base,
  more: More,
): Omit<Base, keyof More> & More => Object.assign({}, base, more);
