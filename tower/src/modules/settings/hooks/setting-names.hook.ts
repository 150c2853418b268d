import type { DrivingRules } from '@haulnote/contract/auth/auth.schema';
import type { Language } from '@haulnote/contract/core/language';
import { LOCALES } from '@haulnote/presentation/text/format';
import { LANGUAGE_NAMES } from '@haulnote/presentation/text/translate';
import { useMemo } from 'react';
import { useLanguage, useText } from '../../../shared/i18n/text.hook';
import { settingFieldText } from '../setting-field.locales';

export const CHOSEN_SETTINGS = [
  'country',
  'timeZone',
  'language',
  'drivingRules',
  'currency',
] as const;
export type ChosenSetting = (typeof CHOSEN_SETTINGS)[number];

export const YES_NO_SETTINGS = [
  'requiresStubs',
  'stubIsSignature',
  'tracksTrips',
  'sendsTrackingLinks',
] as const;

/** Puts the code that a company setting holds into the reader's words. */
export const useSettingNames = (): Record<ChosenSetting, (code: string) => string> => {
  const t = useText(settingFieldText);
  const locale = LOCALES[useLanguage()];
  return useMemo(() => {
    const regions = new Intl.DisplayNames(locale, { type: 'region' });
    const currencies = new Intl.DisplayNames(locale, { type: 'currency' });
    return {
      country: code => regions.of(code) ?? code,
      timeZone: code => code.replaceAll('_', ' '),
      language: code => LANGUAGE_NAMES[code as Language],
      drivingRules: code => t(`drivingRules.${code as DrivingRules}`),
      currency: code => `${currencies.of(code)} (${code})`,
    };
  }, [t, locale]);
};
