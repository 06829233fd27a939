const DAY = '2027-05-12';

const connectAccounts = ({page}) =>
  page.evaluate(async () => {
    const {calendar} = window.ribbonleaf.store;
    for (const provider of calendar.providers) {
      if (!calendar.getAccount(provider)) {
        await calendar.connectAccount(provider);
      }
    }
  });

const createUnitScene = unit => async driver => {
  await connectAccounts(driver);
  await driver.openTab('Calendar');
  await driver.selectTab(`calendar.unit.${unit}`);
};

async function openEventForm(driver) {
  await connectAccounts(driver);
  await driver.navigate('EventForm', {day: DAY});
}

const createFailureScene = (label, unit) => async driver => {
  await createUnitScene(unit)(driver);
  await driver.pressPanelButton(label);
};

const scenes = {
  calendar_settings_empty: ({navigate}) => navigate('CalendarSettings'),
  connect_calendars: ({showSheet}) => showSheet('connectCalendars'),
  calendar_month: createUnitScene('month'),
  calendar_year: createUnitScene('year'),
  calendar_day: createUnitScene('day'),
  home_events: connectAccounts,
  async event_details(driver) {
    await createUnitScene('day')(driver);
    await driver.findButton(/^Dentist/).click();
  },
  event_form: openEventForm,
  async event_form_error(driver) {
    await openEventForm(driver);
    await driver.pressString('common.save');
  },
  day_picker: ({showSheet}) => showSheet('dayPicker', {day: '2027-05-18'}),
  time_picker: ({showSheet}) =>
    showSheet('timePicker', {title: 'Start time', time: '14:30'}),
  async calendar_settings(driver) {
    await connectAccounts(driver);
    await driver.navigate('CalendarSettings');
  },
};

const failureScenes = {
  calendar_expired: createFailureScene('Google token expired', 'day'),
  calendar_offline: createFailureScene('Offline', 'month'),
  calendar_denied: createFailureScene('Permission denied', 'year'),
};

module.exports = [
  {install: {hasSamples: true}, scenes},
  {install: {hasSamples: true, isPerScene: true}, scenes: failureScenes},
];
