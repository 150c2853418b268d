import * as v from 'valibot';
import { pageEntries } from '../core/page.schema';
import { text } from '../core/value.schema';

export const searchEntries = { q: v.optional(text()), ...pageEntries };

/**
 * An edit carries the values that its author started from. The server then applies only what they
 * changed, and refuses to replace what someone else has changed since. A field left out is replaced.
 */
export const editEntries = { seen: v.record(v.string(), v.unknown()) };

export type Edit<Fields> = Fields & { seen: Record<string, unknown> };
