import type { Bounds } from '@haulnote/contract/map/map.schema';
import { boundsOf, LAND_COLOUR } from '@haulnote/contract/map/view.rule';
import { isRing, joinLines, polygonsOf, shapeOf } from './geometry.util';
import type { LngLat, MapData, Name, Shape } from './map-data.interface';
import type { Extract } from './osm-file';
import { abbreviate, areaLayerOf, lineLayerOf, placeNamingOf, STREET_NAME_ZOOMS } from './osm-tags';
import { seaRings } from './sea';

/** Null when the extract has no roads. */
export const roadBoundsOf = ({ ways }: Extract): Bounds | null => {
  const points = [...ways.values()]
    .filter(({ tags }) => tags.highway)
    .flatMap(({ line }) => line.map(([lng, lat]) => ({ lng, lat })));
  return points.length ? boundsOf(points) : null;
};

const wayShapes = ({ ways }: Extract): Shape[] =>
  [...ways.values()].flatMap(({ line, tags }) => {
    const areaLayer = isRing(line) && areaLayerOf(tags);
    if (areaLayer) return shapeOf(areaLayer, { type: 'Polygon', coordinates: [line] });
    const lineLayer = lineLayerOf(tags);
    return lineLayer ? shapeOf(lineLayer, { type: 'LineString', coordinates: line }) : [];
  });

const multipolygonShapes = ({ ways, multipolygons }: Extract): Shape[] =>
  multipolygons.flatMap(({ members, tags }) => {
    const layer = areaLayerOf(tags);
    if (!layer) return [];
    const linesOf = (isInner: boolean): LngLat[][] =>
      members
        .filter(({ type, role }) => type === 'way' && (role === 'inner') === isInner)
        .map(({ ref }) => ways.get(ref)?.line)
        .filter(line => line !== undefined);
    return polygonsOf(linesOf(false), linesOf(true)).map(coordinates =>
      shapeOf(layer, { type: 'Polygon', coordinates }),
    );
  });

const seaShapes = ({ ways }: Extract, bounds: Bounds): Shape[] => {
  const coastlines = [...ways.values()]
    .filter(({ tags }) => tags.natural === 'coastline')
    .map(({ line }) => line);
  const coordinates = seaRings(coastlines, bounds);
  return coordinates.length ? [shapeOf('sea', { type: 'Polygon', coordinates })] : [];
};

const placeNames = ({ namedPoints }: Extract): Name[] =>
  namedPoints.flatMap(({ point, tags }) => {
    const naming = placeNamingOf(tags);
    return naming && tags.name ? { ...naming, text: tags.name, path: [point] } : [];
  });

// A street is mapped in many short pieces, none of which may be long enough for its name.
const streetNames = ({ ways }: Extract): Name[] => {
  const streets = new Map<string, { text: string; minZoom: number; pieces: LngLat[][] }>();
  for (const { line, tags } of ways.values()) {
    const layer = lineLayerOf(tags);
    const minZoom = layer && STREET_NAME_ZOOMS[layer];
    const name = tags.name ?? tags.ref;
    if (!minZoom || !name) continue;
    const key = `${minZoom} ${name}`;
    const street = streets.get(key) ?? { text: abbreviate(name), minZoom, pieces: [] };
    street.pieces.push(line);
    streets.set(key, street);
  }
  return [...streets.values()].flatMap(({ pieces, ...street }) =>
    joinLines(pieces).map(path => ({ ...street, kind: 'street' as const, path })),
  );
};

export const osmData = (extract: Extract, bounds: Bounds): MapData => ({
  ground: LAND_COLOUR,
  shapes: [...wayShapes(extract), ...multipolygonShapes(extract), ...seaShapes(extract, bounds)],
  names: [...placeNames(extract), ...streetNames(extract)].sort((a, b) => a.minZoom - b.minZoom),
});
