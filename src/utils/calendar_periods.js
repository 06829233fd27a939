// A period is a year, month or day. `unit` is one of those three words.
import {splitIntoBatches} from './collections';
import {addDays, parseDay, toDay} from './dates';

export const DAYS_PER_WEEK = 7;

export function getPeriodRange(day, unit) {
  return {
    startDay: toDay(parseDay(day).startOf(unit)),
    endDay: toDay(parseDay(day).endOf(unit)),
  };
}

/** The 31st becomes the last day of a shorter month. */
export const addPeriods = (day, count, unit) =>
  toDay(parseDay(day).add(count, unit));

/** Returns the first day of each month that `range` overlaps. */
export function listMonths({startDay, endDay}) {
  const months = [];
  let month = getPeriodRange(startDay, 'month').startDay;
  while (month <= endDay) {
    months.push(month);
    month = addPeriods(month, 1, 'month');
  }
  return months;
}

/** Returns the seven days of the week of `day`, from the locale's first weekday. */
export function listWeekDays(day) {
  const {startDay} = getPeriodRange(day, 'week');
  return Array.from({length: DAYS_PER_WEEK}, (_, index) =>
    addDays(startDay, index),
  );
}

/** Returns the weeks of the month of `day`, with null for days of other months. */
export function listMonthWeeks(day) {
  const firstDay = parseDay(day).startOf('month');
  const offset = firstDay.weekday();
  const dayCount = firstDay.daysInMonth();
  const cellCount =
    Math.ceil((offset + dayCount) / DAYS_PER_WEEK) * DAYS_PER_WEEK;
  const cells = Array.from({length: cellCount}, (_, index) => {
    const date = index - offset + 1;
    return date >= 1 && date <= dayCount
      ? `${day.slice(0, 8)}${String(date).padStart(2, '0')}`
      : null;
  });
  return splitIntoBatches(cells, DAYS_PER_WEEK);
}

export const getDayOfMonth = day => Number(day.slice(8));

export const isSameMonth = (day, otherDay) =>
  day.slice(0, 7) === otherDay.slice(0, 7);
