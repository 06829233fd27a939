import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet, View} from 'react-native';
import {CONTENT_COLUMN, SCREEN_PADDING} from '../../theme/tokens';
import {foldText} from '../../utils/search_text';
import {Button} from '../controls/button';
import {CardList} from '../controls/card_list';
import {SearchField} from '../controls/search_field';
import {SelectionMark} from '../controls/selection_mark';
import {Text} from '../controls/text';
import {NoteRow} from './note_row';
import {StepActions} from './step_actions';

/** Lets a free user select up to `maxCount` of `notes`. */
export function ChoiceStep({notes, maxCount, onImport}) {
  const {t} = useTranslation();
  const [query, setQuery] = useState('');
  const [selectedNotes, setSelectedNotes] = useState([]);
  const searchTexts = useMemo(
    () =>
      notes.map(note => foldText([...note.folderNames, note.title].join(' '))),
    [notes],
  );
  const matchingNotes = useMemo(() => {
    const foldedQuery = foldText(query.trim());
    return notes.filter((note, index) =>
      searchTexts[index].includes(foldedQuery),
    );
  }, [notes, searchTexts, query]);
  const selectedCount = selectedNotes.length;

  function toggleNote(note, isSelected) {
    // The keyboard of the filter covers the Import button.
    Keyboard.dismiss();
    setSelectedNotes(
      isSelected
        ? selectedNotes.filter(other => other !== note)
        : [...selectedNotes, note],
    );
  }

  function renderRow(note) {
    const isSelected = selectedNotes.includes(note);
    return (
      <NoteRow
        note={note}
        role="checkbox"
        aria-checked={isSelected}
        disabled={!isSelected && selectedCount >= maxCount}
        leading={<SelectionMark isSelected={isSelected} />}
        onPress={() => toggleNote(note, isSelected)}
      />
    );
  }

  return (
    <>
      <View style={styles.filter}>
        <SearchField
          label={t('importer.choice.filter')}
          value={query}
          onChangeText={setQuery}
        />
        <Text variant="label" color="textSecondary" aria-live="polite">
          {t('importer.choice.selectedCount', {selectedCount, maxCount})}
        </Text>
      </View>
      <CardList
        bottomPadding={SCREEN_PADDING}
        data={matchingNotes}
        renderRow={renderRow}
        header={
          matchingNotes.length === 0 && (
            <Text
              variant="secondary"
              color="textSecondary"
              style={styles.noMatch}>
              {t('importer.choice.noMatch')}
            </Text>
          )
        }
      />
      <StepActions>
        <Button
          label={
            selectedCount > 0
              ? t('importer.review.import', {count: selectedCount})
              : t('importer.choice.importNone')
          }
          isDisabled={selectedCount === 0}
          onPress={() => onImport(selectedNotes)}
        />
      </StepActions>
    </>
  );
}

const styles = StyleSheet.create({
  filter: {...CONTENT_COLUMN, gap: 12, paddingTop: 4, paddingBottom: 10},
  noMatch: {paddingVertical: 32, textAlign: 'center'},
});
