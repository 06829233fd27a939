import {StyleSheet, View} from 'react-native';
import {useAnnouncement} from '../hooks/use_announcement';
import {useFitsHeight} from '../hooks/use_text_size';
import {PagesIllustration} from '../illustrations/pages_illustration';
import {Text} from './text';

// On a shorter window, the illustration would push the step's content out of view.
const MIN_ILLUSTRATED_HEIGHT = 640;

/** The illustration, title and optional sentence at the top of a step of import or backup. */
export function StepHeading({icon, title, message}) {
  useAnnouncement(title);
  const hasIllustration = useFitsHeight(MIN_ILLUSTRATED_HEIGHT);
  return (
    <View style={styles.container}>
      {hasIllustration && <PagesIllustration icon={icon} />}
      <Text
        variant="heading1"
        role="heading"
        aria-live="polite"
        style={styles.title}>
        {title}
      </Text>
      {Boolean(message) && (
        <Text variant="secondary" color="textSecondary" style={styles.message}>
          {message}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {alignItems: 'center', gap: 6, paddingTop: 8, paddingBottom: 16},
  title: {marginTop: 10, textAlign: 'center'},
  message: {maxWidth: 320, textAlign: 'center'},
});
