import {RADIUS} from '../../theme/tokens';
import {Icon} from '../controls/icon';
import {IconTile} from '../controls/icon_tile';
import {Row} from '../controls/row';
import {createStyles, useTheme} from '../hooks/use_theme';

/** A bordered row for a file or a web card. Without `tintIndex` it shows as unavailable. */
export function EmbedCard({icon, tintIndex, trailingIcon, ...props}) {
  const {colors} = useTheme();
  const styles = useStyles();
  const isUnavailable = tintIndex === undefined;
  return (
    <Row
      leading={
        <IconTile
          icon={icon}
          tint={
            isUnavailable ? colors.surfaceMuted : colors.cardTints[tintIndex]
          }
        />
      }
      trailing={
        trailingIcon && (
          <Icon name={trailingIcon} size={18} color="textSecondary" />
        )
      }
      numberOfLines={isUnavailable ? undefined : 2}
      {...props}
      style={[styles.card, isUnavailable && styles.unavailableCard]}
    />
  );
}

const useStyles = createStyles(({colors}) => ({
  card: {
    minHeight: 64,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  unavailableCard: {
    borderStyle: 'dashed',
    borderColor: colors.textSecondary,
    backgroundColor: 'transparent',
  },
}));
