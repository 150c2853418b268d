import type { LngLat } from './map-data.interface';

const isSamePoint = (one?: LngLat, other?: LngLat): boolean =>
  one?.[0] === other?.[0] && one?.[1] === other?.[1];

export const isRing = (line: LngLat[]): boolean =>
  line.length > 3 && isSamePoint(line[0], line.at(-1));

export const isInside = ([x, y]: LngLat, ring: LngLat[]): boolean =>
  ring.reduce((inside, [x1, y1], index) => {
    const [x2, y2] = ring.at(index - 1) as LngLat;
    const crosses = y1 > y !== y2 > y && x < x1 + ((y - y1) * (x2 - x1)) / (y2 - y1);
    return inside !== crosses;
  }, false);

/** Joins lines that meet end to end. Each result runs the way its first line does. */
export const joinLines = (lines: LngLat[][]): LngLat[][] => {
  const byEnd = new Map<string, LngLat[][]>();
  for (const line of lines) {
    for (const end of [String(line[0]), String(line.at(-1))]) {
      byEnd.set(end, [...(byEnd.get(end) ?? []), line]);
    }
  }
  const unused = new Set(lines);
  const extend = (chain: LngLat[]): LngLat[] => {
    for (;;) {
      const end = String(chain.at(-1));
      const next = byEnd.get(end)?.find(line => unused.has(line));
      if (!next || isRing(chain)) return chain;
      unused.delete(next);
      chain.push(...(String(next[0]) === end ? next : next.toReversed()).slice(1));
    }
  };
  return lines.flatMap(line =>
    unused.delete(line) ? [extend(extend([...line]).reverse()).reverse()] : [],
  );
};

/** One polygon for each outer ring, with the holes that lie in it. */
export const polygonsOf = (outerLines: LngLat[][], innerLines: LngLat[][]): LngLat[][][] => {
  const holes = joinLines(innerLines).filter(isRing);
  return joinLines(outerLines)
    .filter(isRing)
    .map(outer => [outer, ...holes.filter(hole => isInside(hole[0] as LngLat, outer))]);
};
