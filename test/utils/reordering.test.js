import {
  getEdgeScrollVelocity,
  moveIdToOffset,
} from '../../src/utils/reordering';

test.each([
  [49, 'bac'],
  [51, 'abc'],
  [151, 'acb'],
  [-500, 'bac'],
  [900, 'acb'],
])('puts a card dragged to offset %i in the nearest slot', (x, expected) => {
  expect(moveIdToOffset(['a', 'b', 'c'], 'b', x, 100).join('')).toBe(expected);
});

test.each([
  [10, -1],
  [200, 0],
  [380, 1],
])(
  'scrolls toward the edge that a touch at %i is near',
  (touchX, expectedSign) => {
    expect(Math.sign(getEdgeScrollVelocity(touchX, 390))).toBe(expectedSign);
  },
);
