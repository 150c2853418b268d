import { plainWords } from '@haulnote/contract/core/plain-words.util';

/** The stops whose texts hold every typed word, whatever its case and accents. */
export const matchingStops = <Stop>(
  stops: readonly Stop[],
  typed: string,
  textsOf: (stop: Stop) => string[],
): readonly Stop[] => {
  const wanted = plainWords(typed).split(' ').filter(Boolean);
  if (wanted.length === 0) return stops;
  return stops.filter(stop => {
    const text = plainWords(textsOf(stop).join(' '));
    return wanted.every(word => text.includes(word));
  });
};
