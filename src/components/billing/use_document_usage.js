import {useLiveQuery} from '../hooks/use_live_query';
import {useStore} from '../hooks/use_store';

/** Returns {documentCount, exampleCount}, or undefined until it has loaded. */
export function useDocumentUsage() {
  const {billing} = useStore();
  return useLiveQuery(billing.getUsage, ['document']).data;
}
