import {parseGoogleEvent} from '../../src/api/google_resources';
import {createErrorReply, createEventResource} from '../support/google_server';
import {createGoogleFixture} from '../support/google_source';

const REQUEST_ID = '0B9E6F52-7C1D-4A7E-9F3B-2D5C8A1E4F60';
const EVENT_ID = '0b9e6f527c1d4a7e9f3b2d5c8a1e4f60';
const FIELDS = {
  title: 'Trip',
  location: '',
  notes: '',
  schedule: {isAllDay: true, startDay: '2027-05-12', endDay: '2027-05-14'},
};
const EVENT = parseGoogleEvent(createEventResource(), 'primary');

describe('createEvent', () => {
  test('sends a client-generated id and an exclusive end date', async () => {
    const {source, server} = await createGoogleFixture();
    server.queueReplies({body: createEventResource({id: EVENT_ID})});
    await source.createEvent('primary', FIELDS, REQUEST_ID);
    expect(server.requests).toMatchObject([
      {
        method: 'POST',
        body: {
          id: EVENT_ID,
          summary: 'Trip',
          start: {date: '2027-05-12'},
          end: {date: '2027-05-15'},
        },
      },
    ]);
  });

  test('409 updates the event of the earlier attempt', async () => {
    const {source, server} = await createGoogleFixture();
    server.queueReplies(
      createErrorReply(503, 'backendError'),
      createErrorReply(409, 'duplicate'),
      {body: createEventResource({id: EVENT_ID, summary: 'Trip'})},
    );
    expect(
      await source.createEvent('primary', FIELDS, REQUEST_ID),
    ).toMatchObject({id: EVENT_ID});
    expect(server.requests).toMatchObject([
      {method: 'POST', body: {id: EVENT_ID}},
      {method: 'POST', body: {id: EVENT_ID}},
      {
        method: 'PATCH',
        path: `/calendars/primary/events/${EVENT_ID}`,
        body: {summary: 'Trip'},
      },
    ]);
  });
});

describe('updateEvent', () => {
  test('patches only the changed fields, with If-Match', async () => {
    const {source, server} = await createGoogleFixture();
    server.queueReplies({body: createEventResource({etag: '"2"'})});
    const event = await source.updateEvent(EVENT, {location: ''});
    expect(server.requests[0]).toMatchObject({
      method: 'PATCH',
      headers: {'if-match': '"1"'},
    });
    expect(server.requests[0].body).toEqual({location: ''});
    expect(event.sourceData.etag).toBe('"2"');
  });

  test('clears dateTime when a timed event becomes all-day', async () => {
    const {source, server} = await createGoogleFixture();
    server.queueReplies({body: createEventResource()});
    await source.updateEvent(EVENT, {schedule: FIELDS.schedule});
    expect(server.requests[0].body.start).toEqual({
      date: '2027-05-12',
      dateTime: null,
    });
  });

  test('412 rejects with the latest version', async () => {
    const {source, server} = await createGoogleFixture();
    server.queueReplies(createErrorReply(412, 'conditionNotMet'), {
      body: createEventResource({etag: '"2"', summary: 'Changed elsewhere'}),
    });
    await expect(
      source.updateEvent(EVENT, {title: 'Checkup'}),
    ).rejects.toMatchObject({
      code: 'conflict',
      latestEvent: {title: 'Changed elsewhere', sourceData: {etag: '"2"'}},
    });
  });

  test('412 succeeds when an earlier attempt stored the changes', async () => {
    const {source, server} = await createGoogleFixture();
    server.queueReplies(createErrorReply(412, 'conditionNotMet'), {
      body: createEventResource({etag: '"2"', summary: 'Checkup'}),
    });
    expect(await source.updateEvent(EVENT, {title: 'Checkup'})).toMatchObject({
      title: 'Checkup',
    });
  });

  test('412 for a cancelled event is notFound', async () => {
    const {source, server} = await createGoogleFixture();
    server.queueReplies(createErrorReply(412, 'conditionNotMet'), {
      body: {id: 'event1', status: 'cancelled'},
    });
    await expect(
      source.updateEvent(EVENT, {title: 'Checkup'}),
    ).rejects.toMatchObject({code: 'notFound'});
  });
});

describe('deleteEvent', () => {
  test('deletes an occurrence and not its series', async () => {
    const {source, server} = await createGoogleFixture();
    server.queueReplies({status: 204});
    const resource = createEventResource({
      id: 'series_20270512T123000Z',
      recurringEventId: 'series',
    });
    await source.deleteEvent(parseGoogleEvent(resource, 'primary'));
    expect(server.requests).toMatchObject([
      {
        method: 'DELETE',
        path: '/calendars/primary/events/series_20270512T123000Z',
      },
    ]);
  });

  test('410 counts as deleted', async () => {
    const {source, server} = await createGoogleFixture();
    server.queueReplies(createErrorReply(410, 'deleted'));
    await expect(source.deleteEvent(EVENT)).resolves.toBeUndefined();
  });
});
