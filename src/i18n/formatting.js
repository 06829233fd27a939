import {countDaysBetween, getToday, parseDay, toDay} from '../utils/dates';
import {getFormatter} from './formatting_locale';
import {i18n} from './i18n';

const DATE_STYLES = {
  time: {hour: 'numeric', minute: '2-digit'},
  hour: {hour: 'numeric'},
  weekdayNarrow: {weekday: 'narrow'},
  weekdayShort: {weekday: 'short'},
  weekday: {weekday: 'long'},
  monthShort: {month: 'short'},
  month: {month: 'long'},
  year: {year: 'numeric'},
  monthYear: {month: 'long', year: 'numeric'},
  monthDay: {month: 'short', day: 'numeric'},
  date: {month: 'short', day: 'numeric', year: 'numeric'},
  weekdayMonthDay: {weekday: 'long', month: 'long', day: 'numeric'},
  fullDate: {weekday: 'long', month: 'long', day: 'numeric', year: 'numeric'},
};
const FILE_SIZE_UNITS = ['bytes', 'kilobytes', 'megabytes', 'gigabytes'];

const toTime = value =>
  typeof value === 'string' ? parseDay(value).valueOf() : value;

/** Formats an epoch time or a 'YYYY-MM-DD' day in one of DATE_STYLES. */
export function formatDate(value, style) {
  const formatter = getFormatter(
    style,
    ({languageTag, uses24HourClock}) =>
      new Intl.DateTimeFormat(languageTag, {
        ...DATE_STYLES[style],
        hourCycle: uses24HourClock ? 'h23' : 'h12',
      }),
  );
  return formatter.format(toTime(value));
}

/** "May 12", with the year when it is not this year. */
export function formatShortDate(value) {
  const isThisYear =
    new Date(toTime(value)).getFullYear() === new Date().getFullYear();
  return formatDate(value, isThisYear ? 'monthDay' : 'date');
}

/** "Today", "Yesterday", a weekday within the past week, else a short date. */
export function formatRelativeDate(value) {
  const ageInDays = countDaysBetween(toDay(toTime(value)), getToday());
  if (ageInDays === 0) {
    return i18n.t('common.today');
  }
  if (ageInDays === 1) {
    return i18n.t('common.yesterday');
  }
  return ageInDays > 1 && ageInDays < 7
    ? formatDate(value, 'weekdayShort')
    : formatShortDate(value);
}

/** The time of day for today, else as formatRelativeDate. */
export const formatRelativeTime = time =>
  toDay(time) === getToday()
    ? formatDate(time, 'time')
    : formatRelativeDate(time);

export const formatNumber = number =>
  getFormatter(
    'number',
    ({languageTag}) =>
      new Intl.NumberFormat(languageTag, {maximumFractionDigits: 1}),
  ).format(number);

export function formatFileSize(sizeBytes) {
  let size = sizeBytes;
  let unitIndex = 0;
  while (size >= 1024 && unitIndex < FILE_SIZE_UNITS.length - 1) {
    size /= 1024;
    unitIndex += 1;
  }
  return i18n.t(`common.fileSize.${FILE_SIZE_UNITS[unitIndex]}`, {
    size: formatNumber(size < 10 ? size : Math.round(size)),
  });
}
