import {View} from 'react-native';
import {RADIUS} from '../../theme/tokens';
import {Icon} from '../controls/icon';
import {ICON_TARGET_STYLE} from '../controls/icon_button';
import {Touchable} from '../controls/touchable';
import {createStyles} from '../hooks/use_theme';

/** An icon button of the editor's bars. `isActive` marks a format in use; `isPrimary` fills the button. */
export function ToolbarButton({
  icon,
  label,
  isActive,
  isPrimary,
  isDisabled,
  color = 'text',
  onPress,
}) {
  const styles = useStyles();
  const activeColor = isActive ? 'accent' : color;
  return (
    <Touchable
      aria-label={label}
      aria-selected={isActive}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.target}>
      <View
        style={[
          styles.tile,
          isActive && styles.activeTile,
          isPrimary && styles.primaryTile,
        ]}>
        <Icon
          name={icon}
          size={21}
          color={isPrimary ? 'onAccent' : activeColor}
        />
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({colors}) => ({
  target: ICON_TARGET_STYLE,
  tile: {
    width: 34,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
  },
  activeTile: {backgroundColor: colors.accentSoft},
  primaryTile: {borderRadius: RADIUS.pill, backgroundColor: colors.accent},
}));
