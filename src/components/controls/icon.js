import {memo} from 'react';
import {StyleSheet} from 'react-native';
import {useTheme} from '../hooks/use_theme';
import {ICONS} from './icon_set';

/** `name` is a key of ICONS. `color` is a theme color name or a color value. */
export const Icon = memo(function Icon({
  name,
  size = 22,
  color = 'text',
  isFilled = false,
  strokeWidth = 1.9,
}) {
  const {colors} = useTheme();
  const Glyph = ICONS[name];
  const stroke = colors[color] ?? color;
  return (
    <Glyph
      size={size}
      color={stroke}
      fill={isFilled ? stroke : 'none'}
      strokeWidth={strokeWidth}
      aria-hidden
      style={styles.icon}
    />
  );
});

const styles = StyleSheet.create({icon: {flexShrink: 0}});
