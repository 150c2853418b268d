import type { TowerSession } from '@haulnote/contract/auth/auth.schema';
import { getTowerSession } from '@haulnote/contract/auth/tower-session.route';
import { notifications } from '@mantine/notifications';
import { callApi } from './api.client';
import {
  isSessionKey,
  queryClient,
  recheckSession,
  SESSION_KEY,
  type HeldSession,
} from './query.client';

const otherTabs = new BroadcastChannel('haulnote.session');

/** What a page may show depends on this, so nothing on it outlives a change. */
export const viewerOf = ({ account }: TowerSession): string => `${account.id} ${account.role}`;

const dropViewerData = (): void => {
  queryClient.removeQueries({ predicate: ({ queryKey }) => !isSessionKey(queryKey) });
  queryClient.getMutationCache().clear();
  notifications.clean();
};

const dropOtherViewerData = (session: TowerSession): void => {
  const held = queryClient.getQueryData<HeldSession | null>(SESSION_KEY);
  if (!held || viewerOf(held) !== viewerOf(session)) dropViewerData();
};

const forgetSession = (): void => {
  queryClient.setQueryData(SESSION_KEY, null);
  dropViewerData();
};

otherTabs.onmessage = ({ data }) => (data === 'signed-out' ? forgetSession() : recheckSession());

/** Whoever the browser's cookie belongs to, which another tab may have changed. */
const fetchSession = async (): Promise<TowerSession> => {
  const session = await callApi(getTowerSession, {});
  dropOtherViewerData(session);
  return session;
};

export const sessionQuery = {
  queryKey: SESSION_KEY,
  queryFn: fetchSession,
  meta: { topics: ['company', 'accounts'] },
};

export const beginSession = (session: TowerSession): void => {
  dropOtherViewerData(session);
  queryClient.setQueryData(SESSION_KEY, session);
  otherTabs.postMessage('signed-in');
};

/** Shows Sign-in in every tab, and drops everything that the operator could see. */
export const endSession = (): void => {
  forgetSession();
  otherTabs.postMessage('signed-out');
};
