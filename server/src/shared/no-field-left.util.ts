/** Takes the rest of a destructuring, so that a field added later and not handled there is a type error. */
export const noFieldLeft = (_rest: Record<string, never>): void => {};
