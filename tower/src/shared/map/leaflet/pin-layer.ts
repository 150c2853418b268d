import type { Point } from '@haulnote/contract/core/place.util';
import type { Pin } from '@haulnote/contract/map/map-page.interface';
import { fanOut } from '@haulnote/contract/map/view.rule';
import { divIcon, DomUtil, marker, type Map as LeafletMap, type Marker } from 'leaflet';

type PlacedPin = Pin & { shift?: { x: number; y: number } };

interface Drawn {
  marker: Marker;
  face: HTMLElement;
  /** What the face shows, so that a pin that only moved is not painted again. */
  look?: string;
}

export interface PinLayer {
  show(pins: Pin[]): void;
  /** The id of the closest stop within a thumb's reach of a point. */
  stopNear(point: Point): string | undefined;
}

const THUMB_REACH = 24;
const STACKING = { position: -10_000, stop: 0, vehicle: 10_000 };

const paint = (drawn: Drawn, { text, label, colour, shift }: PlacedPin): void => {
  const look = [text, label, colour, shift?.x].join('\n');
  if (look === drawn.look) return;
  drawn.look = look;
  const { face } = drawn;
  face.textContent = text;
  face.title = label;
  face.setAttribute('aria-label', label);
  face.style.backgroundColor = colour;
  if (shift) face.style.margin = `${shift.y}px ${shift.x}px`;
};

export const createPinLayer = (map: LeafletMap, onPress: (id: string) => void): PinLayer => {
  let drawnById = new Map<string, Drawn>();
  let stops: Pin[] = [];

  const add = ({ id, kind, lat, lng }: Pin): Drawn => {
    const interactive = kind !== 'position';
    const face = DomUtil.create(interactive ? 'button' : 'div', `map-pin map-pin-${kind}`);
    if (interactive) face.setAttribute('type', 'button');
    else face.setAttribute('role', 'img');
    const added = marker([lat, lng], {
      icon: divIcon({ html: face, className: '', iconSize: [0, 0] }),
      interactive,
      keyboard: false,
      riseOnHover: true,
      zIndexOffset: STACKING[kind],
    });
    return { face, marker: added.on('click', () => onPress(id)).addTo(map) };
  };

  return {
    show: pins => {
      stops = pins.filter(({ kind }) => kind === 'stop');
      const stale = drawnById;
      drawnById = new Map();
      for (const pin of [...fanOut(stops), ...pins.filter(({ kind }) => kind !== 'stop')]) {
        const key = `${pin.kind} ${pin.id}`;
        const drawn = stale.get(key) ?? drawnById.get(key) ?? add(pin);
        stale.delete(key);
        drawnById.set(key, drawn);
        if (!drawn.marker.getLatLng().equals(pin)) drawn.marker.setLatLng(pin);
        paint(drawn, pin);
      }
      stale.forEach(gone => gone.marker.remove());
    },
    stopNear: point => {
      const pressed = map.project(point);
      return stops
        .map(stop => ({ id: stop.id, gap: map.project(stop).distanceTo(pressed) }))
        .filter(({ gap }) => gap <= THUMB_REACH)
        .sort((a, b) => a.gap - b.gap)[0]?.id;
    },
  };
};
