import type { Pin } from '@haulnote/contract/map/map-page.interface';
import { fanOut } from '@haulnote/contract/map/view.rule';
import { divIcon, DomUtil, marker, type Map as LeafletMap, type Marker } from 'leaflet';

export interface LayerPin extends Omit<Pin, 'kind'> {
  kind: Pin['kind'] | 'group';
}

interface Drawn {
  marker: Marker;
  face: HTMLElement;
  /** What the face shows, so that a pin that only moved is not painted again. */
  look?: string;
}

const STACKING = { position: -10_000, stop: 0, vehicle: 10_000, group: 20_000 };

const paint = (drawn: Drawn, pin: LayerPin & { shift: { x: number; y: number } }): void => {
  const { text, label, colour, shift } = pin;
  const look = [text, label, colour, shift.x].join('\n');
  if (look === drawn.look) return;
  drawn.look = look;
  const { face } = drawn;
  face.textContent = text;
  face.title = label;
  face.setAttribute('aria-label', label);
  face.style.setProperty('--pin-colour', colour);
  face.style.setProperty('--pin-x', `${shift.x}px`);
  face.style.setProperty('--pin-y', `${shift.y}px`);
};

/** Gives a function that shows a list of pins, touching only those that changed. */
export const createPinLayer = (
  map: LeafletMap,
  onPress?: (id: string) => void,
): ((pins: LayerPin[]) => void) => {
  let drawnById = new Map<string, Drawn>();

  const add = ({ id, kind, lat, lng }: LayerPin): Drawn => {
    const face = DomUtil.create(onPress ? 'button' : 'div', `map-pin map-pin-${kind}`);
    if (onPress) face.setAttribute('type', 'button');
    else face.setAttribute('role', 'img');
    const added = marker([lat, lng], {
      icon: divIcon({ html: face, className: '', iconSize: [0, 0] }),
      interactive: Boolean(onPress),
      keyboard: false,
      riseOnHover: true,
      zIndexOffset: STACKING[kind],
    });
    return { face, marker: added.on('click', () => onPress?.(id)).addTo(map) };
  };

  return pins => {
    const stale = drawnById;
    drawnById = new Map();
    for (const pin of fanOut(pins)) {
      const drawn = stale.get(pin.id) ?? drawnById.get(pin.id) ?? add(pin);
      stale.delete(pin.id);
      drawnById.set(pin.id, drawn);
      if (!drawn.marker.getLatLng().equals(pin)) drawn.marker.setLatLng(pin);
      paint(drawn, pin);
    }
    stale.forEach(gone => gone.marker.remove());
  };
};
