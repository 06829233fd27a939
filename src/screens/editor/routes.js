// The back swipe would take strokes and caret drags that start near the edge.
const COMPOSER_OPTIONS = {
  isFullScreen: true,
  animation: 'slide_from_bottom',
  gestureEnabled: false,
};

export const EDITOR_ROUTES = [
  {name: 'Editor', getComponent: () => require('./EditorScreen').EditorScreen},
  {
    name: 'Drawing',
    getComponent: () => require('./DrawingScreen').DrawingScreen,
    options: COMPOSER_OPTIONS,
  },
  {
    name: 'FormulaEditor',
    getComponent: () => require('./FormulaEditorScreen').FormulaEditorScreen,
    options: COMPOSER_OPTIONS,
  },
];
