import type { Bounds, MapArea } from '@haulnote/contract/map/map.schema';
import {
  cornerTiles,
  project,
  sourceOf,
  TILE_SIZE,
  tilePath,
  zoomsOf,
  type Tile,
} from '@haulnote/contract/map/tile.rule';
import { MAX_ZOOM } from '@haulnote/contract/map/view.rule';
import { createCanvas, loadImage, Path2D, type SKRSContext2D } from '@napi-rs/canvas';
import GeoJSONVT, { type LegacyFeature } from 'geojson-vt';
import type { TilePack } from '../../tile-pack';
import type { MapData } from '../source/map-data.interface';
import { layOutLabels, type PixelBox } from './label-layout';
import { drawLabel } from './lettering';
import { encodeTile } from './png';
import { LAYERS, type LayerStyle } from './style';

export type Painter = (tile: Tile) => Promise<Buffer>;

const UNITS_PER_PIXEL = 16;
const BLEED_PIXELS = 16;
const NARROWEST_CASED_ROAD = 2;
const CASING_WIDTH = 1.4;

const exactBox = ([west, south, east, north]: Bounds, zoom: number): PixelBox => {
  const size = TILE_SIZE * 2 ** zoom;
  const [from, to] = [project({ lng: west, lat: north }), project({ lng: east, lat: south })];
  // Rounded inwards, so that no rim of land shows around the sea.
  return {
    left: Math.ceil(from.x * size),
    top: Math.ceil(from.y * size),
    right: Math.floor(to.x * size),
    bottom: Math.floor(to.y * size),
  };
};

const wholeTilesBox = (bounds: Bounds, zoom: number): PixelBox => {
  const [first, last] = cornerTiles(bounds, zoom);
  return {
    left: first.x * TILE_SIZE,
    top: first.y * TILE_SIZE,
    right: (last.x + 1) * TILE_SIZE,
    bottom: (last.y + 1) * TILE_SIZE,
  };
};

const pathOf = (features: LegacyFeature[]): Path2D => {
  const path = new Path2D();
  for (const line of features.flatMap(feature => (feature.type === 1 ? [] : feature.geometry))) {
    line.forEach(([x, y], index) =>
      path[index ? 'lineTo' : 'moveTo'](x / UNITS_PER_PIXEL, y / UNITS_PER_PIXEL),
    );
  }
  return path;
};

const drawShapes = (context: SKRSContext2D, features: LegacyFeature[], zoom: number): void => {
  const stroke = (path: Path2D, colour: string, width: number): void => {
    context.strokeStyle = colour;
    context.lineWidth = width;
    context.stroke(path);
  };
  // Surfaces go over every casing, so that roads open into one another.
  const surfaces: Parameters<typeof stroke>[] = [];

  for (const [layer, { colour, minZoom, widths, casing }] of Object.entries<LayerStyle>(LAYERS)) {
    const members = features.filter(({ tags }) => tags?.layer === layer);
    if (zoom < minZoom || !members.length) continue;
    const width = widths?.[zoom - minZoom] ?? widths?.at(-1);
    if (!width) {
      context.fillStyle = colour;
      members.forEach(member => context.fill(pathOf([member]), 'evenodd'));
      if (casing) stroke(pathOf(members), casing, CASING_WIDTH / 2);
    } else if (casing && width >= NARROWEST_CASED_ROAD) {
      const path = pathOf(members);
      stroke(path, casing, width + CASING_WIDTH);
      surfaces.push([path, colour, width]);
    } else {
      stroke(pathOf(members), casing ?? colour, width);
    }
  }
  surfaces.forEach(surface => stroke(...surface));
};

const drawPack = async (context: SKRSContext2D, pack: TilePack, tile: Tile): Promise<void> => {
  const source = sourceOf(pack.manifest.areas, tile);
  const png = source && pack.tiles.get(tilePath(source.tile));
  if (png)
    context.drawImage(await loadImage(png), source.left, source.top, source.size, source.size);
};

/**
 * Draws an area's tiles. `inset` is for data that stops at some bounds: past them, a tile keeps
 * what the pack already shows there.
 */
export const createPainter = (
  { ground, shapes, names }: MapData,
  area: MapArea,
  inset?: { bounds: Bounds; pack: TilePack },
): Painter => {
  const index = new GeoJSONVT(
    { type: 'FeatureCollection', features: shapes },
    {
      maxZoom: MAX_ZOOM,
      extent: TILE_SIZE * UNITS_PER_PIXEL,
      buffer: BLEED_PIXELS * UNITS_PER_PIXEL,
    },
  );
  const levels = zoomsOf(area).map(zoom => {
    const whole = wholeTilesBox(area.bounds, zoom);
    const known = inset ? exactBox(inset.bounds, zoom) : whole;
    const box = {
      left: Math.max(whole.left, known.left),
      top: Math.max(whole.top, known.top),
      right: Math.min(whole.right, known.right),
      bottom: Math.min(whole.bottom, known.bottom),
    };
    return { ...box, labelsOn: layOutLabels(names, zoom, box) };
  });

  return async tile => {
    const level = levels[tile.z - area.minZoom] as (typeof levels)[number];
    const origin = { x: tile.x * TILE_SIZE, y: tile.y * TILE_SIZE };
    const [left, top] = [Math.max(0, level.left - origin.x), Math.max(0, level.top - origin.y)];
    const width = Math.min(TILE_SIZE, level.right - origin.x) - left;
    const height = Math.min(TILE_SIZE, level.bottom - origin.y) - top;

    const context = createCanvas(TILE_SIZE, TILE_SIZE).getContext('2d');
    if (inset && Math.min(width, height) < TILE_SIZE) await drawPack(context, inset.pack, tile);
    context.rect(left, top, width, height);
    context.clip();
    context.fillStyle = ground;
    context.fill();
    context.lineCap = 'round';
    context.lineJoin = 'round';
    drawShapes(context, index.getTile(tile.z, tile.x, tile.y)?.features ?? [], tile.z);
    level.labelsOn(tile).forEach(label => drawLabel(context, label, origin));
    return encodeTile(context.getImageData(0, 0, TILE_SIZE, TILE_SIZE).data);
  };
};
