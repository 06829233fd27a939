import moment from 'moment';
import {
  addPeriods,
  getPeriodRange,
  listMonths,
  listMonthWeeks,
  listWeekDays,
} from '../../src/utils/calendar_periods';

const setFirstWeekday = dow => moment.updateLocale('en', {week: {dow}});
afterEach(() => setFirstWeekday(0));

test.each([
  [0, '2027-05-09', 6],
  [1, '2027-05-10', 5],
  [6, '2027-05-08', 0],
])(
  'weeks start on weekday %i',
  (firstWeekday, expectedFirstDay, expectedIndex) => {
    setFirstWeekday(firstWeekday);
    expect(listWeekDays('2027-05-12')[0]).toBe(expectedFirstDay);
    expect(listMonthWeeks('2027-05-12')[0].indexOf('2027-05-01')).toBe(
      expectedIndex,
    );
  },
);

test('the grids of a leap year hold each day once', () => {
  const days = listMonths(getPeriodRange('2028-06-15', 'year'))
    .flatMap(listMonthWeeks)
    .flat()
    .filter(Boolean);
  expect([days.length, new Set(days).size]).toEqual([366, 366]);
});

test('paging from the 31st ends on the last day of a shorter month', () => {
  expect(addPeriods('2027-01-31', 1, 'month')).toBe('2027-02-28');
});

// Clocks change on these days in Los Angeles and Auckland.
test.each([
  ['2027-03-14', '2027-03-15'],
  ['2027-11-07', '2027-11-08'],
  ['2027-04-04', '2027-04-05'],
  ['2027-09-26', '2027-09-27'],
])('the day after %s is %s', (day, expectedDay) => {
  expect(addPeriods(day, 1, 'day')).toBe(expectedDay);
});
