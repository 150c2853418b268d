import { plainWords } from '@haulnote/contract/core/plain-words.util';
import type { TypedNumber } from '@haulnote/contract/core/typed-number.rule';
import Big from 'big.js';
import { readNumber } from '../../reader/sheets/cell.rule';

export const TONNE = 1000;

const UNITS = [
  { words: /\b(kgs?|(k|qu)ilo\w*)\b/, kilograms: 1 },
  { words: /\b(t|tn|tm|tons?|tonnes?|toneladas?)\b/, kilograms: TONNE },
  { words: /\b(lbs?|pounds?|libras?)\b/, kilograms: 0.45359237 },
];

/** A smaller number without its unit is as likely tonnes, pallets or cubic metres. */
const LEAST_PLAIN_KILOGRAMS = 100;

/** The kilograms in the unit that a title or a value names. */
export const unitIn = (text: string): number | undefined => {
  const written = plainWords(text.replace(/(?<=\p{Ll})(?=\p{Lu})/gu, ' '));
  return UNITS.find(({ words }) => words.test(written))?.kilograms;
};

/** Kilograms from `3.500 kg`, `3,5 t` or a bare number in its column's unit. */
export const readCapacity = (text: string, columnUnit?: number): TypedNumber => {
  const [, digits = '', named = ''] = /^([\d.,\s']*)(.*)$/.exec(text.normalize('NFKC')) ?? [];
  const unit = named ? unitIn(named) : columnUnit;
  // No vehicle takes 3.500 kg to the gram or 3.500 tonnes, so such a number has one reading.
  const [least, most = least] = (['point', 'comma'] as const)
    .flatMap(mark => readNumber(digits.replaceAll("'", ''), mark) ?? [])
    .map(Number)
    .sort((a, b) => a - b);
  const amount = unit === TONNE ? least : most;
  if (amount === undefined || (named && (!unit || /\d/.test(named))))
    return { problem: 'not_a_weight' };
  const isDoubtful = !unit || (unit === 1 && !named && !Number.isInteger(amount));
  if (isDoubtful && amount < LEAST_PLAIN_KILOGRAMS) return { problem: 'not_a_weight' };
  return {
    value: Big(amount)
      .times(unit ?? 1)
      .round(1)
      .toFixed(),
  };
};
