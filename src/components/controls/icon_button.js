import {StyleSheet} from 'react-native';
import {MIN_TOUCH_TARGET} from '../../theme/tokens';
import {Icon} from './icon';
import {Touchable} from './touchable';

export const ICON_TARGET_STYLE = {
  width: MIN_TOUCH_TARGET,
  height: MIN_TOUCH_TARGET,
  alignItems: 'center',
  justifyContent: 'center',
};

/** `label` is what a screen reader says. */
export function IconButton({
  icon,
  label,
  color,
  size,
  isFilled,
  isDisabled,
  style,
  ...props
}) {
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      {...props}
      style={[styles.target, style]}>
      <Icon name={icon} color={color} size={size} isFilled={isFilled} />
    </Touchable>
  );
}

const styles = StyleSheet.create({target: ICON_TARGET_STYLE});
