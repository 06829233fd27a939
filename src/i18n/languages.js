export const DEFAULT_LANGUAGE = 'en';

/** Each language's own name, and a loader that runs only when it is used. */
export const LANGUAGES = {
  en: {name: 'English', loadStrings: () => require('./locales/en.json')},
};

/** Returns the first of the device's BCP 47 tags that we support, as a key of LANGUAGES. */
export function matchLanguage(languageTags) {
  const codes = languageTags.map(tag => tag.split('-')[0]);
  return codes.find(code => Object.hasOwn(LANGUAGES, code)) ?? DEFAULT_LANGUAGE;
}
