import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {formatNumber} from '../../../i18n/formatting';
import {parseTagList} from '../../../utils/library_names';
import {Button} from '../../controls/button';
import {Chip} from '../../controls/chip';
import {QueryPlaceholder} from '../../controls/query_placeholder';
import {Text} from '../../controls/text';
import {TextField} from '../../controls/text_field';
import {useLiveQuery} from '../../hooks/use_live_query';
import {useStore} from '../../hooks/use_store';
import {useLibraryAction} from '../../library/use_library_action';
import {Sheet, useCloseSheet} from '../sheet';
import {filterTags} from './tag_filtering';

const MAX_SUGGESTION_COUNT = 18;

/** Edits the tags of `documentIds`. Each change is stored at once. */
export function DocumentTagsSheet({documentIds}) {
  const {t} = useTranslation();
  const {library} = useStore();
  const closeSheet = useCloseSheet();
  const runAction = useLibraryAction();
  const [text, setText] = useState('');
  const [error, setError] = useState(null);
  const loadTags = useCallback(
    async () => ({
      assigned: await library.listDocumentTags(documentIds),
      all: await library.listTags(),
    }),
    [library, documentIds],
  );
  const tagsQuery = useLiveQuery(loadTags, ['tag']);
  const {assigned = [], all = []} = tagsQuery.data ?? {};
  const isOnEveryDocument = tag => tag.documentCount === documentIds.length;
  const completeKeys = new Set(
    assigned.filter(isOnEveryDocument).map(tag => tag.tagKey),
  );
  const suggestions = filterTags(all, text)
    .filter(tag => !completeKeys.has(tag.tagKey))
    .slice(0, MAX_SUGGESTION_COUNT);

  function changeText(nextText) {
    setText(nextText);
    setError(null);
  }

  const addTags = getNames =>
    runAction(async () => {
      await library.addTags(documentIds, getNames());
      setText(currentText => (currentText === text ? '' : currentText));
      return true;
    }, setError);
  const addTypedTags = () => addTags(() => parseTagList(text));

  // Closing adds the typed tag first, so that it is not lost.
  function requestClose() {
    if (text.trim() === '' || error) {
      return true;
    }
    addTypedTags().then(isAdded => isAdded && closeSheet());
    return false;
  }

  const field = (
    <TextField
      label={t('library.tags.add')}
      placeholder={t('library.tags.add')}
      icon="hash"
      value={text}
      error={error}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="done"
      submitBehavior="submit"
      onChangeText={changeText}
      onSubmitEditing={() => (text.trim() ? addTypedTags() : closeSheet())}
      trailing={
        text.trim() !== '' && (
          <Button
            variant="plain"
            label={t('common.add')}
            onPress={addTypedTags}
          />
        )
      }
    />
  );

  return (
    <Sheet
      title={t('library.tags.title')}
      header={field}
      onRequestClose={requestClose}>
      <View style={styles.body}>
        {!tagsQuery.data && <QueryPlaceholder query={tagsQuery} />}
        <View style={styles.chips}>
          {assigned.map(tag => (
            <Chip
              key={tag.tagKey}
              tone="accent"
              icon="x"
              label={
                isOnEveryDocument(tag)
                  ? `#${tag.name}`
                  : `#${tag.name} · ${formatNumber(tag.documentCount)}`
              }
              aria-label={t('library.tags.remove', {name: tag.name})}
              onPress={() =>
                runAction(() => library.removeTag(documentIds, tag.tagKey))
              }
            />
          ))}
        </View>
        {tagsQuery.data && (
          <Text
            variant={suggestions.length > 0 ? 'label' : 'secondary'}
            color="textSecondary"
            style={styles.caption}>
            {t(
              suggestions.length > 0
                ? 'library.tags.suggestions'
                : 'library.tags.hint',
            )}
          </Text>
        )}
        <View style={styles.chips}>
          {suggestions.map(({tagKey, name}) => (
            <Chip
              key={tagKey}
              icon="plus"
              label={`#${name}`}
              aria-label={t('library.tags.addNamed', {name})}
              onPress={() => addTags(() => [name])}
            />
          ))}
        </View>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // The minimum height keeps the field still while the suggestions change.
  body: {minHeight: 168},
  chips: {flexDirection: 'row', flexWrap: 'wrap', columnGap: 6},
  caption: {marginTop: 8},
});
