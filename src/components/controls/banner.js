import {StyleSheet} from 'react-native';
import {RADIUS} from '../../theme/tokens';
import {useTheme} from '../hooks/use_theme';
import {Row} from './row';

/** A notice inside a screen. `tone` is 'notice' or 'danger'. Other props are a Row's. */
export function Banner({
  title,
  message,
  icon = 'circle-alert',
  tone = 'notice',
  style,
  ...props
}) {
  const {colors} = useTheme();
  const isDanger = tone === 'danger';
  return (
    <Row
      role={props.onPress ? 'button' : 'alert'}
      aria-live="polite"
      icon={icon}
      iconColor={isDanger ? 'danger' : 'text'}
      title={title}
      subtitle={message}
      hasChevron={Boolean(props.onPress)}
      {...props}
      style={[
        styles.banner,
        {backgroundColor: isDanger ? colors.dangerSoft : colors.cardTints[0]},
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({banner: {borderRadius: RADIUS.card}});
