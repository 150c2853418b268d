import { getCountries } from 'libphonenumber-js/min';
import * as v from 'valibot';
import { DRIVING_RULES } from '../auth/auth.schema';
import { Money, requiredText } from '../core/value.schema';
import { OCCURRENCE_GROUPS, OccurrenceType, OUTCOMES } from '../deliveries/note.schema';
import { LANGUAGES } from '../core/language';
import { searchEntries } from '../core/search.schema';

/** The countries whose phone numbers can be read. */
export const COUNTRIES: readonly string[] = getCountries();

export const CURRENCIES: readonly string[] = Intl.supportedValuesOf('currency');

const codeAmong = (codes: readonly string[]): v.GenericSchema<string> =>
  v.pipe(v.string(), v.trim(), v.toUpperCase(), v.values(codes, 'unknown'));

export const CompanyFields = v.object({
  name: requiredText(),
  country: codeAmong(COUNTRIES),
  currency: codeAmong(CURRENCIES),
  timeZone: requiredText(),
  language: v.picklist(LANGUAGES),
  expenseLimit: Money,
  drivingRules: v.picklist(DRIVING_RULES),
  requiresStubs: v.optional(v.boolean()),
  stubIsSignature: v.optional(v.boolean()),
  tracksTrips: v.optional(v.boolean()),
  sendsTrackingLinks: v.optional(v.boolean()),
});
export type CompanyFields = v.InferOutput<typeof CompanyFields>;

/** Its `id` is its code. */
export const CompanyOccurrenceType = v.object({
  id: v.string(),
  ...v.required(OccurrenceType).entries,
  active: v.boolean(),
});
export type CompanyOccurrenceType = v.InferOutput<typeof CompanyOccurrenceType>;

export const OccurrenceCode = v.pipe(
  requiredText(20),
  v.regex(/^[A-Za-z\d][\w.-]*$/, 'not_a_code'),
);

export const OccurrenceFields = v.object({
  label: requiredText(),
  requiresPhoto: v.boolean(),
  group: v.optional(v.picklist(OCCURRENCE_GROUPS), 'other'),
  outcomes: v.optional(
    v.pipe(
      v.array(v.picklist(OUTCOMES)),
      v.minLength(1, 'no_outcome'),
      v.transform(chosen => OUTCOMES.filter(outcome => chosen.includes(outcome))),
    ),
    [...OUTCOMES],
  ),
  active: v.optional(v.boolean(), true),
});
export type OccurrenceFields = v.InferOutput<typeof OccurrenceFields>;

export const OccurrenceFilter = v.object(searchEntries);
export type OccurrenceFilter = v.InferOutput<typeof OccurrenceFilter>;
