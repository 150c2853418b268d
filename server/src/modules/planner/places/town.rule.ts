import { groupBy } from '@haulnote/contract/core/group-by.util';
import type { Point } from '@haulnote/contract/core/place.util';
import { plainWords } from '@haulnote/contract/core/plain-words.util';
import type { AddressParts } from '@haulnote/contract/deliveries/revision.schema';

/** Its names are plain words. */
export interface Town extends Point {
  name: string;
  state: string;
  municipality: string;
  municipalityCode: string;
}

export type TownFinder = (address: AddressParts) => Point | undefined;

/** The digits with which the municipality codes of each Brazilian state begin. */
// prettier-ignore
const STATE_DIGITS = new Map(Object.entries({
  ro: 11, ac: 12, am: 13, rr: 14, pa: 15, ap: 16, to: 17, ma: 21, pi: 22,
  ce: 23, rn: 24, pb: 25, pe: 26, al: 27, se: 28, ba: 29, mg: 31, es: 32,
  rj: 33, sp: 35, pr: 41, sc: 42, rs: 43, ms: 50, mt: 51, go: 52, df: 53,
}));

const isSeat = (town: Town): boolean => town.name === town.municipality;

const onlyOneOf = (towns: Town[]): Town | undefined => (towns.length === 1 ? towns[0] : undefined);

/** Finds a municipality's seat by its code, or a town by its name. Among namesakes it never guesses. */
export const townFinderOf = (towns: readonly Town[], country: string): TownFinder => {
  const isBrazil = country === 'BR';
  // Elsewhere the gazetteer's codes are not the ones that invoices carry.
  const byCode = groupBy(isBrazil ? towns : [], town => town.municipalityCode);
  const byName = groupBy(towns, town => town.name);
  const states = new Set(towns.map(town => town.state).filter(Boolean));

  const mayLieIn = (town: Town, state: string): boolean => {
    const digits = isBrazil && STATE_DIGITS.get(state);
    if (digits) return town.municipalityCode.startsWith(String(digits));
    return !states.has(state) || town.state === state;
  };

  return ({ city, state, municipalityCode }) => {
    const name = plainWords(city ?? '');
    const coded = municipalityCode && byCode.get(municipalityCode);
    if (coded) return coded.find(town => town.name === name) ?? coded.find(isSeat) ?? coded[0];
    const named = (byName.get(name) ?? []).filter(town => mayLieIn(town, plainWords(state ?? '')));
    return onlyOneOf(named) ?? onlyOneOf(named.filter(isSeat));
  };
};
