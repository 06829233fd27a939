import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {IconButton} from '../controls/icon_button';
import {ProgressBar} from '../controls/progress_bar';
import {Text} from '../controls/text';
import {useAnnouncement} from '../hooks/use_announcement';

/** The document's title, the position among the slides, and the buttons that stand in for a swipe. */
export function SlideControls({title, index, count, onShowSlide, style}) {
  const {t} = useTranslation();
  const position = {number: index + 1, total: count};
  const positionLabel = t('blocks.presenter.positionLabel', position);
  useAnnouncement(positionLabel);
  return (
    <View style={style}>
      <View style={styles.row}>
        <Text
          variant="label"
          color="textSecondary"
          numberOfLines={1}
          style={styles.title}>
          {title}
        </Text>
        <IconButton
          icon="chevron-left"
          color="textSecondary"
          label={t('blocks.presenter.previous')}
          isDisabled={index === 0}
          onPress={() => onShowSlide(index - 1)}
        />
        <Text
          variant="label"
          color="textSecondary"
          aria-label={positionLabel}
          aria-live="polite"
          style={styles.position}>
          {t('blocks.presenter.position', position)}
        </Text>
        <IconButton
          icon="chevron-right"
          color="textSecondary"
          label={t('blocks.presenter.next')}
          isDisabled={index === count - 1}
          onPress={() => onShowSlide(index + 1)}
        />
      </View>
      <ProgressBar
        fraction={(index + 1) / count}
        label={positionLabel}
        style={styles.progress}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', marginRight: -14},
  title: {flex: 1},
  progress: {height: 2, overflow: 'hidden'},
  position: {fontVariant: ['tabular-nums']},
});
