import {act} from '@testing-library/react-native';
import {createFakeEvent} from '../fakes/calendar_source';
import {advanceTime, openTab, renderApp} from './render_app';

export const TODAY = '2027-05-10';

/** A timed event of the fake device source, today from 14:30 to 15:15. */
export const createTodayEvent = fields =>
  createFakeEvent({
    title: 'Dentist',
    schedule: {
      isAllDay: false,
      startAt: new Date(`${TODAY}T14:30`).getTime(),
      endAt: new Date(`${TODAY}T15:15`).getTime(),
    },
    ...fields,
  });

/**
 * Launches the app on Monday, 10 May 2027 and opens Calendar. `accounts` maps
 * each provider to connect to the fields of its fake source.
 */
export async function renderCalendar({accounts = {}, ...options} = {}) {
  jest.useFakeTimers({now: new Date(`${TODAY}T10:20`)});
  const app = await renderApp(options);
  for (const [provider, fields] of Object.entries(accounts)) {
    Object.assign(app.services.calendarSources[provider], fields);
    await act(() => app.store.calendar.connectAccount(provider));
  }
  await openTab('Calendar');
  await advanceTime();
  return {...app, ...app.services.calendarSources};
}
