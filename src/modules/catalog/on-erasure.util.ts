import type { Unsubscribe } from '../../core/device.interface';
import type { DriverStore } from '../../store/store';
import { selectProfile } from './store/catalog.selector';

/** Calls back when the phone learns that the company has erased someone, of whom it may hold a copy. */
export const onErasure = (store: DriverStore, listener: () => void): Unsubscribe => {
  let known = selectProfile(store.getState());
  return store.subscribe(() => {
    const before = known;
    known = selectProfile(store.getState());
    const erasedAt = known?.company.lastErasureAt;
    if (before && erasedAt && erasedAt !== before.company.lastErasureAt) listener();
  });
};
