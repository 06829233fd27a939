import {observer} from 'mobx-react';
import {getEnv} from 'mobx-state-tree';
import {useEffect} from 'react';
import {AppState} from 'react-native';
import {ToastHost} from '../components/controls/toast_host';
import {StoreContext} from '../components/hooks/use_store';
import {ThemeProvider} from '../components/layout/theme_provider';
import {OnboardingScreen} from './onboarding/OnboardingScreen';
import {ErrorBoundary} from './recovery/ErrorBoundary';
import {AppNavigator} from './stacks/AppNavigator';

function useStoreLifecycle(store) {
  useEffect(() => {
    store.start();
    const subscription = AppState.addEventListener('change', state =>
      state === 'active' ? store.resume() : store.suspend(),
    );
    return () => subscription.remove();
  }, [store]);
}

export const App = observer(function App({store, children}) {
  const {profile, isOnboarded} = store.settings;
  useStoreLifecycle(store);
  return (
    <StoreContext value={store}>
      <ThemeProvider
        preference={profile.theme}
        profileColor={profile.color}
        system={getEnv(store).services.system}>
        <ErrorBoundary onError={store.editor.flushDrafts}>
          {isOnboarded ? <AppNavigator /> : <OnboardingScreen />}
          <ToastHost />
        </ErrorBoundary>
        {children}
      </ThemeProvider>
    </StoreContext>
  );
});
