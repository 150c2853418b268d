const withoutAccents = (text: string): string =>
  /[^ -~]/.test(text) ? text.normalize('NFKD').replace(/[\u0300-\u036f]/g, '') : text;

// Any run of other characters, but for a lone space, which is right as it is.
const GAPS = /[^a-z0-9\u00c0-\u1fff\u3040-\ud7ff]{2,}|[^ a-z0-9\u00c0-\u1fff\u3040-\ud7ff]/g;

/** Text without case, accents or punctuation, its words one space apart. */
export const plainWords = (typed: string): string =>
  withoutAccents(typed).toLowerCase().replace(GAPS, ' ').trim();
