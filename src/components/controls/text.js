import {Text as NativeText} from 'react-native';
import {
  MAX_FONT_SCALE,
  MAX_SCREEN_TITLE_SCALE,
  TYPOGRAPHY,
} from '../../theme/tokens';
import {useTheme} from '../hooks/use_theme';

/** `variant` is a key of TYPOGRAPHY. `color` is a theme color name or a color value. */
export function Text({variant = 'body', color = 'text', style, ...props}) {
  const {colors} = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={
        variant === 'screenTitle' ? MAX_SCREEN_TITLE_SCALE : MAX_FONT_SCALE
      }
      {...props}
      style={[TYPOGRAPHY[variant], {color: colors[color] ?? color}, style]}
    />
  );
}
