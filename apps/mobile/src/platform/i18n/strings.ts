import { languages, type Language } from '@dms/domain/core';
import { createInstance } from 'i18next';
import { currentLanguage, useLanguage } from './language';

export type Wording = readonly [english: string, hindi: string];

export const inLanguage = ([english, hindi]: Wording, language: Language) => (language === 'hi' ? hindi : english);

const i18n = createInstance();
void i18n.init({
  lng: 'en',
  resources: {},
  initAsync: false,
  keySeparator: false,
  nsSeparator: false,
  interpolation: { escapeValue: false },
});

type WithoutPlural<Key> = Key extends `${infer Stem}_${'one' | 'other'}` ? Stem : Key;
export type Translate<Key> = (key: Key, values?: Record<string, string | number>) => string;

let tablesDefined = 0;

/**
 * Declares strings in both languages and returns their hook. `{{name}}` is a placeholder, and keys that end in `_one`
 * and `_other` are chosen by `count`. Outside React, call `.now` on the hook.
 */
export function defineStrings<Key extends string>(name: string, table: Record<Key, Wording>) {
  const namespace = `${name}-${tablesDefined++}`;
  for (const language of languages) {
    const entries = Object.entries<Wording>(table).map(([key, wording]) => [key, inLanguage(wording, language)]);
    i18n.addResourceBundle(language, namespace, Object.fromEntries(entries));
  }
  const translator =
    (lng: Language): Translate<WithoutPlural<Key>> =>
    (key, values) =>
      i18n.t(key, { lng, ns: namespace, replace: values, count: values?.count as number | undefined });
  const translators = { en: translator('en'), hi: translator('hi') };
  const now: Translate<WithoutPlural<Key>> = (key, values) => translators[currentLanguage()](key, values);
  const useText = () => translators[useLanguage()];
  return Object.assign(useText, { now, table });
}
