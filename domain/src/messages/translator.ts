import { createInstance } from 'i18next';
import { LANGUAGES, LOCALE_BY_LANGUAGE, type Language } from '../enums';

export type MessageParams = Record<string, string | number>;

type WithoutPluralSuffix<Key> = Key extends `${infer Stem}_${'one' | 'many' | 'other'}`
  ? Stem
  : Key;

/** The dotted path of every message in `Catalog`. */
type MessageKey<Catalog> = {
  [Key in keyof Catalog & string]: Catalog[Key] extends string
    ? WithoutPluralSuffix<Key>
    : `${Key}.${MessageKey<Catalog[Key]>}`;
}[keyof Catalog & string];

export type Translate<Catalog> = (
  language: Language,
  key: MessageKey<Catalog>,
  params?: MessageParams,
) => string;

/** Translates without a current language, for code that serves several readers. Output is plain text. */
export function createTranslator<Catalog extends object>(
  catalogs: Record<Language, Catalog>,
): Translate<Catalog> {
  const instance = createInstance();
  void instance.init({
    lng: 'en',
    initAsync: false,
    resources: Object.fromEntries(
      LANGUAGES.map((language) => [language, { translation: catalogs[language] }]),
    ),
    interpolation: { escapeValue: false },
  });
  // The app declares i18next's global key type for its own catalog, which `Catalog` need not be.
  const translate = instance.t as (key: string, options: object) => string;
  return (language, key, params) =>
    translate(key, { lng: LOCALE_BY_LANGUAGE[language], count: params?.count, replace: params });
}
