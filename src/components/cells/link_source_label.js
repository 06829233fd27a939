import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {formatShortDate} from '../../i18n/formatting';
import {MIN_TOUCH_TARGET} from '../../theme/tokens';
import {Icon} from '../controls/icon';
import {Text} from '../controls/text';

/** Where a link comes from, and the day to see it. */
export function LinkSourceLabel({link}) {
  const {t} = useTranslation();
  const color = link.documentId ? 'accent' : 'textSecondary';
  return (
    <View style={styles.label}>
      <Icon
        name={link.documentId ? 'file-text' : 'pencil'}
        size={13}
        strokeWidth={2.2}
        color={color}
      />
      <Text
        variant="caption"
        color={color}
        numberOfLines={1}
        style={styles.source}>
        {link.documentId
          ? link.documentTitle || t('common.untitled')
          : t('links.addedByHand')}
      </Text>
      {link.dayDate && (
        <Text
          variant="caption"
          color="textSecondary"
          numberOfLines={1}
          style={styles.day}>
          {`· ${formatShortDate(link.dayDate)}`}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  label: {
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingBottom: 4,
  },
  source: {flexShrink: 1},
  day: {flexShrink: 0},
});
