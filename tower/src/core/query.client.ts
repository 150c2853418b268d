import type { TowerSession } from '@haulnote/contract/auth/auth.schema';
import { MutationCache, QueryCache, QueryClient, type QueryKey } from '@tanstack/react-query';
import { isTemporary, RequestError } from './request-error';

export const SESSION_KEY = ['session'];

export type HeldSession = TowerSession & { hasEnded?: boolean };

/** Asks for a new sign-in, and keeps the page beneath it for the same person's return. */
export const suspendSession = (): void => {
  queryClient.setQueryData<HeldSession | null>(SESSION_KEY, held =>
    held ? { ...held, hasEnded: true } : null,
  );
};

export const recheckSession = (): void => {
  queryClient.invalidateQueries({ queryKey: SESSION_KEY });
};

export const isSessionKey = (queryKey?: QueryKey): boolean => queryKey?.[0] === SESSION_KEY[0];

const onError = (error: Error, queryKey?: QueryKey): void => {
  if (!(error instanceof RequestError && error.code === 'unauthorized')) return;
  suspendSession();
  // The cookie may be good, but someone else's.
  if (!isSessionKey(queryKey)) recheckSession();
};

export const queryClient: QueryClient = new QueryClient({
  queryCache: new QueryCache({ onError: (error, query) => onError(error, query.queryKey) }),
  mutationCache: new MutationCache({ onError: error => onError(error) }),
  defaultOptions: {
    // "always" turns a lost connection into an error that shows, not a wait that does not.
    queries: {
      networkMode: 'always',
      retry: (failures, error) => failures < 1 && isTemporary(error),
    },
    mutations: { networkMode: 'always' },
  },
});
