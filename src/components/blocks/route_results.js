// Navigation params must be serializable, so a route that returns a result
// receives the id of its resolver.
import {
  useNavigation,
  usePreventRemove,
  useRoute,
} from '@react-navigation/native';
import {useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {useServices} from '../hooks/use_services';

const resolvers = new Map();
let lastRequestId = 0;

/** Opens a route that calls useRouteResult. Resolves with its result, or null when it is dismissed. */
export function navigateForResult(navigation, routeName, params) {
  lastRequestId += 1;
  const requestId = lastRequestId;
  navigation.navigate(routeName, {...params, requestId});
  return new Promise(resolve => resolvers.set(requestId, resolve));
}

/**
 * Returns `closeWithResult(result)`. While `hasChanges`, every other way out of
 * the screen first asks `discardTitle`.
 */
export function useRouteResult({hasChanges, discardTitle}) {
  const {t} = useTranslation();
  const {dialogs} = useServices();
  const navigation = useNavigation();
  const {requestId} = useRoute().params;
  const resultRef = useRef(null);

  useEffect(
    () => () => {
      resolvers.get(requestId)?.(resultRef.current);
      resolvers.delete(requestId);
    },
    [requestId],
  );

  const confirmDiscard = () =>
    dialogs.confirm({
      title: discardTitle,
      confirmLabel: t('common.discard'),
      cancelLabel: t('common.keepEditing'),
      isDestructive: true,
    });

  usePreventRemove(hasChanges, async ({data}) => {
    if (resultRef.current || (await confirmDiscard())) {
      navigation.dispatch(data.action);
    }
  });

  return result => {
    resultRef.current = result;
    navigation.goBack();
  };
}
