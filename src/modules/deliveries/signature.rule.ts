import type { Stroke } from '../../shared/device-views.interface';

const LEAST_INK_POINTS = 60;

const lengthOf = (stroke: Stroke): number =>
  stroke.reduce((length, point, index) => {
    const previous = stroke[index - 1] ?? point;
    return length + Math.hypot(point.x - previous.x, point.y - previous.y);
  }, 0);

/** A dot, or a thumb's slip, is not a signature. */
export const isSignature = (strokes: readonly Stroke[]): boolean =>
  strokes.reduce((ink, stroke) => ink + lengthOf(stroke), 0) >= LEAST_INK_POINTS;
