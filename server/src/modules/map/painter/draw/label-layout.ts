import { project, TILE_SIZE } from '@haulnote/contract/map/tile.rule';
import type { Name } from '../source/map-data.interface';
import { widthOf, type Label } from './lettering';
import { LABELS, type LabelStyle } from './style';

interface Pixel {
  x: number;
  y: number;
}

/** In pixels from the north-west corner of the world. */
export interface PixelBox {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

type Spot = Omit<Label, 'text' | 'kind'>;

const GAP = 2;
const SLIDE_STEP = 4;
const MAX_BEND = 6;
/** A name may overhang its stretch of street a little. */
const SHORTEST_STRETCH = 0.85;
const REPEAT_DISTANCE = 280;
const DOT_GAP = 6;

const distance = (a: Pixel, b: Pixel): number => Math.sqrt((a.x - b.x) ** 2 + (a.y - b.y) ** 2);

const spotsAround = (dot: Pixel, width: number, { size, hasDot }: LabelStyle): Spot[] => {
  const { x, y } = dot;
  if (!hasDot) return [{ x, y, angle: 0 }];
  const across = width / 2 + DOT_GAP;
  const down = size / 2 + DOT_GAP;
  return [
    { x, y: y - down },
    { x: x + across, y },
    { x: x - across, y },
    { x, y: y + down },
  ].map(spot => ({ ...spot, angle: 0, dot }));
};

const evenSteps = (line: Pixel[]): Pixel[] => {
  const steps: Pixel[] = [];
  let ahead = 0;
  line.slice(1).forEach((to, index) => {
    const from = line[index] as Pixel;
    const length = distance(from, to);
    for (; ahead < length; ahead += SLIDE_STEP) {
      const share = ahead / length;
      steps.push({ x: from.x + (to.x - from.x) * share, y: from.y + (to.y - from.y) * share });
    }
    ahead -= length;
  });
  return steps;
};

/** The nearly straight stretches that are as long as the name, from the street's middle outwards. */
const spotsAlong = (line: Pixel[], width: number): Spot[] => {
  const steps = evenSteps(line);
  const span = Math.max(1, Math.floor((width * SHORTEST_STRETCH) / SLIDE_STEP));
  return steps
    .slice(span)
    .flatMap((end, index) => {
      const start = steps[index] as Pixel;
      const angle = Math.atan((end.y - start.y) / (end.x - start.x));
      const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
      const strayOf = ({ x, y }: Pixel): number =>
        Math.abs((y - start.y) * cos - (x - start.x) * sin);
      const isStraight =
        distance(start, end) > 0.9 * span * SLIDE_STEP &&
        steps.slice(index, index + span).every(step => strayOf(step) <= MAX_BEND);
      const offCentre = Math.abs(2 * index + span - steps.length);
      return isStraight
        ? { x: (start.x + end.x) / 2, y: (start.y + end.y) / 2, angle, offCentre }
        : [];
    })
    .sort((a, b) => a.offCentre - b.offCentre);
};

/** A label with its margin: a rectangle that is turned about its middle. */
interface Footprint extends Pixel {
  cos: number;
  sin: number;
  halfWidth: number;
  halfHeight: number;
}

const footprintOf = ({ x, y, angle }: Spot, width: number, style: LabelStyle): Footprint => ({
  x,
  y,
  cos: Math.cos(angle),
  sin: Math.sin(angle),
  halfWidth: width / 2 + style.margin,
  halfHeight: style.size / 2 + style.margin,
});

/** How far a footprint reaches from its middle in the direction of a unit vector. */
const reachOf = ({ cos, sin, halfWidth, halfHeight }: Footprint, x: number, y: number): number =>
  halfWidth * Math.abs(cos * x + sin * y) + halfHeight * Math.abs(cos * y - sin * x);

/** Two rectangles are apart exactly when a gap shows along a side of one of them. */
const overlap = (a: Footprint, b: Footprint): boolean => {
  const meetAlong = (x: number, y: number): boolean =>
    Math.abs((a.x - b.x) * x + (a.y - b.y) * y) < reachOf(a, x, y) + reachOf(b, x, y) + GAP;
  return [a, b].every(({ cos, sin }) => meetAlong(cos, sin) && meetAlong(-sin, cos));
};

const boxAround = (footprint: Footprint): PixelBox => {
  const { x, y } = footprint;
  const [across, down] = [reachOf(footprint, 1, 0), reachOf(footprint, 0, 1)];
  return { left: x - across, top: y - down, right: x + across, bottom: y + down };
};

const isWithin = (inner: PixelBox, outer: PixelBox): boolean =>
  inner.left > outer.left &&
  inner.right < outer.right &&
  inner.top > outer.top &&
  inner.bottom < outer.bottom;

const keyOfTile = ({ x, y }: Pixel): number => x * 2 ** 26 + y;

const keysOfTilesUnder = ({ left, top, right, bottom }: PixelBox): number[] => {
  const keys: number[] = [];
  for (let x = Math.floor(left / TILE_SIZE); x * TILE_SIZE <= right; x++) {
    for (let y = Math.floor(top / TILE_SIZE); y * TILE_SIZE <= bottom; y++)
      keys.push(keyOfTile({ x, y }));
  }
  return keys;
};

/**
 * Places names once for a whole zoom level, so that one that crosses tiles is the same in each.
 * None overlaps another or leaves the box. Gives the labels that touch a tile.
 */
export const layOutLabels = (
  names: Name[],
  zoom: number,
  box: PixelBox,
): ((tile: Pixel) => Label[]) => {
  const worldSize = TILE_SIZE * 2 ** zoom;
  const spotsByText = new Map<string, Spot[]>();
  const placedByTile = new Map<number, { label: Label; footprint: Footprint }[]>();
  const placeIfFree = (label: Label, footprint: Footprint): boolean => {
    const around = boxAround(footprint);
    if (!isWithin(around, box)) return false;
    const keys = keysOfTilesUnder(around);
    const isTakenOn = (key: number): boolean | undefined =>
      placedByTile.get(key)?.some(other => overlap(other.footprint, footprint));
    if (keys.some(isTakenOn)) return false;
    const placed = { label, footprint };
    keys.forEach(key => placedByTile.set(key, [...(placedByTile.get(key) ?? []), placed]));
    return true;
  };

  for (const { text, kind, path } of names.filter(({ minZoom }) => minZoom <= zoom)) {
    const style: LabelStyle = LABELS[kind];
    const width = widthOf(text, kind);
    const line = path
      .map(([lng, lat]) => project({ lng, lat }))
      .map(({ x, y }) => ({ x: x * worldSize, y: y * worldSize }));
    const namesakes = spotsByText.get(text) ?? [];
    const spots =
      line.length > 1 ? spotsAlong(line, width) : spotsAround(line[0] as Pixel, width, style);
    spotsByText.set(text, namesakes);
    // A long street is named again every so often.
    for (const spot of spots) {
      const isRepeat = namesakes.findLast(other => distance(other, spot) < REPEAT_DISTANCE);
      if (isRepeat) continue;
      const label = { x: spot.x, y: spot.y, angle: spot.angle, dot: spot.dot, text, kind };
      if (placeIfFree(label, footprintOf(spot, width, style))) namesakes.push(label);
    }
  }
  return tile => placedByTile.get(keyOfTile(tile))?.map(({ label }) => label) ?? [];
};
