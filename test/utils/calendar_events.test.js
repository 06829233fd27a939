import {
  getReadableNotes,
  getScheduleDays,
  groupEventsByDay,
  removeDuplicateEvents,
  sortEvents,
} from '../../src/utils/calendar_events';

const getTime = text => new Date(text).getTime();
const createSchedule = (start, end) => ({
  isAllDay: false,
  startAt: getTime(start),
  endAt: getTime(end),
});
const SCHEDULE = createSchedule('2027-05-12T14:30', '2027-05-12T15:15');
const createEvent = (provider, fields) => ({
  provider,
  title: 'Dentist',
  schedule: SCHEDULE,
  ...fields,
});

describe('getScheduleDays', () => {
  test.each([
    ['overnight', '2027-05-12T22:00', '2027-05-13T07:00', '2027-05-13'],
    [
      'ending at midnight',
      '2027-05-12T22:00',
      '2027-05-13T00:00',
      '2027-05-12',
    ],
    [
      'without a duration',
      '2027-05-12T00:00',
      '2027-05-12T00:00',
      '2027-05-12',
    ],
  ])('an event %s', (_, start, end, endDay) => {
    expect(getScheduleDays(createSchedule(start, end))).toEqual({
      startDay: '2027-05-12',
      endDay,
    });
  });

  test.each(['2027-03-14', '2027-11-07', '2027-04-04', '2027-09-26'])(
    'an event that fills the daylight-saving day %s stays on it',
    day => {
      expect(
        getScheduleDays(createSchedule(`${day}T00:00`, `${day}T24:00`)),
      ).toEqual({startDay: day, endDay: day});
    },
  );
});

test('groupEventsByDay clips a multi-day event to the range', () => {
  const event = {startDay: '2020-01-01', endDay: '2027-05-02'};
  const days = groupEventsByDay([event], {
    startDay: '2027-05-01',
    endDay: '2027-05-31',
  }).keys();
  expect([...days]).toEqual(['2027-05-01', '2027-05-02']);
});

test('sortEvents puts all-day events before timed ones', () => {
  const events = [
    createEvent('device', {title: 'Late'}),
    createEvent('device', {
      title: 'Early',
      schedule: createSchedule('2027-05-12T08:00', '2027-05-12T09:00'),
    }),
    createEvent('device', {title: 'Trip', schedule: {isAllDay: true}}),
  ];
  expect(sortEvents(events).map(event => event.title)).toEqual([
    'Trip',
    'Early',
    'Late',
  ]);
});

describe('removeDuplicateEvents', () => {
  const listProviders = events =>
    removeDuplicateEvents(events).map(event => event.provider);

  test('prefers the Google copy', () => {
    expect(
      listProviders([createEvent('device'), createEvent('google')]),
    ).toEqual(['google']);
  });

  test('prefers the device copy while Google is disconnected', () => {
    expect(
      listProviders([
        createEvent('device'),
        createEvent('google', {isDisconnected: true}),
      ]),
    ).toEqual(['device']);
  });

  test('keeps equal events of one provider', () => {
    expect(
      listProviders([createEvent('device'), createEvent('device')]),
    ).toEqual(['device', 'device']);
  });

  test('keeps simultaneous events with different titles', () => {
    expect(
      listProviders([
        createEvent('device'),
        createEvent('google', {title: 'Call'}),
      ]),
    ).toEqual(['device', 'google']);
  });
});

test.each([
  [
    '<b>Agenda</b><br>Tea &amp; <a href="https://example.org">cake</a>',
    'Agenda\nTea & cake',
  ],
  ['a < b, ask <ana@example.org>', 'a < b, ask <ana@example.org>'],
])('getReadableNotes(%j)', (notes, expected) => {
  expect(getReadableNotes(notes)).toBe(expected);
});
