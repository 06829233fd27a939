import {StyleSheet, View} from 'react-native';
import {useTheme} from '../hooks/use_theme';
import {getEventColor} from './event_colors';

const MAX_EVENT_DOT_COUNT = 2;

/** An accent dot for a day's documents, tasks and links, and one for each event color. */
export function DayDots({summary}) {
  const theme = useTheme();
  const eventColors = new Set(
    summary.events.map(event => getEventColor(event, theme)),
  );
  return (
    <View style={styles.dots}>
      {summary.entryCount > 0 && (
        <View
          testID="entryDot"
          style={[styles.dot, {backgroundColor: theme.colors.accent}]}
        />
      )}
      {[...eventColors].slice(0, MAX_EVENT_DOT_COUNT).map(color => (
        <View
          key={color}
          testID="eventDot"
          style={[styles.dot, {backgroundColor: color}]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  dots: {flexDirection: 'row', justifyContent: 'center', gap: 3, marginTop: 2},
  dot: {width: 6, height: 6, borderRadius: 3},
});
