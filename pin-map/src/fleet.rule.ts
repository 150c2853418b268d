import type { Pin } from '@haulnote/contract/map/map-page.interface';
import { project, TILE_SIZE } from '@haulnote/contract/map/tile.rule';
import { MAX_ZOOM } from '@haulnote/contract/map/view.rule';

/** Up to this many vehicles in view, each keeps its own flag. */
const MOST_FLAGS = 40;
const CELL_PIXELS = 96;

/** Groups the vehicles that crowd one patch of the screen. The closest level groups none. */
export const groupVehicles = (vehicles: Pin[], zoom: number): Map<string, Pin[]> => {
  const isCrowded = vehicles.length > MOST_FLAGS && zoom < MAX_ZOOM;
  const cells = (TILE_SIZE * 2 ** zoom) / CELL_PIXELS;
  const groups = new Map<string, Pin[]>();
  for (const vehicle of vehicles) {
    const { x, y } = project(vehicle);
    const key = isCrowded
      ? `${zoom}/${Math.floor(x * cells)}/${Math.floor(y * cells)}`
      : vehicle.id;
    const group = groups.get(key) ?? [];
    group.push(vehicle);
    groups.set(key, group);
  }
  return groups;
};
