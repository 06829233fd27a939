import {StyleSheet, View} from 'react-native';
import {useTheme} from '../hooks/use_theme';
import {getEventColor} from './event_colors';

/** A calendar's color, as wide as a Row's icon. */
export function CalendarDot({color, isDisconnected}) {
  const backgroundColor = getEventColor({color, isDisconnected}, useTheme());
  return <View style={[styles.dot, {backgroundColor}]} />;
}

const styles = StyleSheet.create({
  dot: {width: 12, height: 12, margin: 4, borderRadius: 6},
});
