import type { Language } from './language';

export type TypedNumber =
  { value: string; problem?: undefined } | { value?: undefined; problem: string };

const GROUPED = { '.': /^[1-9]\d{0,2}(\.\d{3})+$/, ',': /^[1-9]\d{0,2}(,\d{3})+$/ };

type Mark = keyof typeof GROUPED;

const NEGATIVE = /^[-−–][.,]?\d/;

const otherMark = (mark: Mark): Mark => (mark === '.' ? ',' : '.');

/** A decimal mark, or a language, which stands for its usual one. */
export type NumberStyle = Mark | Language;

export const decimalMarkOf = (numberStyle: NumberStyle): Mark =>
  numberStyle === '.' || numberStyle === 'en' ? '.' : ',';

const CURRENCY = /^(\p{Lu}{0,2}\p{Sc}|BRL|USD|EUR)|(\p{Sc}|BRL|USD|EUR)$/u;

export const withoutCurrency = (amount: string): string => amount.replace(CURRENCY, '');

/** The number, if it can be read with this decimal mark. */
export const readWith = (typed: string, decimalMark: Mark): string | null => {
  const [whole = '', fraction = '', ...extra] = typed.split(decimalMark);
  const isWhole = /^\d*$/.test(whole) || GROUPED[otherMark(decimalMark)].test(whole);
  if (extra.length > 0 || !isWhole || !/^\d*$/.test(fraction) || !/\d/.test(typed)) return null;
  const digits = whole.replace(/\D/g, '').replace(/^0+/, '') || '0';
  return fraction ? `${digits}.${fraction}` : digits;
};

/**
 * Reads a number as people type it, into an exact decimal string. Either mark may be the decimal
 * one. Where both readings are possible (`2.000`), the style decides.
 */
export const readTypedNumber = (
  input: string,
  numberStyle: NumberStyle,
  maxDecimals: number,
): TypedNumber => {
  const typed = input.replace(/\s/g, '');
  if (!typed) return { problem: 'required' };
  const mark = decimalMarkOf(numberStyle);
  const value = readWith(typed, mark) ?? readWith(typed, otherMark(mark));
  if (value === null) return { problem: NEGATIVE.test(typed) ? 'negative' : 'not_a_number' };
  if ((value.split('.')[1] ?? '').length <= maxDecimals) return { value };
  return { problem: maxDecimals === 0 ? 'not_whole' : `too_many_decimals:${maxDecimals}` };
};

/** A whole number has no decimals, so either mark groups thousands, whatever the style. */
export const readTypedWhole = (typed: string): TypedNumber =>
  readTypedNumber(typed, typed.includes(',') ? '.' : ',', 0);

/** A stored decimal as a form shows it, so that reading it back gives the same number. */
export const toTypedNumber = (value: string, numberStyle: NumberStyle): string =>
  value.replace('.', decimalMarkOf(numberStyle));

/** What was typed in one style, written so that another reads the same number. Other text is kept. */
export const retypeNumber = (typed: string, from: NumberStyle, to: NumberStyle): string => {
  const { value } = readTypedNumber(typed, from, Infinity);
  return value && decimalMarkOf(from) !== decimalMarkOf(to) ? toTypedNumber(value, to) : typed;
};
