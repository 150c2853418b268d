import { metresBetween, type Point } from '@haulnote/contract/core/place.util';
import { boundsOf, centreOf } from '@haulnote/contract/map/view.rule';

const ALWAYS_NEAR_METRES = 2000;

/** The stops, and the driver too unless that would squeeze them into a corner. */
export const tripFrame = (stops: Point[], driver: Point | null): Point[] => {
  if (!driver || !stops.length) return stops;
  const bounds = boundsOf(stops);
  const [west, south, east, north] = bounds;
  const span = metresBetween({ lat: south, lng: west }, { lat: north, lng: east }) ?? 0;
  const gap = metresBetween(centreOf(bounds), driver) ?? 0;
  return gap <= Math.max(ALWAYS_NEAR_METRES, span) ? [...stops, driver] : stops;
};
