import {
  parsePhoneNumberFromString,
  type CountryCode,
  type PhoneNumber,
} from 'libphonenumber-js/min';
import { parsePhoneNumberFromString as parseMobile } from 'libphonenumber-js/mobile';

const readPhone = (typed: string, country: string): PhoneNumber | undefined => {
  const phone = parsePhoneNumberFromString(typed.trim(), {
    defaultCountry: country as CountryCode,
    extract: false,
  });
  return phone?.isValid() ? phone : undefined;
};

// The library still admits the 10 digits of Brazil's former radio phones, which a mobile that lacks its 9 resembles.
const BRAZILIAN_MOBILE_DIGITS = 11;

/** A number as typed, nationally or not, in E.164. Null unless it could be a mobile's. */
export const toMobileNumber = (typed: string, country?: string): string | null => {
  const phone = parseMobile(typed.trim(), {
    defaultCountry: country as CountryCode,
    extract: false,
  });
  if (phone?.country === 'BR' && phone.nationalNumber.length !== BRAZILIAN_MOBILE_DIGITS)
    return null;
  const type = phone?.getType();
  return phone && (type === 'MOBILE' || type === 'FIXED_LINE_OR_MOBILE') ? phone.number : null;
};

export interface FoundPhone {
  /** The part of the text that holds it. */
  written: string;
  /** Digits and a leading plus only, since a dialler would act on codes such as *21#. */
  dialled: string;
  /** Missing for a local number whose area code is not known. */
  phone?: PhoneNumber;
}

const RUNS_OF_DIGITS = /\(?\+?\(?\d[\d\s().–-]*\d/g;
const LOCAL_NUMBER = /^\d{7,9}$/;
const MOST_GROUPS_IN_A_NUMBER = 7;

const digitsOf = (text: string): string => text.replace(/\D/g, '');

const areaCodeOf = (phone: PhoneNumber): string => phone.formatInternational().split(' ')[1] ?? '';

const asWholeNumber = (written: string, country: string, areaCode = ''): FoundPhone | undefined => {
  const isInternational = written.includes('+');
  const digits = areaCode + digitsOf(written);
  const phone = readPhone(isInternational ? `+${digitsOf(written)}` : digits, country);
  if (!phone) return undefined;
  const hasCountryCode = isInternational || phone.number === `+${digits}`;
  return { written, phone, dialled: hasCountryCode ? phone.number : digits };
};

const asLocalNumber = (written: string): FoundPhone | undefined =>
  LOCAL_NUMBER.test(digitsOf(written)) ? { written, dialled: digitsOf(written) } : undefined;

/** The longest number with which these groups of digits begin. */
const leadingNumberOf = (
  groups: string[],
  country: string,
  previous?: PhoneNumber,
): FoundPhone | undefined => {
  const beginnings = groups
    .slice(0, MOST_GROUPS_IN_A_NUMBER)
    .map((_, index) => groups.slice(0, index + 1).join(' '))
    .filter(written => /^[(+\d].*\d$/.test(written))
    .reverse();
  const asWhole = (written: string): FoundPhone | undefined =>
    (previous && asWholeNumber(written, country, areaCodeOf(previous))) ??
    asWholeNumber(written, country);
  return beginnings.map(asWhole).find(Boolean) ?? beginnings.map(asLocalNumber).find(Boolean);
};

/**
 * The numbers in a contact as people write one, without extensions or remarks. A number with no
 * area code takes that of the one before it, as in "(21) 2637-0001 / 99876-0002".
 */
export const findPhones = (text: string, country: string): FoundPhone[] => {
  const found: FoundPhone[] = [];
  for (const run of text.match(RUNS_OF_DIGITS) ?? []) {
    const groups = run.split(/\s/);
    while (groups.length > 0) {
      const number = leadingNumberOf(groups, country, found[found.length - 1]?.phone);
      if (number) found.push(number);
      groups.splice(0, number?.written.split(' ').length ?? 1);
    }
  }
  return found;
};

/** The first number in a contact that could take an SMS, in E.164. */
export const findMobileNumber = (text: string, country: string): string | null =>
  findPhones(text, country)
    .map(({ phone }) => phone && toMobileNumber(phone.number))
    .find(Boolean) ?? null;
