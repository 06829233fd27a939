export const IMPORT_ROUTES = [
  {name: 'Import', getComponent: () => require('./ImportScreen').ImportScreen},
];
