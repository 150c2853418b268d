import type { Point } from '@haulnote/contract/core/place.util';
import { palette } from '@haulnote/presentation/look/palette';
import { polygon, type Map as LeafletMap } from 'leaflet';
import isInPolygon from 'point-in-polygon-hao';

const positionOf = ({ lat, lng }: Point): number[] => [lng, lat];

/**
 * Makes a drag outline an area instead of moving the map, until the returned function is called.
 * By keyboard, the map is moved to the area, and Enter takes all that is in view.
 */
export const startLasso = (
  map: LeafletMap,
  onDrawn: (isInside: (point: Point) => boolean) => void,
): (() => void) => {
  const container = map.getContainer();
  const outline = polygon([], {
    color: palette.action,
    weight: 2,
    dashArray: '6 4',
    interactive: false,
  });
  const listening = new AbortController();
  let corners: Point[] = [];

  const begin = (event: PointerEvent): void => {
    if ((event.target as HTMLElement).closest('.leaflet-control')) return;
    container.setPointerCapture(event.pointerId);
    corners = [map.mouseEventToLatLng(event)];
  };
  const extend = (event: PointerEvent): void => {
    if (corners.length === 0) return;
    corners.push(map.mouseEventToLatLng(event));
    outline.setLatLngs(corners).addTo(map);
  };
  const finish = (): void => {
    const ring = [...corners, ...corners.slice(0, 1)].map(positionOf);
    corners = [];
    outline.remove();
    if (ring.length > 3) onDrawn(point => isInPolygon(positionOf(point), [ring]) !== false);
  };
  const takeView = ({ key, target, repeat }: KeyboardEvent): void => {
    if (key === 'Enter' && target === container && !repeat)
      onDrawn(point => map.getBounds().contains(point));
  };

  const { signal } = listening;
  container.addEventListener('pointerdown', begin, { signal });
  container.addEventListener('pointermove', extend, { signal });
  container.addEventListener('pointerup', finish, { signal });
  container.addEventListener('keydown', takeView, { signal });
  container.focus();
  container.classList.add('map-drawing');
  map.dragging.disable();
  return () => {
    listening.abort();
    outline.remove();
    container.classList.remove('map-drawing');
    map.dragging.enable();
  };
};
