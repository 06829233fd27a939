import {getEnv} from 'mobx-state-tree';
import {useEffect} from 'react';
import {useStore} from '../src/components/hooks/use_store';
import {navigationRef} from '../src/components/layout/navigation_ref';
import {showSheet} from '../src/components/sheets/show_sheet';
import {createDocuments} from '../src/database/documents';
import {loadLargeLibrary} from './samples/large_library';
import {loadSampleLibrary} from './samples/sample_library';

/** Publishes the running app as `window.ribbonleaf`, for the console and for Playwright. */
export function AutomationBridge() {
  const store = useStore();
  useEffect(() => {
    const {services, database} = getEnv(store);
    window.ribbonleaf = {
      store,
      services,
      database,
      navigation: navigationRef,
      showSheet,
      createDocuments: drafts =>
        database.write(transaction =>
          createDocuments(transaction, drafts, {isSubscribed: true}),
        ),
      loadSampleLibrary: () => loadSampleLibrary(store),
      loadLargeLibrary: options => loadLargeLibrary(store, options),
    };
  }, [store]);
  return null;
}
