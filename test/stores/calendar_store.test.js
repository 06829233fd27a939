import {createConnectivity} from '../../dev/stand_ins/connectivity';
import {CalendarStore} from '../../src/stores/CalendarStore';
import {
  createFakeCalendar,
  createFakeCalendarSources,
  createFakeEvent,
} from '../fakes/calendar_source';
import {registerCleanup} from '../support/cleanup';
import {openTestDatabase} from '../support/database';

const DAY = '2027-05-12';
const MAY = {startDay: '2027-05-01', endDay: '2027-05-31'};
const SCHEDULE = {isAllDay: true, startDay: DAY, endDay: DAY};
const FIELDS = {title: 'Trip', location: '', notes: '', schedule: SCHEDULE};

let store, database, device, google, connectivity;

async function listTitles() {
  const {events} = await store.loadAgenda(DAY, DAY);
  return events.map(event => event.title);
}

async function connectAndRefresh(provider) {
  await store.connectAccount(provider);
  await store.refreshRange(MAY);
}

async function resumeAndRefresh() {
  await store.resume();
  await store.refreshRange(MAY);
}

/** Starts a refresh of Google and returns the function that delivers its events. */
async function startDelayedRefresh() {
  const {events} = google;
  store.invalidateCache();
  let refresh;
  const resolveEvents = await new Promise(onRequest => {
    jest
      .spyOn(google, 'listEvents')
      .mockImplementationOnce(() => new Promise(onRequest));
    refresh = store.refreshRange(MAY);
  });
  return () => {
    resolveEvents(events);
    return refresh;
  };
}

beforeEach(async () => {
  const calendarSources = createFakeCalendarSources();
  ({device, google} = calendarSources);
  device.events = [createFakeEvent({title: 'Dentist', schedule: SCHEDULE})];
  google.events = [
    createFakeEvent({title: 'Review', calendarId: 'work', schedule: SCHEDULE}),
  ];
  connectivity = createConnectivity();
  database = await openTestDatabase();
  store = CalendarStore.create(
    {},
    {database, services: {calendarSources, connectivity}},
  );
  registerCleanup(() => store.stop());
  await store.start();
});

test('no source is called before an account is connected', async () => {
  const calls = [
    jest.spyOn(device, 'connect'),
    jest.spyOn(device, 'listCalendars'),
  ];
  await resumeAndRefresh();
  expect(calls.flatMap(spy => spy.mock.calls)).toEqual([]);
});

test('a cancelled sign-in stores no account', async () => {
  jest.spyOn(google, 'connect').mockResolvedValue(null);
  expect(await store.connectAccount('google')).toBe(false);
  expect(store.accounts).toEqual([]);
});

test('a month is fetched once while it is current', async () => {
  const listEvents = jest.spyOn(google, 'listEvents');
  await connectAndRefresh('google');
  await store.refreshRange({startDay: DAY, endDay: '2027-06-03'});
  expect(listEvents.mock.calls.map(([, range]) => range)).toEqual([
    {startDay: '2027-04-29', endDay: '2027-06-02'},
    {startDay: '2027-05-30', endDay: '2027-07-02'},
  ]);
});

test('a refresh drops events that the source deleted', async () => {
  await connectAndRefresh('device');
  await connectAndRefresh('google');
  google.events = [];
  await resumeAndRefresh();
  expect(await listTitles()).toEqual(['Dentist']);
});

test('an event of both providers is listed once', async () => {
  device.events.push(createFakeEvent({title: 'Review', schedule: SCHEDULE}));
  await connectAndRefresh('device');
  await connectAndRefresh('google');
  expect(await listTitles()).toEqual(['Dentist', 'Review']);
});

test('a hidden calendar stays hidden after a refresh', async () => {
  device.calendars.push(createFakeCalendar({id: 'other', title: 'Other'}));
  await connectAndRefresh('device');
  await store.setCalendarVisible({provider: 'device', id: 'personal'}, false);
  await resumeAndRefresh();
  expect(await listTitles()).toEqual([]);
});

test('a withdrawn permission removes the cached events', async () => {
  await connectAndRefresh('device');
  device.failureCode = 'accessDenied';
  await resumeAndRefresh();
  expect([store.getAccount('device').status, await listTitles()]).toEqual([
    'denied',
    [],
  ]);
});

test('an expired token keeps the cached events, marked disconnected', async () => {
  await connectAndRefresh('google');
  google.failureCode = 'tokenExpired';
  await resumeAndRefresh();
  expect((await store.loadAgenda(DAY, DAY)).events).toMatchObject([
    {title: 'Review', isDisconnected: true},
  ]);
});

test('a network failure keeps the account connected', async () => {
  await connectAndRefresh('google');
  google.failureCode = 'network';
  await resumeAndRefresh();
  expect([
    store.getAccount('google').status,
    store.hasRefreshFailed,
    await listTitles(),
  ]).toEqual(['connected', true, ['Review']]);
});

test('a first connection that fails after sign-in leaves no credential', async () => {
  const disconnect = jest.spyOn(google, 'disconnect');
  jest.spyOn(google, 'listCalendars').mockRejectedValue({code: 'network'});
  await expect(store.connectAccount('google')).rejects.toEqual({
    code: 'network',
  });
  expect(disconnect).toHaveBeenCalledTimes(1);
});

test('a failed reconnection keeps the credential', async () => {
  const disconnect = jest.spyOn(google, 'disconnect');
  await store.connectAccount('google');
  google.failureCode = 'network';
  await expect(store.connectAccount('google')).rejects.toMatchObject({
    code: 'network',
  });
  expect(disconnect).not.toHaveBeenCalled();
});

test('writes are rejected offline', async () => {
  await connectAndRefresh('google');
  connectivity.setOnline(false);
  await expect(
    store.createEvent(store.writableCalendars[0], FIELDS, 'request1'),
  ).rejects.toMatchObject({code: 'offline'});
  expect(google.events).toHaveLength(1);
});

test('a response that predates a write does not undo it', async () => {
  await connectAndRefresh('google');
  const deliverEvents = await startDelayedRefresh();
  await store.createEvent(store.writableCalendars[0], FIELDS, 'request1');
  await deliverEvents();
  expect(await listTitles()).toEqual(['Review', 'Trip']);
});

test('disconnecting deletes the credential and the cache, also during a refresh', async () => {
  const disconnect = jest.spyOn(google, 'disconnect');
  await connectAndRefresh('google');
  const deliverEvents = await startDelayedRefresh();
  await store.disconnectAccount('google');
  await deliverEvents();
  expect(disconnect).toHaveBeenCalledWith(
    expect.objectContaining({displayName: 'writer@example.org'}),
  );
  expect(store.accounts).toEqual([]);
  expect(
    await database.read(reader =>
      reader.getAll(
        'SELECT id FROM cachedEvents UNION SELECT id FROM calendars',
      ),
    ),
  ).toEqual([]);
});
