import type { Bounds } from '@haulnote/contract/map/map.schema';
import { boundsOf, LAND_COLOUR } from '@haulnote/contract/map/view.rule';
import { ApiError } from '../../../../core/http/api-error';
import { stageOf, type OnProgress } from '../progress.util';
import { createShapeList, type ShapeList } from '../shapes';
import { isRing, joinLines, polygonsOf } from './geometry.util';
import type { LngLat, MapData, Name } from './map-data.interface';
import { readElements, readStatedBounds, type OsmRelation, type OsmWay } from './osm-file';
import { findNodesOfPart } from './osm-part';
import {
  abbreviate,
  areaLayerOf,
  lineLayerOf,
  multipolygonLayerOf,
  placeNamingOf,
  STREET_NAME_ZOOMS,
} from './osm-tags';
import { createOutline } from './outline';
import { seaRings } from './sea';
import { createWayTable, type WayTable } from './way-table';

export type RegionData = MapData & Required<Pick<MapData, 'extent'>>;

interface Street {
  name: string;
  minZoom: number;
  wayIds: number[];
}

const addMultipolygon = (shapes: ShapeList, ways: WayTable, relation: OsmRelation): void => {
  const layer = multipolygonLayerOf(relation.tags);
  if (!layer) return;
  const linesOf = (isInner: boolean): LngLat[][] =>
    ways.linesOf(
      relation.members
        .filter(({ type, role }) => type === 'way' && (role === 'inner') === isInner)
        .map(({ ref }) => ref),
    );
  polygonsOf(linesOf(false), linesOf(true)).forEach(rings => shapes.add(layer, rings));
};

// A street is mapped in many short pieces, none of which may be long enough for its name.
const namesOf = (ways: WayTable, { name, minZoom, wayIds }: Street): Name[] => {
  const text = abbreviate(name);
  return joinLines(ways.linesOf(wayIds)).map(path => ({ text, kind: 'street', minZoom, path }));
};

/** Reads an .osm.pbf file, or a part of it. Refuses one that is damaged, too large or without roads. */
export const readRegionData = async (
  path: string,
  { part, onProgress }: { part?: Bounds | null; onProgress?: OnProgress } = {},
): Promise<RegionData> => {
  const searchShare = part ? 0.5 : 0;
  const wanted = part && (await findNodesOfPart(path, part, stageOf(onProgress, 0, searchShare)));
  const [ways, shapes, roads] = [createWayTable(), createShapeList(), createOutline()];
  const streets = new Map<string, Street>();
  const places: Name[] = [];
  const coastlines: LngLat[][] = [];

  const addToStreet = (name: string, minZoom: number, wayId: number): void => {
    const key = `${minZoom} ${name}`;
    if (!streets.has(key)) streets.set(key, { name, minZoom, wayIds: [] });
    streets.get(key)?.wayIds.push(wayId);
  };
  const takeWay = (way: OsmWay): void => {
    const line = ways.addWay(way);
    const { tags } = way;
    if (!line || !tags) return;
    if (tags.natural === 'coastline') coastlines.push(line);
    const lineLayer = lineLayerOf(tags);
    const layer = (isRing(line) && areaLayerOf(tags)) || lineLayer;
    if (layer) shapes.add(layer, [line]);
    if (!lineLayer || !tags.highway) return;
    roads.add(line);
    const [name, minZoom] = [tags.name ?? tags.ref, STREET_NAME_ZOOMS[lineLayer]];
    if (name && minZoom) addToStreet(name, minZoom, way.id);
  };

  await readElements(path, { onProgress: stageOf(onProgress, searchShare, 1) }, element => {
    if (element.type === 'way') return takeWay(element);
    if (element.type === 'relation') return addMultipolygon(shapes, ways, element);
    if (wanted && !wanted.has(element.id)) return;
    ways.addNode(element);
    const { lon, lat, tags } = element;
    const naming = tags && placeNamingOf(tags);
    if (naming && tags.name) places.push({ ...naming, text: tags.name, path: [[lon, lat]] });
  });

  const outline = roads.finish();
  if (!outline.length) throw new ApiError('extract_without_roads');
  const bounds =
    part ?? (await readStatedBounds(path)) ?? boundsOf(outline.map(([lng, lat]) => ({ lng, lat })));
  shapes.add('sea', seaRings(coastlines, bounds));
  const names = places.concat([...streets.values()].flatMap(street => namesOf(ways, street)));
  return {
    ground: LAND_COLOUR,
    extent: { bounds, outline },
    shapesOn: shapes.index(),
    names: names.sort((a, b) => a.minZoom - b.minZoom),
  };
};
