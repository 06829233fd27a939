import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import {RADIUS} from '../../theme/tokens';
import {useTheme} from '../hooks/use_theme';
import {Row} from './row';

const THUMB_TRAVEL = 20;

/** A Row that is one switch, so that its whole width is the target. */
export function ToggleRow({isOn, onChange, ...props}) {
  const {colors} = useTheme();
  const thumbStyle = useAnimatedStyle(
    () => ({
      transform: [
        {translateX: withTiming(isOn ? THUMB_TRAVEL : 0, {duration: 140})},
      ],
    }),
    [isOn],
  );
  return (
    <Row
      role="switch"
      aria-checked={isOn}
      aria-label={props.title}
      accessibilityHint={props.subtitle}
      onPress={() => onChange(!isOn)}
      trailing={
        <View
          style={[
            styles.track,
            {backgroundColor: isOn ? colors.accent : colors.border},
          ]}>
          <Animated.View style={[styles.thumb, thumbStyle]} />
        </View>
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  track: {width: 50, padding: 2, borderRadius: RADIUS.pill},
  thumb: {
    width: 26,
    height: 26,
    borderRadius: RADIUS.pill,
    backgroundColor: '#FFFFFF',
    boxShadow: '0 1px 3px rgba(0, 0, 0, 0.25)',
  },
});
