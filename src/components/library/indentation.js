// Deeper folders share the last level, so that their names keep room.
const MAX_INDENTED_DEPTH = 5;
const INDENT_WIDTH = 20;

export const getIndentWidth = depth =>
  Math.min(depth, MAX_INDENTED_DEPTH) * INDENT_WIDTH;
