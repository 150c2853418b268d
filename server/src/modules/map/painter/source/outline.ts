import { polygonHull } from 'd3-polygon';
import type { LngLat } from './map-data.interface';

const POINTS_AT_ONCE = 20_000;

/** Gathers the convex outline of any number of lines, keeping few of their points. */
export const createOutline = (): { add(line: LngLat[]): void; finish(): LngLat[] } => {
  let points: LngLat[] = [];
  const finish = (): LngLat[] => (points = polygonHull(points) ?? points);
  return {
    finish,
    add: line => {
      line.forEach(point => points.push(point));
      if (points.length > POINTS_AT_ONCE) finish();
    },
  };
};
