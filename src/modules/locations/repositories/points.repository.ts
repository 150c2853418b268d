import { LIMITS } from '@haulnote/contract/core/limits';
import { sendLocations } from '@haulnote/contract/locations/own-location.route';
import { asFailure } from '../../../core/failure';
import type { Workspace } from '../../../session/workspace';
import { pointsSettled, type QueuedPoint } from '../store/points.slice';

/** Sends the newest points first. After a passing fault the rest wait for the next sync. */
export const sendQueuedPoints = async ({ api, store }: Workspace): Promise<void> => {
  const queue = (): QueuedPoint[] => store.getState().points.queue;
  for (let newest = queue().at(-1); newest; newest = queue().at(-1)) {
    const id = newest.tripId;
    const batch = queue()
      .filter(({ tripId }) => tripId === id)
      .slice(-LIMITS.pointsPerCall)
      .reverse();
    try {
      const points = batch.map(({ tripId: _, ...point }) => point);
      await api.call(sendLocations, { params: { id }, body: { points } });
    } catch (error) {
      // Points that the server will never take would hold back those of earlier trips for ever.
      if (asFailure(error).kind !== 'rejected') return;
    }
    store.dispatch(pointsSettled(batch));
  }
};
