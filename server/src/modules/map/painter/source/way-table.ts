import { NumberList } from '../number-list';
import { IdTable } from './id-table';
import type { LngLat } from './map-data.interface';
import { refuseTooManyNodes, type OsmNode, type OsmWay } from './osm-file';

export interface WayTable {
  addNode(node: OsmNode): void;
  /** Gives its line, or null if fewer than two of its nodes were added. */
  addWay(way: OsmWay): LngLat[] | null;
  linesOf(wayIds: number[]): LngLat[][];
}

/** OpenStreetMap's own precision. */
const UNITS_PER_DEGREE = 1e7;

export const createWayTable = (): WayTable => {
  const [nodes, ways] = [new IdTable(), new IdTable()];
  const [lngs, lats] = [new NumberList(Int32Array), new NumberList(Int32Array)];
  const [wayNodes, wayEnds] = [new NumberList(Int32Array), new NumberList(Int32Array)];

  const lineAt = (way: number): LngLat[] => {
    const line: LngLat[] = [];
    for (let place = wayEnds.at(way - 1); place < wayEnds.at(way); place++) {
      const node = wayNodes.at(place);
      line.push([lngs.at(node) / UNITS_PER_DEGREE, lats.at(node) / UNITS_PER_DEGREE]);
    }
    return line;
  };
  const indexesIn = (table: IdTable, ids: number[]): number[] =>
    ids.map(id => table.indexOf(id)).filter(index => index >= 0);

  return {
    addNode: ({ id, lon, lat }) => {
      nodes.add(id);
      lngs.push(Math.round(lon * UNITS_PER_DEGREE));
      lats.push(Math.round(lat * UNITS_PER_DEGREE));
      refuseTooManyNodes(nodes.size);
    },
    addWay: ({ id, refs }) => {
      const known = indexesIn(nodes, refs);
      if (known.length < 2) return null;
      ways.add(id);
      known.forEach(node => wayNodes.push(node));
      wayEnds.push(wayNodes.length);
      return lineAt(ways.size - 1);
    },
    linesOf: wayIds => indexesIn(ways, wayIds).map(lineAt),
  };
};
