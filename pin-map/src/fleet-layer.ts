import type { Pin } from '@haulnote/contract/map/map-page.interface';
import { boundsOf, centreOf } from '@haulnote/contract/map/view.rule';
import { latLngBounds, type Map as LeafletMap } from 'leaflet';
import { groupVehicles } from './fleet.rule';
import { createPinLayer, type LayerPin } from './pin-layer';

export type GroupNamer = (count: number) => string;

/** How far past the edges, as a share of the view, vehicles are still drawn. */
const OVERSCAN = 0.1;

// Equal arcs, so that one vehicle in trouble shows among hundreds.
const ringOf = (vehicles: Pin[]): string => {
  const colours = [...new Set(vehicles.map(({ colour }) => colour))].sort();
  const arcs = colours.map((colour, index) => `${colour} 0 ${(index + 1) / colours.length}turn`);
  return `conic-gradient(${arcs.join()})`;
};

/** Shows the vehicles in view. A crowd of them is one numbered pin, which a press zooms into. */
export const createFleetLayer = (
  map: LeafletMap,
  onPress: (id: string) => void,
): ((vehicles: Pin[], nameGroup: GroupNamer) => void) => {
  let groups = new Map<string, Pin[]>();
  let redraw: (() => void) | undefined;
  const showFlags = createPinLayer(map, onPress);
  const showCrowds = createPinLayer(map, key =>
    map.fitBounds(latLngBounds(groups.get(key) ?? []).pad(OVERSCAN)),
  );
  map.on('moveend', () => redraw?.());

  return (vehicles, nameGroup) => {
    const crowdPin = ([id, crowd]: [string, Pin[]]): LayerPin => ({
      ...centreOf(boundsOf(crowd)),
      id,
      kind: 'group',
      text: String(crowd.length),
      label: nameGroup(crowd.length),
      colour: ringOf(crowd),
    });
    redraw = () => {
      const view = map.getBounds().pad(OVERSCAN);
      const inView = vehicles.filter(vehicle => view.contains(vehicle));
      groups = groupVehicles(inView, map.getZoom());
      showFlags([...groups.values()].filter(group => group.length === 1).flat());
      showCrowds([...groups].filter(([, group]) => group.length > 1).map(crowdPin));
    };
    redraw();
  };
};
