import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {formatRelativeDate} from '../../i18n/formatting';
import {RADIUS} from '../../theme/tokens';
import {Icon} from '../controls/icon';
import {SelectionMark} from '../controls/selection_mark';
import {Text} from '../controls/text';
import {Touchable} from '../controls/touchable';
import {useTheme} from '../hooks/use_theme';

/**
 * A tinted card with a document's title, preview, `dateField` and tags. A
 * boolean `isSelected` makes it a checkbox. Other props reach its Touchable.
 */
export function DocumentCard({document, dateField, isSelected, ...props}) {
  const {t} = useTranslation();
  const {getTint} = useTheme();

  const title = document.displayTitle || t('common.untitled');
  const details = [
    formatRelativeDate(document[dateField]),
    document.tags.map(tag => `#${tag}`).join(' '),
  ]
    .filter(Boolean)
    .join(' · ');
  const isSelectable = isSelected !== undefined;
  return (
    <Touchable
      role={isSelectable ? 'checkbox' : 'button'}
      aria-checked={isSelected}
      aria-label={[
        title,
        document.isFavorite && t('library.favorites.marker'),
        document.preview,
        details,
      ]
        .filter(Boolean)
        .join(', ')}
      {...props}
      style={[styles.card, {backgroundColor: getTint(document.id)}]}>
      {isSelectable && <SelectionMark isSelected={isSelected} />}
      <View style={styles.labels}>
        <View style={styles.titleRow}>
          <Text variant="rowTitle" numberOfLines={2} style={styles.title}>
            {title}
          </Text>
          {document.isFavorite && (
            <Icon name="star" size={16} color="accent" isFilled />
          )}
        </View>
        {document.preview !== '' && (
          <Text variant="secondary" color="textSecondary" numberOfLines={1}>
            {document.preview}
          </Text>
        )}
        <Text
          variant="caption"
          color="textSecondary"
          numberOfLines={1}
          style={styles.details}>
          {details}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 14,
    paddingVertical: 11,
    borderRadius: RADIUS.card,
  },
  labels: {flex: 1, gap: 2},
  titleRow: {flexDirection: 'row', alignItems: 'center', gap: 8},
  title: {flex: 1},
  details: {marginTop: 1},
});
