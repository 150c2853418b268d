import { reportSync } from '@haulnote/contract/auth/auth.route';
import { isLocated, type Point } from '@haulnote/contract/core/place.util';
import { sendLocations } from '@haulnote/contract/locations/own-location.route';
import { POINT_EVERY_MINUTES } from '@haulnote/contract/locations/location.rule';
import type { NewPoint } from '@haulnote/contract/locations/location.schema';
import { getTrip, listTrips } from '@haulnote/contract/trips/trip.route';
import type { Trip } from '@haulnote/contract/trips/trip.schema';
import app from '../../package.json' with { type: 'json' };
import { versionHeadersOf } from '../../src/core/versioned.client';
import type { DemoStep } from './demo.interface';
import { DEPOT } from './road-day';

const STEP_MS = POINT_EVERY_MINUTES * 60_000;

/** The points after one waypoint up to the next, on a curve rather than a ruled line. */
const legBetween = (from: NewPoint, to: NewPoint): NewPoint[] => {
  const [start, end] = [Date.parse(from.at), Date.parse(to.at)];
  const steps = Math.ceil((end - start) / STEP_MS);
  return Array.from({ length: steps }, (_, index) => {
    const share = (index + 1) / steps;
    return {
      at: new Date(start + (end - start) * share).toISOString(),
      lat: from.lat + (to.lat - from.lat) * share ** 2,
      lng: from.lng + (to.lng - from.lng) * share,
    };
  });
};

/** From the depot through each note, and on to the depot, or to the next stop or halfway there. */
const trackOf = ({ plannedStart, endedAt, deliveries, stopTaps = [] }: Trip): NewPoint[] => {
  const start = { ...DEPOT, at: plannedStart };
  const visited = deliveries
    .flatMap(({ notes }) => notes)
    .filter(isLocated)
    .map(({ lat, lng, createdAt }) => ({ lat, lng, at: createdAt }));
  const next: Point = deliveries.filter(isLocated).find(({ notes }) => notes.length === 0) ?? DEPOT;
  const last: Point = stopTaps.length > 0 ? next : (visited.at(-1) ?? DEPOT);
  const end = endedAt
    ? { ...DEPOT, at: endedAt }
    : {
        lat: (last.lat + next.lat) / 2,
        lng: (last.lng + next.lng) / 2,
        at: new Date().toISOString(),
      };
  return [
    start,
    ...[...visited, end].flatMap((to, index) => legBetween(visited[index - 1] ?? start, to)),
  ];
};

export const seedTracks: DemoStep = async ({ drivers }) => {
  for (const driver of drivers) {
    await driver.call(reportSync, {
      body: { pendingCount: 0, failedCount: 0 },
      headers: versionHeadersOf(app.version),
    });
    for (const { id, startedAt } of await driver.call(listTrips)) {
      if (!startedAt) continue;
      const points = trackOf(await driver.call(getTrip, { params: { id } }));
      await driver.call(sendLocations, { params: { id }, body: { points } });
    }
  }
};
