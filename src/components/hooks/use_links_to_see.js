import {formatNumber} from '../../i18n/formatting';
import {LINK_TOPICS} from '../../stores/LinksStore';
import {MAX_COUNTED_LINKS} from '../../utils/limits';
import {useLiveQuery} from './use_live_query';
import {useStore} from './use_store';

/** Returns the number of links to see as text ("12", "999+"), or null when there are none. */
export function useLinksToSeeLabel() {
  const {data: count} = useLiveQuery(useStore().links.countToSee, LINK_TOPICS);
  if (!count) {
    return null;
  }
  return count > MAX_COUNTED_LINKS
    ? `${formatNumber(MAX_COUNTED_LINKS)}+`
    : formatNumber(count);
}
