import type { Clock } from '../../core/clock';
import type { Drawing, Stroke } from '../../shared/device-views.interface';

export interface DrawingReader {
  /** The pad's next answer. Rejects if none comes, as when its web view has died. */
  expect(): Promise<Drawing>;
  onStrokes(json: string): void;
  onPicture(dataUrl: string): void;
}

const ANSWER_MS = 5000;

/** The pad answers each question with two messages, in order: its strokes, then its picture. */
export const createDrawingReader = (clock: Clock): DrawingReader => {
  const waiting = new Set<(drawing: Drawing) => void>();
  let strokes: Stroke[] = [];

  return {
    expect: () =>
      new Promise((resolve, reject) => {
        const answer = (drawing: Drawing): void => {
          waiting.delete(answer);
          cancelDeadline();
          resolve(drawing);
        };
        const cancelDeadline = clock.after(ANSWER_MS, () => {
          waiting.delete(answer);
          reject(new Error('The signature pad did not answer'));
        });
        waiting.add(answer);
      }),
    onStrokes: json => {
      strokes = (JSON.parse(json) as { points: Stroke }[]).map(({ points }) => points);
    },
    onPicture: dataUrl => {
      const [oldest] = waiting;
      oldest?.({ pngBase64: dataUrl.slice(dataUrl.indexOf(',') + 1), strokes });
    },
  };
};
