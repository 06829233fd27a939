import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import {MIN_TOUCH_TARGET} from '../../theme/tokens';
import {getBlockPlainText} from '../../utils/block_types';
import {Icon} from '../controls/icon';
import {Touchable} from '../controls/touchable';
import {useServices} from '../hooks/use_services';
import {createStyles} from '../hooks/use_theme';
import {useBlockScale} from './block_scale';

const BOX_SIZE = 22;
const FILL_TIMING = {duration: 140};

/** A square box for a checklist item, a round one for a task. It is disabled without `onToggle`. */
export function Checkbox({block, onToggle}) {
  const {t} = useTranslation();
  const {haptics} = useServices();
  const styles = useStyles();
  const size = BOX_SIZE * useBlockScale();
  const isChecked = Boolean(block.content.checked);
  const shape = {
    width: size,
    height: size,
    borderRadius: size / (block.type === 'task' ? 2 : 3.2),
  };
  const padding = Math.max(0, (MIN_TOUCH_TARGET - size) / 2);
  const fillStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isChecked ? 1 : 0, FILL_TIMING),
    transform: [{scale: withTiming(isChecked ? 1 : 0.6, FILL_TIMING)}],
  }));
  const Target = onToggle ? Touchable : View;

  function toggleChecked() {
    haptics.playLightImpact();
    onToggle();
  }

  return (
    <Target
      accessible
      role="checkbox"
      aria-label={getBlockPlainText(block) || t('blocks.emptyItem')}
      aria-checked={isChecked}
      aria-disabled={!onToggle}
      onPress={onToggle && toggleChecked}
      style={{padding, margin: -padding}}>
      <View
        style={[shape, styles.outline, isChecked && styles.checkedOutline]}
      />
      <Animated.View
        style={[shape, styles.fill, {top: padding, left: padding}, fillStyle]}>
        {isChecked && (
          <Icon
            name="check"
            size={size * 0.68}
            strokeWidth={3}
            color="onAccent"
          />
        )}
      </Animated.View>
    </Target>
  );
}

const useStyles = createStyles(({colors}) => ({
  outline: {borderWidth: 1.5, borderColor: colors.textSecondary},
  checkedOutline: {borderColor: colors.accent},
  fill: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.accent,
  },
}));
