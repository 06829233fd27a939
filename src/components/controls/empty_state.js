import {StyleSheet, View} from 'react-native';
import {PagesIllustration} from '../illustrations/pages_illustration';
import {Button} from './button';
import {Text} from './text';

/**
 * An illustration, a sentence and an action ({label, icon?, onPress}). `icon`
 * replaces the lines on the illustration's front page. `children` follow the action.
 */
export function EmptyState({icon, title, message, action, children, style}) {
  return (
    <View style={[styles.container, style]}>
      <PagesIllustration icon={icon} />
      <Text variant="heading1" role="heading" style={styles.title}>
        {title}
      </Text>
      {Boolean(message) && (
        <Text variant="secondary" color="textSecondary" style={styles.message}>
          {message}
        </Text>
      )}
      {action && <Button {...action} style={styles.action} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 20,
    paddingVertical: 32,
  },
  title: {maxWidth: 280, marginTop: 14, textAlign: 'center'},
  message: {maxWidth: 300, textAlign: 'center'},
  action: {minWidth: 220, maxWidth: '100%', marginTop: 14},
});
