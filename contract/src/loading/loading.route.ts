import * as v from 'valibot';
import { documentEntries } from '../core/export.schema';
import { defineRoute } from '../core/route';
import { Id, IdParams } from '../core/value.schema';

/** As many as an address of 8 KB can name. */
export const MOST_LOADING_LISTS = 150;

export const LoadingListQuery = v.object({
  ...documentEntries,
  /** Further trips to print in the same file, separated by commas. */
  otherTripIds: v.optional(
    v.pipe(
      v.string(),
      v.transform(ids => ids.split(',')),
      v.maxLength(MOST_LOADING_LISTS - 1),
      v.array(Id),
    ),
  ),
});
export type LoadingListQuery = v.InferOutput<typeof LoadingListQuery>;

export const getLoadingList = defineRoute({
  method: 'GET',
  path: '/tower/api/trips/:id/loading-list',
  summary: 'What to load, last stop first, as a PDF',
  access: 'operator',
  params: IdParams,
  query: LoadingListQuery,
});
