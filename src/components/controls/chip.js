import {StyleSheet, View} from 'react-native';
import {MIN_TOUCH_TARGET, RADIUS} from '../../theme/tokens';
import {useTheme} from '../hooks/use_theme';
import {Icon} from './icon';
import {Text} from './text';
import {Touchable} from './touchable';

const TONES = {
  neutral: {fill: 'surfaceMuted', color: 'text'},
  accent: {fill: 'accentSoft', color: 'accent'},
  selected: {fill: 'text', color: 'background'},
};

/** A pill inside a 44-point target. Without `onPress` it is a plain View, as a Menu needs. */
export function Chip({
  label,
  icon,
  iconColor,
  tone = 'neutral',
  onPress,
  style,
  ...props
}) {
  const {colors} = useTheme();
  const {fill, color} = TONES[tone];
  const Target = onPress ? Touchable : View;
  return (
    <Target onPress={onPress} {...props} style={[styles.target, style]}>
      <View style={[styles.pill, {backgroundColor: colors[fill]}]}>
        {icon && (
          <Icon
            name={icon}
            size={14}
            strokeWidth={2.2}
            color={iconColor ?? color}
          />
        )}
        <Text
          variant="label"
          color={color}
          numberOfLines={1}
          style={styles.label}>
          {label}
        </Text>
      </View>
    </Target>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: MIN_TOUCH_TARGET,
    minWidth: MIN_TOUCH_TARGET,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingVertical: 3,
  },
  pill: {
    minHeight: 30,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 5,
    paddingHorizontal: 12,
    borderRadius: RADIUS.pill,
  },
  label: {fontSize: 13, flexShrink: 1},
});
