import { knownValueOf, type Valued } from '@haulnote/contract/deliveries/goods.rule';
import { toWallTime } from '@haulnote/contract/core/company-time.util';
import { MEGABYTE } from '@haulnote/contract/core/limits';
import type { Language } from '@haulnote/contract/core/language';

type Moment = string | number | Date;

export interface Format {
  time(at: Moment): string;
  date(at: Moment): string;
  /** Day, month and time, and the year unless it is this one. */
  dateTime(at: Moment): string;
  /** With the year, seconds and zone, for evidence. */
  timestamp(at: Moment): string;
  /** A `YYYY-MM-DD` date, which has no time zone. */
  day(day: string): string;
  number(value: string | number, maxDecimals?: number): string;
  /** The one that `number` writes, and so the one by which typed numbers are read. */
  decimalMark(): '.' | ',';
  money(amount: string, currency?: string): string;
  /** Empty when nobody gave the value. */
  invoiceValue(invoice: Valued): string;
  /** An odometer's kilometres, or a dash for a reading that is missing. */
  reading(km: number | null): string;
  distance(metres: number): string;
  duration(minutes: number): string;
  fileSize(bytes: number): string;
}

export interface FormatSettings {
  language: Language;
  currency: string;
  /** The device's own when left out. */
  timeZone?: string;
}

export const LOCALES: Record<Language, string> = { en: 'en-US', pt: 'pt-BR', es: 'es' };

let region: string | undefined;

/** Makes all numbers and dates in this process follow the region of a tag such as `es-MX` or `zh_Hans_CN`. */
export const followRegionOf = (tag = ''): void => {
  region = /^[a-z]+(?:[-_][a-z]{4})?[-_]([a-z]{2}|\d{3})(?![a-z\d])/i.exec(tag)?.[1];
};

export const localeOf = (language: Language): string =>
  region ? `${language}-${region}` : LOCALES[language];

// Intl formatters are slow to build, so each is built at its first use and kept.
const lazily = <Key, Value>(build: (key: Key) => Value): ((key: Key) => Value) => {
  const built = new Map<Key, Value>();
  return key => built.get(key) ?? (built.set(key, build(key)).get(key) as Value);
};

export const createFormat = ({ language, currency, timeZone }: FormatSettings): Format => {
  const locale = localeOf(language);
  const clock = { hour: language === 'en' ? 'numeric' : '2-digit', minute: '2-digit' } as const;
  const dayMonth =
    language === 'pt'
      ? ({ day: '2-digit', month: '2-digit' } as const)
      : ({ day: 'numeric', month: 'short' } as const);
  const calendar = { ...dayMonth, year: 'numeric' } as const;
  const dates = lazily(
    (options: Intl.DateTimeFormatOptions) =>
      new Intl.DateTimeFormat(locale, { timeZone, ...options }),
  );
  const dateStyle =
    (options: Intl.DateTimeFormatOptions) =>
    (at: Moment): string =>
      dates(options).format(new Date(at));
  const yearOf = (at: Moment): number =>
    timeZone
      ? parseInt(toWallTime(new Date(at).getTime(), timeZone), 10)
      : new Date(at).getFullYear();
  const withoutYear = dateStyle({ ...dayMonth, ...clock });
  const withYear = dateStyle({ ...calendar, ...clock });
  const numbers = lazily(
    (maximumFractionDigits: number) => new Intl.NumberFormat(locale, { maximumFractionDigits }),
  );
  const amounts = lazily(
    (code: string) =>
      new Intl.NumberFormat(locale, {
        style: 'currency',
        currency: code,
        minimumFractionDigits: 2,
        maximumFractionDigits: 2,
      }),
  );
  const number: Format['number'] = (value, maxDecimals = 4) =>
    numbers(maxDecimals).format(Number(value));

  return {
    time: dateStyle(clock),
    date: dateStyle(calendar),
    dateTime: at => (yearOf(at) === yearOf(Date.now()) ? withoutYear(at) : withYear(at)),
    timestamp: dateStyle({ ...calendar, ...clock, second: '2-digit', timeZoneName: 'short' }),
    day: dateStyle({ ...calendar, timeZone: 'UTC' }),
    number,
    decimalMark: () => (number(0.5).includes(',') ? ',' : '.'),
    money: (amount, code = currency) => amounts(code).format(Number(amount)),
    invoiceValue: invoice =>
      knownValueOf(invoice) ? amounts(currency).format(Number(invoice.totalValue)) : '',
    reading: km => (km === null ? '—' : number(km)),
    distance: metres =>
      metres < 1000 ? `${number(metres, 0)} m` : `${number(metres / 1000, 1)} km`,
    duration: minutes => {
      const [hours, rest] = [Math.floor(minutes / 60), Math.floor(minutes % 60)];
      return [hours > 0 && `${hours} h`, (rest > 0 || hours === 0) && `${rest} min`]
        .filter(Boolean)
        .join(' ');
    },
    fileSize: bytes =>
      bytes < MEGABYTE
        ? `${number(Math.ceil(bytes / 1024))} KB`
        : `${number(bytes / MEGABYTE, 1)} MB`,
  };
};
