import {
  cropStrokes,
  eraseStrokes,
  getStrokePath,
  getViewport,
  mergeStrokePaths,
} from '../../src/utils/stroke_geometry';

const createStroke = (points, color = '#000000') => ({color, width: 3, points});

test('a path curves through the midpoints of its samples', () => {
  expect(getStrokePath([0, 0, 10, 0, 10, 10])).toBe('M0 0Q10 0 10 5L10 10');
});

test('a single sample draws a dot', () => {
  expect(getStrokePath([4, 5])).toBe('M4 5L4.1 5');
});

test('only adjacent strokes of one color share a path, so overlaps keep their order', () => {
  const strokes = ['#000000', '#000000', '#FF0000', '#000000'].map(color =>
    createStroke([0, 0, 1, 1], color),
  );
  expect(mergeStrokePaths(strokes).map(run => run.color)).toEqual([
    '#000000',
    '#FF0000',
    '#000000',
  ]);
});

test('cropping keeps a margin around the strokes', () => {
  expect(cropStrokes([createStroke([-100, 500, 200, 700])])).toEqual({
    strokes: [createStroke([20, 20, 320, 220])],
    width: 340,
    height: 240,
  });
});

test('cropping centers a dot in the minimum size', () => {
  expect(cropStrokes([createStroke([7, 7])])).toEqual({
    strokes: [createStroke([120, 60])],
    width: 240,
    height: 120,
  });
});

test('a viewport centers strokes that fit without enlarging them', () => {
  expect(
    getViewport({width: 400, height: 600}, [createStroke([0, 0, 100, 100])]),
  ).toEqual({
    x: -150,
    y: -250,
    width: 400,
    height: 600,
    scale: 1,
  });
});

test('a viewport on a phone contains a drawing from a tablet', () => {
  const {x, width} = getViewport({width: 370, height: 600}, [
    createStroke([0, 0, 1100, 100]),
  ]);
  expect(x).toBeLessThan(0);
  expect(x + width).toBeGreaterThan(1100);
});

test('a fast eraser removes a stroke that lies between two of its samples', () => {
  const crossed = createStroke([100, 0, 100, 200]);
  const distant = createStroke([0, 300, 200, 300]);
  const movement = {start: {x: 0, y: 100}, end: {x: 200, y: 100}, radius: 12};
  expect(eraseStrokes([crossed, distant], movement)).toEqual([distant]);
});

test('an eraser inside the bounds of a stroke but away from its line removes nothing', () => {
  const strokes = [createStroke([0, 0, 200, 200])];
  const point = {x: 190, y: 10};
  expect(eraseStrokes(strokes, {start: point, end: point, radius: 12})).toBe(
    strokes,
  );
});
