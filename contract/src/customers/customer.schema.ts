import * as v from 'valibot';
import { searchEntries } from '../core/search.schema';
import { NullableString } from '../core/value.schema';

export const CustomerRecord = v.object({
  id: v.string(),
  name: v.string(),
  taxId: v.string(),
  phone: v.string(),
  email: NullableString,
});
export type CustomerRecord = v.InferOutput<typeof CustomerRecord>;

export const CustomerFilter = v.object(searchEntries);
export type CustomerFilter = v.InferOutput<typeof CustomerFilter>;
