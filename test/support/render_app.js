import {
  act,
  cleanup,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import {getEnv} from 'mobx-state-tree';
import {AppState, Dimensions} from 'react-native';
import {useStore} from '../../src/components/hooks/use_store';
import {navigationRef} from '../../src/components/layout/navigation_ref';
import {createApp} from '../../src/createApp';
import {createFakeServices} from '../fakes/services';
import {createTemporaryDirectory, registerCleanup} from './cleanup';
import {seedDocuments} from './database';

const PROFILE = {id: 'profile', name: 'Mara'};

/** Advances the fake clock and lets the work that it triggers finish. */
export const advanceTime = (durationMs = 500) =>
  act(() => jest.advanceTimersByTimeAsync(durationMs));

/** Presses the control with this role and name once it appears, then lets the app settle. */
export async function pressControl(role, name) {
  fireEvent.press(await screen.findByRole(role, {name}));
  await advanceTime();
}

export const pressButton = name => pressControl('button', name);

export async function typeText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await advanceTime();
}

export async function navigateTo(name, params) {
  act(() => navigationRef.navigate(name, params));
  await advanceTime();
}

export const openTab = name => navigateTo('Tabs', {screen: name});

export function setWindowWidth(width) {
  const size = {width, height: 844, scale: 2, fontScale: 1};
  act(() => Dimensions.set({window: size, screen: size}));
}

const appStateListeners = new Set();

/** Moves the app to 'background' or 'active', without advancing the clock. */
export async function setAppState(state) {
  act(() => appStateListeners.forEach(listener => listener(state)));
  await advanceTime(0);
}

function addAppStateListener(eventName, listener) {
  appStateListeners.add(listener);
  return {remove: () => appStateListeners.delete(listener)};
}

/** Renders the root component with `services`, and waits for nothing but its launch. */
export async function mountApp(services) {
  jest.useFakeTimers({
    doNotFake: ['nextTick', 'setImmediate'],
    now: Date.now(),
  });
  jest
    .spyOn(AppState, 'addEventListener')
    .mockImplementation(addAppStateListener);
  const app = {services};
  function StoreProbe() {
    app.store = useStore();
    app.database = getEnv(app.store).database;
    return null;
  }
  app.quit = async () => {
    cleanup();
    const closing = app.store?.close();
    await jest.advanceTimersByTimeAsync(1000);
    await closing;
  };
  registerCleanup(app.quit);

  const Root = createApp(() => services);
  render(
    <Root>
      <StoreProbe />
    </Root>,
  );
  await waitFor(() =>
    expect(services.system.isLaunchScreenVisible).toBe(false),
  );
  await advanceTime();
  return app;
}

/**
 * Launches the whole app on fakes and a real SQLite file, under fake timers.
 * Resolves with {store, database, services, documents, relaunch(options), quit()}.
 *
 * `documents` are drafts for seedDocuments. `services` overrides fakes.
 * `prepareServices(services)` runs before the launch.
 */
export async function renderApp({
  directory = createTemporaryDirectory(),
  isOnboarded = true,
  isSubscribed = false,
  documents = [],
  width = 390,
  services: overrides,
  prepareServices,
} = {}) {
  const services = createFakeServices({directory, ...overrides});
  if (isOnboarded && !(await services.settingsStorage.getItem('settings'))) {
    await services.settingsStorage.setItem(
      'settings',
      JSON.stringify({profile: PROFILE}),
    );
  }
  if (isSubscribed) {
    services.billing.setEntitlement('active');
  }
  await prepareServices?.(services);
  setWindowWidth(width);
  const app = await mountApp(services);
  if (documents.length > 0) {
    app.documents = await act(() => seedDocuments(app.database, documents));
    await advanceTime();
  }
  app.relaunch = async options => {
    await app.quit();
    return renderApp({
      directory,
      isOnboarded,
      isSubscribed,
      width,
      services: overrides,
      ...options,
    });
  };
  return app;
}
