import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../controls/button';
import {MenuButton} from '../../controls/menu_button';
import {QueryPlaceholder} from '../../controls/query_placeholder';
import {Row} from '../../controls/row';
import {SearchField} from '../../controls/search_field';
import {Text} from '../../controls/text';
import {useLiveQuery} from '../../hooks/use_live_query';
import {useStore} from '../../hooks/use_store';
import {useLibraryAction} from '../../library/use_library_action';
import {Sheet, useCloseSheet} from '../sheet';
import {useDiscardConfirmation} from '../use_discard_confirmation';
import {NameForm} from './name_form';
import {SheetList} from './sheet_list';
import {filterTags} from './tag_filtering';

const MIN_SEARCHABLE_COUNT = 9;
// Leaves room for the Undo toast below a short list.
const MIN_ROW_COUNT = 5;

/** Lists every tag, to rename or delete it. Resolves with `{tagKey}` when one is chosen. */
export function TagListSheet() {
  const {t} = useTranslation();
  const {library, toast} = useStore();
  const closeSheet = useCloseSheet();
  const runAction = useLibraryAction();
  const tagsQuery = useLiveQuery(library.listTags, ['tag']);
  const [query, setQuery] = useState('');
  const [renamedTag, setRenamedTag] = useState(null);
  const [newName, setNewName] = useState('');
  const requestClose = useDiscardConfirmation(
    renamedTag !== null && newName !== renamedTag.name,
  );
  const tags = tagsQuery.data;

  function startRenaming(tag) {
    setRenamedTag(tag);
    setNewName(tag.name);
  }

  async function deleteTag({tagKey, name}) {
    const ids = await library.deleteTag(tagKey);
    toast.show({
      message: t('library.toasts.tagDeleted', {name}),
      action: {
        label: t('common.undo'),
        onPress: () => library.addTags(ids, [name]),
      },
    });
  }

  const renderRow = tag => (
    <View style={styles.row}>
      <Row
        icon="hash"
        title={tag.name}
        count={tag.documentCount}
        aria-label={`${tag.name}, ${t('library.documentCount', {count: tag.documentCount})}`}
        numberOfLines={2}
        onPress={() => closeSheet({tagKey: tag.tagKey})}
        style={styles.tag}
      />
      <MenuButton
        label={t('library.tags.actions', {name: tag.name})}
        color="textSecondary"
        actions={[
          {
            id: 'rename',
            title: t('library.tags.rename'),
            icon: 'pencil',
            onPress: () => startRenaming(tag),
          },
          {
            id: 'delete',
            title: t('library.tags.delete'),
            icon: 'trash-2',
            isDestructive: true,
            onPress: () => runAction(() => deleteTag(tag)),
          },
        ]}
      />
    </View>
  );

  if (renamedTag) {
    return (
      <Sheet title={t('library.tags.rename')} onRequestClose={requestClose}>
        <NameForm
          label={t('library.tags.name')}
          name={newName}
          onChangeName={setNewName}
          submitLabel={t('common.save')}
          autoCapitalize="none"
          onSubmit={name =>
            library
              .renameTag(renamedTag.tagKey, name)
              .then(() => setRenamedTag(null))
          }
        />
        <Button
          variant="plainMuted"
          label={t('common.cancel')}
          onPress={() => setRenamedTag(null)}
        />
      </Sheet>
    );
  }
  const isSearchable = query !== '' || tags?.length >= MIN_SEARCHABLE_COUNT;
  return (
    <Sheet
      title={t('library.tags.manage')}
      isScrollable={false}
      onRequestClose={requestClose}
      header={
        isSearchable && (
          <SearchField
            label={t('library.tags.find')}
            value={query}
            onChangeText={setQuery}
          />
        )
      }>
      {tags ? (
        <SheetList
          data={filterTags(tags, query)}
          rowCount={Math.max(tags.length, MIN_ROW_COUNT)}
          keyExtractor={tag => tag.tagKey}
          renderRow={renderRow}
          ListEmptyComponent={
            <Text variant="secondary" color="textSecondary">
              {query
                ? t('library.tags.noMatches', {query})
                : t('library.tags.hint')}
            </Text>
          }
        />
      ) : (
        <QueryPlaceholder query={tagsQuery} />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', paddingRight: 4},
  tag: {flex: 1, paddingRight: 6},
});
