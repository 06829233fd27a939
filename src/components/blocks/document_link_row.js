import {StyleSheet} from 'react-native';
import {FONTS, MIN_TOUCH_TARGET, TYPOGRAPHY} from '../../theme/tokens';
import {Icon} from '../controls/icon';
import {Text} from '../controls/text';
import {Touchable} from '../controls/touchable';
import {scaleTypography, useBlockScale} from './block_scale';

/** An icon and a title that lead to a document. `isMuted` replaces the accent color. */
export function DocumentLinkRow({icon, title, isMuted = false, ...props}) {
  const scale = useBlockScale();
  const color = isMuted ? 'textSecondary' : 'accent';
  return (
    <Touchable role="link" {...props} style={[styles.row, {gap: 12 * scale}]}>
      <Icon name={icon} size={22 * scale} color={color} />
      <Text
        color={color}
        style={[
          styles.title,
          !isMuted && styles.emphasizedTitle,
          scaleTypography(TYPOGRAPHY.body, scale),
        ]}>
        {title}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
  },
  title: {flex: 1},
  emphasizedTitle: {fontFamily: FONTS.medium},
});
