import {StyleSheet} from 'react-native';
import {EmptyState} from '../../components/controls/empty_state';

/** The illustration, title and sentence at the top of each state of the screen. */
export function BackupHeading(props) {
  return <EmptyState {...props} style={styles.heading} />;
}

const styles = StyleSheet.create({
  heading: {flexGrow: 0, paddingHorizontal: 0, paddingVertical: 10},
});
