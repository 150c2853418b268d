import type { LayerName } from '../draw/style';
import type { Name } from './map-data.interface';

export type Tags = Record<string, string | undefined>;

type Rule<Result> = [key: string, values: RegExp, result: Result];
type Naming = Pick<Name, 'kind' | 'minZoom'>;

const LINES: Rule<LayerName>[] = [
  ['highway', /^(motorway|trunk)$/, 'highway'],
  ['highway', /^primary$/, 'primary'],
  ['highway', /^(secondary|(motorway|trunk|primary)_link)$/, 'secondary'],
  ['highway', /^(tertiary|(secondary|tertiary)_link)$/, 'tertiary'],
  ['highway', /^(residential|unclassified|living_street|road)$/, 'street'],
  ['highway', /^(service|pedestrian|busway)$/, 'service'],
  ['highway', /^track$/, 'track'],
  ['railway', /^(rail|light_rail)$/, 'railway'],
  ['aeroway', /^runway$/, 'runway'],
  ['waterway', /^(river|canal)$/, 'river'],
  ['waterway', /^stream$/, 'stream'],
];

const AREAS: Rule<LayerName>[] = [
  ['building', /^(?!no$)./, 'building'],
  ['natural', /^water$/, 'water'],
  ['waterway', /^riverbank$/, 'water'],
  ['landuse', /^(reservoir|basin)$/, 'water'],
  ['natural', /^(beach|sand)$/, 'sand'],
  ['natural', /^wood$/, 'forest'],
  ['landuse', /^forest$/, 'forest'],
  ['leisure', /^(park|garden|pitch|golf_course)$/, 'forest'],
  ['natural', /^(scrub|grassland|heath|wetland)$/, 'grass'],
  ['landuse', /^(grass|meadow|orchard|cemetery|recreation_ground)$/, 'grass'],
  ['landuse', /^(industrial|commercial|retail)$/, 'builtUp'],
  ['aeroway', /^apron$/, 'builtUp'],
];

const PLACES: Rule<Naming>[] = [
  ['place', /^(city|town)$/, { kind: 'town', minZoom: 9 }],
  ['place', /^(suburb|village)$/, { kind: 'district', minZoom: 11 }],
  ['place', /^(quarter|neighbourhood|hamlet)$/, { kind: 'district', minZoom: 14 }],
  ['amenity', /^(fuel|hospital|bus_station|townhall|police)$/, { kind: 'landmark', minZoom: 16 }],
  ['shop', /^(supermarket|mall|wholesale)$/, { kind: 'landmark', minZoom: 16 }],
];

export const STREET_NAME_ZOOMS: Partial<Record<LayerName, number>> = {
  highway: 12,
  primary: 13,
  secondary: 13,
  tertiary: 14,
  street: 15,
  service: 16,
};

const ABBREVIATIONS = new Map(
  Object.entries({
    Rua: 'R.',
    Avenida: 'Av.',
    Estrada: 'Estr.',
    Rodovia: 'Rod.',
    Travessa: 'Tv.',
    Alameda: 'Al.',
    Calle: 'C.',
    Doutor: 'Dr.',
    Professor: 'Prof.',
    Prefeito: 'Pref.',
    Vereador: 'Ver.',
    Governador: 'Gov.',
    Coronel: 'Cel.',
    General: 'Gen.',
  }),
);

const firstMatch =
  <Result>(rules: Rule<Result>[]) =>
  (tags: Tags): Result | undefined =>
    rules.find(([key, values]) => tags[key] !== undefined && values.test(tags[key]))?.[2];

export const lineLayerOf = firstMatch(LINES);
export const areaLayerOf = firstMatch(AREAS);
export const placeNamingOf = firstMatch(PLACES);

export const multipolygonLayerOf = (tags?: Tags): LayerName | undefined =>
  tags?.type === 'multipolygon' ? areaLayerOf(tags) : undefined;

/** As on a street sign, so that more names fit their streets. */
export const abbreviate = (name: string): string =>
  name.replace(/\S+(?= )/g, word => ABBREVIATIONS.get(word) ?? word);
