import {
  addStroke,
  applyEraser,
  createDrawingHistory,
  redoDrawing,
  undoDrawing,
} from '../../src/editor/drawing_history';

const createDot = x => ({color: '#000000', width: 3, points: [x, 0]});
const eraseAt = (history, x, gestureId) =>
  applyEraser(history, {
    gestureId,
    start: {x, y: 0},
    end: {x, y: 0},
    radius: 5,
  });
const DOTS = [createDot(0), createDot(100)];

test('redo restores an undone stroke', () => {
  const undone = undoDrawing(addStroke(createDrawingHistory([]), DOTS[0]));
  expect(undone.strokes).toEqual([]);
  expect(redoDrawing(undone).strokes).toEqual([DOTS[0]]);
});

test('a new stroke discards the redo steps', () => {
  const undone = undoDrawing(addStroke(createDrawingHistory([]), DOTS[0]));
  expect(redoDrawing(addStroke(undone, DOTS[1])).strokes).toEqual([DOTS[1]]);
});

test('one eraser gesture is one undo step', () => {
  const erased = eraseAt(eraseAt(createDrawingHistory(DOTS), 0, 1), 100, 1);
  expect(erased.strokes).toEqual([]);
  expect(undoDrawing(erased).strokes).toEqual(DOTS);
});

test('two eraser gestures are two undo steps', () => {
  const erased = eraseAt(eraseAt(createDrawingHistory(DOTS), 0, 1), 100, 2);
  expect(undoDrawing(erased).strokes).toEqual([DOTS[1]]);
});

test('an eraser that hits nothing adds no undo step', () => {
  expect(eraseAt(createDrawingHistory(DOTS), 50, 1).undoStack).toEqual([]);
});
