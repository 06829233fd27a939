import {useCallback} from 'react';
import {useLiveQuery} from '../hooks/use_live_query';
import {useStore} from '../hooks/use_store';

/**
 * Returns `{attachment, isMissing}`. The attachment, with its `path` and `uri`,
 * is undefined while it loads and null when its row or file is missing.
 */
export function useAttachment(attachmentId) {
  const {attachments} = useStore();
  const load = useCallback(
    () => attachments.loadAttachment(attachmentId),
    [attachments, attachmentId],
  );
  const {data, error} = useLiveQuery(load, ['attachment']);
  return {attachment: data, isMissing: data === null || error !== null};
}
