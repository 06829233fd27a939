import {View} from 'react-native';
import {ICON_TARGET_STYLE} from '../controls/icon_button';
import {Touchable} from '../controls/touchable';
import {createStyles} from '../hooks/use_theme';

export function ColorSwatch({color, label, isSelected, onPress}) {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.target}>
      <View style={[styles.ring, isSelected && styles.selectedRing]}>
        <View style={[styles.dot, {backgroundColor: color}]} />
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({colors, scheme}) => ({
  target: ICON_TARGET_STYLE,
  ring: {
    padding: 2,
    borderRadius: 16,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  selectedRing: {borderColor: colors.accent},
  dot: {
    width: 24,
    height: 24,
    borderRadius: 12,
    borderWidth: scheme === 'dark' ? 1 : 0,
    borderColor: colors.textSecondary,
  },
}));
