import type { Point } from '../core/place.util';
import type { MapArea } from './map.schema';

export interface Pin extends Point {
  id: string;
  /** Drawn inside the pin. */
  text: string;
  /** Shown on hover, and read out by a screen reader. */
  label: string;
  colour: string;
  kind: 'stop' | 'vehicle' | 'position';
}

export interface ZoomLabels {
  zoomIn: string;
  zoomOut: string;
}

/** The company's own regions, and which of their tiles the phone has. */
export interface HeldStreets {
  areas: MapArea[];
  keys: string[];
}

/** What the app posts to its map page, as JSON. */
export interface MapPageUpdate {
  frame?: Point[];
  pins?: Pin[];
  zoomLabels?: ZoomLabels;
  heldStreets?: HeldStreets;
  /** Answers `wantedTile`. It is empty if the file could not be read. */
  tile?: { key: string; base64: string };
}

/** What the page posts back, as JSON. */
export interface MapPageEvent {
  pressedPin?: string;
  wantedTile?: string;
}
