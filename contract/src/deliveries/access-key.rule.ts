const ACCESS_KEY = /^[0-9]{6}[0-9A-Z]{12}[0-9]{26}$/;

/** A key as printed or scanned, without its grouping or the XML's `NFe` prefix. */
export const bareAccessKey = (printed: string): string =>
  printed.toUpperCase().replace(/^NFE|[\s./-]/g, '');

export const isAccessKey = (key: string): boolean => ACCESS_KEY.test(key);

/** The 44th character of a key, from the first 43. */
export const checkDigitOf = (first43: string): string => {
  let sum = 0;
  for (let fromEnd = 0; fromEnd < first43.length; fromEnd++)
    sum += (first43.charCodeAt(first43.length - 1 - fromEnd) - 48) * (2 + (fromEnd % 8));
  return String(sum % 11 < 2 ? 0 : 11 - (sum % 11));
};

export const hasRightCheckDigit = (key: string): boolean =>
  checkDigitOf(key.slice(0, 43)) === key[43];

/** The tax id of whoever issued the invoice. Empty unless the key is valid. */
export const issuerTaxIdOf = (key: string): string =>
  isAccessKey(key) && hasRightCheckDigit(key) ? key.slice(6, 20) : '';

const OTHER_MODELS = new Map([
  ['57', 'CT-e'],
  ['58', 'MDF-e'],
  ['59', 'CF-e'],
  ['62', 'NFCom'],
  ['63', 'BP-e'],
  ['65', 'NFC-e'],
  ['66', 'NF3e'],
  ['67', 'CT-e OS'],
]);

/** Names a fiscal document that is not an invoice, by the model number that its key also holds. */
export const problemOfModel = (model: string): string | null =>
  OTHER_MODELS.has(model) ? `other_document:${OTHER_MODELS.get(model)}` : null;

/** What is wrong with a bare key that was typed. Outside Brazil, invoices have keys of other shapes. */
export const problemOfTypedKey = (key: string, country: string): string | null => {
  if (!isAccessKey(key)) return key && country === 'BR' ? `not_an_access_key:${key.length}` : null;
  return (
    problemOfModel(key.slice(20, 22)) ?? (hasRightCheckDigit(key) ? null : 'wrong_check_digit')
  );
};
