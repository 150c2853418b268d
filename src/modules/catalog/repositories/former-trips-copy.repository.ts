import { listFormerTrips } from '@haulnote/contract/settlement/former-trip.route';
import type { TripSummary } from '@haulnote/contract/trips/trip.schema';
import type { Api } from '../../../core/api.client';
import { itemsOf } from '../../../store/outbox/item.rule';
import type { DriverStore } from '../../../store/store';
import { catalogReceived } from '../store/catalog.slice';

interface FormerTripsCopy {
  markStale(): void;
  /** Call it before the catalog takes these trips. A driver who has lost none asks the server nothing. */
  pullIfStale(listed: readonly TripSummary[]): Promise<void>;
}

export const createFormerTripsCopy = (api: Api, store: DriverStore): FormerTripsCopy => {
  let isStale = true;

  const knownTripIds = (): string[] => {
    const { catalog, outbox } = store.getState();
    const spentOn = itemsOf(outbox.items, 'expense').map(({ trip }) => trip);
    return [...(catalog.summaries ?? []), ...catalog.formerTrips, ...spentOn].map(({ id }) => id);
  };

  return {
    markStale: () => {
      isStale = true;
    },
    pullIfStale: async listed => {
      const listedIds = new Set(listed.map(({ id }) => id));
      if (!isStale && knownTripIds().every(id => listedIds.has(id))) return;
      const formerTrips = await api.call(listFormerTrips, {});
      if (JSON.stringify(formerTrips) !== JSON.stringify(store.getState().catalog.formerTrips))
        store.dispatch(catalogReceived({ formerTrips }));
      isStale = false;
    },
  };
};
