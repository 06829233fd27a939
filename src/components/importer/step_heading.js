import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {Text} from '../controls/text';
import {PagesIllustration} from '../illustrations/pages_illustration';

// On a shorter window, the illustration would push the step's content out of view.
const MIN_ILLUSTRATED_HEIGHT = 640;

export function StepHeading({icon, title, message}) {
  const {height, fontScale} = useWindowDimensions();
  return (
    <View style={styles.container}>
      {height / fontScale >= MIN_ILLUSTRATED_HEIGHT && (
        <PagesIllustration icon={icon} />
      )}
      <Text
        variant="heading1"
        role="heading"
        aria-live="polite"
        style={styles.title}>
        {title}
      </Text>
      <Text variant="secondary" color="textSecondary" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {alignItems: 'center', gap: 6, paddingTop: 8, paddingBottom: 20},
  title: {marginTop: 10, textAlign: 'center'},
  message: {maxWidth: 320, textAlign: 'center'},
});
