import * as v from 'valibot';
import { Id, NullableString, text } from '../core/value.schema';

export const PICTURE_MONTHS = [1, 3, 6, 12, 24, 36, 60, 72, 120] as const;

const NOTICE_LENGTH = 20_000;

export const PrivacySettings = v.object({
  /** Null keeps pictures for good. */
  pictureMonths: v.nullable(v.picklist(PICTURE_MONTHS)),
  privacyContact: text(),
  /** The company's own notice in each language. An empty one stands for the default. */
  en: text(NOTICE_LENGTH),
  pt: text(NOTICE_LENGTH),
  es: text(NOTICE_LENGTH),
});
export type PrivacySettings = v.InferOutput<typeof PrivacySettings>;

/** A `site` goes by a name other than its customer's. A `contact` is a phone or an e-mail address at a site. */
const PERSON_KINDS = ['customer', 'site', 'contact', 'receiver', 'driver', 'operator'] as const;
export type PersonKind = (typeof PERSON_KINDS)[number];

/** A contact has its site's id, and a receiver that of a note which they signed. */
export const PersonParams = v.object({ id: Id, kind: v.picklist(PERSON_KINDS) });

/** Tells the contacts of one site apart. */
export const PersonQuery = v.object({ contactKey: v.optional(text(), '') });

export type PersonRef = v.InferOutput<typeof PersonParams> & v.InferOutput<typeof PersonQuery>;

export const Person = v.object({
  kind: v.picklist(PERSON_KINDS),
  id: v.string(),
  contactKey: v.string(),
  name: NullableString,
  document: NullableString,
  phone: NullableString,
  email: NullableString,
  /** Where they receive goods, or last signed for them. */
  site: v.nullable(v.object({ name: v.string(), addressText: v.string() })),
  /** Some of the typed words are only in their site's name or address, so it may well be someone else. */
  isByPlace: v.boolean(),
});
export type Person = v.InferOutput<typeof Person>;

const ERASURE_OBSTACLES = [
  'own_account',
  'open_trip',
  'unsent_work',
  'out_of_touch',
  'open_stop',
  'pack_in_progress',
] as const;
export type ErasureObstacle = (typeof ERASURE_OBSTACLES)[number];

/** What an erasure would reach. */
export const Holdings = v.object({
  counts: v.object({
    stops: v.number(),
    notes: v.number(),
    pictures: v.number(),
    messages: v.number(),
    packs: v.number(),
  }),
  /** Someone else's record bears the name, so it stays in text that is not about this person's own work. */
  hasNamesake: v.boolean(),
  /** What their record is called today. It may have been found by a former name, and have passed to someone else. */
  presentName: NullableString,
  /** What a driver's phone last said that it had not sent. */
  unsentCount: v.number(),
  obstacle: v.nullable(v.picklist(ERASURE_OBSTACLES)),
});
export type Holdings = v.InferOutput<typeof Holdings>;

/** What the warning showed. If more has come since, nothing is erased. */
export const SeenCounts = v.pick(Holdings.entries.counts, ['stops', 'notes']);
export type SeenCounts = v.InferOutput<typeof SeenCounts>;
