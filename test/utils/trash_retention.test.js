import {countDaysUntilPurge} from '../../src/utils/trash_retention';

const DAY_MS = 24 * 60 * 60 * 1000;

test.each([
  [0, 30],
  [2, 28],
  [29.5, 1],
  [45, 0],
  [-3, 30],
])(
  'counts the days left %d days after the deletion as %i',
  (elapsedDays, expected) => {
    expect(countDaysUntilPurge(0, elapsedDays * DAY_MS)).toBe(expected);
  },
);
