export const DEFAULT_LANGUAGE = 'en';

/** Each language's own name, and a loader that runs only when it is used. */
export const LANGUAGES = {
  en: {name: 'English', loadStrings: () => require('./locales/en.json')},
  es: {name: 'Español', loadStrings: () => require('./locales/es.json')},
  fr: {name: 'Français', loadStrings: () => require('./locales/fr.json')},
  de: {name: 'Deutsch', loadStrings: () => require('./locales/de.json')},
  it: {name: 'Italiano', loadStrings: () => require('./locales/it.json')},
  pt: {
    name: 'Português (Brasil)',
    loadStrings: () => require('./locales/pt.json'),
  },
  nl: {name: 'Nederlands', loadStrings: () => require('./locales/nl.json')},
  ru: {name: 'Русский', loadStrings: () => require('./locales/ru.json')},
  ja: {name: '日本語', loadStrings: () => require('./locales/ja.json')},
  ko: {name: '한국어', loadStrings: () => require('./locales/ko.json')},
  zh: {name: '简体中文', loadStrings: () => require('./locales/zh.json')},
};

/** Returns the first of the device's BCP 47 tags that we support, as a key of LANGUAGES. */
export function matchLanguage(languageTags) {
  const codes = languageTags.map(tag => tag.split('-')[0]);
  return codes.find(code => Object.hasOwn(LANGUAGES, code)) ?? DEFAULT_LANGUAGE;
}
