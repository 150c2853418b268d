import { DAY_MS } from '@haulnote/contract/core/company-time.util';
import { cleanText, Day } from '@haulnote/contract/core/value.schema';
import type { Layout } from '@haulnote/contract/imports/import.schema';
import { plainWords } from '@haulnote/contract/core/plain-words.util';
import { LOCALES } from '@haulnote/presentation/text/format';
import { readWith, withoutCurrency } from '@haulnote/contract/core/typed-number.rule';
import * as v from 'valibot';

const NEEDS_CLEANING = /[^!-~ À-ÿ]|^[ =']| $| {2}/;

/** One line of plain text, without the marks that keep a spreadsheet from reading it as a number. */
export const cleanCell = (raw: string): string =>
  NEEDS_CLEANING.test(raw)
    ? cleanText(raw.normalize().replace(/[\s\p{Cc}\u200b]+/gu, ' ')).replace(
        /^="(.*)"$|^'(?=[\d=+@-])/,
        '$1',
      )
    : raw;

export const EXPONENT = /^\d([.,]\d+)?e[+-]\d{1,3}$/i;

/** A decimal string without trailing zeros, or null when the text is no number written that way. */
export const readNumber = (text: string, mark: Layout['decimalMark']): string | null => {
  const bare = withoutCurrency(text.normalize('NFKC').replace(/\s|kgs?$/gi, ''));
  if (EXPONENT.test(bare)) return readWith(String(Number(bare.replace(',', '.'))), '.');
  const value = readWith(bare, mark === 'comma' ? ',' : '.');
  return value?.includes('.') ? value.replace(/\.?0+$/, '') : value;
};

/** Degrees have no thousands, so either mark is the decimal one. NaN when it is no number. */
export const readDegrees = (text: string): number =>
  Number(text) ||
  Number(
    text
      .normalize('NFKC')
      .replace(',', '.')
      .replace(/[°\s]/g, '')
      .replace(/^[−–](.+)$|^\((.+)\)$|^(.+)[-SWO]$/, '-$1$2$3')
      .replace(/(?<=\d)[NE]$/, ''),
  );

/** The latitude and the longitude of a cell that holds both. Neither is a number when it does not. */
export const splitDegrees = (text: string): string[] =>
  /^[([]?([-−+]?\d+[.,]\d+°? ?[NS]?) ?[,;/ ] ?([-−+]?\d+[.,]\d+°? ?[EWO]?)[)\]]?$/
    .exec(text)
    ?.slice(1) ?? ['?', '?'];

const MONTHS = new Map(
  Object.values(LOCALES).flatMap(locale => {
    const names = new Intl.DateTimeFormat(locale, { month: 'long', timeZone: 'UTC' });
    return Array.from(
      { length: 12 },
      (_, index) =>
        [plainWords(names.format(Date.UTC(2000, index))).slice(0, 3), String(index + 1)] as const,
    );
  }),
);

const TIME =
  /(?:^|[T ])(\d\d?)(?::(\d\d)|h(\d\d)?)(?::\d\d(?:\.\d+)?)? ?(?:([ap])\.? ?m\.?)? ?(Z|UTC|[+-](?:0\d|1[0-4])(?::?[0-5]\d)?)?$/i;

// Days since 1899-12-30, from 1982 to 2064, or a bare time of day.
const SERIAL = /^([345]\d{4}([.,]\d+)?|0[.,]\d+)$/;
const SERIAL_EPOCH = Date.UTC(1899, 11, 30);

const twoDigits = (value: string | number): string => String(value).padStart(2, '0');

/** A spreadsheet's time has no zone, and lies a hair off its second. */
export const fromSheetDays = (days: number): string =>
  new Date(SERIAL_EPOCH + days * DAY_MS + 500).toJSON()?.slice(0, 16) ?? '#NUM!';

const withoutSerial = (text: string): string =>
  SERIAL.test(text) ? fromSheetDays(Number(text.replace(',', '.'))) : text;

/** `HH:mm` from the end of the text, with its offset if it has one. */
export const readTime = (text: string): string | null => {
  const [, hours, minutes, afterH, half, zone] = TIME.exec(withoutSerial(text)) ?? [];
  const hour = half ? (Number(hours) % 12) + (/p/i.test(half) ? 12 : 0) : Number(hours);
  const minute = minutes ?? afterH ?? '00';
  if (!hours || hour > 23 || minute > '59') return null;
  const offset = zone
    ?.replace(/^[zu].*/i, 'Z')
    .replace(/^(...):?(..)?$/, (_, h, m = '00') => `${h}:${m}`);
  return `${twoDigits(hour)}:${minute}${offset ?? ''}`;
};

/** `YYYY-MM-DDTHH:mm`, or null when the text is no real date in that order. */
export const readMoment = (typed: string, order: Layout['dateOrder']): string | null => {
  const text = withoutSerial(typed);
  const time = TIME.test(text) ? readTime(text) : '00:00';
  const parts = plainWords(text.replace(TIME, ''))
    .replace(/^(20\d\d)(\d\d)(\d\d)$/, '$1 $2 $3')
    .replace(/(?<=\d)(st|nd|rd|th|o)\b|\b(de|del|of|at|as|a las)\b/g, '')
    .match(/\d+|[a-z]+/g);
  if (!time || parts?.length !== 3) return null;
  const names = parts.map(part => MONTHS.get(part.slice(0, 3)));
  const [a = '', b = '', c = ''] = parts.map((part, index) => names[index] ?? part);
  const isMonthFirst = names[0] ?? (!names[1] && order === 'month-first');
  const [year, month, day] = a.length === 4 ? [a, b, c] : isMonthFirst ? [c, a, b] : [c, b, a];
  const date = `${year.length === 2 ? '20' : ''}${year}-${twoDigits(month)}-${twoDigits(day)}`;
  return v.is(Day, date) ? `${date}T${time}` : null;
};

/** What a formula that failed leaves in its cell. */
export const SHEET_ERROR = /^(#(N\/[AD]|[¡¿]?[\p{Lu}/0]+[!?]|#+)|Err:\d{3})$/u;

/** What people and programs write for "nothing". */
const FILLER =
  /^((R?\$ ?)?[-–—_.?*]+|n[/.][ad]\.?|null?|nan|nat|none|undefined|\(?(blank|empty|vazio|vac[ií]o|em branco)\)?|n[aã]o (informad[oa]|tem|possui|consta)|sem (informa[cç][aã]o|dados)|sin (informaci[oó]n|datos?)|no (tiene|aplica)|00?\/00?\/0+|0000-00-00[ 0:]*|\/ ?\/)$/i;

export const isBlank = (text: string): boolean =>
  !text || FILLER.test(text) || SHEET_ERROR.test(text);
