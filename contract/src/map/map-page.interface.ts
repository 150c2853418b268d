import type { Point } from '../core/place.util';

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

/** What the app posts to its map page, as JSON. The page posts back the id of a pressed pin. */
export interface MapPageUpdate {
  frame?: Point[];
  pins?: Pin[];
  zoomLabels?: ZoomLabels;
}
