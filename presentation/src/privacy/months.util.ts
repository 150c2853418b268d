import type { Language } from '@haulnote/contract/core/language';
import { LOCALES } from '../text/format';

/** "6 months", or "2 years". */
export const describeMonths = (months: number, language: Language): string => {
  const [unit, count] = months % 12 === 0 ? ['year', months / 12] : ['month', months];
  return count.toLocaleString(LOCALES[language], { style: 'unit', unit, unitDisplay: 'long' });
};
