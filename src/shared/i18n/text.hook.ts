import { createFormat, type Format } from '@haulnote/presentation/text/format';
import type { Language } from '@haulnote/contract/core/language';
import type { NumberStyle } from '@haulnote/contract/core/typed-number.rule';
import {
  currentLanguage,
  i18n,
  translator,
  type TextBundle,
  type Translate,
} from '@haulnote/presentation/text/translate';
import { lruMemoize } from '@reduxjs/toolkit';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../store/store.hook';

const OPTIONS = { i18n, useSuspense: false };

export const useLanguage = (): Language => {
  useTranslation(undefined, OPTIONS);
  return currentLanguage();
};

export const useText = <Key extends string>(bundle: TextBundle<Key>): Translate<Key> => {
  const language = useLanguage();
  return useMemo(() => translator(bundle, language), [bundle, language]);
};

const formatFor = lruMemoize((language: Language, currency: string) =>
  createFormat({ language, currency }),
);

// ISO 4217's code for "no currency", until the first refresh brings the company's.
const NO_CURRENCY = 'XXX';

export const useCurrency = (): string =>
  useAppSelector(state => state.catalog.profile?.company.currency ?? NO_CURRENCY);

/** The company's, by which tax ids, phones and postal codes are read. */
export const useCountry = (): string =>
  useAppSelector(state => state.catalog.profile?.company.country ?? '');

export const useFormat = (): Format => formatFor(useLanguage(), useCurrency());

export const useNumberStyle = (): NumberStyle => useFormat().decimalMark();
