import type { GenericSchema } from 'valibot';

/** What a schema is made of: an object's fields, a list's item, or an enum's values. */
export interface SchemaParts {
  entries?: Record<string, GenericSchema>;
  item?: GenericSchema;
  options?: readonly string[];
}

/** Looks through optional and nullable. Any other kind of schema has no parts. */
export const partsOfSchema = (
  schema: GenericSchema & SchemaParts & { wrapped?: GenericSchema },
): SchemaParts => {
  const { wrapped, entries, item, options, type } = schema;
  if (wrapped) return partsOfSchema(wrapped);
  return type === 'picklist' ? { options } : { entries, item };
};
