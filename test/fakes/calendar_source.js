import {CalendarError} from '../../src/api/calendar_error';
import {getScheduleDays, overlapsRange} from '../../src/utils/calendar_events';

export const createFakeCalendar = fields => ({
  id: 'personal',
  title: 'Personal',
  color: '#4A90E2',
  isWritable: true,
  isPrimary: false,
  ...fields,
});

export const createFakeEvent = fields => ({
  id: fields.title,
  calendarId: 'personal',
  location: '',
  notes: '',
  isRecurring: false,
  editRestriction: null,
  sourceData: {},
  ...fields,
});

/**
 * A CalendarSource with fixed events. Setting `failureCode` makes every call
 * reject: 'accessDenied' is a denial, 'tokenExpired' an expired token, which
 * `connect` renews. `writeFailureCode` affects only writes.
 */
export function createFakeCalendarSource({
  displayName = '',
  calendars = [createFakeCalendar()],
  events = [],
} = {}) {
  function throwFailure(code) {
    if (code) {
      throw new CalendarError(code, `The fake source is set to ${code}`);
    }
  }

  function replaceEvent(id, ...replacements) {
    throwFailure(source.failureCode ?? source.writeFailureCode);
    source.events = [
      ...source.events.filter(event => event.id !== id),
      ...replacements,
    ];
    return replacements[0];
  }

  const source = {
    calendars,
    events,
    failureCode: null,
    writeFailureCode: null,

    async connect() {
      if (source.failureCode === 'tokenExpired') {
        source.failureCode = null;
      }
      throwFailure(source.failureCode);
      return {displayName};
    },
    disconnect: async () => ({isRevoked: true}),
    async listCalendars() {
      throwFailure(source.failureCode);
      return source.calendars;
    },
    async listEvents(calendarIds, range) {
      throwFailure(source.failureCode);
      return source.events.filter(
        event =>
          calendarIds.includes(event.calendarId) &&
          overlapsRange(getScheduleDays(event.schedule), range),
      );
    },
    createEvent: async (calendarId, fields, requestId) =>
      replaceEvent(
        requestId,
        createFakeEvent({...fields, id: requestId, calendarId}),
      ),
    updateEvent: async ({id}, changes) =>
      replaceEvent(id, {
        ...source.events.find(event => event.id === id),
        ...changes,
      }),
    async deleteEvent({id}) {
      replaceEvent(id);
    },
  };
  return source;
}

export const createFakeCalendarSources = () => ({
  device: createFakeCalendarSource(),
  google: createFakeCalendarSource({
    displayName: 'writer@example.org',
    calendars: [
      createFakeCalendar({id: 'work', title: 'Work', isPrimary: true}),
    ],
  }),
});
