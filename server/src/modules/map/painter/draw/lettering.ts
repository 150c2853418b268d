import { createRequire } from 'node:module';
import { createCanvas, GlobalFonts, type SKRSContext2D } from '@napi-rs/canvas';
import { HALO, LABELS, type LabelKind } from './style';

/** A name, centred on a pixel of the world. */
export interface Label {
  text: string;
  kind: LabelKind;
  x: number;
  y: number;
  angle: number;
  dot?: { x: number; y: number };
}

const SUBSETS = ['latin', 'latin-ext', 'vietnamese', 'cyrillic', 'greek'];
const HALO_WIDTH = 3;
const DOT_RADIUS = 2.5;

const { resolve } = createRequire(import.meta.url);
for (const weight of new Set(Object.values(LABELS).map(style => style.weight))) {
  for (const subset of SUBSETS) {
    const file = `@fontsource/noto-sans/files/noto-sans-${subset}-${weight}-normal.woff2`;
    GlobalFonts.registerFromPath(resolve(file), subset);
  }
}

const fontOf = (kind: LabelKind): string =>
  `${LABELS[kind].weight} ${LABELS[kind].size}px ${SUBSETS.join(', ')}`;

const ruler = createCanvas(1, 1).getContext('2d');

export const widthOf = (text: string, kind: LabelKind): number => {
  ruler.font = fontOf(kind);
  return ruler.measureText(text).width;
};

/** `origin` is the pixel of the world at the canvas's top left. */
export const drawLabel = (
  context: SKRSContext2D,
  { text, kind, x, y, angle, dot }: Label,
  origin: { x: number; y: number },
): void => {
  context.save();
  context.font = fontOf(kind);
  context.textAlign = 'center';
  context.fillStyle = LABELS[kind].colour;
  context.strokeStyle = HALO;
  context.lineWidth = HALO_WIDTH;
  if (dot) {
    context.beginPath();
    context.arc(dot.x - origin.x, dot.y - origin.y, DOT_RADIUS, 0, 2 * Math.PI);
    context.stroke();
    context.fill();
  }
  context.translate(Math.round(x) - origin.x, Math.round(y) - origin.y);
  context.rotate(angle);
  const baseline = Math.round(LABELS[kind].size / 3);
  context.strokeText(text, 0, baseline);
  context.fillText(text, 0, baseline);
  context.restore();
};
