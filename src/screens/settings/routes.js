export const SETTINGS_ROUTES = [
  {
    name: 'Settings',
    getComponent: () => require('./SettingsScreen').SettingsScreen,
  },
  {
    name: 'Profile',
    getComponent: () => require('./ProfileScreen').ProfileScreen,
  },
  {
    name: 'Language',
    getComponent: () => require('./LanguageScreen').LanguageScreen,
  },
];
