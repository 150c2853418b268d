import { encodeExtract } from './osm-extract';
import { plannedStop } from './records';

/** About 3 km square, which is drawn in a second or two. */
export const PORTO_ALEGRE_CENTRE = [-51.225, -30.055, -51.195, -30.028];

/** About 14 km square. */
export const PORTO_ALEGRE = [-51.24, -30.11, -51.1, -29.99];

/** About 110 m. */
const BLOCK_DEGREES = 0.0011;
const BLOCKS_PER_STREET = 8;
const TREES = ['Figueira', 'Pitanga', 'Jacarandá', 'Araçá', 'Butiá', 'Timbaúva', 'Guabiroba'];
const QUALITIES = ['Alta', 'Velha', 'do Sul', 'da Ponte', 'Grande', 'do Porto', 'Branca', 'Nova'];

const upTo = length => Array.from({ length }, (_, index) => index);

/** From -0.5 to 0.5, and always the same for the same numbers. */
const noise = (a, b) => (Math.abs(Math.sin(a * 12.9898 + b * 78.233) * 43758.5453) % 1) - 0.5;

/** The ways of a city whose crooked, named streets fill the bounds. */
export const cityWays = ([west, south, east, north], { buildingsPerBlock = 0 } = {}) => {
  const [columns, rows] = [east - west, north - south].map(side => Math.ceil(side / BLOCK_DEGREES));
  const placeOf = (column, row) => [
    west + (column + 0.6 * Math.sin(row / 5) + 0.1 * noise(column, row)) * BLOCK_DEGREES,
    south + (row + 0.6 * Math.sin(column / 7) + 0.1 * noise(row, column)) * BLOCK_DEGREES,
  ];
  const streetsAcross = (count, length, cornerAt, firstNumber) =>
    upTo(count + 1).flatMap(across =>
      upTo(Math.ceil(length / BLOCKS_PER_STREET)).map(stretch => {
        const isAvenue = across % 9 === 4;
        const number = firstNumber + across * 11 + (isAvenue ? 0 : stretch * 3);
        const name = `${isAvenue ? 'Avenida' : 'Rua'} ${TREES[number % 7]} ${QUALITIES[number % 8]}`;
        return {
          tags: { highway: isAvenue ? 'primary' : 'residential', name },
          line: upTo(BLOCKS_PER_STREET + 1).map(step =>
            cornerAt(across, stretch * BLOCKS_PER_STREET + step),
          ),
        };
      }),
    );
  const building = index => {
    const block = Math.floor(index / buildingsPerBlock);
    const column = (block % columns) + 0.42 + 0.55 * noise(index, 1);
    const row = Math.floor(block / columns) + 0.42 + 0.55 * noise(index, 2);
    const cornerAt = (across, up) => placeOf(column + 0.17 * across, row + 0.17 * up);
    return {
      tags: { building: 'yes' },
      line: [cornerAt(0, 0), cornerAt(1, 0), cornerAt(1, 1), cornerAt(0, 1), cornerAt(0, 0)],
    };
  };
  return [
    ...streetsAcross(columns, rows, placeOf, 0),
    ...streetsAcross(rows, columns, (row, column) => placeOf(column, row), 29),
    ...upTo(columns * rows * buildingsPerBlock).map(building),
  ];
};

/** A valid .osm.pbf file of made-up streets, in the shape that Playwright's file choosers take. */
export const cityExtract = (bounds = PORTO_ALEGRE_CENTRE, options = {}) => ({
  name: 'porto-alegre.osm.pbf',
  mimeType: 'application/octet-stream',
  buffer: encodeExtract({ bounds, ways: cityWays(bounds, options) }),
});

/** Planned stops that are spread evenly over the bounds, short of their edges. */
export const stopsWithin = ([west, south, east, north], count) =>
  upTo(count).map(index => ({
    ...plannedStop(index + 1),
    lat: south + (north - south) * (0.1 + 0.8 * (((index + 1) * 0.618) % 1)),
    lng: west + (east - west) * (0.1 + 0.8 * (((index + 1) * 0.414) % 1)),
  }));
