export const LIBRARY_ROUTES = [
  {name: 'Folder', getComponent: () => require('./FolderScreen').FolderScreen},
  {name: 'Trash', getComponent: () => require('./TrashScreen').TrashScreen},
];
