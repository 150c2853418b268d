import { findPhones, type FoundPhone } from '@haulnote/contract/deliveries/phone.rule';

export const formatFoundPhone = ({ written, phone }: FoundPhone, country: string): string => {
  const formatted =
    phone?.country === country ? phone.formatNational() : phone?.formatInternational();
  return formatted && /\D/.test(formatted) ? formatted : written;
};

/** Formats each number in a contact, and keeps its extensions and remarks. */
export const formatPhone = (text: string, country: string): string => {
  let formatted = '';
  let rest = text.replace(/\s/g, ' ');
  for (const found of findPhones(rest, country)) {
    const start = rest.indexOf(found.written);
    formatted += rest.slice(0, start) + formatFoundPhone(found, country);
    rest = rest.slice(start + found.written.length);
  }
  return formatted + rest;
};
