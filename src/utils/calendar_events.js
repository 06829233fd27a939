// A schedule is {isAllDay: true, startDay, endDay} or {isAllDay: false, startAt, endAt}.
// A range is {startDay, endDay}. endDay is inclusive and endAt exclusive.
import {groupItems} from './collections';
import {addDays, parseDay, toDay} from './dates';

// Two time zones differ by up to 26 hours.
const TIME_ZONE_PADDING_DAYS = 2;

/** Returns the range of days that `schedule` covers in the current time zone. */
export function getScheduleDays(schedule) {
  return schedule.isAllDay
    ? {startDay: schedule.startDay, endDay: schedule.endDay}
    : {
        startDay: toDay(schedule.startAt),
        endDay: toDay(Math.max(schedule.startAt, schedule.endAt - 1)),
      };
}

export function getRangeTimes({startDay, endDay}) {
  return {
    startAt: parseDay(startDay).valueOf(),
    endAt: parseDay(addDays(endDay, 1)).valueOf(),
  };
}

/** Widens `range` so that it covers its days in every time zone. */
export function padRange({startDay, endDay}) {
  return {
    startDay: addDays(startDay, -TIME_ZONE_PADDING_DAYS),
    endDay: addDays(endDay, TIME_ZONE_PADDING_DAYS),
  };
}

export const overlapsRange = (left, right) =>
  left.startDay <= right.endDay && left.endDay >= right.startDay;

function getScheduleKey({isAllDay, startDay, endDay, startAt, endAt}) {
  return isAllDay ? `${startDay} ${endDay}` : `${startAt} ${endAt}`;
}

/** True when `event` already has every value in `fields`. */
export function hasEventFields(event, {schedule, ...textFields}) {
  return (
    Object.entries(textFields).every(([name, text]) => event[name] === text) &&
    (!schedule || getScheduleKey(schedule) === getScheduleKey(event.schedule))
  );
}

/**
 * Events of both providers with the same title and schedule are one event.
 * Google's copy wins while it is connected, since it can edit one occurrence.
 */
export function removeDuplicateEvents(events) {
  const groups = groupItems(
    events,
    event => `${getScheduleKey(event.schedule)} ${event.title.trim()}`,
  );
  return [...groups.values()].flatMap(group => {
    const googleEvents = group.filter(event => event.provider === 'google');
    const deviceEvents = group.filter(event => event.provider === 'device');
    const [preferred, others] = googleEvents[0]?.isDisconnected
      ? [deviceEvents, googleEvents]
      : [googleEvents, deviceEvents];
    return [...preferred, ...others.slice(preferred.length)];
  });
}

function compareEvents(left, right) {
  return (
    (left.schedule.startAt ?? Number.MIN_SAFE_INTEGER) -
      (right.schedule.startAt ?? Number.MIN_SAFE_INTEGER) ||
    left.title.localeCompare(right.title)
  );
}

/** All-day events first, then by start time. */
export const sortEvents = events => [...events].sort(compareEvents);

/** Returns a Map from each day of `range` to the events that cover it. */
export function groupEventsByDay(events, range) {
  const pairs = events.flatMap(event => {
    const days = [
      event.startDay < range.startDay ? range.startDay : event.startDay,
    ];
    while (days.at(-1) < event.endDay && days.at(-1) < range.endDay) {
      days.push(addDays(days.at(-1), 1));
    }
    return days.map(day => ({day, event}));
  });
  return new Map(
    [...groupItems(pairs, pair => pair.day)].map(([day, dayPairs]) => [
      day,
      dayPairs.map(pair => pair.event),
    ]),
  );
}

export const getEventKey = ({provider, calendarId, id}) =>
  JSON.stringify([provider, calendarId, id]);

/**
 * Returns why `event` cannot be deleted, else null. An edit is also blocked by
 * the event's own `editRestriction`.
 */
export function getWriteRestriction(event, {isOnline}) {
  if (event.isDisconnected) {
    return 'tokenExpired';
  }
  if (!event.isWritable) {
    return 'readOnly';
  }
  return isOnline ? null : 'offline';
}

const FORMATTING_TAG =
  /<\/?(?:a|b|br|div|em|i|li|ol|p|span|strong|u|ul|html-blob)(?:\s[^<>]*)?\/?>/gi;
const LINE_BREAK_TAG = /<br\s*\/?>|<\/(?:div|li|p)>/gi;
const ENTITIES = {
  '&amp;': '&',
  '&lt;': '<',
  '&gt;': '>',
  '&quot;': '"',
  '&#39;': "'",
  '&nbsp;': ' ',
};

/** Google's own editor stores notes as HTML. Returns their text, for display only. */
export function getReadableNotes(notes) {
  return notes
    .replace(LINE_BREAK_TAG, '\n')
    .replace(FORMATTING_TAG, '')
    .replace(/&#?\w+;/g, entity => ENTITIES[entity] ?? entity)
    .trim();
}
