import {addNetworkStateListener, getNetworkStateAsync} from 'expo-network';

// An unknown state counts as online, so that a request is tried and reports its own error.
const isStateOnline = ({isConnected, isInternetReachable}) =>
  isConnected !== false && isInternetReachable !== false;

export function createConnectivity() {
  const listeners = new Set();
  // iOS cancels its monitor for good when the last native listener is removed, so this one stays.
  addNetworkStateListener(state =>
    listeners.forEach(listener => listener(isStateOnline(state))),
  );
  return {
    isOnline: async () => isStateOnline(await getNetworkStateAsync()),

    /** Calls `listener(isOnline)` on each change. Returns the function that unsubscribes. */
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
