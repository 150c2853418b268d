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

const CELL = 3;
const SLIDE_STEP = 4;
const MAX_BEND = 6;
/** A name may overhang its stretch of street a little. */
const SHORTEST_STRETCH = 0.85;
const REPEAT_DISTANCE = 280;
const DOT_GAP = 6;

const distance = (a: Pixel, b: Pixel): number => Math.hypot(a.x - b.x, a.y - b.y);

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
      const strayOf = ({ x, y }: Pixel): number =>
        Math.abs((y - start.y) * Math.cos(angle) - (x - start.x) * Math.sin(angle));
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

/** Points that cover a label and its margin, closer together than the cells they will claim. */
const footprintOf = ({ x, y, angle }: Spot, width: number, style: LabelStyle): Pixel[] => {
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  const offsets = (extent: number): number[] => {
    const length = extent + 2 * style.margin;
    const count = Math.ceil(length / (CELL - 1));
    return Array.from({ length: count + 1 }, (_, index) => length * (index / count - 0.5));
  };
  const rows = offsets(style.size);
  return offsets(width).flatMap(along =>
    rows.map(down => ({ x: x + along * cos - down * sin, y: y + along * sin + down * cos })),
  );
};

const gridKey = ({ x, y }: Pixel, size: number): number =>
  Math.floor(x / size) * 2 ** 26 + Math.floor(y / size);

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
  const takenCells = new Set<number>();
  const spotsByText = new Map<string, Spot[]>();
  const labelsByTile = new Map<number, Label[]>();
  const isFree = (pixel: Pixel): boolean =>
    pixel.x > box.left &&
    pixel.x < box.right &&
    pixel.y > box.top &&
    pixel.y < box.bottom &&
    !takenCells.has(gridKey(pixel, CELL));
  const place = (label: Label, footprint: Pixel[]): void => {
    footprint.forEach(pixel => takenCells.add(gridKey(pixel, CELL)));
    for (const key of new Set(footprint.map(pixel => gridKey(pixel, TILE_SIZE)))) {
      labelsByTile.set(key, [...(labelsByTile.get(key) ?? []), label]);
    }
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
      const isRepeat = namesakes.some(other => distance(other, spot) < REPEAT_DISTANCE);
      if (isRepeat || !isFree(spot)) continue;
      const footprint = footprintOf(spot, width, style);
      if (!footprint.every(isFree)) continue;
      namesakes.push(spot);
      place({ ...spot, text, kind }, footprint);
    }
  }
  return tile => labelsByTile.get(gridKey(tile, 1)) ?? [];
};
