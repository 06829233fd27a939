import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import {BackHandler, Platform} from 'react-native';
import {toggleMember} from '../../utils/sets';

/**
 * The ids selected in one list. `scopeKey` identifies that list: another value
 * ends the selection, as does Android's back button.
 */
export function useSelection(scopeKey) {
  const [state, setState] = useState(null);
  if (state && state.scopeKey !== scopeKey) {
    setState(null);
  }
  const isActive = state !== null;
  const selectIds = useCallback(
    ids => setState({scopeKey, ids: new Set(ids)}),
    [scopeKey],
  );
  const endSelection = useCallback(() => setState(null), []);
  const toggleId = useCallback(
    id =>
      setState(previous => ({scopeKey, ids: toggleMember(previous?.ids, id)})),
    [scopeKey],
  );

  useFocusEffect(
    useCallback(() => {
      if (!isActive || Platform.OS !== 'android') {
        return undefined;
      }
      const subscription = BackHandler.addEventListener(
        'hardwareBackPress',
        () => {
          endSelection();
          return true;
        },
      );
      return () => subscription.remove();
    }, [isActive, endSelection]),
  );

  return {
    isActive,
    ids: state?.ids ?? new Set(),
    selectIds,
    toggleId,
    endSelection,
  };
}
