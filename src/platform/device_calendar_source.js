import RNCalendarEvents from 'react-native-calendar-events';
import {CalendarError} from '../api/calendar_error';
import {getRangeTimes} from '../utils/calendar_events';
import {
  parseDeviceCalendar,
  parseDeviceEvent,
  serializeDeviceEvent,
} from './device_events';

function assertAuthorized(status) {
  if (status !== 'authorized') {
    throw new CalendarError('accessDenied', `Permission status is ${status}`);
  }
}

async function listCalendars() {
  assertAuthorized(await RNCalendarEvents.checkPermissions());
  return (await RNCalendarEvents.findCalendars()).map(parseDeviceCalendar);
}

// For an unknown calendarId, the library writes to a default calendar.
async function assertWritable(calendarId) {
  const calendars = await listCalendars();
  if (!calendars.some(item => item.id === calendarId && item.isWritable)) {
    throw new CalendarError('forbidden', `Calendar ${calendarId} is read-only`);
  }
}

async function findEvent(id) {
  const event = await RNCalendarEvents.findEventById(id);
  return event && parseDeviceEvent(event);
}

function saveEvent(identity, fields) {
  return RNCalendarEvents.saveEvent(fields.title, {
    ...identity,
    ...serializeDeviceEvent(fields),
  });
}

/** The CalendarSource for the calendars of the operating system. */
export function createDeviceCalendarSource() {
  const eventIdsByRequestId = new Map();

  return {
    async connect() {
      assertAuthorized(await RNCalendarEvents.requestPermissions());
      return {displayName: ''};
    },

    // The app holds no credential; only the system settings withdraw the permission.
    async disconnect() {
      return {isRevoked: true};
    },

    listCalendars,

    async listEvents(calendarIds, range) {
      assertAuthorized(await RNCalendarEvents.checkPermissions());
      const {startAt, endAt} = getRangeTimes(range);
      const events = await RNCalendarEvents.fetchAllEvents(
        new Date(startAt).toISOString(),
        new Date(endAt).toISOString(),
        calendarIds,
      );
      return events.filter(event => event.calendar).map(parseDeviceEvent);
    },

    async createEvent(calendarId, fields, requestId) {
      await assertWritable(calendarId);
      const earlierId = eventIdsByRequestId.get(requestId);
      const id = await saveEvent(
        {calendarId, ...(earlierId && {id: earlierId})},
        fields,
      );
      eventIdsByRequestId.set(requestId, id);
      return findEvent(id);
    },

    async updateEvent(event, changes) {
      await assertWritable(event.calendarId);
      const {id} = event.sourceData;
      const latestEvent = await findEvent(id);
      if (!latestEvent) {
        throw new CalendarError('notFound', `Event ${id} does not exist`);
      }
      if (latestEvent.isRecurring) {
        throw new CalendarError('forbidden', `Event ${id} is a series`);
      }
      // The library requires the title, and resets the time zone without the schedule.
      const {title, schedule} = latestEvent;
      await saveEvent({id}, {title, schedule, ...changes});
      return findEvent(id);
    },

    async deleteEvent(event) {
      await assertWritable(event.calendarId);
      const {id, startDate, isException} = event.sourceData;
      const latestEvent = await findEvent(id);
      if (!latestEvent) {
        return;
      }
      const isOccurrence = event.isRecurring || latestEvent.isRecurring;
      const isRemoved = await RNCalendarEvents.removeEvent(
        id,
        isOccurrence ? {exceptionDate: startDate, isException} : {},
      );
      if (!isRemoved) {
        throw new CalendarError('rejected', `Event ${id} was not removed`);
      }
    },
  };
}
