import { POINT_EVERY_MINUTES } from '@haulnote/contract/locations/location.rule';
import { NewPoint } from '@haulnote/contract/locations/location.schema';
import * as v from 'valibot';
import { coalesced } from '../../core/async.util';
import { every, isoNow, type Cancel } from '../../core/clock';
import type { Feature } from '../../session/workspace';
import { selectActiveTrip } from '../catalog';
import { sendQueuedPoints } from './repositories/points.repository';
import { pointQueued } from './store/points.slice';

const FIX_WAIT_MS = 30_000;
// The driver is waiting for the navigation app, so a recent fix will do.
const NAVIGATION_FIX_WAIT_MS = 700;

/** Reports where the phone is, only while a trip is in progress and the app is in the foreground. */
export const locationFeature: Feature = workspace => {
  const { store, clock, position, sync, device } = workspace;
  const send = coalesced(() => sendQueuedPoints(workspace));
  let trackedTripId: string | undefined;
  let stopTimer: Cancel | undefined;

  const takePoint = async (beforeNavigation?: true): Promise<void> => {
    const tripId = trackedTripId;
    if (!tripId) return;
    const place = await position.current(beforeNavigation ? NAVIGATION_FIX_WAIT_MS : FIX_WAIT_MS);
    const point = v.safeParse(NewPoint, { ...place, at: isoNow(clock), beforeNavigation });
    if (!point.success || tripId !== trackedTripId) return;
    store.dispatch(pointQueued({ ...point.output, tripId }));
    await send();
  };

  const track = (tripId: string | undefined): void => {
    if (tripId === trackedTripId) return;
    trackedTripId = tripId;
    stopTimer?.();
    stopTimer = tripId ? every(clock, POINT_EVERY_MINUTES * 60_000, takePoint) : undefined;
    takePoint();
  };

  const follow = (): void =>
    track(device.foreground.get() ? selectActiveTrip(store.getState())?.id : undefined);

  const stops = [
    store.subscribe(follow),
    device.foreground.subscribe(follow),
    position.onNavigation(() => takePoint(true)),
    sync.onRun(send),
  ];
  follow();
  return () => {
    stops.forEach(stop => stop());
    track(undefined);
  };
};
