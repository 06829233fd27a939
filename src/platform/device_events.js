import moment from 'moment';
import {Platform} from 'react-native';
import {toDay} from '../utils/dates';

// Android stores all-day events at UTC midnights with an exclusive end. iOS
// uses local midnight to 23:59:59 of the last day.
function createAllDayMoment(value) {
  return Platform.OS === 'android' ? moment.utc(value) : moment(value);
}

function parseSchedule({allDay, startDate, endDate}) {
  const startAt = Date.parse(startDate);
  const endAt = endDate ? Date.parse(endDate) : startAt;
  if (!allDay) {
    return {isAllDay: false, startAt, endAt};
  }
  return {
    isAllDay: true,
    startDay: toDay(createAllDayMoment(startAt)),
    endDay: toDay(createAllDayMoment(Math.max(startAt, endAt - 1))),
  };
}

function serializeSchedule(schedule) {
  if (!schedule.isAllDay) {
    return {
      allDay: false,
      startDate: new Date(schedule.startAt).toISOString(),
      endDate: new Date(schedule.endAt).toISOString(),
    };
  }
  const end = createAllDayMoment(schedule.endDay).add(1, 'day');
  return {
    allDay: true,
    startDate: createAllDayMoment(schedule.startDay).toISOString(),
    ...(Platform.OS === 'android'
      ? {endDate: end.toISOString(), timeZone: 'UTC', endTimeZone: 'UTC'}
      : {endDate: end.subtract(1, 'second').toISOString()}),
  };
}

export function parseDeviceCalendar(calendar) {
  return {
    id: calendar.id,
    title: calendar.title ?? '',
    color: /^#[0-9a-f]{6}$/i.test(calendar.color) ? calendar.color : null,
    isWritable: calendar.allowsModifications,
    isPrimary: Boolean(calendar.isPrimary),
  };
}

export function parseDeviceEvent(event) {
  const isException = Boolean(
    event.isDetached || event.originalId || event.syncId,
  );
  const isRecurring = isException || Boolean(event.recurrence);
  return {
    // The occurrences of a series share event.id.
    id: isRecurring ? `${event.id}@${event.startDate}` : event.id,
    calendarId: event.calendar.id,
    title: event.title ?? '',
    location: event.location ?? '',
    notes: event.notes ?? event.description ?? '',
    schedule: parseSchedule(event),
    isRecurring,
    // saveEvent cannot address one occurrence.
    editRestriction: isRecurring ? 'recurring' : null,
    sourceData: {id: event.id, startDate: event.startDate, isException},
  };
}

export function serializeDeviceEvent({location, notes, schedule}) {
  const notesKey = Platform.OS === 'android' ? 'description' : 'notes';
  return {location, [notesKey]: notes, ...serializeSchedule(schedule)};
}
