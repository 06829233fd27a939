import {useState} from 'react';
import {Platform, TextInput, View} from 'react-native';
import {FONTS, MAX_FONT_SCALE, RADIUS} from '../../theme/tokens';
import {createStyles, useTheme} from '../hooks/use_theme';
import {FieldError} from './field_error';
import {Icon} from './icon';
import {Text} from './text';

// iOS colors the caret with selectionColor, and makes the selection translucent itself.
const SELECTION_COLOR = Platform.select({
  ios: 'accent',
  default: 'accentSelection',
});

/**
 * A filled input with its error beneath it. `label` names it for screen readers,
 * and shows above it with `showsLabel`. Other props reach the TextInput.
 */
export function TextField({
  label,
  showsLabel = false,
  error,
  icon,
  trailing,
  style,
  inputStyle,
  ...inputProps
}) {
  const {colors, scheme} = useTheme();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.container, style]}>
      {showsLabel && (
        <Text variant="label" color="textSecondary" aria-hidden>
          {label}
        </Text>
      )}
      <View
        style={[
          styles.field,
          showsLabel && isFocused && styles.focusedField,
          Boolean(error) && styles.invalidField,
        ]}>
        {icon && <Icon name={icon} size={18} color="textSecondary" />}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.accent}
          selectionHandleColor={colors.accent}
          selectionColor={colors[SELECTION_COLOR]}
          keyboardAppearance={scheme}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          {...inputProps}
          style={[styles.input, inputStyle]}
        />
        {trailing}
      </View>
      <FieldError message={error} />
    </View>
  );
}

const useStyles = createStyles(({colors}) => ({
  container: {gap: 6},
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 12,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.surfaceMuted,
    backgroundColor: colors.surfaceMuted,
  },
  // An orange or red accent would look like an error.
  focusedField: {borderColor: colors.textSecondary},
  invalidField: {borderColor: colors.danger},
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    paddingVertical: 10,
    paddingHorizontal: 0,
    fontFamily: FONTS.regular,
    fontSize: 17,
    color: colors.text,
  },
}));
