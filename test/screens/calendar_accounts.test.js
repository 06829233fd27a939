import {screen} from '@testing-library/react-native';
import {PALETTES} from '../../src/theme/tokens';
import {createFakeCalendarSource} from '../fakes/calendar_source';
import {createTodayEvent, renderCalendar} from '../support/calendar_app';
import {
  advanceTime,
  navigateTo,
  openTab,
  pressButton,
  pressControl,
  setAppState,
} from '../support/render_app';

const renderWithGoogle = () =>
  renderCalendar({
    accounts: {
      google: {
        events: [createTodayEvent({title: 'Review', calendarId: 'work'})],
      },
    },
  });

async function returnToApp() {
  await setAppState('background');
  await setAppState('active');
  await advanceTime();
}

test('without Google, Connect calendars asks for the device permission, and only when pressed', async () => {
  const device = createFakeCalendarSource({events: [createTodayEvent()]});
  const connect = jest.spyOn(device, 'connect');
  await renderCalendar({services: {calendarSources: {device}}});
  expect(connect).not.toHaveBeenCalled();
  await pressButton(/Connect calendars/);
  expect(await screen.findByText('Dentist')).toBeOnTheScreen();
});

test('the permission is checked again on return to the app', async () => {
  const {device} = await renderCalendar({
    accounts: {device: {events: [createTodayEvent()]}},
  });
  device.failureCode = 'accessDenied';
  await returnToApp();
  expect(screen.getByText('Grant access in Settings')).toBeOnTheScreen();

  device.failureCode = null;
  await returnToApp();
  expect(screen.queryByText('Grant access in Settings')).not.toBeOnTheScreen();
  expect(screen.getByText('Dentist')).toBeOnTheScreen();
});

test('an expired token grays the cached events until Reconnect', async () => {
  const {google} = await renderWithGoogle();
  google.failureCode = 'tokenExpired';
  await returnToApp();
  expect(screen.getByText('Review')).toHaveStyle({
    color: PALETTES.light.textSecondary,
  });

  await pressButton(/Reconnect Google Calendar/);
  expect(screen.getByText('Review')).toHaveStyle({color: PALETTES.light.text});
});

test('a failed refresh offers a retry', async () => {
  const {google} = await renderWithGoogle();
  google.failureCode = 'unavailable';
  await returnToApp();
  google.failureCode = null;
  google.events.push(createTodayEvent({title: 'Launch', calendarId: 'work'}));
  await pressButton(/Events couldn’t be updated/);
  expect(screen.getByText('Launch')).toBeOnTheScreen();
});

test('cached events survive a relaunch in airplane mode', async () => {
  const app = await renderWithGoogle();
  await app.relaunch({
    prepareServices: services => services.connectivity.setOnline(false),
  });
  await openTab('Calendar');
  expect(screen.getByText('Review')).toBeOnTheScreen();
  expect(screen.getByText('You’re offline')).toBeOnTheScreen();
});

describe('Settings', () => {
  async function openCalendarSettings() {
    await navigateTo('Settings');
    await pressButton('1 connected');
  }

  test('switching a calendar off hides its events', async () => {
    await renderWithGoogle();
    await openCalendarSettings();
    await pressControl('switch', 'Work');
    await pressButton('Back');
    await pressButton('Back');
    expect(screen.getByText('Nothing on this day yet.')).toBeOnTheScreen();
  });

  test('Disconnect says when Google could not revoke the access', async () => {
    const {google, store} = await renderWithGoogle();
    jest.spyOn(google, 'disconnect').mockResolvedValue({isRevoked: false});
    await openCalendarSettings();
    await pressButton('Disconnect');
    expect(
      screen.getByText(/remove Ribbonleaf’s access in your Google Account/),
    ).toBeOnTheScreen();
    expect(store.calendar.accounts).toEqual([]);
  });
});
