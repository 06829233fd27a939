import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {EmptyState} from '../../components/controls/empty_state';
import {IconButton} from '../../components/controls/icon_button';
import {MenuButton} from '../../components/controls/menu_button';
import {Text} from '../../components/controls/text';
import {ScreenHeader} from '../../components/header/screen_header';
import {useNewDocument} from '../../components/hooks/use_new_document';
import {Screen} from '../../components/layout/screen';
import {LibraryList} from '../../components/library/library_list';
import {SelectionButtons} from '../../components/library/selection_buttons';
import {SortMenu} from '../../components/library/sort_menu';
import {useFolderActions} from '../../components/library/use_folder_actions';
import {useLibraryContent} from '../../components/library/use_library_content';
import {CONTENT_COLUMN} from '../../theme/tokens';
import {getFolderPath} from '../../utils/folder_tree';

/** The subfolders and the documents of `folderId`. */
export const FolderScreen = observer(function FolderScreen({
  navigation,
  route,
}) {
  const {t} = useTranslation();
  const {folderId} = route.params;
  const openNewDocument = useNewDocument();
  const {createFolder, getMenuActions} = useFolderActions();
  const content = useLibraryContent({folderId});
  const {selection, treeQuery, documentsQuery} = content;
  const path = treeQuery.data && getFolderPath(treeQuery.data, folderId);
  const folder = path?.at(-1);
  const goBack = () => navigation.goBack();
  const createDocument = () => openNewDocument({folderId});

  if (path && !folder) {
    return (
      <Screen>
        <ScreenHeader />
        <EmptyState
          icon="folder"
          title={t('library.empty.missingFolder')}
          action={{label: t('common.back'), onPress: goBack}}
        />
      </Screen>
    );
  }

  return (
    <Screen>
      <ScreenHeader isInColumn>
        {selection.isActive && <SelectionButtons content={content} />}
        {!selection.isActive && folder && (
          <>
            <IconButton
              icon="folder-plus"
              label={t('library.folders.newInside')}
              onPress={() => createFolder(folderId)}
            />
            <IconButton
              icon="square-pen"
              label={t('common.newDocument')}
              onPress={createDocument}
            />
            <MenuButton
              label={t('library.folders.actions')}
              actions={getMenuActions(folder, goBack)}
            />
          </>
        )}
      </ScreenHeader>
      {folder && (
        <View style={styles.heading}>
          <Text
            variant="secondary"
            color="textSecondary"
            numberOfLines={1}
            ellipsizeMode="head">
            {[
              t('library.title'),
              ...path.slice(0, -1).map(({name}) => name),
            ].join(' › ')}
          </Text>
          <Text variant="screenTitle" role="heading" numberOfLines={2}>
            {selection.isActive
              ? t('library.selection.count', {count: selection.ids.size})
              : folder.name}
          </Text>
          <View style={styles.filters}>
            {documentsQuery.rows?.length > 0 && <SortMenu />}
          </View>
        </View>
      )}
      <LibraryList
        content={content}
        emptyState={
          <EmptyState
            icon="folder"
            title={t('library.empty.folder')}
            action={{
              label: t('common.newDocument'),
              icon: 'square-pen',
              onPress: createDocument,
            }}
          />
        }
      />
    </Screen>
  );
});

const styles = StyleSheet.create({
  heading: CONTENT_COLUMN,
  filters: {flexDirection: 'row'},
});
