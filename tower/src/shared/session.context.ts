import type { TowerSession } from '@haulnote/contract/auth/auth.schema';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { createContext, useContext } from 'react';
import { SESSION_KEY, type HeldSession } from '../core/query.client';
import { fetchSession } from '../core/session.client';

export const SessionContext = createContext<TowerSession | null>(null);

/** Its data is null when nobody is signed in. */
export const useSessionQuery = (): UseQueryResult<HeldSession | null> =>
  useQuery({
    queryKey: SESSION_KEY,
    queryFn: fetchSession,
    meta: { topics: ['company', 'accounts'] },
  });

export const useSession = (): TowerSession => {
  const session = useContext(SessionContext);
  if (!session) throw new Error('useSession needs a signed-in operator');
  return session;
};

export const useIsAdmin = (): boolean => useSession().account.role === 'admin';
