import {
  formatDate,
  formatFileSize,
  formatRelativeDate,
} from '../../src/i18n/formatting';
import {applyLanguage, i18n} from '../../src/i18n/i18n';
import {addDays, getToday} from '../../src/utils/dates';

const AFTERNOON = new Date(2027, 4, 12, 14, 30).getTime();

const setLanguage = (language, preferences) =>
  applyLanguage(language, {
    languageTags: ['en-US'],
    firstWeekday: 1,
    uses24HourClock: true,
    ...preferences,
  });

test.each([
  ['de', '12. Mai'],
  ['ja', '5月12日'],
])('formats a day in %s', (language, expectedText) => {
  setLanguage(language);
  expect(formatDate('2027-05-12', 'monthDay')).toBe(expectedText);
});

test('follows the region of the device within its language', () => {
  setLanguage(null, {languageTags: ['en-GB']});
  expect(formatDate('2027-05-12', 'monthDay')).toBe('12 May');
});

test.each([
  [true, /^14:30$/],
  [false, /^2:30\sPM$/],
])(
  'formats a time with uses24HourClock %s',
  (uses24HourClock, expectedPattern) => {
    setLanguage('en', {uses24HourClock});
    expect(formatDate(AFTERNOON, 'time')).toMatch(expectedPattern);
  },
);

test('names yesterday', () => {
  setLanguage('en');
  expect(formatRelativeDate(addDays(getToday(), -1))).toBe('Yesterday');
});

test('formats a file size with the decimal mark and unit of the language', () => {
  setLanguage('ru');
  expect(formatFileSize(1.5 * 1024 * 1024)).toMatch(/^1,5\sМБ$/);
});

test.each([
  [1, 'ссылка'],
  [3, 'ссылки'],
  [5, 'ссылок'],
  [21, 'ссылка'],
])('uses the Russian plural form for %d', (count, expectedNoun) => {
  setLanguage('ru');
  expect(i18n.t('common.linkCount', {count}).split(/\s/)).toEqual([
    `${count}`,
    expectedNoun,
  ]);
});
