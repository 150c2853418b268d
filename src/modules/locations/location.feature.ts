import type { Place } from '@haulnote/contract/core/place.util';
import { POINT_EVERY_MINUTES } from '@haulnote/contract/locations/location.rule';
import { NewPoint } from '@haulnote/contract/locations/location.schema';
import * as v from 'valibot';
import { coalesced } from '../../core/async.util';
import { every, isoNow, type Cancel } from '../../core/clock';
import type { Fix } from '../../core/device.interface';
import type { Feature } from '../../session/workspace';
import { selectActiveTrip } from '../catalog';
import { sendQueuedPoints } from './repositories/points.repository';
import { pointQueued } from './store/points.slice';
import { trackDuringTrips } from './tracking.service';

const POINT_EVERY_MS = POINT_EVERY_MINUTES * 60_000;
const FIX_WAIT_MS = 30_000;
// The driver is waiting for the navigation app, so a recent fix will do.
const NAVIGATION_FIX_WAIT_MS = 700;

/** Reports where the phone is during a trip: while the app is on screen, and behind other apps if the company tracks trips. */
export const locationFeature: Feature = workspace => {
  const { store, clock, position, sync, device } = workspace;
  const send = coalesced(() => sendQueuedPoints(workspace));
  let polledTripId: string | undefined;
  let stopTimer: Cancel | undefined;
  let lastPointAt = -Infinity;

  const report = async (tripId: string, place: Place, beforeNavigation?: true): Promise<void> => {
    const point = v.safeParse(NewPoint, { ...place, at: isoNow(clock), beforeNavigation });
    if (!point.success) return;
    lastPointAt = clock.now();
    store.dispatch(pointQueued({ ...point.output, tripId }));
    await send();
  };

  const takePoint = async (beforeNavigation?: true): Promise<void> => {
    const tripId = polledTripId;
    if (!tripId) return;
    const place = await position.current(beforeNavigation ? NAVIGATION_FIX_WAIT_MS : FIX_WAIT_MS);
    if (tripId === polledTripId) await report(tripId, place, beforeNavigation);
  };

  // Timers may not run behind other apps, so the fixes set the pace there.
  const takeTrackedFix = (fix: Fix): void => {
    const trip = selectActiveTrip(store.getState());
    const isFresh = clock.now() - fix.timestamp <= POINT_EVERY_MS;
    const isTime = Math.abs(clock.now() - lastPointAt) >= POINT_EVERY_MS;
    if (trip && isFresh && isTime && !device.foreground.get()) report(trip.id, fix);
  };

  const poll = (tripId: string | undefined): void => {
    if (tripId === polledTripId) return;
    polledTripId = tripId;
    stopTimer?.();
    stopTimer = tripId ? every(clock, POINT_EVERY_MS, takePoint) : undefined;
    takePoint();
  };

  const follow = (): void =>
    poll(device.foreground.get() ? selectActiveTrip(store.getState())?.id : undefined);

  const stops = [
    store.subscribe(follow),
    device.foreground.subscribe(follow),
    position.onNavigation(() => takePoint(true)),
    sync.onRun(send),
    trackDuringTrips(workspace, takeTrackedFix),
  ];
  follow();
  return () => {
    stops.forEach(stop => stop());
    poll(undefined);
  };
};
