import { parsePhoneNumberFromString, type CountryCode } from 'libphonenumber-js/min';

/** A number as typed, nationally or not, in E.164. Null when it is not a real number. */
export const toE164 = (typed: string, country: string): string | null => {
  const phone = parsePhoneNumberFromString(typed.trim(), {
    defaultCountry: country as CountryCode,
    extract: false,
  });
  return phone?.isValid() ? phone.number : null;
};
