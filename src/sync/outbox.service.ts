import type { UnknownAction } from '@reduxjs/toolkit';
import { Mutex } from 'async-mutex';
import { ignore } from '../core/async.util';
import { draftsDropped } from '../store/drafts/drafts.slice';
import type { NewItem, OutboxItem, Progress } from '../store/outbox/outbox.interface';
import {
  isFileOnly,
  dependantsOf,
  isEditable,
  recordIdOf,
  isDuplicate,
} from '../store/outbox/outbox.rule';
import {
  itemProgressed,
  itemsAdded,
  itemsRemoved,
  itemsRestored,
  recordReplaced,
} from '../store/outbox/outbox.slice';
import type { DriverStore } from '../store/store';

/** The server holds the record, or may, so the driver can no longer change it. */
export class RecordLocked extends Error {}

/** Why a change to the outbox was not made. */
export const saveErrorOf = (error: unknown): 'locked' | 'failed' =>
  error instanceof RecordLocked ? 'locked' : 'failed';

/** What screens do to the outbox. Each resolves once it is on disk; if it rejects, nothing changed. */
export interface Outbox {
  /** Saves a record with its parts. An id that is already saved is passed over. */
  save(items: NewItem[]): Promise<void>;
  /** Puts a corrected record and its parts in the old one's place. */
  replace(id: string, items: NewItem[]): Promise<void>;
  /** A passing fault never allows this, however long it lasts: the phone may hold the only copy. */
  discard(id: string): Promise<void>;
}

export interface OutboxService extends Outbox {
  /** The items that are safely saved, without one whose write is still under way. */
  items(): OutboxItem[];
  /** Notes progress on an item, unless the driver has changed it since it was read. */
  progress(item: OutboxItem, progress: Partial<Progress>): Promise<void>;
  /** Stores that a request is about to go out. Gives nothing if the driver changed the item first. */
  markUnconfirmed(item: OutboxItem): Promise<OutboxItem | undefined>;
  /** Lets go of synced records, now that the server's copy of them is on the phone. */
  release(recordIds: string[]): Promise<OutboxItem[]>;
}

export const createOutbox = (store: DriverStore, onChange: () => void): OutboxService => {
  const turn = new Mutex();
  let saved = store.getState().outbox.items;

  const commit = async (action: UnknownAction): Promise<void> => {
    store.dispatch(action);
    try {
      await store.commit('outbox');
      saved = store.getState().outbox.items;
    } catch (error) {
      store.dispatch(itemsRestored(saved));
      throw error;
    }
  };

  const change = async (decide: () => UnknownAction, recordIds: string[]): Promise<void> => {
    await turn.runExclusive(() => commit(decide()));
    store.dispatch(draftsDropped(recordIds));
    onChange();
  };

  const findEditable = (id: string): OutboxItem => {
    const item = saved.find(candidate => candidate.id === id);
    if (!item || !isEditable(item)) throw new RecordLocked();
    return item;
  };

  return {
    items: () => saved,

    save: items =>
      change(
        () => {
          if (items.some(item => isDuplicate(saved, item))) throw new RecordLocked();
          return itemsAdded(items);
        },
        items.map(({ id }) => id),
      ),

    replace: (id, items) => change(() => recordReplaced({ id: findEditable(id).id, items }), [id]),

    discard: id =>
      change(() => {
        const item = findEditable(id);
        return itemsRemoved([item, ...dependantsOf(saved, item)].map(removed => removed.id));
      }, [id]),

    // Progress that misses the disk costs only a harmless repeat, so a full disk can still drain.
    progress: (item, progress) =>
      turn.runExclusive(() => {
        if (!saved.some(({ id, payload }) => id === item.id && payload === item.payload)) return;
        store.dispatch(itemProgressed({ id: item.id, ...progress }));
        saved = store.getState().outbox.items;
        store.commit().catch(ignore);
      }),

    markUnconfirmed: item =>
      turn.runExclusive(async () => {
        if (!saved.includes(item)) return undefined;
        await commit(itemProgressed({ id: item.id, isUnconfirmed: true }));
        return saved.find(({ id }) => id === item.id);
      }),

    release: recordIds =>
      turn.runExclusive(async () => {
        const released = saved.filter(
          item =>
            item.state === 'synced' &&
            recordIds.includes(isFileOnly(item) ? recordIdOf(item) : item.id),
        );
        if (released.length === 0) return [];
        // A draft that outlived its record could be saved a second time.
        await store.commit('drafts');
        await commit(itemsRemoved(released.map(({ id }) => id)));
        return released;
      }),
  };
};
