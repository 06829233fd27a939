import {useSyncExternalStore} from 'react';
import {AppState} from 'react-native';

const CHECK_INTERVAL_MS = 60000;

function subscribeToClock(listener) {
  const timer = setInterval(listener, CHECK_INTERVAL_MS);
  const subscription = AppState.addEventListener('change', listener);
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
}

/** Returns `getValue()`, a primitive derived from the time, checked each minute and on return to the app. */
export const useClockValue = getValue =>
  useSyncExternalStore(subscribeToClock, getValue);
