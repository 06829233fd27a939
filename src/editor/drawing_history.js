import {eraseStrokes} from '../utils/stroke_geometry';

const MAX_UNDO_DEPTH = 200;

export function createDrawingHistory(strokes) {
  return {strokes, undoStack: [], redoStack: [], eraserGestureId: null};
}

function pushStrokes(history, strokes, eraserGestureId = null) {
  return {
    strokes,
    undoStack: [...history.undoStack, history.strokes].slice(-MAX_UNDO_DEPTH),
    redoStack: [],
    eraserGestureId,
  };
}

export function addStroke(history, stroke) {
  return pushStrokes(history, [...history.strokes, stroke]);
}

/** Applies one eraser movement. Movements with the same `gestureId` form one undo step. */
export function applyEraser(history, {gestureId, ...movement}) {
  const strokes = eraseStrokes(history.strokes, movement);
  if (strokes === history.strokes) {
    return history;
  }
  return gestureId === history.eraserGestureId
    ? {...history, strokes}
    : pushStrokes(history, strokes, gestureId);
}

export function undoDrawing(history) {
  if (history.undoStack.length === 0) {
    return history;
  }
  return {
    strokes: history.undoStack.at(-1),
    undoStack: history.undoStack.slice(0, -1),
    redoStack: [...history.redoStack, history.strokes],
    eraserGestureId: null,
  };
}

export function redoDrawing(history) {
  if (history.redoStack.length === 0) {
    return history;
  }
  return {
    strokes: history.redoStack.at(-1),
    undoStack: [...history.undoStack, history.strokes],
    redoStack: history.redoStack.slice(0, -1),
    eraserGestureId: null,
  };
}
