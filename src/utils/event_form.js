// The event form holds wall-clock values: days as YYYY-MM-DD, times as HH:mm.
import moment from 'moment';
import {addDays, countDaysBetween, toDay} from './dates';
import {countCharacters} from './limits';

/** Google truncates longer text without an error. */
export const MAX_EVENT_LENGTHS = {title: 1024, location: 1024, notes: 8192};

const TEXT_FIELDS = Object.keys(MAX_EVENT_LENGTHS);
const SCHEDULE_FIELDS = [
  'isAllDay',
  'startDay',
  'startTime',
  'endDay',
  'endTime',
];
const DEFAULT_START_HOUR = 9;

const formatClockTime = time => moment(time).format('HH:mm');
const parseLocalTime = (day, clockTime) =>
  moment(`${day}T${clockTime}`).valueOf();
// UTC has no daylight-saving gaps, so it serves for wall-clock arithmetic.
const parseWallClock = (day, clockTime) => moment.utc(`${day}T${clockTime}`);

function getScheduleValues(schedule) {
  return schedule.isAllDay
    ? {...schedule, startTime: '09:00', endTime: '10:00'}
    : {
        isAllDay: false,
        startDay: toDay(schedule.startAt),
        startTime: formatClockTime(schedule.startAt),
        endDay: toDay(schedule.endAt),
        endTime: formatClockTime(schedule.endAt),
      };
}

/** A new event lasts an hour, from the next full hour today and from 09:00 on other days. */
export function createEventValues(day, now) {
  const hour =
    day === toDay(now)
      ? Math.min(moment(now).hour() + 1, 23)
      : DEFAULT_START_HOUR;
  const start = moment(day).hour(hour);
  const schedule = {
    startAt: start.valueOf(),
    endAt: start.add(1, 'hour').valueOf(),
  };
  return {title: '', location: '', notes: '', ...getScheduleValues(schedule)};
}

export function getEventValues({title, location, notes, schedule}) {
  return {title, location, notes, ...getScheduleValues(schedule)};
}

/** Sets `startDay` or `startTime`, and moves the end so that the duration stays. */
export function moveEventStart(values, changes) {
  const moved = {...values, ...changes};
  if (values.isAllDay) {
    const offset = countDaysBetween(values.startDay, moved.startDay);
    return {...moved, endDay: addDays(values.endDay, offset)};
  }
  const offsetMs = parseWallClock(moved.startDay, moved.startTime).diff(
    parseWallClock(values.startDay, values.startTime),
  );
  const end = parseWallClock(values.endDay, values.endTime).add(offsetMs, 'ms');
  return {...moved, endDay: toDay(end), endTime: end.format('HH:mm')};
}

function buildSchedule({isAllDay, startDay, startTime, endDay, endTime}) {
  return isAllDay
    ? {isAllDay, startDay, endDay}
    : {
        isAllDay,
        startAt: parseLocalTime(startDay, startTime),
        endAt: parseLocalTime(endDay, endTime),
      };
}

function validateSchedule(values) {
  const {isAllDay, startDay, endDay, startAt, endAt} = buildSchedule(values);
  if (isAllDay) {
    return endDay < startDay ? {end: 'endBeforeStart'} : {};
  }
  if (formatClockTime(startAt) !== values.startTime) {
    return {start: 'skippedTime'};
  }
  if (formatClockTime(endAt) !== values.endTime) {
    return {end: 'skippedTime'};
  }
  return endAt < startAt ? {end: 'endBeforeStart'} : {};
}

/** Returns an error code for each invalid field: title, location, notes, start or end. */
export function validateEventValues(values) {
  const overlongFields = TEXT_FIELDS.filter(
    name => countCharacters(values[name]) > MAX_EVENT_LENGTHS[name],
  );
  return {
    ...Object.fromEntries(overlongFields.map(name => [name, 'tooLong'])),
    ...(!values.title.trim() && {title: 'titleRequired'}),
    ...validateSchedule(values),
  };
}

/**
 * Returns the event fields that differ from `initialValues`; without those, all
 * fields. An untouched schedule is left out, so that it keeps its exact instants.
 */
export function getEventChanges(values, initialValues = {}) {
  const isChanged = name => values[name] !== initialValues[name];
  return {
    ...Object.fromEntries(
      TEXT_FIELDS.filter(isChanged).map(name => [name, values[name].trim()]),
    ),
    ...(SCHEDULE_FIELDS.some(isChanged) && {schedule: buildSchedule(values)}),
  };
}
