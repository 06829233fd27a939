import {useIsFocused, useNavigation} from '@react-navigation/native';
import {useEffect, useRef, useState} from 'react';
import {FREE_DOCUMENT_LIMIT} from '../../utils/limits';
import {useStore} from '../hooks/use_store';

/**
 * Closes the Paywall once its purpose is met. The action that opened it
 * continues only after the screen has gone, so that the action can navigate.
 */
export function usePaywallExit({usage, hasPurchased}) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const {billing} = useStore();
  const {isSubscribed, unlockRequest} = billing;
  const [isOpenedForPlanChange] = useState(isSubscribed && !unlockRequest);
  const hasFreeCapacity =
    Boolean(unlockRequest && usage) &&
    usage.documentCount + unlockRequest.addedCount <= FREE_DOCUMENT_LIMIT;
  const isFinished = isOpenedForPlanChange
    ? hasPurchased
    : isSubscribed || hasFreeCapacity;
  const isFinishedRef = useRef(false);

  useEffect(() => {
    isFinishedRef.current = isFinished;
    if (isFinished && isFocused) {
      navigation.goBack();
    }
  }, [isFinished, isFocused, navigation]);

  useEffect(() => () => billing.settleUnlock(isFinishedRef.current), [billing]);

  return {isOpenedForPlanChange};
}
