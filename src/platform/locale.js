import {getCalendars, getLocales, Weekday} from 'expo-localization';

export const locale = {
  /** `firstWeekday` counts from 0 for Sunday. */
  getPreferences() {
    const locales = getLocales();
    const [{firstWeekday, uses24hourClock}] = getCalendars();
    return {
      languageTags: locales.map(({languageTag}) => languageTag),
      regionCode: locales[0].regionCode,
      firstWeekday: (firstWeekday ?? Weekday.MONDAY) - Weekday.SUNDAY,
      uses24HourClock: uses24hourClock ?? true,
    };
  },
};
