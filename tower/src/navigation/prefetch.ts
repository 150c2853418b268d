import { sendRequestsAs } from '../core/api.client';
import { queryClient, SESSION_KEY, type HeldSession } from '../core/query.client';
import { sessionQuery } from '../core/session.client';
import { MODULES } from './modules';
import { router } from './router';

/** Lets the server work on the first replies while the browser is still drawing the page's frame. */
export const prefetchFirstPage = async (): Promise<void> => {
  await queryClient.prefetchQuery(sessionQuery);
  const session = queryClient.getQueryData<HeldSession | null>(SESSION_KEY);
  const isOnBoard = router.state.matches.at(-1)?.route.index;
  if (!session || !isOnBoard) return;
  sendRequestsAs(session.account.id);
  for (const module of MODULES) module.prefetchBoard?.();
};
