import {
  createErrorReply,
  createEventResource,
  NO_RESPONSE,
} from '../support/google_server';
import {createGoogleFixture} from '../support/google_source';

const MAY = {startDay: '2027-05-01', endDay: '2027-05-31'};
const EMPTY_PAGE = {body: {items: []}};

async function parseResource(fields) {
  const {source, server} = await createGoogleFixture();
  server.queueReplies({body: {items: [createEventResource(fields)]}});
  const [event] = await source.listEvents(['primary'], MAY);
  return event;
}

describe('listEvents', () => {
  test('follows nextPageToken through an empty page', async () => {
    const {source, server} = await createGoogleFixture();
    server.queueReplies(
      {body: {items: [createEventResource({id: 'a'})], nextPageToken: 'page2'}},
      {body: {items: [], nextPageToken: 'page3'}},
      {body: {items: [createEventResource({id: 'b'})], nextSyncToken: 'sync'}},
    );
    const events = await source.listEvents(['primary'], MAY);
    expect(events.map(event => event.id)).toEqual(['a', 'b']);
    expect(server.requests.map(request => request.query.pageToken)).toEqual([
      undefined,
      'page2',
      'page3',
    ]);
  });

  test('requests single occurrences between local midnights of an encoded calendar id', async () => {
    const {source, server} = await createGoogleFixture();
    server.queueReplies(EMPTY_PAGE);
    await source.listEvents(
      ['en.usa#holiday@group.v.calendar.google.com'],
      MAY,
    );
    expect(server.requests[0]).toMatchObject({
      path: '/calendars/en.usa%23holiday%40group.v.calendar.google.com/events',
      headers: {authorization: 'Bearer access1'},
      query: {
        singleEvents: 'true',
        timeMin: new Date(2027, 4, 1).toISOString(),
        timeMax: new Date(2027, 5, 1).toISOString(),
      },
    });
  });

  test('converts the exclusive end date of an all-day event', async () => {
    const event = await parseResource({
      start: {date: '2027-03-09'},
      end: {date: '2027-03-10'},
    });
    expect(event.schedule).toEqual({
      isAllDay: true,
      startDay: '2027-03-09',
      endDay: '2027-03-09',
    });
  });

  test('keeps an occurrence editable under its own id', async () => {
    const id = 'series_20270512T123000Z';
    expect(await parseResource({id, recurringEventId: 'series'})).toMatchObject(
      {id, isRecurring: true, editRestriction: null},
    );
  });

  test.each([[{locked: true}], [{organizer: {email: 'host@example.org'}}]])(
    'restricts editing of an event with %j',
    async fields => {
      expect((await parseResource(fields)).editRestriction).toBe('locked');
    },
  );

  test('omits a cancelled occurrence, which has no times', async () => {
    expect(
      await parseResource({
        status: 'cancelled',
        start: undefined,
        end: undefined,
      }),
    ).toBeUndefined();
  });
});

test('listCalendars derives writability from accessRole', async () => {
  const {source, server} = await createGoogleFixture();
  const roles = [
    'owner',
    'writer',
    'writerWithoutPrivateAccess',
    'reader',
    'freeBusyReader',
  ];
  server.queueReplies({
    body: {items: roles.map(accessRole => ({id: accessRole, accessRole}))},
  });
  const calendars = await source.listCalendars();
  expect(calendars.map(calendar => calendar.isWritable)).toEqual([
    true,
    true,
    true,
    false,
    false,
  ]);
});

describe('failures', () => {
  const UNAUTHORIZED = createErrorReply(401, 'authError');
  const SECOND_TOKEN = {body: {access_token: 'access2', expires_in: 3599}};

  test('401 refreshes the token and repeats the request', async () => {
    const {source, server, oauthServer} = await createGoogleFixture();
    server.queueReplies(UNAUTHORIZED, EMPTY_PAGE);
    oauthServer.queueReplies(SECOND_TOKEN);
    await source.listCalendars();
    expect(
      server.requests.map(request => request.headers.authorization),
    ).toEqual(['Bearer access1', 'Bearer access2']);
  });

  test('a second 401 means an expired token', async () => {
    const {source, server, oauthServer} = await createGoogleFixture();
    server.queueReplies(UNAUTHORIZED, UNAUTHORIZED);
    oauthServer.queueReplies(SECOND_TOKEN);
    await expect(source.listCalendars()).rejects.toMatchObject({
      code: 'tokenExpired',
    });
    expect(server.requests).toHaveLength(2);
  });

  test('401 followed by invalid_grant means an expired token', async () => {
    const {source, server, oauthServer} = await createGoogleFixture();
    server.queueReplies(UNAUTHORIZED);
    oauthServer.queueReplies({status: 400, body: {error: 'invalid_grant'}});
    await expect(source.listCalendars()).rejects.toMatchObject({
      code: 'tokenExpired',
    });
  });

  test.each([
    [403, 'userRateLimitExceeded'],
    [429, 'rateLimitExceeded'],
    [500, 'backendError'],
  ])('%i %s succeeds after a backoff', async (status, reason) => {
    const {source, server, delays} = await createGoogleFixture();
    server.queueReplies(createErrorReply(status, reason), EMPTY_PAGE);
    expect(await source.listCalendars()).toEqual([]);
    expect(delays).toHaveLength(1);
  });

  test('repeated 429 backs off exponentially and then fails', async () => {
    const {source, server, delays} = await createGoogleFixture();
    server.queueReplies(
      ...Array(4).fill(createErrorReply(429, 'rateLimitExceeded')),
    );
    await expect(source.listCalendars()).rejects.toMatchObject({
      code: 'unavailable',
    });
    expect(delays.map(delayMs => Math.floor(delayMs / 500))).toEqual([1, 2, 4]);
  });

  test('Retry-After sets the delay', async () => {
    const {source, server, delays} = await createGoogleFixture();
    server.queueReplies(
      createErrorReply(429, 'rateLimitExceeded', {'Retry-After': '7'}),
      EMPTY_PAGE,
    );
    await source.listCalendars();
    expect(delays).toEqual([7000]);
  });

  test('another 403 is forbidden and not repeated', async () => {
    const {source, server} = await createGoogleFixture();
    server.queueReplies(createErrorReply(403, 'requiredAccessLevel'));
    await expect(source.listCalendars()).rejects.toMatchObject({
      code: 'forbidden',
    });
    expect(server.requests).toHaveLength(1);
  });

  test('a request without a response times out', async () => {
    const {source, server} = await createGoogleFixture({timeoutMs: 50});
    server.queueReplies(NO_RESPONSE);
    await expect(source.listCalendars()).rejects.toMatchObject({
      code: 'timeout',
    });
  });

  test('an HTML page with status 200 is not an empty list', async () => {
    const {source, server} = await createGoogleFixture();
    server.queueReplies({
      headers: {'Content-Type': 'text/html'},
      body: '<p>Wi-Fi login</p>',
    });
    await expect(source.listCalendars()).rejects.toMatchObject({
      code: 'network',
    });
  });
});
