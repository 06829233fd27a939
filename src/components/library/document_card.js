import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {formatRelativeDate} from '../../i18n/formatting';
import {RADIUS} from '../../theme/tokens';
import {Icon} from '../controls/icon';
import {Text} from '../controls/text';
import {Touchable} from '../controls/touchable';
import {createStyles, useTheme} from '../hooks/use_theme';

/**
 * A tinted card with a document's title, preview, `dateField` and tags. A
 * boolean `isSelected` makes it a checkbox. Other props reach its Touchable.
 */
export function DocumentCard({document, dateField, isSelected, ...props}) {
  const {t} = useTranslation();
  const {getTint} = useTheme();
  const styles = useStyles();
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
      {isSelectable && (
        <View style={[styles.checkbox, isSelected && styles.checked]}>
          {isSelected && (
            <Icon name="check" size={15} color="onAccent" strokeWidth={3} />
          )}
        </View>
      )}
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

const useStyles = createStyles(({colors}) => ({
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
  checkbox: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 1.5,
    borderColor: colors.textSecondary,
  },
  checked: {borderColor: colors.accent, backgroundColor: colors.accent},
}));
