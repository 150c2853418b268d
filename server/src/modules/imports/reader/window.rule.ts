import { readTime } from './sheets/cell.rule';

export const DAY_START = '00:00';
export const DAY_END = '23:59';

export const CLOCK = String.raw`\d\d?(?:[:.h]\d\d(?::00)?)? ?(?:[ap]\.? ?m\.?|h(?:rs?|s|oras)?\.?)?`;
const RANGE = new RegExp(
  `^(?:(?:from|between|das?|de|desde|entre)(?: las?)? )?(${CLOCK}) ?(?:[-–—~/]|to|and|[aà]s?|at[eé]|e|y|hasta)(?: las?)? ?(${CLOCK})$`,
  'i',
);
const UNTIL = new RegExp(
  `^(?:until|by|before|at[eé]|antes d[ae]s?|hasta)(?: [aà]s| las?)? (${CLOCK})$`,
  'i',
);
const FROM = new RegExp(
  `^(?:from|after|ap[oó]s|desde|(?:a partir|depois|despu[eé]s) d[ae]s?)(?: [aà]s| las?)? (${CLOCK})$`,
  'i',
);

/** `HH:mm` from a time of day as people write one in a window: `8`, `8h30`, `8.30`, `2 pm`, `14 hrs`. */
export const readClock = (text: string): string | null =>
  readTime(text) ??
  readTime(
    text
      .replace(/ ?h(rs?|s|oras)?\.?$/i, '')
      .replace(
        /^(\d\d?)(?:\.(\d\d))?(?= ?[ap]|$)/i,
        (_, hours, minutes = '00') => `${hours}:${minutes}`,
      )
      .replace(/^24:00.*/, DAY_END),
  );

/** The two ends of a window in one cell: `08:00-12:00`, `das 8h às 12h`, `até 11h`, or one booked time. */
export const readWindowRange = (text: string): [from: string, to: string] | null => {
  const [until, after] = [UNTIL.exec(text)?.[1], FROM.exec(text)?.[1]];
  const written =
    RANGE.exec(text)?.slice(1) ?? (until || after ? [after ?? DAY_START, until ?? DAY_END] : null);
  const isOneTime = new RegExp(`^(1899-12-3\\dT)?${CLOCK}$`, 'i').test(text) && /\D/.test(text);
  const [from, to] = (written ?? (isOneTime ? [text, text] : [])).map(end => readClock(end.trim()));
  if (!from || !to) return null;
  // In "1-5 pm" the afternoon holds for both ends.
  const inAfternoon = /^[^m]*p\.? ?m\.?$/i.test(written?.join() ?? '')
    ? readTime(`${from} pm`)
    : null;
  return [inAfternoon && inAfternoon <= to ? inAfternoon : from, to];
};
