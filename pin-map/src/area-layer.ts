import type { Bounds } from '@haulnote/contract/map/map.schema';
import { latLngBounds, rectangle } from 'leaflet';
import type { PinMap } from './pin-map';

/** Of the map's width and height, on each side. */
const VIEW_MARGIN = 0.08;

/** Outlines an area until the result is called. */
export const outlineArea = (
  { leaflet }: PinMap,
  [west, south, east, north]: Bounds,
  color: string,
): (() => void) => {
  const style = { color, weight: 2, fill: false, interactive: false };
  const outline = rectangle(latLngBounds([south, west], [north, east]), style).addTo(leaflet);
  return () => outline.remove();
};

/** Tells what is in view, less a margin, at once and whenever the map moves, until the result is called. */
export const watchView = ({ leaflet }: PinMap, listener: (view: Bounds) => void): (() => void) => {
  const tell = (): void => {
    const view = leaflet.wrapLatLngBounds(leaflet.getBounds().pad(-VIEW_MARGIN));
    listener([view.getWest(), view.getSouth(), view.getEast(), view.getNorth()]);
  };
  tell();
  leaflet.on('move', tell);
  return () => leaflet.off('move', tell);
};
