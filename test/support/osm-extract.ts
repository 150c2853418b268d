import { writeFileSync } from 'node:fs';
import { deflateSync } from 'node:zlib';
import Pbf from 'pbf';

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
    if (!bounds) return;
    const [west, south, east, north] = bounds;
    pbf.writeMessage(1, () =>
      [west, east, north, south].forEach((edge, index) =>
        pbf.writeSVarintField(index + 1, Math.round(edge * 1e9)),
      ),
    );
  });

const dataBlock = ways =>
  encode(pbf => {
    const strings = ['', ...ways.flatMap(({ tags }) => Object.entries(tags).flat())];
    const indexesOf = words => words.map(word => strings.indexOf(word));
    const nodes = ways.flatMap(({ line }) => line);
    const writeNode = ([lng, lat], index) =>
      pbf.writeMessage(1, () => {
        pbf.writeSVarintField(1, index + 1);
        pbf.writeSVarintField(8, Math.round(lat * 1e7));
        pbf.writeSVarintField(9, Math.round(lng * 1e7));
      });
    const writeWay = ({ tags, line }, index) =>
      pbf.writeMessage(3, () => {
        const idSteps = line.map((node, place) => (place ? 1 : nodes.indexOf(node) + 1));
        pbf.writeVarintField(1, index + 1);
        pbf.writePackedVarint(2, indexesOf(Object.keys(tags)));
        pbf.writePackedVarint(3, indexesOf(Object.values(tags)));
        pbf.writePackedSVarint(8, idSteps);
      });
    pbf.writeMessage(1, () => strings.forEach(text => pbf.writeStringField(1, text)));
    pbf.writeMessage(2, () => nodes.forEach(writeNode));
    pbf.writeMessage(2, () => ways.forEach(writeWay));
  });

/** Writes ways, each `{ tags, line: [[lng, lat], …] }`, as an .osm.pbf file. */
export const writeExtract = (path, { bounds, ways }) => {
  const blocks = [
    fileBlock('OSMHeader', headerBlock(bounds)),
    fileBlock('OSMData', dataBlock(ways)),
  ];
  writeFileSync(path, Buffer.concat(blocks));
  return path;
};
