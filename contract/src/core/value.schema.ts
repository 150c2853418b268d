import * as v from 'valibot';
import { LIMITS } from './limits';

// PostgreSQL refuses NUL and half a surrogate pair, and a 500 would be retried for ever.
const UNSTORABLE = /\0|[\ud800-\udbff](?![\udc00-\udfff])|(?<![\ud800-\udbff])[\udc00-\udfff]/g;

export const cleanText = (typed: string): string => typed.replace(UNSTORABLE, '').trim();

export const text = (max: number = LIMITS.shortText): v.GenericSchema<string> =>
  v.pipe(v.string(), v.maxLength(max), v.transform(cleanText));

export const requiredText = (max: number = LIMITS.shortText): v.GenericSchema<string> =>
  v.pipe(v.string(), v.maxLength(max), v.transform(cleanText), v.nonEmpty('required'));

/** A field that may be left out or null; both read as null. */
export const orNull = <S extends v.GenericSchema>(schema: S): v.NullishSchema<S, null> =>
  v.nullish(schema, null);

export const Id = v.pipe(v.string(), v.uuid(), v.toLowerCase());

export const IdParams = v.object({ id: Id });

export const Email = v.pipe(
  v.string(),
  v.maxLength(LIMITS.shortText),
  v.trim(),
  v.nonEmpty('required'),
  v.toLowerCase(),
  v.rfcEmail('not_an_email'),
);

export const NewPassword = v.pipe(
  v.string(),
  v.minLength(LIMITS.passwordMin),
  v.maxLength(LIMITS.shortText),
);

// Date.parse rolls 30 February over into March; PostgreSQL refuses it.
const startsWithRealDay = (value: string): boolean => {
  const day = value.slice(0, 10);
  return day >= '1900' && day < '3000' && new Date(day).getUTCDate() === Number(day.slice(8));
};

export const Day = v.pipe(
  v.string(),
  v.isoDate('not_a_date'),
  v.check(startsWithRealDay, 'not_a_date'),
);

export const Instant = v.pipe(
  v.string(),
  v.isoTimestamp('not_a_time'),
  v.check(value => startsWithRealDay(value) && !Number.isNaN(Date.parse(value)), 'not_a_time'),
  // Formatting a date is slow, and phones already send this form.
  v.transform(value =>
    /\.\d{3}Z$/.test(value) && value[10] === 'T' ? value : new Date(value).toISOString(),
  ),
);

export const Money = v.pipe(v.string(), v.regex(/^\d{1,13}(\.\d{1,2})?$/, 'not_an_amount'));

export const Quantity = v.pipe(v.string(), v.regex(/^\d{1,11}(\.\d{1,4})?$/, 'not_a_number'));

export const Odometer = v.pipe(
  v.number(),
  v.integer('not_whole'),
  v.minValue(0),
  v.maxValue(LIMITS.odometer),
);

export const Latitude = v.pipe(v.number(), v.minValue(-90), v.maxValue(90));

export const Longitude = v.pipe(v.number(), v.minValue(-180), v.maxValue(180));

export const E164Phone = v.pipe(v.string(), v.regex(/^\+[1-9]\d{6,14}$/, 'not_a_phone'));

/** Where something was recorded. Null when the phone had no fresh fix. */
export const placeEntries = { lat: orNull(Latitude), lng: orNull(Longitude) };

export const NullableString = v.nullable(v.string());

export const NullableNumber = v.nullable(v.number());

export const Done = v.object({ ok: v.literal(true) });

export const DONE = { ok: true } as const;
