import { crc32, deflateSync } from 'node:zlib';
import { TILE_SIZE } from '@haulnote/contract/map/tile.rule';
import { LAND_COLOUR } from '@haulnote/contract/map/view.rule';
import { HALO, LABELS, LAYERS, type LayerStyle } from './style';

type Rgb = [number, number, number];

const rgbOf = (hex: string): Rgb => [...Buffer.from(hex.slice(1), 'hex')] as Rgb;

const blend = (from: string, to: string, share: number): Rgb =>
  rgbOf(from).map((value, channel) =>
    Math.round(value + ((rgbOf(to)[channel] as number) - value) * share),
  ) as Rgb;

/** The style's colours, and enough blends of them for smooth edges. */
const PALETTE: Rgb[] = [
  ...Object.values<LayerStyle>(LAYERS).flatMap(({ colour, casing = colour, widths }) => [
    rgbOf(colour),
    ...(widths ? [0, 0.35, 0.7] : []).map(share => blend(casing, LAND_COLOUR, share)),
  ]),
  ...Object.values(LABELS).map(({ colour }) => rgbOf(colour)),
  ...[0.4, 0.6, 0.8].map(share => blend(LABELS.street.colour, HALO, share)),
];

/** A file's palette starts with one more entry, for where nothing was drawn. */
const CLEAR = 0;
const LEAST_SHOWN_ALPHA = 128;

/** The last level takes five times as long, to save a twentieth. */
const COMPRESSION_LEVEL = 7;

const UNKNOWN = 255;
const nearestByColour = new Uint8Array(2 ** 24).fill(UNKNOWN);

const findNearest = (red: number, green: number, blue: number): number => {
  const gaps = PALETTE.map(([r, g, b]) => (r - red) ** 2 + (g - green) ** 2 + (b - blue) ** 2);
  return gaps.indexOf(Math.min(...gaps));
};

const entryOf = (red = 0, green = 0, blue = 0, alpha = 0): number => {
  if (alpha < LEAST_SHOWN_ALPHA) return CLEAR;
  const colour = (red * 256 + green) * 256 + blue;
  if (nearestByColour[colour] === UNKNOWN) nearestByColour[colour] = findNearest(red, green, blue);
  return (nearestByColour[colour] as number) + 1;
};

const uint32 = (value: number): Buffer => {
  const bytes = Buffer.alloc(4);
  bytes.writeUInt32BE(value);
  return bytes;
};

const chunkOf = (type: string, content: Uint8Array): Buffer => {
  const typed = Buffer.concat([Buffer.from(type), content]);
  return Buffer.concat([uint32(content.length), typed, uint32(crc32(typed))]);
};

const EIGHT_BIT_INDEXED = Uint8Array.of(8, 3, 0, 0, 0);
const FILE_START = Buffer.concat([
  Buffer.from('\x89PNG\r\n\x1a\n', 'latin1'),
  chunkOf('IHDR', Buffer.concat([uint32(TILE_SIZE), uint32(TILE_SIZE), EIGHT_BIT_INDEXED])),
  chunkOf('PLTE', Uint8Array.from([[0, 0, 0], ...PALETTE].flat())),
  chunkOf('tRNS', Uint8Array.of(0)),
]);
const FILE_END = chunkOf('IEND', Uint8Array.of());

/**
 * One small palette for every tile keeps the files small, and the colours equal across seams. All tiles thus
 * start alike, and only their pixels are compressed here: sharp spends seven times as long finding the palette again.
 */
export const encodeTile = (rgba: Uint8ClampedArray): Uint8Array => {
  // Each row starts with a zero, for "not filtered".
  const rows = new Uint8Array(TILE_SIZE * (TILE_SIZE + 1));
  for (let pixel = 0, at = 0; at < rgba.length; pixel++, at += 4) {
    const place = pixel + Math.floor(pixel / TILE_SIZE) + 1;
    rows[place] = entryOf(rgba[at], rgba[at + 1], rgba[at + 2], rgba[at + 3]);
  }
  const pixels = chunkOf('IDAT', deflateSync(rows, { level: COMPRESSION_LEVEL }));
  return Buffer.concat([FILE_START, pixels, FILE_END]);
};
