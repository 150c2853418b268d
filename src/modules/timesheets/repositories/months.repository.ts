import { getOwnLogbook } from '@haulnote/contract/journey/own-logbook.route';
import type { Workspace } from '../../../session/workspace';
import { monthReceived } from '../store/months.slice';

export const pullMonth = async ({ api, store, clock }: Workspace, month: string): Promise<void> => {
  const fetchedAt = clock.now();
  const logbook = await api.call(getOwnLogbook, { query: { month } });
  store.dispatch(monthReceived({ month, fetchedAt, logbook }));
};
