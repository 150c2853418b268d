import {
  marksOfLogbook,
  withLogbookChanges,
} from '@haulnote/contract/journey/logbook-changes.rule';
import { getOwnLogbookChanges } from '@haulnote/contract/journey/own-logbook.route';
import type { Api } from '../../../core/api.client';
import type { DriverStore } from '../../../store/store';
import { catalogReceived } from '../store/catalog.slice';

interface LogbookCopy {
  markStale(): void;
  /** Asks the server nothing on an idle pull. */
  pullIfStale(): Promise<void>;
}

export const createLogbookCopy = (api: Api, store: DriverStore): LogbookCopy => {
  let isStale = true;
  // Such a record is about to leave the outbox, and its trip may show no change, having left the phone.
  const hasSyncedRecord = (): boolean =>
    store.getState().outbox.items.some(({ state, trip }) => state === 'synced' && trip);

  return {
    markStale: () => {
      isStale = true;
    },
    pullIfStale: async () => {
      if (!isStale && !hasSyncedRecord()) return;
      const held = store.getState().catalog.logbook;
      const { changes } = await api.call(getOwnLogbookChanges, { query: marksOfLogbook(held) });
      store.dispatch(catalogReceived({ logbook: withLogbookChanges(held, changes) }));
      isStale = false;
    },
  };
};
