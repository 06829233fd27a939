import {ActivityIndicator, StyleSheet} from 'react-native';
import {MIN_TOUCH_TARGET, RADIUS} from '../../theme/tokens';
import {useTheme} from '../hooks/use_theme';
import {Icon} from './icon';
import {Text} from './text';
import {Touchable} from './touchable';

const VARIANTS = {
  primary: {fill: 'accent', color: 'onAccent'},
  secondary: {fill: 'surfaceMuted', color: 'text'},
  danger: {fill: 'dangerSoft', color: 'danger'},
  plain: {color: 'accent'},
  plainMuted: {color: 'textSecondary'},
  plainDanger: {color: 'danger'},
};

/** `variant` is a key of VARIANTS. A busy button shows a spinner and ignores presses. */
export function Button({
  label,
  icon,
  variant = 'primary',
  isBusy = false,
  isDisabled,
  onPress,
  style,
  ...props
}) {
  const {colors} = useTheme();
  const {fill, color} = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={isBusy ? undefined : onPress}
      {...props}
      style={[
        styles.button,
        fill && [styles.filled, {backgroundColor: colors[fill]}],
        style,
      ]}>
      {isBusy && <ActivityIndicator color={colors[color]} />}
      {icon && !isBusy && <Icon name={icon} size={19} color={color} />}
      <Text variant="rowTitle" color={color} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_TARGET,
    minWidth: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 10,
  },
  filled: {
    minHeight: 52,
    paddingHorizontal: 24,
    paddingVertical: 8,
    borderRadius: RADIUS.pill,
  },
  label: {flexShrink: 1, textAlign: 'center'},
});
