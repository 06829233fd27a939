import {
  createEventValues,
  getEventChanges,
  getEventValues,
  moveEventStart,
  validateEventValues,
} from '../../src/utils/event_form';

const getTime = text => new Date(text).getTime();
const VALUES = {
  ...createEventValues('2027-05-12', getTime('2027-05-01T12:00')),
  title: 'Dentist',
};

test('a new event late today ends at midnight', () => {
  expect(
    createEventValues('2027-05-12', getTime('2027-05-12T23:20')),
  ).toMatchObject({
    startDay: '2027-05-12',
    startTime: '23:00',
    endDay: '2027-05-13',
    endTime: '00:00',
  });
});

test('moving the start keeps the duration', () => {
  expect(moveEventStart(VALUES, {startTime: '23:30'})).toMatchObject({
    endDay: '2027-05-13',
    endTime: '00:30',
  });
});

test('moving the start across a daylight-saving change keeps the end time', () => {
  expect(moveEventStart(VALUES, {startDay: '2027-12-01'})).toMatchObject({
    endDay: '2027-12-01',
    endTime: '10:00',
  });
});

test('moving an all-day event keeps its day count', () => {
  const values = {...VALUES, isAllDay: true, endDay: '2027-05-14'};
  expect(moveEventStart(values, {startDay: '2027-05-31'}).endDay).toBe(
    '2027-06-02',
  );
});

test.each([
  ['valid values', {}, {}],
  ['a blank title', {title: '  '}, {title: 'titleRequired'}],
  ['overlong notes', {notes: 'a'.repeat(8193)}, {notes: 'tooLong'}],
  ['an end time before the start', {endTime: '08:55'}, {end: 'endBeforeStart'}],
  [
    'an end day before the start',
    {isAllDay: true, endDay: '2027-05-11'},
    {end: 'endBeforeStart'},
  ],
  [
    'reversed times of an all-day event',
    {isAllDay: true, endTime: '08:55'},
    {},
  ],
])('validates %s', (_, changes, expectedErrors) => {
  expect(validateEventValues({...VALUES, ...changes})).toEqual(expectedErrors);
});

// 02:30 does not exist on the first day in Los Angeles, or on the second in Auckland.
test.each(['2027-03-14', '2027-09-26'])(
  '02:30 on %s is rejected exactly where clocks skip it',
  day => {
    const isSkipped = new Date(`${day}T02:30`).getHours() !== 2;
    const errors = validateEventValues({
      ...VALUES,
      startDay: day,
      endDay: day,
      startTime: '02:30',
    });
    expect(errors).toEqual(isSkipped ? {start: 'skippedTime'} : {});
  },
);

test('a new event has every field', () => {
  expect(getEventChanges({...VALUES, title: ' Dentist '})).toEqual({
    title: 'Dentist',
    location: '',
    notes: '',
    schedule: {
      isAllDay: false,
      startAt: getTime('2027-05-12T09:00'),
      endAt: getTime('2027-05-12T10:00'),
    },
  });
});

test('a title edit leaves the schedule out', () => {
  const schedule = {
    isAllDay: false,
    startAt: getTime('2027-11-07T09:30:20Z'),
    endAt: getTime('2027-11-07T10:30:00Z'),
  };
  const initialValues = getEventValues({
    title: 'Night shift',
    location: '',
    notes: '',
    schedule,
  });
  expect(
    getEventChanges({...initialValues, title: 'Shift'}, initialValues),
  ).toEqual({title: 'Shift'});
});
