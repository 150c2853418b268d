import * as v from 'valibot';
import { pageEntries } from './page.schema';
import { text } from './value.schema';

export const searchEntries = { q: v.optional(text()), ...pageEntries };
