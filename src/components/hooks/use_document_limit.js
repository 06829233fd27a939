import {useNavigation} from '@react-navigation/native';
import {useCallback} from 'react';
import {useStore} from './use_store';

/**
 * Returns `runWithinLimit(action)`, which resolves with the result of `action`.
 * On a DocumentLimitError it opens the Paywall, then runs `action` again if the
 * user subscribed or removed the examples, and otherwise resolves with undefined.
 */
export function useDocumentLimit() {
  const {billing} = useStore();
  const navigation = useNavigation();

  return useCallback(
    async function runWithinLimit(action) {
      try {
        return await action();
      } catch (error) {
        if (error.name !== 'DocumentLimitError') {
          throw error;
        }
        const unlockResult = billing.requestUnlock(error.addedCount);
        navigation.navigate('Paywall');
        return (await unlockResult) ? runWithinLimit(action) : undefined;
      }
    },
    [billing, navigation],
  );
}
