import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import {SCREEN_PADDING} from '../../theme/tokens';
import {Chip} from '../controls/chip';
import {showSheet} from '../sheets/show_sheet';
import {SortMenu} from './sort_menu';

const MAX_CHIP_COUNT = 8;

/** The sort menu and the most used of `tags`. A null `tagKey` means no filter. */
export function FilterBar({tags = [], tagKey, onChangeTag}) {
  const {t} = useTranslation();
  const scrollRef = useRef(null);
  // The tag chosen in the sheet comes first, where its chip is in view.
  const [chosenKey, setChosenKey] = useState(null);
  const shownTags = [
    ...tags.filter(tag => tag.tagKey === chosenKey),
    ...tags.filter(
      (tag, index) =>
        tag.tagKey !== chosenKey &&
        (index < MAX_CHIP_COUNT || tag.tagKey === tagKey),
    ),
  ];

  async function chooseTag() {
    const choice = await showSheet('tagList');
    if (choice) {
      setChosenKey(choice.tagKey);
      onChangeTag(choice.tagKey);
      scrollRef.current?.scrollTo({x: 0, animated: false});
    }
  }

  const renderChip = (key, label) => (
    <Chip
      key={key}
      label={label}
      tone={key === tagKey ? 'selected' : 'neutral'}
      aria-selected={key === tagKey}
      onPress={() => onChangeTag(key === tagKey ? null : key)}
      style={styles.chip}
    />
  );

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.bar}
      contentContainerStyle={styles.content}>
      <SortMenu />
      {tags.length > 0 && (
        <>
          <Chip
            icon="tags"
            label={t('library.tags.title')}
            aria-label={t('library.tags.manage')}
            onPress={chooseTag}
          />
          {renderChip(null, t('library.tags.all'))}
          {shownTags.map(tag => renderChip(tag.tagKey, `#${tag.name}`))}
        </>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: {flexGrow: 0, marginHorizontal: -SCREEN_PADDING},
  content: {gap: 7, paddingHorizontal: SCREEN_PADDING},
  chip: {maxWidth: 200},
});
