import 'leaflet/dist/leaflet.css';
import './pin-map.css';
import { palette } from '@haulnote/presentation/look/palette';
import type { Point } from '@haulnote/contract/core/place.util';
import type { Pin, ZoomLabels } from '@haulnote/contract/map/map-page.interface';
import type { MapArea } from '@haulnote/contract/map/map.schema';
import { MAX_LATITUDE } from '@haulnote/contract/map/tile.rule';
import {
  boundsOf,
  closestOpeningZoom,
  FRAME_MARGIN,
  homeFrame,
  LAND_COLOUR,
  MAP_CREDIT,
  MAX_ZOOM,
  PIN_SIZE,
} from '@haulnote/contract/map/view.rule';
import { control, latLngBounds, Map as LeafletMap, polyline, type Control } from 'leaflet';
import { createFleetLayer, type GroupNamer } from './fleet-layer';
import { PackLayer, type Ground } from './pack-layer';
import { createPinLayer } from './pin-layer';

export interface PinMapEvents {
  onPinPress(id: string): void;
  /** `nearStopId` names the stop that a thumb was probably aiming at. */
  onGroundPress(point: Point, nearStopId: string | undefined): void;
}

export interface PinMap {
  /** For a layer that only one page draws, and that the others should not download. */
  leaflet: LeafletMap;
  showTiles(ground: Ground): void;
  showPins(pins: Pin[], nameGroup?: GroupNamer): void;
  showTrack(points: Point[]): void;
  showZoomButtons(labels: ZoomLabels): void;
  /** Brings the points into view or, given none, the newest region. */
  frame(points: Point[]): void;
  remove(): void;
}

const CSS_VARIABLES = {
  '--map-land': LAND_COLOUR,
  '--map-card': palette.card,
  '--map-text': palette.secondary,
  '--map-focus': palette.focus,
  '--map-pin-size': `${PIN_SIZE}px`,
};

const THUMB_REACH = 24;

const stopNear = (map: LeafletMap, stops: Pin[], point: Point): string | undefined =>
  stops
    .map(stop => ({ id: stop.id, gap: map.project(stop).distanceTo(map.project(point)) }))
    .filter(({ gap }) => gap <= THUMB_REACH)
    .sort((a, b) => a.gap - b.gap)[0]?.id;

/** The one Leaflet map, which both the Tower and the phone's map page show. */
export const createPinMap = (container: HTMLElement, events: PinMapEvents): PinMap => {
  container.classList.add('pin-map');
  for (const [name, value] of Object.entries(CSS_VARIABLES)) {
    container.style.setProperty(name, value);
  }
  const map = new LeafletMap(container, {
    center: [0, 0],
    zoom: 2,
    minZoom: 1,
    maxZoom: MAX_ZOOM,
    maxBounds: latLngBounds([-MAX_LATITUDE, -360], [MAX_LATITUDE, 360]),
    zoomControl: false,
    attributionControl: false,
    fadeAnimation: false,
    trackResize: false,
  });
  control.attribution({ prefix: false }).addAttribution(MAP_CREDIT).addTo(map);

  const showPosition = createPinLayer(map);
  const showStops = createPinLayer(map, events.onPinPress);
  const showFleet = createFleetLayer(map, events.onPinPress);
  const trackLines = [
    polyline([], { color: palette.card, weight: 7, interactive: false }),
    polyline([], { color: palette.action, weight: 3.5, interactive: false }),
  ];
  let stops: Pin[] = [];
  let areas: MapArea[] = [];
  const groundLayers: PackLayer[] = [];
  let zoomButtons: Control | undefined;
  /** Kept in view as the tiles arrive and the size settles, until the user takes over. */
  let framed: Point[] | null = [];

  const keepFramed = (): void => {
    const points = framed?.length === 0 ? homeFrame(areas) : framed;
    if (!points?.length) return;
    const bounds = boundsOf(points);
    const [west, south, east, north] = bounds;
    map.fitBounds(latLngBounds([south, west], [north, east]), {
      paddingTopLeft: [FRAME_MARGIN.left, FRAME_MARGIN.top],
      paddingBottomRight: [FRAME_MARGIN.right, FRAME_MARGIN.bottom],
      maxZoom: areas.length ? closestOpeningZoom(areas, bounds) : undefined,
      animate: false,
    });
  };

  const listening = new AbortController();
  for (const gesture of ['pointerdown', 'click', 'wheel', 'keydown']) {
    container.addEventListener(gesture, () => (framed = null), {
      capture: true,
      passive: true,
      signal: listening.signal,
    });
  }
  // Leaflet ignores a fit that comes while it is still zooming.
  map.on('zoomend', keepFramed);
  map.on('click', ({ latlng }) => {
    const { lat, lng } = latlng.wrap();
    events.onGroundPress({ lat, lng }, stopNear(map, stops, latlng));
  });
  const resizing = new ResizeObserver(() => {
    // A hidden map has no size, and should come back as it was.
    if (!container.clientHeight) return;
    map.invalidateSize({ animate: false });
    keepFramed();
  });
  resizing.observe(container);

  return {
    leaflet: map,
    showTiles: ground => {
      areas = [...ground.pack.areas, ...(ground.streets?.areas ?? [])];
      keepFramed();
      const layer = new PackLayer(ground);
      // The former ground stays until this one is whole, so that the map does not blink.
      layer.once('load', () =>
        groundLayers.splice(0, groundLayers.indexOf(layer)).forEach(former => former.remove()),
      );
      groundLayers.push(layer.addTo(map));
    },
    showPins: (pins, nameGroup = String) => {
      const ofKind = (wanted: Pin['kind']): Pin[] => pins.filter(({ kind }) => kind === wanted);
      stops = ofKind('stop');
      showStops(stops);
      showPosition(ofKind('position'));
      showFleet(ofKind('vehicle'), nameGroup);
    },
    showTrack: points => trackLines.forEach(line => line.setLatLngs(points).addTo(map)),
    showZoomButtons: ({ zoomIn, zoomOut }) => {
      zoomButtons?.remove();
      zoomButtons = control
        .zoom({ position: 'topright', zoomInTitle: zoomIn, zoomOutTitle: zoomOut })
        .addTo(map);
    },
    frame: points => {
      framed = points;
      keepFramed();
    },
    remove: () => {
      listening.abort();
      resizing.disconnect();
      map.remove();
    },
  };
};
