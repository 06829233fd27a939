import {useCallback} from 'react';
import {getEventKey} from '../../utils/calendar_events';
import {useLiveQuery} from '../hooks/use_live_query';
import {useStore} from '../hooks/use_store';
import {CALENDAR_TOPICS} from './use_day_summaries';

function listItems({documents, events, tasks, links}) {
  const createItems = (kind, entries, getKey = entry => entry.id) =>
    entries.map(entry => ({key: `${kind} ${getKey(entry)}`, kind, entry}));
  return [
    ...createItems('document', documents),
    ...createItems('event', events, getEventKey),
    ...createItems('task', tasks),
    ...createItems('link', links),
  ];
}

/** A live query of the items of `day`: [{key, kind, entry}]. */
export function useAgenda(day, today) {
  const {calendar} = useStore();
  const load = useCallback(
    async () => listItems(await calendar.loadAgenda(day, today)),
    [calendar, day, today],
  );
  return useLiveQuery(load, CALENDAR_TOPICS);
}
