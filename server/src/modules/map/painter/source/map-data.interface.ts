import type { Feature, Geometry } from 'geojson';
import type { LabelKind, LayerName } from '../draw/style';

export type LngLat = [lng: number, lat: number];

export type Shape = Feature<Geometry, { layer: LayerName }>;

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
  shapes: Shape[];
  /** The most important first: a name that finds no room is left out. */
  names: Name[];
}
