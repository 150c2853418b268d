import { project, TILE_SIZE, type Tile } from '@haulnote/contract/map/tile.rule';
import Flatbush from 'flatbush';
import { LAYERS, type LayerName } from './draw/style';
import { NumberList } from './number-list';
import type { LngLat, Pen, TileShape } from './source/map-data.interface';

export interface ShapeList {
  /** One line, or the rings whose even-odd fill is an area. */
  add(layer: LayerName, lines: LngLat[][]): void;
  /** Closes the list, and gives the shapes that show on a tile. */
  index(): (tile: Tile) => TileShape[];
}

const LAYER_NAMES = Object.keys(LAYERS) as LayerName[];

/** The world's width in stored units, each of about 4 cm. */
const WORLD_UNITS = 2 ** 30;

/** Wider than any line, so that one which runs just outside a tile still shows on it. */
const BLEED_PIXELS = 16;
const SHORTEST_STEP_PIXELS = 0.5;

/** -1 before the tile, 1 past it, and 0 on it. */
const sideOf = (pixel: number): number =>
  Number(pixel > TILE_SIZE + BLEED_PIXELS) - Number(pixel < -BLEED_PIXELS);

export const createShapeList = (): ShapeList => {
  const [xs, ys] = [new NumberList(Int32Array), new NumberList(Int32Array)];
  const [lineEnds, shapeEnds] = [new NumberList(Int32Array), new NumberList(Int32Array)];
  const layers = new NumberList(Uint8Array);
  const layerOf = (shape: number): LayerName => LAYER_NAMES[layers.at(shape)] as LayerName;

  const boxOf = (shape: number): [number, number, number, number] => {
    let [left, top, right, bottom] = [Infinity, Infinity, -Infinity, -Infinity];
    const end = lineEnds.at(shapeEnds.at(shape) - 1);
    for (let point = lineEnds.at(shapeEnds.at(shape - 1) - 1); point < end; point++) {
      left = Math.min(left, xs.at(point));
      top = Math.min(top, ys.at(point));
      right = Math.max(right, xs.at(point));
      bottom = Math.max(bottom, ys.at(point));
    }
    return [left, top, right, bottom];
  };

  /** Leaves out the points that would change nothing: a lake's shore may have 100,000 off the tile. */
  const traceLine = (pen: Pen, line: number, tile: Tile): void => {
    const scale = (TILE_SIZE * 2 ** tile.z) / WORLD_UNITS;
    const xOf = (point: number): number => xs.at(point) * scale - tile.x * TILE_SIZE;
    const yOf = (point: number): number => ys.at(point) * scale - tile.y * TILE_SIZE;
    const zoneOf = (point: number): number => sideOf(xOf(point)) + 3 * sideOf(yOf(point));
    const last = lineEnds.at(line) - 1;
    let drawn = lineEnds.at(line - 1);
    const isNeedless = (point: number): boolean => {
      const zone = zoneOf(point);
      if (zone) return zone === zoneOf(drawn) && zone === zoneOf(point + 1);
      const step = Math.abs(xOf(point) - xOf(drawn)) + Math.abs(yOf(point) - yOf(drawn));
      return step < SHORTEST_STEP_PIXELS;
    };

    pen.moveTo(xOf(drawn), yOf(drawn));
    for (let point = drawn + 1; point <= last; point++) {
      if (point < last && isNeedless(point)) continue;
      pen.lineTo(xOf(point), yOf(point));
      drawn = point;
    }
  };

  const shapeOn = (tile: Tile, shape: number): TileShape => ({
    layer: layerOf(shape),
    trace: pen => {
      for (let line = shapeEnds.at(shape - 1); line < shapeEnds.at(shape); line++)
        traceLine(pen, line, tile);
    },
  });

  return {
    add: (layer, lines) => {
      if (!lines.length) return;
      for (const line of lines) {
        for (const [lng, lat] of line) {
          const { x, y } = project({ lng, lat });
          xs.push(x * WORLD_UNITS);
          ys.push(y * WORLD_UNITS);
        }
        lineEnds.push(xs.length);
      }
      shapeEnds.push(lineEnds.length);
      layers.push(LAYER_NAMES.indexOf(layer));
    },

    index: () => {
      const boxes = new Flatbush(layers.length, undefined, Int32Array);
      for (let shape = 0; shape < layers.length; shape++) boxes.add(...boxOf(shape));
      boxes.finish();
      return tile => {
        const size = WORLD_UNITS / 2 ** tile.z;
        const bleed = (size * BLEED_PIXELS) / TILE_SIZE;
        const [left, top] = [tile.x * size - bleed, tile.y * size - bleed];
        const isShown = (shape: number): boolean => LAYERS[layerOf(shape)].minZoom <= tile.z;
        return boxes
          .search(left, top, left + size + 2 * bleed, top + size + 2 * bleed, isShown)
          .map(shape => shapeOn(tile, shape));
      };
    },
  };
};
