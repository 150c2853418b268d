import { groupBy } from '@haulnote/contract/core/group-by.util';
import type { ReceivingPeriod } from '@haulnote/contract/customers/site.schema';
import { WEEK } from '@haulnote/presentation/planning/receiving-hours.util';
import { readTime } from '../../reader/sheets/cell.rule';
import { CLOCK, DAY_END, DAY_START, readWindowRange } from '../../reader/window.rule';
import { DAY_SYNONYMS } from './register-synonyms';

type Span = Pick<ReceivingPeriod, 'from' | 'to'>;

export const WHOLE_DAY: Span = { from: DAY_START, to: DAY_END };

export const WORKING_DAYS = [1, 2, 3, 4, 5];
const SATURDAY = 6;

const DAY_NUMBERS = new Map(
  Object.entries(DAY_SYNONYMS).flatMap(([name, others], day) =>
    [name, ...others.split(', ')].map(spelling => [spelling, day] as const),
  ),
);
const DAY_NAMES = Object.keys(DAY_SYNONYMS);

const THROUGH = String.raw`(?: ?[-–—] ?| (?:a|al|as|ate|hasta|to|thru|through) )`;
const AND = String.raw`(?: ?[,/&+] ?| (?:e|y|and) | )`;
const DAY = String.raw`\b(?:${[...DAY_NUMBERS.keys()].join('|')})s?(?:[- ]feiras?)?(?![a-z])\.?`;
const DAYS = new RegExp(`(?:\\b(?:de|from|on|aos?|los) )?(${DAY}(?:(?:${THROUGH}|${AND})${DAY})*)`);
const DAY_OR_RUN = new RegExp(`(${DAY})(?:${THROUGH}(${DAY}))?`, 'g');
const CLOCKS = new RegExp(CLOCK, 'g');
const TWO_CLOCKS = new RegExp(
  String.raw`\D*${CLOCK}(?![\d:]|[.h]\d)\D+${CLOCK}(?![\da-z:])|.+`,
  'g',
);
const PUNCTUATION =
  /^(?:[\s,;/|:&+()–—-]|\.|\b(?:e|y|and)\b)+|(?:[\s,;/|:&+()–—-]|\.$|\b(?:e|y|and)\b)+$/g;
const CLOSED = /^(closed|fechad[oa]|cerrad[oa]|nao( recebe| abre)?|no( recibe| abre)?)$/;
const ALL_DAY = /^(24 ?(h|hs|hrs?|horas|hours)|all day|(o )?dia (todo|inteiro)|todo el dia)$/;

/** Other ways to name days, and the plain way of each. */
const DAY_PHRASES: [RegExp, string][] = [
  [/\b24 ?[/x] ?7\b/g, 'mon-sun 24h'],
  [/\b(every ?day|daily|tod[oa]s l?os dias|todo dia|diariamente|(a )?diario)\b/g, 'mon-sun'],
  [
    /\b(weekdays|dias (uteis|habiles|laborables|de semana)|entre semana|l ?[-a] ?v|m ?- ?f)\b/g,
    'mon-fri',
  ],
  [/\bl ?[-a] ?s\b(?<!las)/g, 'mon-sat'],
  [/\bl ?[-a] ?d\b/g, 'mon-sun'],
  [/\b(weekends?|fi(m|ns?|nes) de semana)\b/g, 'sat-sun'],
];

const tidy = (text: string): string =>
  DAY_PHRASES.reduce(
    (tidied, [phrase, plain]) => tidied.replace(phrase, plain),
    text
      // Portuguese numbers its weekdays: "2ª a 6ª".
      .replace(/(?<![\d:])([2-6])(?:[ªº°]|a\b(?!\.))/g, (_, day) => DAY_NAMES[day - 1] ?? '')
      .normalize('NFKD')
      .replace(/[\u0300-\u036f]/g, '')
      .toLowerCase(),
  );

const dayNumberOf = (written: string): number => {
  const name = written.replace(/[^a-z].*/, '');
  return DAY_NUMBERS.get(name) ?? DAY_NUMBERS.get(name.slice(0, -1)) ?? 0;
};

const daysIn = (written: string): number[] =>
  // Three or more days with dashes between are a list: "seg-qua-sex".
  [
    ...written
      .replace(/^\w+(-(?!feira)\w+){2,}$/, list => list.replaceAll('-', ','))
      .matchAll(DAY_OR_RUN),
  ].flatMap(([, first = '', last = first]) => {
    const start = dayNumberOf(first);
    const length = ((dayNumberOf(last) - start + WEEK.length) % WEEK.length) + 1;
    return Array.from({ length }, (_, offset) => (start + offset) % WEEK.length);
  });

