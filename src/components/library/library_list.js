import {FlashList} from '@shopify/flash-list';
import {observer} from 'mobx-react';
import {useMemo, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {CONTENT_COLUMN} from '../../theme/tokens';
import {flattenFolders} from '../../utils/folder_tree';
import {CardSegment} from '../controls/card_segment';
import {LIST_PROPS} from '../controls/list_props';
import {QueryPlaceholder} from '../controls/query_placeholder';
import {SectionHeader} from '../controls/section_header';
import {useBottomInset} from '../hooks/use_bottom_inset';
import {useStore} from '../hooks/use_store';
import {useToday} from '../hooks/use_today';
import {DocumentListRow} from './document_list_row';
import {FolderListRow} from './folder_list_row';
import {SelectionBar} from './selection_bar';
import {TrashLinkRow} from './trash_link_row';
import {useDocumentActions} from './use_document_actions';

const TOP_PADDING = 6;

function buildItems({documents, tree, folderId, tagKey, expandedFolderIds}) {
  const expandedIds = new Set(expandedFolderIds);
  const folders = tagKey
    ? []
    : flattenFolders(tree, folderId, id => expandedIds.has(id));
  const cardItems = [
    ...folders.map(folder => ({
      type: 'folder',
      key: folder.id,
      folder,
      isExpanded: expandedIds.has(folder.id),
    })),
    ...(folderId || tagKey ? [] : [{type: 'trash', key: 'trash'}]),
  ];
  return [
    ...cardItems.map((item, index) => ({
      ...item,
      isFirst: index === 0,
      isLast: index === cardItems.length - 1,
    })),
    ...(documents.length > 0 ? [{type: 'heading', key: 'heading'}] : []),
    ...documents.map(document => ({
      type: 'document',
      key: document.id,
      document,
    })),
  ];
}

/**
 * The folder card and the documents of `content`, the result of
 * useLibraryContent. `emptyState` shows when it has no documents.
 */
export const LibraryList = observer(function LibraryList({
  content,
  emptyState,
}) {
  const {t} = useTranslation();
  const {sortField, expandedFolderIds} = useStore().library;
  const actions = useDocumentActions();
  const bottomInset = useBottomInset();
  const today = useToday();
  const openRowRef = useRef(null);
  const {
    folderId,
    tagKey,
    listKey,
    documentsQuery,
    treeQuery,
    counts,
    selection,
  } = content;
  const {rows: documents} = documentsQuery;
  const {data: tree} = treeQuery;
  const items = useMemo(
    () =>
      documents &&
      tree &&
      buildItems({documents, tree, folderId, tagKey, expandedFolderIds}),
    [documents, tree, folderId, tagKey, expandedFolderIds],
  );

  if (!items || documentsQuery.error) {
    return (
      <QueryPlaceholder query={treeQuery.error ? treeQuery : documentsQuery} />
    );
  }

  const renderers = {
    folder: ({folder, isExpanded, isFirst, isLast}) => (
      <CardSegment isFirst={isFirst} isLast={isLast}>
        <FolderListRow
          folder={folder}
          isExpanded={isExpanded}
          documentCount={counts?.total.get(folder.id)}
        />
      </CardSegment>
    ),
    trash: ({isFirst}) => (
      <CardSegment isFirst={isFirst} isLast>
        <TrashLinkRow />
      </CardSegment>
    ),
    heading: () => (
      <SectionHeader
        title={t(
          folderId || tagKey ? 'library.documents' : 'library.allDocuments',
        )}
        action={
          !selection.isActive && {
            label: t('library.actions.select'),
            onPress: () => selection.selectIds([]),
          }
        }
        style={items[0].type === 'heading' && styles.firstHeading}
      />
    ),
    document: ({document}) => (
      <DocumentListRow
        key={today}
        document={document}
        dateField={sortField === 'created' ? 'createdAt' : 'updatedAt'}
        actions={actions}
        isSelected={
          selection.isActive ? selection.ids.has(document.id) : undefined
        }
        onToggle={selection.toggleId}
        openRowRef={openRowRef}
      />
    ),
  };

  return (
    <>
      <FlashList
        key={listKey}
        data={items}
        keyExtractor={item => item.key}
        getItemType={item => item.type}
        renderItem={({item}) => (
          <View style={styles.column}>{renderers[item.type](item)}</View>
        )}
        ListFooterComponent={documents.length === 0 && emptyState}
        onEndReached={documentsQuery.loadMore}

        onScrollBeginDrag={() => openRowRef.current?.close()}
        {...LIST_PROPS}
        contentContainerStyle={{
          paddingTop: TOP_PADDING,
          paddingBottom: (selection.isActive ? 0 : bottomInset) + 16,
        }}
      />
      {selection.isActive && (
        <SelectionBar selection={selection} actions={actions} />
      )}
    </>
  );
});

const styles = StyleSheet.create({
  column: CONTENT_COLUMN,
  firstHeading: {marginTop: -TOP_PADDING},
});
