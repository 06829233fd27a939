import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {formatRelativeDate} from '../../i18n/formatting';
import {FONTS} from '../../theme/tokens';
import {describeCounts, getDocumentIcon} from '../cells/document_summary';
import {Icon} from '../controls/icon';
import {Text} from '../controls/text';
import {Touchable} from '../controls/touchable';
import {useTheme} from '../hooks/use_theme';
import {CardShape} from './card_shape';

// The fraction of the card's width that stays inside each shape's outline.
const TEXT_WIDTHS = {
  circle: '76%',
  square: '86%',
  rounded: '84%',
  hexagon: '70%',
};

/** A favorite in `shape`, `size` points wide. Other props reach its Touchable. */
export function FavoriteCard({document, shape, size, ...props}) {
  const {t} = useTranslation();
  const {getTint} = useTheme();
  const title = document.displayTitle || t('common.untitled');
  const {progress, links} = describeCounts(document, t);
  const detail = progress ?? links ?? formatRelativeDate(document.updatedAt);
  return (
    <Touchable
      aria-label={`${title}, ${detail}`}
      {...props}
      style={[styles.card, {width: size, height: size}]}>
      <CardShape
        shape={shape}
        size={size}
        color={getTint(document.id)}
        style={StyleSheet.absoluteFill}
      />
      <View style={[styles.labels, {width: TEXT_WIDTHS[shape]}]}>
        <Icon name={getDocumentIcon(document)} size={20} />
        <Text numberOfLines={2} style={styles.title}>
          {title}
        </Text>
        <Text variant="caption" color="textSecondary" numberOfLines={1}>
          {detail}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {alignItems: 'center', justifyContent: 'center'},
  labels: {alignItems: 'center', gap: 2},
  title: {
    maxWidth: '100%',
    marginTop: 2,
    fontFamily: FONTS.serif,
    fontSize: 16,
    lineHeight: 22,
    textAlign: 'center',
  },
});
