import type { Topic } from '@haulnote/contract/core/live';
import {
  urlOf,
  type AnyInput,
  type InputOf,
  type ReplyOf,
  type Route,
} from '@haulnote/contract/core/route';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { callApi } from '../../core/api.client';

// A server that dies between a commit and its announcement tells nobody.
const SAFETY_RELOAD_MS = 60_000;

interface LiveQueryOptions {
  enabled?: boolean;
  refetchInterval?: number;
  /** The least pause between reloads, for a costly query. The first change still shows at once. */
  restMs?: number;
}

/** Reads a route, and again whenever the server announces one of the topics. */
export const useLiveQuery = <R extends Route>(
  route: R,
  input: InputOf<R>,
  topics: Topic[],
  { restMs, ...options }: LiveQueryOptions = {},
): UseQueryResult<ReplyOf<R>> => {
  const { params, query } = input as AnyInput;
  const path = urlOf(route, { params });
  return useQuery<unknown>({
    queryKey: [path, query],
    queryFn: () => callApi(route, input),
    meta: { topics, restMs },
    refetchInterval: SAFETY_RELOAD_MS,
    // A list stays in view while its filters change; one record never stands in for another.
    placeholderData: (previous: unknown, previousQuery?: { queryKey: readonly unknown[] }) =>
      previousQuery?.queryKey[0] === path ? previous : undefined,
    ...options,
  }) as UseQueryResult<ReplyOf<R>>;
};
