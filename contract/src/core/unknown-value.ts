/**
 * What the app holds in place of a state that only a newer server knows. It is stored with the
 * trip, so a release that learns a new state raises the phone's format, which fetches trips anew.
 */
export const UNKNOWN = 'unknown';

export type OrUnknown<Value extends string> = Value | typeof UNKNOWN;

export const isUnknown = (value: string | null): boolean => value === UNKNOWN;
