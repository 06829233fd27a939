import {View} from 'react-native';
import {RADIUS, TYPOGRAPHY} from '../../theme/tokens';
import {Icon} from '../controls/icon';
import {IconTile} from '../controls/icon_tile';
import {Text} from '../controls/text';
import {Touchable} from '../controls/touchable';
import {createStyles, useTheme} from '../hooks/use_theme';
import {scaleTypography, useBlockScale} from './block_scale';

const TILE_SIZE = 38;
const SPACING = 12;

/** A bordered row for a file or a web card. Without `tintIndex` it shows as unavailable. */
export function EmbedCard({
  icon,
  tintIndex,
  title,
  subtitle,
  trailingIcon,
  ...props
}) {
  const {colors} = useTheme();
  const styles = useStyles();
  const scale = useBlockScale();
  const isUnavailable = tintIndex === undefined;
  return (
    <Touchable
      pressedStyle={styles.pressedCard}
      {...props}
      style={[
        styles.card,
        isUnavailable && styles.unavailableCard,
        {gap: SPACING * scale, padding: SPACING * scale},
      ]}>
      <IconTile
        icon={icon}
        size={TILE_SIZE * scale}
        tint={isUnavailable ? colors.surfaceMuted : colors.cardTints[tintIndex]}
      />
      <View style={styles.labels}>
        <Text
          variant="rowTitle"
          numberOfLines={2}
          style={scaleTypography(TYPOGRAPHY.rowTitle, scale)}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text
            variant="secondary"
            color="textSecondary"
            numberOfLines={isUnavailable ? 2 : 1}
            style={scaleTypography(TYPOGRAPHY.secondary, scale)}>
            {subtitle}
          </Text>
        )}
      </View>
      {trailingIcon && (
        <Icon name={trailingIcon} size={18 * scale} color="textSecondary" />
      )}
    </Touchable>
  );
}

const useStyles = createStyles(({colors}) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  pressedCard: {backgroundColor: colors.surfaceMuted},
  unavailableCard: {
    borderStyle: 'dashed',
    borderColor: colors.textSecondary,
    backgroundColor: 'transparent',
  },
  labels: {flex: 1},
}));