/** The days in a cell that names nothing else, such as `seg a sex` or `Mon, Wed`. */
export const readDays = (text: string): number[] | null => {
  const parts = tidy(text).split(DAYS);
  const hasOnlyDays = parts.every(
    (part, index) => index % 2 === 1 || !part.replace(PUNCTUATION, ''),
  );
  return hasOnlyDays && parts.length > 1 ? parts.flatMap(daysIn) : null;
};

/** "9-5" ends in the afternoon, while "22-6" and "08:00-02:00" run past midnight. */
export const timeAfter = (earlier: string, time: string, written: string): string => {
  const inAfternoon = time < earlier && /^[1-9](:\d\d)?$/.test(written) && readTime(`${time} pm`);
  return inAfternoon && inAfternoon > earlier ? inAfternoon : time;
};

const readSpans = (written: string): Span[] | null => {
  if (CLOSED.test(written)) return [];
  if (!written || ALL_DAY.test(written)) return [WHOLE_DAY];
  const spans: Span[] = [];
  for (const part of written.match(TWO_CLOCKS) ?? []) {
    const [start, end] = readWindowRange(part.replace(PUNCTUATION, '')) ?? [];
    if (!start || !end || start === end) return null;
    const [first = '', last = ''] = part.match(CLOCKS)?.map(clock => clock.trim()) ?? [];
    const from = timeAfter(spans.at(-1)?.to ?? DAY_START, start, first);
    // A span inside another is a break, or a slip.
    if (spans.some(span => span.from <= from && from < span.to)) return null;
    spans.push({ from, to: timeAfter(from, end, last) });
  }
  return spans;
};

/** The days of hours that name none: all week, or Monday to Friday beside a Saturday's own hours. */
export const daysBesides = (named: readonly number[], usualDays?: readonly number[]): number[] =>
  (usualDays ?? (named.includes(SATURDAY) ? WORKING_DAYS : WEEK)).filter(
    day => !named.includes(day),
  );

/**
 * The periods in `08:00-12:00 / 13h30 às 17h` or `seg a sex 8-18, sáb 8-12`, or null unless every word
 * is understood. Hours that name no day hold on those `usualDays` which the text does not name.
 */
export const readHours = (text: string, usualDays?: number[]): ReceivingPeriod[] | null => {
  const parts = tidy(text).split(DAYS);
  const dayLists = parts.filter((_, index) => index % 2 === 1).map(daysIn);
  const [first = '', ...later] = parts
    .filter((_, index) => index % 2 === 0)
    .map(part => part.replace(PUNCTUATION, ''));
  const otherDays = daysBesides(dayLists.flat(), usualDays);
  const areDaysLast = first && later.at(-1) === '';
  const times = first ? [first, ...later] : later;

  const periods: ReceivingPeriod[] = [];
  for (const [index, days] of (first && !areDaysLast
    ? [otherDays, ...dayLists]
    : dayLists
  ).entries()) {
    // In "seg; qua 8-12" the hours hold for both.
    const spans = readSpans(times.slice(index).find(Boolean) ?? (times.some(Boolean) ? '?' : ''));
    if (!spans) return null;
    periods.push(...spans.map(span => ({ days, ...span })));
  }
  return periods;
};

const placeInWeek = ({ days, from, to }: ReceivingPeriod): string =>
  `${WEEK.indexOf(days[0] ?? 0)}${from}${to}`;

/** Hours as an entry's value, which is the same however they were listed. Empty for none. */
export const toHoursValue = (periods: readonly ReceivingPeriod[]): string => {
  const joined = [...groupBy(periods, ({ from, to }) => from + to).values()]
    .map(same => {
      const { from, to } = same[0] as ReceivingPeriod;
      return { days: WEEK.filter(day => same.some(({ days }) => days.includes(day))), from, to };
    })
    .filter(({ days }) => days.length > 0)
    .sort((a, b) => (placeInWeek(a) < placeInWeek(b) ? -1 : 1));
  return joined.length > 0 ? JSON.stringify(joined) : '';
};

export const fromHoursValue = (value = ''): ReceivingPeriod[] => (value ? JSON.parse(value) : []);
