import { LANGUAGES, type Language } from '@haulnote/contract/core/language';
import { createInstance } from 'i18next';

export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  pt: 'Português (Brasil)',
  es: 'Español',
};

export type TextBundle<Key extends string = string> = { namespace: string } & Record<
  Language,
  Record<Key, string>
>;

type WithoutPlural<Key> = Key extends `${infer Stem}_${'one' | 'other'}` ? Stem : Key;

export type TextValues = Record<string, string | number | null | undefined>;

export type Translate<Key extends string> = (
  key: WithoutPlural<Key>,
  values?: TextValues,
) => string;

export type TranslateOf<Bundle> = Bundle extends TextBundle<infer Key> ? Translate<Key> : never;

export const i18n = createInstance();

// Whatever draws the text escapes it.
i18n.init({
  lng: 'en',
  fallbackLng: 'en',
  resources: {},
  initAsync: false,
  keySeparator: false,
  nsSeparator: false,
  interpolation: { escapeValue: false },
});

/** One feature's words. The types hold all three languages to the same keys. */
export const defineText = <Key extends string>(
  namespace: string,
  text: { en: Record<Key, string> } & Record<'pt' | 'es', Record<NoInfer<Key>, string>>,
): TextBundle<Key> => ({ namespace, ...text });

// CLDR calls a Portuguese zero singular and a million "many"; people write both as plurals.
const withPluralAliases = (text: Record<string, string>): Record<string, string> => {
  const aliases = Object.entries(text)
    .filter(([key]) => key.endsWith('_other'))
    .flatMap(([key, plural]) =>
      ['zero', 'many'].map(form => [key.replace(/other$/, form), plural]),
    );
  return { ...Object.fromEntries(aliases), ...text };
};

export const currentLanguage = (): Language => i18n.language as Language;

export const translator = <Key extends string>(
  bundle: TextBundle<Key>,
  language: Language = currentLanguage(),
): Translate<Key> => {
  if (!i18n.hasResourceBundle(language, bundle.namespace)) {
    i18n.addResourceBundle(language, bundle.namespace, withPluralAliases(bundle[language]));
  }
  return (key, values) =>
    i18n.t(key as string, {
      lng: language,
      ns: bundle.namespace,
      count: values?.count as number,
      replace: values,
    });
};

/** The first of the user's language tags (`pt-BR`, `es_MX`) that Haulnote speaks. */
export const pickLanguage = (tags: readonly string[]): Language =>
  tags
    .map(tag => LANGUAGES.find(language => language === tag.toLowerCase().split(/[-_]/)[0]))
    .find(Boolean) ?? 'en';
