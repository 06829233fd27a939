import {FlashList} from '@shopify/flash-list';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {buildSidebarLayout, findSegment} from '../../utils/sidebar_layout';
import {IconButton} from '../controls/icon_button';
import {LIST_PROPS} from '../controls/list_props';
import {QueryPlaceholder} from '../controls/query_placeholder';
import {Text} from '../controls/text';
import {useDocumentActions} from '../library/use_document_actions';
import {useFolderActions} from '../library/use_folder_actions';
import {useFolderCounts} from '../library/use_folder_counts';
import {useFolderTree} from '../library/use_folder_tree';
import {SidebarDocument} from './sidebar_document';
import {SidebarFolder} from './sidebar_folder';
import {useExpandedFolders} from './use_expanded_folders';
import {useScrollToDocument} from './use_scroll_to_document';
import {useVisibleDocuments} from './use_visible_documents';

const EMPTY_LAYOUT = {segments: [], rowCount: 0};
const VIEWABILITY = {minimumViewTime: 0};

/** Every folder and document, below `header`. It reveals and marks what is open. */
export function SidebarTree({
  header,
  openDocumentId,
  openPosition,
  openFolderId,
}) {
  const {t} = useTranslation();
  const documentActions = useDocumentActions();
  const {createFolder} = useFolderActions();
  const treeQuery = useFolderTree();
  const tree = treeQuery.data;
  const countsQuery = useFolderCounts(tree);
  const counts = countsQuery.data;
  const {expandedIds, toggleFolder} = useExpandedFolders(tree, openFolderId);
  const {segments, rowCount} = useMemo(
    () =>
      counts
        ? buildSidebarLayout(tree, counts.direct, expandedIds)
        : EMPTY_LAYOUT,
    [tree, counts, expandedIds],
  );
  const rowIndexes = useMemo(
    () => Array.from({length: rowCount}, (_, index) => index),
    [rowCount],
  );
  const {query, getDocument, onViewableItemsChanged} =
    useVisibleDocuments(segments);
  const scrollProps = useScrollToDocument(segments, openPosition);
  const failedQuery = [treeQuery, countsQuery, query].find(({error}) => error);

  function renderRow({index}) {
    const segment = findSegment(segments, index);
    const {folder, depth, isExpanded} = segment;
    if (folder) {
      return (
        <SidebarFolder
          folder={folder}
          depth={depth}
          documentCount={counts.total.get(folder.id)}
          isExpanded={isExpanded}
          isSelected={!openDocumentId && folder.id === openFolderId}
          onToggle={toggleFolder}
        />
      );
    }
    const document = getDocument(segment, index);
    return (
      <SidebarDocument
        document={document}
        depth={depth}
        isSelected={document?.id === openDocumentId}
        actions={documentActions}
      />
    );
  }

  return (
    <FlashList
      {...scrollProps}
      data={failedQuery ? [] : rowIndexes}
      keyExtractor={String}
      renderItem={renderRow}
      viewabilityConfig={VIEWABILITY}
      onViewableItemsChanged={onViewableItemsChanged}
      {...LIST_PROPS}
      keyboardDismissMode="none"
      ListEmptyComponent={
        failedQuery && <QueryPlaceholder query={failedQuery} />
      }
      ListHeaderComponent={
        <>
          {header}
          <View style={styles.heading}>
            <Text
              variant="caption"
              color="textSecondary"
              role="heading"
              style={styles.title}>
              {t('library.folders.title')}
            </Text>
            <IconButton
              icon="folder-plus"
              size={18}
              color="textSecondary"
              label={t('library.folders.new')}
              onPress={() => createFolder(null)}
            />
          </View>
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: 6,
    paddingLeft: 22,
    paddingRight: 10,
  },
  title: {flex: 1},
});
