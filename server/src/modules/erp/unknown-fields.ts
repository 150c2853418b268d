import { partsOfSchema } from '@haulnote/contract/core/schema-parts.util';
import type { GenericSchema } from 'valibot';

/** The dotted paths of the fields in a valid body that its schema passes over. */
export const findUnknownFields = (schema: GenericSchema, sent: unknown, path = ''): string[] => {
  const { entries, item } = partsOfSchema(schema);
  if (!sent || typeof sent !== 'object' || !(entries ?? item)) return [];
  return Object.entries(sent).flatMap(([key, value]) => {
    const part = entries && Object.hasOwn(entries, key) ? entries[key] : item;
    return part ? findUnknownFields(part, value, `${path}${key}.`) : path + key;
  });
};
