// Navigation params must be serializable, so a route that returns a result
// receives the id of its callbacks.
import {
  useNavigation,
  usePreventRemove,
  useRoute,
} from '@react-navigation/native';
import {useEffect, useRef} from 'react';
import {useConfirmDiscard} from '../hooks/use_confirm_discard';

const requests = new Map();
let lastRequestId = 0;

/**
 * Opens a route that calls useRouteResult. Resolves with its result, or null
 * when it is dismissed. `onDraftChange(draft)` receives the unfinished work,
 * and null once there is none or it was discarded.
 */
export function navigateForResult(navigation, name, params, onDraftChange) {
  lastRequestId += 1;
  const requestId = lastRequestId;
  navigation.navigate(name, {...params, requestId});
  return new Promise(resolve =>
    requests.set(requestId, {resolve, onDraftChange}),
  );
}

/**
 * Returns `closeWithResult(result)`. `draft` is the memoized unfinished work, or
 * null. While there is one, every other way out first asks `discardTitle`.
 */
export function useRouteResult({draft, discardTitle}) {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const {requestId} = useRoute().params;
  const resultRef = useRef(null);

  useEffect(() => {
    requests.get(requestId)?.onDraftChange(draft);
  }, [draft, requestId]);

  useEffect(
    () => () => {
      requests.get(requestId)?.resolve(resultRef.current);
      requests.delete(requestId);
    },
    [requestId],
  );

  usePreventRemove(draft !== null, async ({data}) => {
    if (resultRef.current) {
      navigation.dispatch(data.action);
    } else if (await confirmDiscard(discardTitle)) {
      requests.get(requestId)?.onDraftChange(null);
      navigation.dispatch(data.action);
    }
  });

  return result => {
    resultRef.current = result;
    navigation.goBack();
  };
}
