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
import { createCanvas, loadImage, Path2D, type SKRSContext2D } from '@napi-rs/canvas';
import type { TilePack } from '../../tile-pack';
import type { LngLat, MapData, TileShape } from '../source/map-data.interface';
import { layOutLabels, type PixelBox } from './label-layout';
import { drawLabel } from './lettering';
import { encodeTile } from './png';
import { LAYERS, type LayerStyle } from './style';

export type Painter = (tile: Tile) => Promise<Uint8Array>;

/** How far the ground reaches past the outermost roads, as a share of the world: about 800 m. */
const GROUND_MARGIN = 0.7 / 2 ** 15;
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

const pathOf = (shapes: TileShape[]): Path2D => {
  const path = new Path2D();
  shapes.forEach(shape => shape.trace(path));
  return path;
};

/** An extract is often cut along a border, so the corners of its bounds hold nothing, and stay clear. */
const drawGround = (context: SKRSContext2D, tile: Tile, outline: LngLat[]): void => {
  const worldSize = TILE_SIZE * 2 ** tile.z;
  context.beginPath();
  for (const [lng, lat] of [...outline, ...outline.slice(0, 1)]) {
    const { x, y } = project({ lng, lat });
    context.lineTo(x * worldSize - tile.x * TILE_SIZE, y * worldSize - tile.y * TILE_SIZE);
  }
  context.lineWidth = 2 * GROUND_MARGIN * worldSize;
  context.fill();
  context.stroke();
};

const drawShapes = (context: SKRSContext2D, shapes: TileShape[], zoom: number): void => {
  const stroke = (path: Path2D, colour: string, width: number): void => {
    context.strokeStyle = colour;
    context.lineWidth = width;
    context.stroke(path);
  };
  // Surfaces go over every casing, so that roads open into one another.
  const surfaces: Parameters<typeof stroke>[] = [];

  for (const [layer, { colour, minZoom, widths, casing }] of Object.entries<LayerStyle>(LAYERS)) {
    const members = shapes.filter(shape => shape.layer === layer);
    if (!members.length) continue;
    const width = widths?.[zoom - minZoom] ?? widths?.at(-1);
    if (!width) {
      context.fillStyle = colour;
      for (const member of members) {
        context.beginPath();
        member.trace(context);
        context.fill('evenodd');
      }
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

const drawBeneath = async (context: SKRSContext2D, pack: TilePack, tile: Tile): Promise<void> => {
  const source = sourceOf(pack.manifest.areas, tile);
  const png = source && pack.tiles.get(tilePath(source.tile));
  if (!png) return;
  context.globalCompositeOperation = 'destination-over';
  context.drawImage(await loadImage(png), source.left, source.top, source.size, source.size);
};

/** Draws an area's tiles. Where the data ends, a tile is clear, or shows the pack that is given. */
export const createPainter = (
  { ground, extent, shapesOn, names }: MapData,
  area: MapArea,
  beneath?: TilePack,
): Painter => {
  const levels = zoomsOf(area).map(zoom => {
    const whole = wholeTilesBox(area.bounds, zoom);
    const known = extent ? exactBox(extent.bounds, zoom) : whole;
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
    context.save();
    context.rect(left, top, width, height);
    context.clip();
    context.lineCap = 'round';
    context.lineJoin = 'round';
    context.fillStyle = ground;
    context.strokeStyle = ground;
    if (extent) drawGround(context, tile, extent.outline);
    else context.fill();
    drawShapes(context, shapesOn(tile), tile.z);
    level.labelsOn(tile).forEach(label => drawLabel(context, label, origin));
    context.restore();
    if (beneath) await drawBeneath(context, beneath, tile);
    return encodeTile(context.getImageData(0, 0, TILE_SIZE, TILE_SIZE).data);
  };
};
