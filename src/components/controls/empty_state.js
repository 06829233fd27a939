import {StyleSheet, View} from 'react-native';
import {useFitsHeight, useFontScale} from '../hooks/use_text_size';
import {PagesIllustration} from '../illustrations/pages_illustration';
import {Button} from './button';
import {Text} from './text';

// On a shorter window the illustration shrinks, then goes, to keep the action in view.
const MIN_FULL_SIZE_HEIGHT = 660;
const MIN_ILLUSTRATED_HEIGHT = 500;
const TEXT_WIDTH = 280;

/**
 * An illustration, a sentence and an action ({label, icon?, onPress}). `icon`
 * replaces the lines on the illustration's front page. `children` follow the action.
 */
export function EmptyState({icon, title, message, action, children, style}) {
  const hasIllustration = useFitsHeight(MIN_ILLUSTRATED_HEIGHT);
  const isFullSize = useFitsHeight(MIN_FULL_SIZE_HEIGHT);
  const textStyle = {maxWidth: TEXT_WIDTH * useFontScale()};
  return (
    <View style={[styles.container, !isFullSize && styles.compact, style]}>
      {hasIllustration && (
        <PagesIllustration icon={icon} scale={isFullSize ? 1 : 0.6} />
      )}
      <Text variant="heading1" role="heading" style={[styles.title, textStyle]}>
        {title}
      </Text>
      {Boolean(message) && (
        <Text
          variant="secondary"
          color="textSecondary"
          style={[styles.message, textStyle]}>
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
    paddingHorizontal: 12,
    paddingVertical: 32,
  },
  compact: {paddingVertical: 16},
  title: {marginTop: 14, textAlign: 'center'},
  message: {textAlign: 'center'},
  action: {minWidth: 220, maxWidth: '100%', marginTop: 14},
});
