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

const snapped = new Map<number, number>();

const snap = (pixel: number): number => {
  const known = snapped.get(pixel);
  if (known !== undefined) return known;
  const word = Int32Array.of(pixel);
  const channels = new Uint8Array(word.buffer);
  const [red = 0, green = 0, blue = 0] = channels;
  const gapTo = ([r, g, b]: Rgb): number => (r - red) ** 2 + (g - green) ** 2 + (b - blue) ** 2;
  channels.set(PALETTE.reduce((best, colour) => (gapTo(colour) < gapTo(best) ? colour : best)));
  snapped.set(pixel, word[0] as number);
  return word[0] as number;
};

/** One small palette for every tile keeps the files small, and the colours equal across seams. */
export const encodeTile = (rgba: Uint8ClampedArray): Promise<Buffer> => {
  const pixels = new Int32Array(rgba.buffer, rgba.byteOffset, TILE_SIZE ** 2).map(snap);
  const raw = { width: TILE_SIZE, height: TILE_SIZE, channels: 4 } as const;
  return sharp(new Uint8Array(pixels.buffer), { raw })
    .removeAlpha()
    .png({ palette: true, dither: 0, compressionLevel: 9 })
    .toBuffer();
};
