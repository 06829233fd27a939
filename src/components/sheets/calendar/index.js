export const CALENDAR_SHEETS = {
  connectCalendars: () =>
    require('./connect_calendars_sheet').ConnectCalendarsSheet,
  dayPicker: () => require('./day_picker_sheet').DayPickerSheet,
  eventDetails: () => require('./event_details_sheet').EventDetailsSheet,
  timePicker: () => require('./time_picker_sheet').TimePickerSheet,
};
