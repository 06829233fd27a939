export const CALENDAR_ROUTES = [
  {
    name: 'CalendarSettings',
    getComponent: () =>
      require('./CalendarSettingsScreen').CalendarSettingsScreen,
  },
  {
    name: 'EventForm',
    getComponent: () => require('./EventFormScreen').EventFormScreen,
  },
];
