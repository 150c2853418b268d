import type { Point } from '@haulnote/contract/core/place.util';
import { fanOut, PIN_SIZE } from '@haulnote/contract/map/view.rule';
import { palette } from '@haulnote/presentation/look/palette';
import {
  canvas,
  circleMarker,
  divIcon,
  DomUtil,
  featureGroup,
  layerGroup,
  marker,
  polyline,
  type Layer,
  type Map as LeafletMap,
} from 'leaflet';
import { startLasso } from './lasso';

export interface PlanDot extends Point {
  id: string;
  label: string;
  colour: string;
  /** Drawn hollow, with a broken edge. */
  isApproximate: boolean;
  isSelected: boolean;
  isFaded: boolean;
  /** Its place in the trip that is open. */
  number?: number;
}

export interface PlanRoute {
  points: Point[];
  colour: string;
  isFaded: boolean;
}

export interface PlanDrawing {
  dots: PlanDot[];
  routes: PlanRoute[];
  depot: (Point & { label: string }) | null;
}

export interface PlanLayer {
  show(drawing: PlanDrawing): void;
  /** The next drag outlines an area, unless the returned function is called first. */
  drawArea(onDrawn: (dotIds: string[]) => void): () => void;
}

const TOWN_CREDIT = 'GeoNames (CC BY)';
const SELECTED_FILL = '#FACC15';
const SPREAD_DEGREES = 0.0008;

/** Spreads points that share a spot a block apart, so that each can be seen and picked. For drawing only. */
export const spreadOut = <P extends Point>(points: P[]): P[] =>
  fanOut(points).map(point => ({
    ...point,
    lat: point.lat + (point.shift.y / PIN_SIZE) * SPREAD_DEGREES,
    lng: point.lng + (point.shift.x / PIN_SIZE) * SPREAD_DEGREES,
  }));

// Leaflet would read a string as HTML.
const elementOf = (text: string, className = ''): HTMLElement =>
  Object.assign(DomUtil.create('div', className), { textContent: text });

const markerOf = (point: Point, face: HTMLElement): Layer =>
  marker(point, {
    icon: divIcon({ html: face, className: '', iconSize: [0, 0] }),
    keyboard: false,
    riseOnHover: true,
  });

const numberedMarkerOf = (dot: PlanDot): Layer => {
  const face = elementOf(String(dot.number), 'map-pin map-pin-planned');
  face.style.setProperty('--pin-colour', dot.colour);
  face.toggleAttribute('data-approximate', dot.isApproximate);
  face.toggleAttribute('data-selected', dot.isSelected);
  return markerOf(dot, face);
};

/** A day's stops and routes. They are drawn on one canvas, which stays quick with thousands. */
export const createPlanLayer = (map: LeafletMap, onDotPress: (id: string) => void): PlanLayer => {
  const renderer = canvas({ tolerance: 3 });
  const drawn = layerGroup([], { attribution: TOWN_CREDIT }).addTo(map);
  const shownDots = new Map<Layer, PlanDot>();
  const dotOf = (layer: Layer): PlanDot => shownDots.get(layer) as PlanDot;
  // They share one tooltip, since giving each its own takes longer than drawing it.
  const drawnDots = featureGroup()
    .bindTooltip(layer => elementOf(dotOf(layer).label), { direction: 'top', offset: [0, -8] })
    .on('click', ({ propagatedFrom }) => onDotPress(dotOf(propagatedFrom).id))
    .addTo(map);
  map.getContainer().classList.add('map-planning');

  const circleOf = (dot: PlanDot): Layer => {
    const { colour, isApproximate, isSelected } = dot;
    const opacity = dot.isFaded && !isSelected ? 0.45 : 1;
    const edge = isApproximate ? colour : palette.card;
    return circleMarker(dot, {
      renderer,
      radius: isSelected ? 7 : 5,
      color: isSelected ? palette.text : edge,
      weight: isSelected ? 2.5 : 1.5,
      dashArray: isApproximate ? '4 2' : undefined,
      lineCap: 'butt',
      fillColor: isSelected ? SELECTED_FILL : colour,
      opacity,
      fillOpacity: isApproximate && !isSelected ? opacity * 0.15 : opacity,
    });
  };

  return {
    show: ({ dots, routes, depot }) => {
      drawn.clearLayers();
      drawnDots.clearLayers().closeTooltip();
      shownDots.clear();
      for (const { points, colour: color, isFaded } of routes)
        polyline(points, {
          renderer,
          color,
          weight: 2,
          opacity: isFaded ? 0.15 : 0.75,
          interactive: false,
        }).addTo(drawn);
      for (const dot of dots) {
        const layer = dot.number ? numberedMarkerOf(dot) : circleOf(dot);
        shownDots.set(layer.addTo(drawnDots), dot);
      }
      if (depot)
        markerOf(depot, elementOf(depot.label, 'map-pin map-pin-vehicle map-pin-depot')).addTo(
          drawn,
        );
    },
    drawArea: onDrawn =>
      startLasso(map, isInside =>
        onDrawn([...shownDots.values()].filter(isInside).map(({ id }) => id)),
      ),
  };
};
