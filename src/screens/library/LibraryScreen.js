import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/controls/button';
import {EmptyState} from '../../components/controls/empty_state';
import {IconButton} from '../../components/controls/icon_button';
import {TabHeader} from '../../components/header/tab_header';
import {useLiveQuery} from '../../components/hooks/use_live_query';
import {useNewDocument} from '../../components/hooks/use_new_document';
import {useStore} from '../../components/hooks/use_store';
import {Screen} from '../../components/layout/screen';
import {FilterBar} from '../../components/library/filter_bar';
import {LibraryList} from '../../components/library/library_list';
import {SelectionButtons} from '../../components/library/selection_buttons';
import {useFolderActions} from '../../components/library/use_folder_actions';
import {useLibraryContent} from '../../components/library/use_library_content';

/** The folder tree and all documents, or the documents with one tag. */
export const LibraryScreen = observer(function LibraryScreen() {
  const {t} = useTranslation();
  const {library} = useStore();
  const navigation = useNavigation();
  const openNewDocument = useNewDocument();
  const {createFolder} = useFolderActions();
  const [tagKey, setTagKey] = useState(null);
  const content = useLibraryContent({tagKey});
  const {data: tags} = useLiveQuery(library.listTags, ['tag', 'filing']);
  const {selection, documentsQuery} = content;
  const activeTag = tags?.find(tag => tag.tagKey === tagKey);
  // The filter ends when its tag is renamed, deleted or left without documents.
  if (tagKey && !activeTag) {
    setTagKey(null);
  }
  const createDocument = () =>
    openNewDocument({tags: activeTag && [activeTag.name]});

  const actions = selection.isActive ? (
    <SelectionButtons content={content} />
  ) : (
    <>
      <IconButton
        icon="folder-plus"
        label={t('library.folders.new')}
        onPress={() => createFolder(null)}
      />
      <IconButton
        icon="square-pen"
        label={t('common.newDocument')}
        onPress={createDocument}
      />
    </>
  );
  const emptyState = !tagKey && !documentsQuery.isLoading && (
    <EmptyState
      title={t('library.empty.title')}
      message={t('library.empty.message')}
      action={{
        label: t('common.newDocument'),
        icon: 'square-pen',
        onPress: createDocument,
      }}>
      <Button
        variant="plain"
        icon="download"
        label={t('library.empty.import')}
        onPress={() => navigation.navigate('Import')}
      />
    </EmptyState>
  );

  return (
    <Screen>
      <TabHeader
        title={
          selection.isActive
            ? t('library.selection.count', {count: selection.ids.size})
            : t('library.title')
        }
        actions={actions}>
        {(tagKey !== null || documentsQuery.rows?.length > 0) && (
          <FilterBar tags={tags} tagKey={tagKey} onChangeTag={setTagKey} />
        )}
      </TabHeader>
      <LibraryList content={content} emptyState={emptyState} />
    </Screen>
  );
});
