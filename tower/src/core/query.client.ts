import type { TowerSession } from '@haulnote/contract/auth/auth.schema';
import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';
import { RequestError } from './api.client';

export const SESSION_KEY = ['session'];

/** Shows Sign-in, and drops everything that the last operator could see. */
export const forgetSession = (): void => {
  queryClient.setQueryData(SESSION_KEY, null);
  queryClient.removeQueries({ predicate: ({ queryKey }) => queryKey[0] !== SESSION_KEY[0] });
};

export type HeldSession = TowerSession & { hasEnded?: boolean };

/** Asks for a new sign-in, and keeps the page beneath it for the same person's return. */
export const suspendSession = (): void => {
  queryClient.setQueryData<HeldSession | null>(SESSION_KEY, held =>
    held ? { ...held, hasEnded: true } : null,
  );
};

export const beginSession = (session: TowerSession): void => {
  if (queryClient.getQueryData<HeldSession>(SESSION_KEY)?.account.id !== session.account.id)
    forgetSession();
  queryClient.setQueryData(SESSION_KEY, session);
};

const onError = (error: Error): void => {
  if (error instanceof RequestError && error.code === 'unauthorized') suspendSession();
};

export const isPassing = (error: Error): boolean =>
  error instanceof RequestError && (error.status === 0 || error.status >= 500);

export const queryClient: QueryClient = new QueryClient({
  queryCache: new QueryCache({ onError }),
  mutationCache: new MutationCache({ onError }),
  defaultOptions: {
    // "always" turns a lost connection into an error that shows, not a wait that does not.
    queries: {
      networkMode: 'always',
      retry: (failures, error) => failures < 1 && isPassing(error),
    },
    mutations: { networkMode: 'always' },
  },
});
