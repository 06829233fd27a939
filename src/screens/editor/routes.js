export const EDITOR_ROUTES = [
  {name: 'Editor', getComponent: () => require('./EditorScreen').EditorScreen},
];
