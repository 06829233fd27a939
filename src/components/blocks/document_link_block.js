import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {useLiveQuery} from '../hooks/use_live_query';
import {useStore} from '../hooks/use_store';
import {DocumentLinkRow} from './document_link_row';
import {useOpenDocument} from './use_open_document';

/** Shows the target's current title, or that it is in Trash or was purged. */
export function DocumentLinkBlock({block, onLongPress}) {
  const {t} = useTranslation();
  const {blocks, toast} = useStore();
  const openDocument = useOpenDocument();
  const {targetId, text: lastTitle} = block.content;
  const load = useCallback(
    () => blocks.getLinkTarget(targetId),
    [blocks, targetId],
  );
  const {data: target} = useLiveQuery(load, ['document']);
  const title =
    (target ? target.displayTitle : lastTitle) || t('common.untitled');

  if (target === null || target?.isPurged) {
    return (
      <DocumentLinkRow
        isMuted
        icon="file-x"
        title={t('blocks.docLink.deleted', {title})}
        onPress={() => toast.show({message: t('blocks.docLink.deletedDetail')})}
        onLongPress={onLongPress}
      />
    );
  }
  const deletedAt = target?.deletedAt;
  return (
    <DocumentLinkRow
      isMuted={Boolean(deletedAt)}
      icon={deletedAt ? 'trash-2' : 'file-symlink'}
      title={deletedAt ? t('blocks.docLink.inTrash') : title}
      onPress={() => openDocument({id: targetId, deletedAt})}
      onLongPress={onLongPress}
    />
  );
}
