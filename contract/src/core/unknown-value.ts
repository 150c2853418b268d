/** What the app holds in place of a state that only a newer server knows. */
export const UNKNOWN = 'unknown';

export type OrUnknown<Value extends string> = Value | typeof UNKNOWN;

export const isUnknown = (value: string | null): boolean => value === UNKNOWN;
