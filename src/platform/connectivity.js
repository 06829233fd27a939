import {addNetworkStateListener, getNetworkStateAsync} from 'expo-network';

// An unknown state counts as online, so that a request is tried and reports its own error.
const isStateOnline = ({isConnected, isInternetReachable}) =>
  isConnected !== false && isInternetReachable !== false;

export const connectivity = {
  isOnline: async () => isStateOnline(await getNetworkStateAsync()),

  /** Calls `listener(isOnline)` on each change. Returns the function that unsubscribes. */
  subscribe(listener) {
    const subscription = addNetworkStateListener(state =>
      listener(isStateOnline(state)),
    );
    return () => subscription.remove();
  },
};
