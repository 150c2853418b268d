import type { Bounds } from '@haulnote/contract/map/map.schema';
import type { Tile } from '@haulnote/contract/map/tile.rule';
import type { LabelKind, LayerName } from '../draw/style';

export type LngLat = [lng: number, lat: number];

export type Pen = Record<'moveTo' | 'lineTo', (x: number, y: number) => void>;

export interface TileShape {
  layer: LayerName;
  /** Follows its lines, in the tile's pixels. */
  trace(pen: Pen): void;
}

export interface Name {
  text: string;
  kind: LabelKind;
  minZoom: number;
  /** One point for a place, or the line that a street's name follows. */
  path: LngLat[];
}

export interface MapData {
  /** The colour under every shape. */
  ground: string;
  /** For data that ends somewhere. Nothing is drawn past the bounds, and no ground far past the outline. */
  extent?: { bounds: Bounds; outline: LngLat[] };
  shapesOn(tile: Tile): TileShape[];
  /** The most important first: a name that finds no room is left out. */
  names: Name[];
}
