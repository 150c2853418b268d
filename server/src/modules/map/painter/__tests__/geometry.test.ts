import { project } from '@haulnote/contract/map/tile.rule';
import { describe, expect, test } from 'vitest';
import { layOutLabels } from '../draw/label-layout';
import { isInside, polygonsOf } from '../source/geometry.util';
import { seaRings } from '../source/sea';

const line = text => text.split(' ').map(pair => pair.split(',').map(Number));

test.each([
  ['an eastward coast', ['-1,5 11,5'], '5,2', '5,8'],
  ['a westward coast in two pieces', ['5,5 -1,5', '11,5 5,5'], '5,8', '5,2'],
  ['a coast that stops short of the edge', ['5,1 5,9'], '8,0.5 8,9.5', '2,0.5 2,9.5'],
  ['an island', ['4,4 6,4 6,6 4,6 4,4'], '1,1 9,9', '5,5'],
  ['a strait', ['4,-1 4,11', '6,11 6,-1'], '5,5', '2,5 8,5'],
  ['a bay', ['3,-1 3,4 7,4 7,-1'], '5,2', '1,2 5,8'],
  ['a headland', ['7,-1 7,4 3,4 3,-1'], '1,2 5,8', '5,2'],
])('the sea lies to the right of %s', (_, coastlines, wet, dry) => {
  const rings = seaRings(coastlines.map(line), [0, 0, 10, 10]);
  const isSea = point => rings.filter(ring => isInside(point, ring)).length % 2 === 1;

  expect(line(`${wet} ${dry}`).filter(isSea)).toEqual(line(wet));
});

test('each outer ring becomes a polygon with its own holes, and a broken ring is left out', () => {
  const outer = ['0,0 4,0 4,4', '0,0 0,4 4,4', '6,0 9,0 9,4 6,0', '20,0 21,0 21,1'];
  const hole = line('1,1 2,1 2,2 1,1');

  expect(polygonsOf(outer.map(line), [hole])).toEqual([
    [line('0,0 4,0 4,4 0,4 0,0'), hole],
    [line('6,0 9,0 9,4 6,0')],
  ]);
});

describe('names', () => {
  const world = { left: 0, top: 0, right: 512, bottom: 512 };
  const named = (text, path, kind = 'district') => ({ text, kind, minZoom: 0, path: line(path) });
  const [west, east] = [0, 1].map(x => ({ x, y: 0 }));

  test('one that crosses a seam is the same in both tiles', () => {
    const labelsOn = layOutLabels([named('Araçatiba', '0,45')], 1, world);

    expect(labelsOn(west)).toMatchObject([{ x: 256, y: project({ lng: 0, lat: 45 }).y * 512 }]);
    expect(labelsOn(east)).toEqual(labelsOn(west));
  });

  test('one that would cover another, or be cut by the edge, is left out', () => {
    const names = [
      named('Centro', '-90,45'),
      named('Flamengo', '-80,45'),
      named('Inoã', '-178,45'),
    ];

    expect(layOutLabels(names, 1, world)(west).map(({ text }) => text)).toEqual(['Centro']);
  });

  test('a street is named upright, and only if it is long enough', () => {
    const names = [
      named('R. Longa', '-20,45 -160,45', 'street'),
      named('R. Curta', '-90,70 -80,70', 'street'),
    ];

    expect(layOutLabels(names, 1, world)(west)).toMatchObject([
      { text: 'R. Longa', angle: expect.closeTo(0) },
    ]);
  });
});
