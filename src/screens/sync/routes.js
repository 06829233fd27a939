export const SYNC_ROUTES = [
  {
    name: 'SyncSettings',
    getComponent: () => require('./SyncSettingsScreen').SyncSettingsScreen,
  },
];
