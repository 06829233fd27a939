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
  // An action that does not fit beside the title wraps beneath it.
  header: {
    minHeight: MIN_TOUCH_TARGET,
    marginTop: 10,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    columnGap: 12,
  },
  title: {flexGrow: 1, maxWidth: '100%', paddingVertical: 6},
  action: {
    minHeight: MIN_TOUCH_TARGET,
    minWidth: MIN_TOUCH_TARGET,
    maxWidth: '100%',
    justifyContent: 'center',
  },
  actionLabel: {fontSize: 15, textAlign: 'right'},
});
