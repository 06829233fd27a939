import 'intl-pluralrules';
import {createInstance} from 'i18next';
import moment from 'moment';
import {initReactI18next} from 'react-i18next';
import {configureFormatting} from './formatting_locale';
import {DEFAULT_LANGUAGE, LANGUAGES, matchLanguage} from './languages';

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  lng: DEFAULT_LANGUAGE,
  fallbackLng: DEFAULT_LANGUAGE,
  resources: {
    [DEFAULT_LANGUAGE]: {
      translation: LANGUAGES[DEFAULT_LANGUAGE].loadStrings(),
    },
  },
  initAsync: false,
  showSupportNotice: false,
  // React Native renders strings as text, never as markup.
  interpolation: {escapeValue: false},
});

/**
 * Applies a language to strings, dates and numbers. `language` is a key of
 * LANGUAGES, or null for the device's. `preferences` come from the locale service.
 */
export function applyLanguage(language, preferences) {
  const {languageTags, firstWeekday, uses24HourClock} = preferences;
  const code = language ?? matchLanguage(languageTags);
  configureFormatting({
    languageTag: languageTags.find(tag => tag.split('-')[0] === code) ?? code,
    uses24HourClock,
  });
  moment.updateLocale('en', {week: {dow: firstWeekday}});
  if (i18n.language !== code) {
    i18n.addResourceBundle(code, 'translation', LANGUAGES[code].loadStrings());
    i18n.changeLanguage(code);
  }
}
