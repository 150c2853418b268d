import { createFormat, LOCALES, type Format } from '@haulnote/presentation/text/format';
import { formatAddress, formatTaxId } from '@haulnote/presentation/text/identifiers';
import type { Language } from '@haulnote/contract/core/language';
import {
  currentLanguage,
  i18n,
  pickLanguage,
  translator,
  type TextBundle,
  type Translate,
} from '@haulnote/presentation/text/translate';
import { useMemo, useSyncExternalStore } from 'react';
import { useSession } from '../session.context';

const LANGUAGE_KEY = 'haulnote.language';

const speak = (language: Language): void => {
  i18n.changeLanguage(language);
  document.documentElement.lang = LOCALES[language];
};

speak(pickLanguage([localStorage.getItem(LANGUAGE_KEY) ?? '', ...navigator.languages]));

export const chooseLanguage = (language: Language): void => {
  localStorage.setItem(LANGUAGE_KEY, language);
  speak(language);
};

const watchLanguage = (onChange: () => void): (() => void) => {
  i18n.on('languageChanged', onChange);
  return () => i18n.off('languageChanged', onChange);
};

export const useLanguage = (): Language => useSyncExternalStore(watchLanguage, currentLanguage);

export const useText = <Key extends string>(bundle: TextBundle<Key>): Translate<Key> => {
  const language = useLanguage();
  return useMemo(() => translator(bundle, language), [bundle, language]);
};

const formats = new Map<string, Format>();

/** Times are in the company's zone, wherever the operator sits. */
export const useFormat = (): Format => {
  const language = useLanguage();
  const { currency, timeZone } = useSession().company;
  const key = [language, currency, timeZone].join();
  const format = formats.get(key) ?? createFormat({ language, currency, timeZone });
  formats.set(key, format);
  return format;
};

/** Writes these as people do in the company's country. */
export const useIdentifiers = (): Record<'taxId' | 'address', (text: string) => string> => {
  const { country } = useSession().company;
  return {
    taxId: text => formatTaxId(text, country),
    address: text => formatAddress(text, country),
  };
};
