import { TILE_SIZE } from '@haulnote/contract/map/tile.rule';
import { LAND_COLOUR } from '@haulnote/contract/map/view.rule';
import sharp from 'sharp';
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

const PALETTE_PIXELS = new Int32Array(
  Uint8Array.from(PALETTE.flatMap(rgb => [...rgb, 255])).buffer,
);

const UNKNOWN = 255;
const nearestByColour = new Uint8Array(2 ** 24).fill(UNKNOWN);

const findNearest = (red: number, green: number, blue: number): number => {
  const gaps = PALETTE.map(([r, g, b]) => (r - red) ** 2 + (g - green) ** 2 + (b - blue) ** 2);
  return gaps.indexOf(Math.min(...gaps));
};

const snap = (red = 0, green = 0, blue = 0): number => {
  const colour = (red * 256 + green) * 256 + blue;
  if (nearestByColour[colour] === UNKNOWN) nearestByColour[colour] = findNearest(red, green, blue);
  return PALETTE_PIXELS[nearestByColour[colour] as number] as number;
};

/** One small palette for every tile keeps the files small, and the colours equal across seams. */
export const encodeTile = (rgba: Uint8ClampedArray): Promise<Buffer> => {
  const pixels = new Int32Array(TILE_SIZE ** 2);
  for (let index = 0; index < pixels.length; index++) {
    pixels[index] = snap(rgba[4 * index], rgba[4 * index + 1], rgba[4 * index + 2]);
  }
  const raw = { width: TILE_SIZE, height: TILE_SIZE, channels: 4 } as const;
  return sharp(new Uint8Array(pixels.buffer), { raw })
    .removeAlpha()
    .png({ palette: true, dither: 0, compressionLevel: 9 })
    .toBuffer();
};
