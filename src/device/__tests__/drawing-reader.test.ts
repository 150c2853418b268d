import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { systemClock } from '../../core/clock';
import { createDrawingReader } from '../views/drawing-reader.service';

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

const STROKE = [{ x: 1, y: 2 }];

const answer = (reader, strokes, pngBase64) => {
  reader.onStrokes(JSON.stringify(strokes.map(points => ({ color: 'black', points }))));
  reader.onPicture(`data:image/png;base64,${pngBase64}`);
};

test('two quick strokes each get their own picture', async () => {
  const reader = createDrawingReader(systemClock);
  const drawings = Promise.all([reader.expect(), reader.expect()]);
  answer(reader, [STROKE], 'AAAA');
  answer(reader, [STROKE, STROKE], 'BBBB');
  expect(await drawings).toEqual([
    { pngBase64: 'AAAA', strokes: [STROKE] },
    { pngBase64: 'BBBB', strokes: [STROKE, STROKE] },
  ]);
});

test('a pad that does not answer fails that stroke, so that Save does not hang, and not the next', async () => {
  const reader = createDrawingReader(systemClock);
  const lost = reader.expect();
  vi.runAllTimers();
  await expect(lost).rejects.toThrow('did not answer');

  const next = reader.expect();
  answer(reader, [STROKE], 'AAAA');
  expect(await next).toMatchObject({ pngBase64: 'AAAA' });
});
