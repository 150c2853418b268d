/** Text as a search compares it: without case, accents, dots, hyphens or apostrophes. */
export const fold = (text: string): string =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f.'‘’´`-]/g, '')
    .toLowerCase();
