import { describe, expect, it } from 'vitest';
import { estimateLeg, legsAlong, symmetricMatrixOf } from '../travel.rule';

const east = (km: number) => ({ lat: 0, lng: km / 111.31949 });

describe('estimating travel', () => {
  it.each([
    [0, 0],
    [1, 217],
    [10, 1138],
    [600, 36_000],
  ])('takes %i km as %i seconds', (km, seconds) => {
    expect(estimateLeg(east(0), east(km))).toEqual({ metres: km * 1000, seconds });
  });

  it('gives a slower vehicle more time for the same distance', () => {
    expect(estimateLeg(east(0), east(10), 1.5)).toEqual({ metres: 10_000, seconds: 1707 });
  });

  it('reads the legs of a trip from a matrix', () => {
    const matrix = symmetricMatrixOf([east(0), east(1), east(10)], estimateLeg);
    expect(legsAlong(matrix, [0, 2, 1, 0]).map(leg => leg.metres)).toEqual([10_000, 9000, 1000]);
  });
});
