import {StyleSheet, View} from 'react-native';
import {MIN_TOUCH_TARGET} from '../../theme/tokens';
import {Text} from './text';
import {Touchable} from './touchable';

/** `action` is an optional {label, onPress}. */
export function SectionHeader({title, action, style}) {
  return (
    <View style={[styles.header, style]}>
      <Text variant="sectionTitle" role="heading" style={styles.title}>
        {title}
      </Text>
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <Text variant="label" color="accent" style={styles.actionLabel}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: MIN_TOUCH_TARGET,
    marginTop: 10,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
  },
  title: {flexGrow: 1, flexShrink: 1},
  action: {
    minHeight: MIN_TOUCH_TARGET,
    minWidth: MIN_TOUCH_TARGET,
    flexShrink: 1,
    justifyContent: 'center',
  },
  actionLabel: {fontSize: 15, textAlign: 'right'},
});
