const VIEWER_OPTIONS = {
  isFullScreen: true,
  animation: 'fade',
  gestureEnabled: false,
  autoHideHomeIndicator: true,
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
];
