import { writeFileSync } from 'node:fs';
import { deflateSync } from 'node:zlib';
import Pbf from 'pbf';

const ELEMENTS_PER_BLOCK = 8000;

// Past 32 bits, as real ids are.
const FIRST_NODE_ID = 9_000_000_000;

const encode = write => {
  const pbf = new Pbf();
  write(pbf);
  return Buffer.from(pbf.finish());
};

const fileBlock = (type, content) => {
  const blob = encode(pbf => {
    pbf.writeVarintField(2, content.length);
    pbf.writeBytesField(3, deflateSync(content));
  });
  const header = encode(pbf => {
    pbf.writeStringField(1, type);
    pbf.writeVarintField(3, blob.length);
  });
  return Buffer.concat([Buffer.from([0, 0, 0, header.length]), header, blob]);
};

const headerBlock = bounds =>
  encode(pbf => {
    pbf.writeStringField(4, 'OsmSchema-V0.6');
    pbf.writeStringField(4, 'DenseNodes');
    if (!bounds) return;
    const [west, south, east, north] = bounds;
    pbf.writeMessage(1, () =>
      [west, east, north, south].forEach((edge, index) =>
        pbf.writeSVarintField(index + 1, Math.round(edge * 1e9)),
      ),
    );
  });

const stepsOf = numbers => numbers.map((number, index) => number - (numbers[index - 1] ?? 0));

/** `writeGroup` gets some of the elements, the index of the first, and each word's number in the block. */
const dataBlocks = (elements, writeGroup) =>
  Array.from({ length: Math.ceil(elements.length / ELEMENTS_PER_BLOCK) }, (_, block) => {
    const first = block * ELEMENTS_PER_BLOCK;
    const words = new Map([['', 0]]);
    const numberOf = word => words.get(word) ?? words.set(word, words.size).size - 1;
    const some = elements.slice(first, first + ELEMENTS_PER_BLOCK);
    const group = encode(pbf => writeGroup(pbf, some, first, numberOf));
    const content = encode(pbf => {
      pbf.writeMessage(1, () => [...words.keys()].forEach(word => pbf.writeStringField(1, word)));
      pbf.writeBytesField(2, group);
    });
    return fileBlock('OSMData', content);
  });

const writeNodes = (pbf, points, first) =>
  pbf.writeMessage(2, () => {
    pbf.writePackedSVarint(1, stepsOf(points.map((_, index) => FIRST_NODE_ID + first + index)));
    pbf.writePackedSVarint(8, stepsOf(points.map(([, lat]) => Math.round(lat * 1e7))));
    pbf.writePackedSVarint(9, stepsOf(points.map(([lng]) => Math.round(lng * 1e7))));
  });

const taggedWriter = (field, writeRest) => (pbf, elements, first, numberOf) =>
  elements.forEach(({ tags = {}, ...element }, index) =>
    pbf.writeMessage(field, () => {
      pbf.writeVarintField(1, first + index + 1);
      pbf.writePackedVarint(2, Object.keys(tags).map(numberOf));
      pbf.writePackedVarint(3, Object.values(tags).map(numberOf));
      writeRest(pbf, element, numberOf);
    }),
  );

/**
 * An .osm.pbf file. A way is `{ tags, line: [[lng, lat], …] }`, and a relation
 * `{ tags, outer: [way, …] }`, whose ways are among `ways`.
 */
export const encodeExtract = ({ bounds, ways, relations = [] }) => {
  let nextNodeId = FIRST_NODE_ID;
  const writeWays = taggedWriter(3, (pbf, { line }) =>
    pbf.writePackedSVarint(8, stepsOf(line.map(() => nextNodeId++))),
  );
  const writeRelations = taggedWriter(4, (pbf, { outer }, numberOf) => {
    pbf.writePackedVarint(8, Array(outer.length).fill(numberOf('outer')));
    pbf.writePackedSVarint(9, stepsOf(outer.map(way => ways.indexOf(way) + 1)));
    pbf.writePackedVarint(10, Array(outer.length).fill(1));
  });
  const points = ways.flatMap(({ line }) => line);
  return Buffer.concat([
    fileBlock('OSMHeader', headerBlock(bounds)),
    ...dataBlocks(points, writeNodes),
    ...dataBlocks(ways, writeWays),
    ...dataBlocks(relations, writeRelations),
  ]);
};

/** A node whose tags lack the zero that should end them. */
export const UNENDED_TAGS_BLOCK = dataBlocks([{}], (pbf, _nodes, _first, numberOf) =>
  pbf.writeMessage(2, () => {
    for (const field of [1, 8, 9]) pbf.writePackedSVarint(field, [1]);
    pbf.writePackedVarint(10, ['place', 'town'].map(numberOf));
  }),
)[0];

export const writeExtract = (path, content) => {
  writeFileSync(path, encodeExtract(content));
  return path;
};
