// A day is 'YYYY-MM-DD' text in the device's time zone. It never passes through UTC.
import moment from 'moment';

const DAY_FORMAT = 'YYYY-MM-DD';
export const DAY_MS = 24 * 60 * 60 * 1000;

/** Returns the local day of an epoch time, a Date or a moment. */
export const toDay = time => moment(time).format(DAY_FORMAT);

export const getToday = () => toDay(Date.now());

/** Returns a moment at the local start of `day`. */
export const parseDay = day => moment(day, DAY_FORMAT, true);

export const addDays = (day, dayCount) =>
  toDay(parseDay(day).add(dayCount, 'days'));

// Date.parse reads both days as UTC, where every day has the same length.
export const countDaysBetween = (startDay, endDay) =>
  (Date.parse(endDay) - Date.parse(startDay)) / DAY_MS;
