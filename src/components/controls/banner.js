import {StyleSheet} from 'react-native';
import {RADIUS} from '../../theme/tokens';
import {useAnnouncement} from '../hooks/use_announcement';
import {useTheme} from '../hooks/use_theme';
import {Row} from './row';

const TONES = {
  notice: {iconColor: 'text', getFill: colors => colors.cardTints[0]},
  success: {iconColor: 'success', getFill: colors => colors.cardTints[2]},
  danger: {iconColor: 'danger', getFill: colors => colors.dangerSoft},
};

/**
 * A notice inside a screen. `tone` is a key of TONES. VoiceOver announces the
 * outcome of an action (`isOutcome`) as it appears. Other props are a Row's.
 */
export function Banner({
  title,
  message,
  icon = 'circle-alert',
  tone = 'notice',
  isOutcome = tone !== 'notice',
  style,
  ...props
}) {
  const {colors} = useTheme();
  const {iconColor, getFill} = TONES[tone];
  useAnnouncement(isOutcome && title);
  return (
    <Row
      role={props.onPress ? 'button' : 'alert'}
      aria-live="polite"
      icon={icon}
      iconColor={iconColor}
      title={title}
      subtitle={message}
      hasChevron={Boolean(props.onPress)}
      {...props}
      style={[styles.banner, {backgroundColor: getFill(colors)}, style]}
    />
  );
}

const styles = StyleSheet.create({banner: {borderRadius: RADIUS.card}});
