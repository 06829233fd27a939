const VIEWER_OPTIONS = {
  isFullScreen: true,
  animation: 'fade',
  gestureEnabled: false,
  autoHideHomeIndicator: true,
};
// The back swipe would take strokes and caret drags that start near the edge.
const COMPOSER_OPTIONS = {
  isFullScreen: true,
  animation: 'slide_from_bottom',
  gestureEnabled: false,
};

export const READER_ROUTES = [
  {name: 'Reader', getComponent: () => require('./ReaderScreen').ReaderScreen},
  {
    name: 'Presenter',
    getComponent: () => require('./PresenterScreen').PresenterScreen,
    options: VIEWER_OPTIONS,
  },
  {
    name: 'ImageViewer',
    getComponent: () => require('./ImageViewerScreen').ImageViewerScreen,
    options: VIEWER_OPTIONS,
  },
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
