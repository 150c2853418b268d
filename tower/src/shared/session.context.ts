import type { TowerSession } from '@haulnote/contract/auth/auth.schema';
import { createContext, useContext } from 'react';

export const SessionContext = createContext<TowerSession | null>(null);

export const useSession = (): TowerSession => {
  const session = useContext(SessionContext);
  if (!session) throw new Error('useSession needs a signed-in operator');
  return session;
};

export const useIsAdmin = (): boolean => useSession().account.role === 'admin';
