import { getStreetTiles, TILES_PER_BATCH } from '@haulnote/contract/map/street-batch.route';
import { coalesced } from '../../core/async.util';
import type { Feature } from '../../session/workspace';
import { selectLastSyncAt } from '../catalog';
import { openTileFiles } from './repositories/tile-files.repository';
import { selectHasRecordsToSend, selectStreets, selectWantedKeys } from './store/streets.selector';
import { FREE_BYTES_TO_FETCH, FREE_BYTES_TO_KEEP, keysToEvict } from './tile-budget.rule';

/** Keeps the company's own streets around the driver's stops on the phone, for when there is no signal. */
export const streetsFeature: Feature = ({ store, api, sync, onForget, device: { files } }) => {
  const tiles = openTileFiles(files, store);
  let lastSyncAt = selectLastSyncAt(store.getState());
  let hasJustSynced = false;
  let isReconciled = false;
  let isStopped = false;

  const tidy = async (): Promise<void> => {
    if (!isReconciled) await tiles.reconcile();
    isReconciled = true;
    if (!tiles.held().length) return;
    const isDiskShort = (await files.freeBytes()) < FREE_BYTES_TO_KEEP;
    if (isDiskShort) await tiles.drop(tiles.held().map(({ key }) => key));
    else await tiles.dropDamaged(new Set(selectWantedKeys(store.getState())));
  };

  /** One that a trip needs is better than none, and stays until its successor has come. */
  const dropOutdated = (version: string, wanted: Set<string>): Promise<void> => {
    const outdated = tiles.held().filter(tile => tile.version !== version);
    return tiles.drop(outdated.map(({ key }) => key).filter(key => !wanted.has(key)));
  };

  /** Gives false when no further batch should follow. */
  const fetchBatch = async (
    version: string,
    wanted: string[],
    keys: string[],
  ): Promise<boolean> => {
    const evicted = keysToEvict(tiles.held(), wanted, keys);
    if (!evicted || (await files.freeBytes()) < FREE_BYTES_TO_FETCH) return false;
    if (isStopped || selectHasRecordsToSend(store.getState())) return false;
    // As JSON, so that a reply which is cut short, or is not our server's, is refused like any other.
    const reply = await api.call(getStreetTiles, { query: { keys: keys.join() } });
    if (isStopped) return false;
    await tiles.drop(evicted);
    await tiles.write(reply.version, reply.tiles);
    return reply.version === version && wanted === selectWantedKeys(store.getState());
  };

  const fetchMissing = async (): Promise<void> => {
    const { version } = selectStreets(store.getState());
    const wanted = selectWantedKeys(store.getState());
    await dropOutdated(version, new Set(wanted));
    const versionOf = new Map(tiles.held().map(tile => [tile.key, tile.version]));
    const missing = wanted.filter(key => versionOf.get(key) !== version);
    while (missing.length > 0) {
      if (!(await fetchBatch(version, wanted, missing.splice(0, TILES_PER_BATCH)))) return;
    }
  };

  const keepUp = coalesced(async () => {
    if (isStopped) return;
    const mayFetch = hasJustSynced;
    hasJustSynced = false;
    try {
      await tidy();
      if (mayFetch) await fetchMissing();
    } catch {
      // A write may have stopped half-way. The next sync clears up and goes on.
      isReconciled = false;
    }
  });

  const fetchAfterSync = (): void => {
    const syncedAt = selectLastSyncAt(store.getState());
    if (syncedAt === lastSyncAt) return;
    lastSyncAt = syncedAt;
    hasJustSynced = true;
    keepUp();
  };

  // Also with no signal, which is when photos fill the disk. The sync does not wait for it.
  const tidyAlongside = async (): Promise<void> => {
    keepUp();
  };

  onForget(tiles.removeFolder);
  const stops = [store.subscribe(fetchAfterSync), sync.onRun(tidyAlongside)];
  return () => {
    isStopped = true;
    stops.forEach(stop => stop());
  };
};
