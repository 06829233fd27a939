import {memo, useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {SectionHeader} from '../controls/section_header';
import {useLiveQuery} from '../hooks/use_live_query';
import {useStore} from '../hooks/use_store';
import {DocumentLinkRow} from './document_link_row';
import {useOpenDocument} from './use_open_document';

/** "Linked from": the documents that link to this one. Renders nothing without any. */
export const Backlinks = memo(function Backlinks({documentId}) {
  const {t} = useTranslation();
  const {blocks} = useStore();
  const openDocument = useOpenDocument();
  const load = useCallback(
    () => blocks.listBacklinks(documentId),
    [blocks, documentId],
  );
  const {data: sources = []} = useLiveQuery(load, ['document', 'block'], {
    ignoredDocumentId: documentId,
  });
  if (sources.length === 0) {
    return null;
  }
  return (
    <View>
      <SectionHeader title={t('blocks.docLink.linkedFrom')} />
      {sources.map(source => (
        <DocumentLinkRow
          key={source.id}
          isMuted
          icon="corner-down-right"
          title={source.displayTitle || t('common.untitled')}
          onPress={() => openDocument(source)}
        />
      ))}
    </View>
  );
});
