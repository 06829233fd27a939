import {addDays, getToday, parseDay} from '../../src/utils/dates';
import {
  createFakeCalendar,
  createFakeCalendarSource,
  createFakeEvent,
} from '../../test/fakes/calendar_source';

const getDay = offset => addDays(getToday(), offset);

function createTimedEvent(title, offset, startHour, endHour, fields) {
  const getTime = hour =>
    parseDay(getDay(offset))
      .hour(Math.floor(hour))
      .minute((hour % 1) * 60)
      .valueOf();
  const schedule = {
    isAllDay: false,
    startAt: getTime(startHour),
    endAt: getTime(endHour),
  };
  return createFakeEvent({
    id: `${title} ${offset}`,
    title,
    schedule,
    ...fields,
  });
}

function createAllDayEvent(title, startOffset, endOffset, fields) {
  const schedule = {
    isAllDay: true,
    startDay: getDay(startOffset),
    endDay: getDay(endOffset),
  };
  return createFakeEvent({title, schedule, ...fields});
}

const createWeeklyEvents = (title, offset, startHour, endHour, fields) =>
  [-7, 0, 7, 14, 21, 28].map(weekOffset =>
    createTimedEvent(title, offset + weekOffset, startHour, endHour, {
      isRecurring: true,
      ...fields,
    }),
  );

/** Keeps the events and failure of a fake source across reloads of the page. */
function persistSource(provider, source) {
  const key = `calendarSource.${provider}`;
  const stored = JSON.parse(localStorage.getItem(key));
  Object.assign(source, stored);
  window.addEventListener('pagehide', () => {
    const {events, failureCode} = source;
    localStorage.setItem(key, JSON.stringify({events, failureCode}));
  });
  return source;
}

export function createCalendarSources() {
  const work = {calendarId: 'work'};
  const device = createFakeCalendarSource({
    calendars: [
      createFakeCalendar({isPrimary: true}),
      createFakeCalendar({
        id: 'holidays',
        title: 'Holidays',
        color: '#9B7BD4',
        isWritable: false,
      }),
    ],
    events: [
      createTimedEvent('Dentist', 0, 14.5, 15.25, {
        location: 'Harbor Street 12',
        notes: 'Bring the insurance card.',
      }),
      createAllDayEvent('Lisbon', 12, 14),
      createAllDayEvent('Library closed', 1, 1, {calendarId: 'holidays'}),
      ...createWeeklyEvents('Choir', 3, 19, 20.5, {
        editRestriction: 'recurring',
      }),
    ],
  });
  const google = createFakeCalendarSource({
    displayName: 'writer@example.org',
    calendars: [
      createFakeCalendar({
        id: 'work',
        title: 'Work',
        color: '#2FA37A',
        isPrimary: true,
      }),
    ],
    events: [
      createTimedEvent('Manuscript review', 0, 17, 18, work),
      createTimedEvent('Night train', 5, 22, 31, work),
      ...createWeeklyEvents('Editorial meeting', 1, 10, 11, work),
    ],
  });
  return {
    device: persistSource('device', device),
    google: persistSource('google', google),
  };
}
