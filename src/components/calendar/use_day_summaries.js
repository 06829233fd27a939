import {useCallback} from 'react';
import {useLiveQuery} from '../hooks/use_live_query';
import {useStore} from '../hooks/use_store';

export const CALENDAR_TOPICS = ['document', 'block', 'link', 'calendar'];

/**
 * Returns {[day]: {entryCount, entries, events}} for the non-empty days of the
 * range. `entries` holds at most `titleCount` titles.
 */
export function useDaySummaries({startDay, endDay}, today, titleCount = 0) {
  const {calendar} = useStore();
  const load = useCallback(
    () => calendar.loadDaySummaries({startDay, endDay}, today, titleCount),
    [calendar, startDay, endDay, today, titleCount],
  );
  return useLiveQuery(load, CALENDAR_TOPICS).data ?? {};
}
