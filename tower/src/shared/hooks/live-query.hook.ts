import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Read } from '../../core/repository';

// A server that dies between a commit and its announcement tells nobody.
const SAFETY_RELOAD_MS = 60_000;

interface LiveQueryOptions {
  enabled?: boolean;
  refetchInterval?: number;
  /** The least pause between reloads, for a costly query. The first change still shows at once. */
  restMs?: number | (() => number);
}

/** Reads from a repository, and again whenever the server announces one of the read's topics. */
export const useLiveQuery = <Input, Reply>(
  read: Read<Input, Reply>,
  input: NoInfer<Input>,
  { restMs, ...options }: LiveQueryOptions = {},
): UseQueryResult<Reply> => {
  const queryKey = read.keyOf(input);
  return useQuery<unknown>({
    queryKey,
    queryFn: () => read.send(input),
    meta: { topics: read.topicsOf(input), restMs },
    refetchInterval: SAFETY_RELOAD_MS,
    // A list stays in view while its filters change; one trip or chat never stands in for another.
    placeholderData: (previous: unknown, previousQuery?: { queryKey: readonly unknown[] }) =>
      previousQuery?.queryKey[0] === queryKey[0] ? previous : undefined,
    ...options,
  }) as UseQueryResult<Reply>;
};
