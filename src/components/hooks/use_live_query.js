import {NavigationContext} from '@react-navigation/native';
import {useCallback, useContext, useEffect, useState} from 'react';
import {reuseEqualValues} from '../../utils/structural_sharing';
import {useStore} from './use_store';

/**
 * Runs `load()` and again after each commit that touches one of `topics`:
 * record types, 'tag', 'recent', or a topic of your own. While the screen is
 * not focused, the reload waits for its return. `load` must be memoized. A
 * commit that changes no other document than `ignoredDocumentId` is skipped.
 *
 * `data` is undefined until the first result, then stays while a newer query
 * runs (`isLoading`). The result of a superseded `load` is dropped.
 */
export function useLiveQuery(load, topics, {ignoredDocumentId} = {}) {
  const store = useStore();
  const navigation = useContext(NavigationContext);
  const [state, setState] = useState({
    data: undefined,
    error: null,
    load: null,
  });
  const [attemptCount, setAttemptCount] = useState(0);
  const topicList = topics.join();

  useEffect(() => {
    let isActive = true;
    let isRunning = false;
    let isStale = false;

    async function runQuery() {
      isRunning = true;
      isStale = false;
      const outcome = await load().then(
        data => ({data, error: null}),
        error => ({error}),
      );
      isRunning = false;
      if (isActive) {
        setState(previous =>
          reuseEqualValues(previous, {...previous, ...outcome, load}),
        );
        runQueryIfStale();
      }
    }

    function runQueryIfStale() {
      if (isStale && !isRunning && (navigation?.isFocused() ?? true)) {
        runQuery();
      }
    }

    const unsubscribeFromChanges = store.subscribeToChanges(change => {
      const {documentIds} = change;
      if (documentIds.size === 1 && documentIds.has(ignoredDocumentId)) {
        return;
      }
      isStale ||= topicList.split(',').some(topic => change.topics.has(topic));
      runQueryIfStale();
    });
    const unsubscribeFromFocus = navigation?.addListener(
      'focus',
      runQueryIfStale,
    );
    runQuery();
    return () => {
      isActive = false;
      unsubscribeFromChanges();
      unsubscribeFromFocus?.();
    };
  }, [load, topicList, ignoredDocumentId, store, navigation, attemptCount]);

  const reload = useCallback(() => setAttemptCount(count => count + 1), []);
  return {
    data: state.data,
    error: state.error,
    isLoading: state.load !== load,
    reload,
  };
}
