import {createNavigationContainerRef} from '@react-navigation/native';
import {useSyncExternalStore} from 'react';

/** Navigation for what lives beside the screens: the sidebar and key commands. */
export const navigationRef = createNavigationContainerRef();

/** Shows a tab, closing every screen above the tabs. */
export function showTab(name, params) {
  navigationRef.navigate('Tabs', {screen: name, params}, {pop: true});
}

/** Shows one screen directly above the tabs, in place of any others. */
export function showScreen(name, params) {
  const [tabsRoute] = navigationRef.getRootState().routes;
  navigationRef.reset({index: 1, routes: [tabsRoute, {name, params}]});
}

const getCurrentRoute = () =>
  navigationRef.isReady() ? navigationRef.getCurrentRoute() : undefined;

function subscribeToRoute(listener) {
  const unsubscribeFromReady = navigationRef.addListener('ready', listener);
  const unsubscribeFromState = navigationRef.addListener('state', listener);
  return () => {
    unsubscribeFromReady();
    unsubscribeFromState();
  };
}

/** Returns the focused screen's `{name, params}`; `name` is undefined before the first one. */
export function useCurrentRoute() {
  return {
    name: useSyncExternalStore(subscribeToRoute, () => getCurrentRoute()?.name),
    params: useSyncExternalStore(
      subscribeToRoute,
      () => getCurrentRoute()?.params,
    ),
  };
}
