import * as v from 'valibot';
import { LANGUAGES } from './language';

export const EXPORT_FORMATS = ['xlsx', 'csv'] as const;

/** The language of a document. It is the company's when left out. */
export const documentEntries = { language: v.optional(v.picklist(LANGUAGES)) };

/** An export route's query is its list's filters and these. */
export const exportEntries = {
  format: v.optional(v.picklist(EXPORT_FORMATS), 'csv'),
  ...documentEntries,
};

export type ExportOptions = v.InferOutput<v.ObjectSchema<typeof exportEntries, undefined>>;
