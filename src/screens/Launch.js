import {loadAsync as loadFonts} from 'expo-font';
import {useEffect, useState} from 'react';
import {ThemeProvider} from '../components/layout/theme_provider';
import {applyLanguage} from '../i18n/i18n';
import {createRootStore} from '../stores/RootStore';
import {FONT_ASSETS} from '../theme/font_assets';
import {App} from './App';
import {RecoveryScreen} from './recovery/RecoveryScreen';

// Resolves with {services, store} or, when the library cannot open, {services, error}.
async function launchApp(createServices) {
  const fontLoading = loadFonts(FONT_ASSETS);
  const services = await createServices();
  applyLanguage(null, services.locale.getPreferences());
  const [opening] = await Promise.allSettled([
    createRootStore(services),
    fontLoading,
  ]);
  return {services, store: opening.value, error: opening.reason};
}

/** Keeps the native launch screen up until the app, or its recovery screen, is ready. */
export function Launch({createServices, children}) {
  const [attemptCount, setAttemptCount] = useState(0);
  const [launch, setLaunch] = useState(null);

  useEffect(() => {
    const launching = launchApp(createServices);
    launching.then(setLaunch);
    return () => {
      launching.then(({store}) => store?.close());
    };
  }, [createServices, attemptCount]);

  useEffect(() => {
    launch?.services.system.hideLaunchScreen();
  }, [launch]);

  if (!launch) {
    return null;
  }
  if (launch.store) {
    return <App store={launch.store}>{children}</App>;
  }
  return (
    <ThemeProvider preference="system" system={launch.services.system}>
      <RecoveryScreen
        error={launch.error}
        isLaunchFailure
        onRetry={() => setAttemptCount(attemptCount + 1)}
      />
    </ThemeProvider>
  );
}
