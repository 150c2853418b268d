import { addressKeyOf } from '@haulnote/contract/imports/address-key.rule';
import type { KnownPin } from '../../address-book';
import type { IncomingStop } from '../intake.interface';
import type { StoredStop } from '../stored-plan.interface';
import type { Propose } from './change-log';
import { mergeFields, type FieldRules, type Merged, type Versions } from './merge-values';
import { isSameJson, kindOf, recall, type SaidStop } from './said';
import { valuesSaidFor, wordOf } from './source-words';
import { pinValueOf, valuesOfStop, type StopField, type StopValues, type Value } from './values';

const OWN_FIELDS = [
  'customerName',
  'taxId',
  'phone',
  'email',
  'addressText',
  'reference',
  'instructions',
  'window',
] as const;
const ADDRESS_PARTS = ['district', 'city', 'state', 'postalCode', 'municipalityCode'] as const;
/** These describe the address, so they go the way that it goes. */
const PLACE_FIELDS = [...ADDRESS_PARTS, 'coordinates'] as const;

type Rules = FieldRules<StopField>;

const pick = (values: StopValues, fields: readonly StopField[]): StopValues =>
  Object.fromEntries(fields.map(field => [field, values[field]]));

const withoutBlanks = (values: StopValues): StopValues =>
  Object.fromEntries(Object.entries(values).filter(([, value]) => value));

/** The old pin would send the driver to the old address, yet a person's is replaced only if they agree. */
const pinAtNewAddress = (
  { said, stored, given }: Versions<StopValues>,
  knownPin: KnownPin | undefined,
  { propose, isDefault }: Rules,
): StopValues['coordinates'] => {
  const from = stored.coordinates;
  const to = knownPin ? pinValueOf(knownPin) : given.coordinates;
  if (from === to) return to;
  const isPersons =
    from !== said.coordinates && (said.coordinates === null || !isDefault('coordinates'));
  const question = isPersons ? 'conflict' : undefined;
  return propose({ field: 'coordinates', from, to, question }).isTaken ? to : from;
};

const mergePlace = (
  versions: Versions<StopValues>,
  address: Merged<StopValues>,
  knownPin: KnownPin | undefined,
  rules: Rules,
): Merged<StopValues> => {
  const { said, stored, given } = versions;
  const { addressText } = address.result;
  const isDeclined = given.addressText !== said.addressText && given.addressText !== addressText;
  if (isDeclined) {
    const isSettled = address.said.addressText === given.addressText;
    return {
      result: pick(stored, PLACE_FIELDS),
      said: pick(isSettled ? given : said, PLACE_FIELDS),
    };
  }
  const hasMoved =
    addressText !== stored.addressText &&
    addressKeyOf(addressText ?? '') !== addressKeyOf(stored.addressText ?? '');
  if (hasMoved) {
    const coordinates = pinAtNewAddress(versions, knownPin, rules);
    return {
      result: { ...pick(given, ADDRESS_PARTS), coordinates },
      said: pick(given, PLACE_FIELDS),
    };
  }
  // A pin that an operator kept for the site is a person's on every stop there.
  const isDefault = (field: StopField): boolean =>
    rules.isDefault(field) && !(field === 'coordinates' && knownPin?.isConfirmed);
  return mergeFields(PLACE_FIELDS, versions, { ...rules, isDefault });
};

interface StopToMerge {
  stop: IncomingStop;
  stored: StoredStop;
  said: SaidStop;
  /** The pin on record at the incoming address, where it counts before the source's. */
  knownPin: KnownPin | undefined;
  /** The source only adds goods to the stop, so what it leaves blank stands as it said before. */
  onlyAdds: boolean;
}

/** Files join different parts into an address, so one that goes on from the other is the same. */
export const isSameAddress = (a: Value, b: Value): boolean => {
  const [first = '', second = ''] = [a, b].map(address => `${addressKeyOf(address ?? '')} `).sort();
  return second.startsWith(first);
};

/** For a source that only fills blanks. What the other source said stays on record as it is. */
export const fillStopFields = (
  { stop, stored, said }: Pick<StopToMerge, 'stop' | 'stored' | 'said'>,
  propose: Propose,
): StopValues => {
  const [values, given] = [valuesOfStop(stored.fields) as StopValues, valuesOfStop(stop)];
  const first = stored.firstFields && valuesOfStop(stored.firstFields);
  const isThere = isSameAddress(values.addressText, given.addressText);
  for (const field of isThere ? [...OWN_FIELDS, ...ADDRESS_PARTS] : OWN_FIELDS) {
    const wasNeverFilled = !values[field] && said.values[field] === undefined && !first?.[field];
    if (wasNeverFilled && given[field] && propose({ field, to: given[field] }).isTaken)
      values[field] = given[field];
  }
  return values;
};

export const mergeStopFields = (
  { stop, stored, said, knownPin, onlyAdds }: StopToMerge,
  propose: Propose,
): Merged<StopValues> => {
  const kind = kindOf(stop.origin);
  const word = wordOf(said, kind);
  const given: StopValues = valuesOfStop(stop);
  const now = {
    stored: valuesOfStop(stored.fields),
    given: onlyAdds ? { ...recall(said, stop).values, ...withoutBlanks(given) } : given,
  };
  const versions = { said: valuesSaidFor(kind, said, now), ...now };
  const first = stored.firstFields ? valuesOfStop(stored.firstFields) : versions.stored;
  const rules: Rules = {
    propose,
    origin: stop.origin,
    saidBy: word ? kind : said.kind,
    isDefault: field => versions.stored[field] === first[field],
  };
  const own = mergeFields(OWN_FIELDS, versions, rules);
  const place = mergePlace(versions, own, knownPin, rules);
  const saidNow = Object.assign(own.said, place.said);
  return {
    result: Object.assign(own.result, place.result),
    // One copy where they agree, since a large import holds this for every stop.
    said: isSameJson(saidNow, said.values) ? said.values : saidNow,
  };
};
