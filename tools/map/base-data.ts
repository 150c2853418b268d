import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Feature, FeatureCollection, Geometry, Point, Position } from 'geojson';
import Papa from 'papaparse';
import { SetupError } from '../../server/src/core/setup-error';
import { WATER, type LayerName } from '../../server/src/modules/map/painter/draw/style';
import { createShapeList } from '../../server/src/modules/map/painter/shapes';
import type {
  LngLat,
  MapData,
  Name,
} from '../../server/src/modules/map/painter/source/map-data.interface';

/** The Natural Earth fields that are read. Each file has only some of them. */
interface Fields {
  name: string;
  type: string;
  scalerank: number;
  min_zoom: number;
  pop_max: number;
  adm0_a3: string;
  NAME_PT: string;
  MIN_LABEL: number;
  POP_EST: number;
}

type Municipality = Record<'nome' | 'latitude' | 'longitude', string>;

const METROPOLIS_PEOPLE = 1_000_000;
const SAME_PLACE_DEGREES = 0.3;
const MAJOR_RANK = 4;

const readSource = <Content>(path: string, parse: (text: string) => Content): Content => {
  try {
    return parse(readFileSync(path, 'utf8'));
  } catch {
    throw new SetupError(`${path} is missing or damaged. docs/maps.md lists the base map's files.`);
  }
};

const readFeatures = (folder: string, name: string): Feature<Geometry, Fields>[] =>
  readSource(join(folder, `${name}.geojson`), text =>
    (JSON.parse(text) as FeatureCollection<Geometry, Fields>).features.filter(
      ({ geometry }) => geometry,
    ),
  );

const readPoints = (folder: string, name: string): (Fields & { point: LngLat })[] =>
  readFeatures(folder, name).map(({ properties, geometry }) => ({
    ...properties,
    point: (geometry as Point).coordinates as LngLat,
  }));

const readNames = (folder: string): Record<'countries' | 'cities' | 'municipalities', Name[]> => {
  const seats = readSource(
    join(folder, 'br_municipios.csv'),
    text => Papa.parse<Municipality>(text, { header: true, skipEmptyLines: true }).data,
  ).map(row => ({
    name: row.nome,
    point: [Number(row.longitude), Number(row.latitude)] as LngLat,
  }));

  // Natural Earth drops accents from many Brazilian names.
  const { compare } = new Intl.Collator('pt', { sensitivity: 'base' });
  const officialName = (name: string, [lng, lat]: LngLat): string =>
    seats.find(
      seat =>
        Math.hypot(seat.point[0] - lng, seat.point[1] - lat) < SAME_PLACE_DEGREES &&
        compare(seat.name, name) === 0,
    )?.name ?? name;

  return {
    countries: readPoints(folder, 'world_country_labels')
      .sort((a, b) => b.POP_EST - a.POP_EST)
      .map(({ NAME_PT, MIN_LABEL, point }) => ({
        text: NAME_PT,
        kind: 'country',
        minZoom: MIN_LABEL,
        path: [point],
      })),
    cities: readPoints(folder, 'world_places')
      .sort((a, b) => b.pop_max - a.pop_max)
      .map(({ name, adm0_a3, pop_max, min_zoom, point }) => ({
        text: adm0_a3 === 'BRA' ? officialName(name, point) : name,
        kind: adm0_a3 === 'BRA' && pop_max >= METROPOLIS_PEOPLE ? 'metropolis' : 'city',
        minZoom: Math.max(3, min_zoom),
        path: [point],
      })),
    municipalities: seats.map(({ name, point }) => ({
      text: name,
      kind: 'municipality',
      minZoom: 8,
      path: [point],
    })),
  };
};

/** A file's major features, such as great rivers, may have a layer of their own. */
type LayerFile = [file: string, minor: LayerName, major?: LayerName];

const linesOf = (geometry: Geometry): Position[][] => {
  if (geometry.type === 'LineString') return [geometry.coordinates];
  if (geometry.type === 'MultiPolygon') return geometry.coordinates.flat();
  return geometry.type === 'Polygon' || geometry.type === 'MultiLineString'
    ? geometry.coordinates
    : [];
};

const readShapes = (folder: string, files: LayerFile[]): MapData['shapesOn'] => {
  const shapes = createShapeList();
  for (const [file, minor, major = minor] of files) {
    for (const { properties, geometry } of readFeatures(folder, file)) {
      const layer = properties.scalerank <= MAJOR_RANK ? major : minor;
      if (properties.type !== 'Ferry Route') shapes.add(layer, linesOf(geometry) as LngLat[][]);
    }
  }
  return shapes.index();
};

const landscape = (prefix: string): LayerFile[] => [
  [`${prefix}_land`, 'land'],
  [`${prefix}_lakes`, 'water'],
  [`${prefix}_rivers`, 'river', 'greatRiver'],
  [`${prefix}_state_lines`, 'stateLine'],
  [`${prefix}_borders`, 'border'],
  ['latam_roads', 'primary', 'highway'],
];

/** Reads the coarse world, and Latin America with its roads. */
export const readBaseData = (folder: string): Record<'world' | 'latinAmerica', MapData> => {
  const { countries, cities, municipalities } = readNames(folder);
  return {
    world: {
      ground: WATER,
      shapesOn: readShapes(folder, landscape('world')),
      names: [...countries, ...cities],
    },
    latinAmerica: {
      ground: WATER,
      shapesOn: readShapes(folder, [...landscape('latam'), ['latam_urban', 'builtUp']]),
      names: [...cities, ...municipalities],
    },
  };
};
