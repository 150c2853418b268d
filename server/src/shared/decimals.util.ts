import Big from 'big.js';

// Nearly every decimal is in its plain form already, and an import asks many times for each.

/** An amount of money as it is stored: `12.5` is `12.50`. */
export const withCents = (amount: string): string =>
  /^[1-9]\d*\.\d\d$/.test(amount) ? amount : Big(amount).toFixed(2);

/** A quantity without needless zeros: `012.50` is `12.5`. */
export const withoutZeros = (quantity: string): string =>
  /^[1-9]\d*(\.\d*[1-9])?$/.test(quantity) ? quantity : Big(quantity).toFixed();
