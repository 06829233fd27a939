import {useIsFocused} from '@react-navigation/native';
import {useEffect} from 'react';
import {useStore} from '../hooks/use_store';

/** Keeps the cached events of a range current while the screen is focused. Needs `observer`. */
export function useEventRefresh({startDay, endDay}) {
  const {calendar} = useStore();
  const {revision} = calendar;
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isFocused) {
      calendar.refreshRange({startDay, endDay});
    }
  }, [calendar, isFocused, revision, startDay, endDay]);
}
