import {Platform} from 'react-native';
import RNCalendarEvents from 'react-native-calendar-events';
import {createDeviceCalendarSource} from '../../src/platform/device_calendar_source';

jest.mock('react-native-calendar-events', () => ({
  checkPermissions: jest.fn(),
  requestPermissions: jest.fn(),
  findCalendars: jest.fn(),
  fetchAllEvents: jest.fn(),
  findEventById: jest.fn(),
  saveEvent: jest.fn(),
  removeEvent: jest.fn(),
}));

const MARCH = {startDay: '2027-03-01', endDay: '2027-03-31'};
const CALENDAR = {
  id: '3',
  title: 'Personal',
  color: '#1BADF8',
  allowsModifications: true,
};
const NATIVE_EVENT = {
  id: '41',
  calendar: CALENDAR,
  title: 'Dentist',
  allDay: false,
  startDate: '2027-03-09T13:30:00.000Z',
  endDate: '2027-03-09T14:15:00.000Z',
  ...Platform.select({
    ios: {
      notes: 'Bring the card',
      location: '',
      recurrence: '',
      isDetached: false,
    },
    android: {description: 'Bring the card', location: null},
  }),
};
const ALL_DAY_SCHEDULE = {
  isAllDay: true,
  startDay: '2027-03-09',
  endDay: '2027-03-09',
};
const ALL_DAY_DATES = Platform.select({
  ios: {
    startDate: new Date(2027, 2, 9).toISOString(),
    endDate: new Date(2027, 2, 9, 23, 59, 59).toISOString(),
  },
  android: {
    startDate: '2027-03-09T00:00:00.000Z',
    endDate: '2027-03-10T00:00:00.000Z',
  },
});
const FIELDS = {
  title: 'Trip',
  location: '',
  notes: '',
  schedule: ALL_DAY_SCHEDULE,
};

let source;

function listEvents(...overrides) {
  RNCalendarEvents.fetchAllEvents.mockResolvedValue(
    overrides.map(fields => ({...NATIVE_EVENT, ...fields})),
  );
  return source.listEvents(['3'], MARCH);
}

beforeEach(() => {
  jest.clearAllMocks();
  RNCalendarEvents.checkPermissions.mockResolvedValue('authorized');
  RNCalendarEvents.findCalendars.mockResolvedValue([CALENDAR]);
  RNCalendarEvents.findEventById.mockResolvedValue(NATIVE_EVENT);
  RNCalendarEvents.saveEvent.mockResolvedValue('41');
  RNCalendarEvents.removeEvent.mockResolvedValue(true);
  source = createDeviceCalendarSource();
});

test('connect rejects a denied permission', async () => {
  RNCalendarEvents.requestPermissions.mockResolvedValue('denied');
  await expect(source.connect()).rejects.toMatchObject({code: 'accessDenied'});
});

test.each(['denied', 'restricted', 'undetermined'])(
  'reading with status %s never prompts',
  async status => {
    RNCalendarEvents.checkPermissions.mockResolvedValue(status);
    await expect(source.listCalendars()).rejects.toMatchObject({
      code: 'accessDenied',
    });
    expect(RNCalendarEvents.requestPermissions).not.toHaveBeenCalled();
  },
);

test('reads the text fields of the platform', async () => {
  expect(await listEvents({})).toMatchObject([
    {
      title: 'Dentist',
      notes: 'Bring the card',
      location: '',
      isRecurring: false,
    },
  ]);
});

test('an all-day event covers only its own day', async () => {
  const [event] = await listEvents({allDay: true, ...ALL_DAY_DATES});
  expect(event.schedule).toEqual(ALL_DAY_SCHEDULE);
});

test('occurrences get distinct ids and cannot be edited', async () => {
  const events = await listEvents(
    {recurrence: 'weekly'},
    {recurrence: 'weekly', startDate: '2027-03-16T13:30:00.000Z'},
  );
  expect(events[0].id).not.toBe(events[1].id);
  expect(events.map(event => event.editRestriction)).toEqual([
    'recurring',
    'recurring',
  ]);
});

test('creates an all-day event in the convention of the platform', async () => {
  await source.createEvent('3', FIELDS, 'request1');
  expect(RNCalendarEvents.saveEvent).toHaveBeenCalledWith('Trip', {
    calendarId: '3',
    allDay: true,
    location: '',
    ...ALL_DAY_DATES,
    ...Platform.select({
      ios: {notes: ''},
      android: {description: '', timeZone: 'UTC', endTimeZone: 'UTC'},
    }),
  });
});

test('a repeated request updates the created event', async () => {
  await source.createEvent('3', FIELDS, 'request1');
  await source.createEvent('3', FIELDS, 'request1');
  expect(
    RNCalendarEvents.saveEvent.mock.calls.map(([, details]) => details.id),
  ).toEqual([undefined, '41']);
});

test('a title edit keeps the dates and leaves the location alone', async () => {
  const [event] = await listEvents({});
  await source.updateEvent(event, {title: 'Checkup'});
  const {id, allDay, startDate, endDate} = NATIVE_EVENT;
  expect(RNCalendarEvents.saveEvent).toHaveBeenCalledWith('Checkup', {
    id,
    allDay,
    startDate,
    endDate,
  });
});

test('does not create an event in a missing calendar', async () => {
  await expect(
    source.createEvent('9', FIELDS, 'request1'),
  ).rejects.toMatchObject({code: 'forbidden'});
  expect(RNCalendarEvents.saveEvent).not.toHaveBeenCalled();
});

test.each([
  ['was deleted', null, 'notFound'],
  ['became a series', {...NATIVE_EVENT, recurrence: 'daily'}, 'forbidden'],
])('does not update an event that %s', async (_, latestEvent, code) => {
  const [event] = await listEvents({});
  RNCalendarEvents.findEventById.mockResolvedValue(latestEvent);
  await expect(
    source.updateEvent(event, {title: 'Checkup'}),
  ).rejects.toMatchObject({code});
  expect(RNCalendarEvents.saveEvent).not.toHaveBeenCalled();
});

test('deletes one occurrence by its start', async () => {
  const [event] = await listEvents({recurrence: 'weekly'});
  await source.deleteEvent(event);
  expect(RNCalendarEvents.removeEvent).toHaveBeenCalledWith('41', {
    exceptionDate: NATIVE_EVENT.startDate,
    isException: false,
  });
});

test('rejects when removeEvent resolves false', async () => {
  const [event] = await listEvents({});
  RNCalendarEvents.removeEvent.mockResolvedValue(false);
  await expect(source.deleteEvent(event)).rejects.toMatchObject({
    code: 'rejected',
  });
});
