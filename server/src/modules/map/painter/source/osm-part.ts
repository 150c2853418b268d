import type { Bounds } from '@haulnote/contract/map/map.schema';
import { stageOf, type OnProgress } from '../progress.util';
import { IdTable } from './id-table';
import { readElements, refuseTooManyNodes, type OsmRelation, type OsmWay } from './osm-file';
import { multipolygonLayerOf } from './osm-tags';

/**
 * The nodes that it takes to draw a part of a file: those inside it, and the rest of each way and
 * multipolygon that reaches into it, so that a road does not stop short and a lake keeps its outline.
 */
export const findNodesOfPart = async (
  path: string,
  [west, south, east, north]: Bounds,
  onProgress?: OnProgress,
): Promise<IdTable> => {
  const [nodes, ways, outlyingWays] = [new IdTable(), new IdTable(), new IdTable()];
  let insideCount = 0;
  let firstWayBlock: number | undefined;

  const isInside = (nodeId: number): boolean => {
    const index = nodes.indexOf(nodeId);
    return index >= 0 && index < insideCount;
  };
  const addNodesOf = ({ refs }: OsmWay): void => {
    for (const id of refs) if (!nodes.has(id)) nodes.add(id);
    refuseTooManyNodes(nodes.size);
  };
  const takeWay = (way: OsmWay): void => {
    if (!way.refs.some(isInside)) return;
    ways.add(way.id);
    addNodesOf(way);
  };
  const takeRelation = ({ members, tags }: OsmRelation): void => {
    if (!multipolygonLayerOf(tags)) return;
    const ids = members.filter(({ type }) => type === 'way').map(({ ref }) => ref);
    const outlying = ids.filter(id => !ways.has(id));
    if (outlying.length < ids.length) outlying.forEach(id => outlyingWays.add(id));
  };

  await readElements(path, { onProgress: stageOf(onProgress, 0, 0.75) }, (element, block) => {
    if (element.type === 'relation') return takeRelation(element);
    if (element.type === 'way') {
      firstWayBlock ??= block;
      return takeWay(element);
    }
    const { id, lon, lat } = element;
    if (lon < west || lon > east || lat < south || lat > north) return;
    nodes.add(id);
    refuseTooManyNodes(++insideCount);
  });
  if (outlyingWays.size > 0) {
    const pass = { fromBlock: firstWayBlock, onProgress: stageOf(onProgress, 0.75, 1) };
    await readElements(path, pass, element => {
      if (element.type === 'way' && outlyingWays.has(element.id)) addNodesOf(element);
    });
  }
  return nodes;
};

/** What a file that states no bounds covers, for one that is too large to be read whole. */
export const measureBounds = async (path: string): Promise<Bounds> => {
  let [west, south, east, north] = [180, 90, -180, -90];
  await readElements(path, {}, element => {
    if (element.type !== 'node') return;
    west = Math.min(west, element.lon);
    south = Math.min(south, element.lat);
    east = Math.max(east, element.lon);
    north = Math.max(north, element.lat);
  });
  return [west, south, east, north];
};
