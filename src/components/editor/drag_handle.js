import {memo, useEffect, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import {scheduleOnRN} from 'react-native-worklets';
import {MIN_TOUCH_TARGET, RADIUS} from '../../theme/tokens';
import {Icon} from '../controls/icon';
import {createStyles} from '../hooks/use_theme';

// Below the distance at which a ScrollView takes the touch.
const MIN_DRAG_DISTANCE = 4;
const MOVE_ACTIONS = [{name: 'increment'}, {name: 'decrement'}];

// The target extends upward: the next row would cover it, and a zIndex would
// reorder the native views, which blurs the input.
const TARGET_OVERHANG = 14;
const GRIP_HEIGHT = 24;

/** The grip that reorders a row. A tap calls `onPress(blockId)`, and `onMove(direction)` serves screen readers. */
export const DragHandle = memo(function DragHandle({
  blockId,
  dragHandlers,
  isProminent,
  onPress,
  onMove,
  style,
}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {translationY, startDrag, finishDrag} = dragHandlers;

  const gesture = useMemo(() => {
    const pan = Gesture.Pan()
      .withTestId('blockDrag')
      .minDistance(MIN_DRAG_DISTANCE)
      .onStart(event => {
        translationY.set(event.translationY);
        scheduleOnRN(startDrag, blockId);
      })
      .onUpdate(event => translationY.set(event.translationY))
      .onEnd((event, isSuccess) => scheduleOnRN(finishDrag, isSuccess));
    const tap = Gesture.Tap()
      .withTestId('blockTap')
      .onStart(() => scheduleOnRN(onPress, blockId));
    return Gesture.Race(pan, tap);
  }, [blockId, finishDrag, onPress, startDrag, translationY]);
  useEffect(() => () => finishDrag(false), [finishDrag]);

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={t('editor.reorder')}
        accessibilityActions={MOVE_ACTIONS}
        onAccessibilityAction={({nativeEvent}) =>
          onMove(nativeEvent.actionName === 'increment' ? -1 : 1)
        }
        collapsable={false}
        style={[styles.target, style]}>
        <View style={[styles.grip, isProminent && styles.prominentGrip]}>
          <Icon
            name="grip-vertical"
            size={15}
            color={isProminent ? 'onAccent' : 'textSecondary'}
          />
        </View>
      </View>
    </GestureDetector>
  );
});

const useStyles = createStyles(({colors}) => ({
  target: {
    position: 'absolute',
    top: -TARGET_OVERHANG,
    right: 0,
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
  },
  grip: {
    height: GRIP_HEIGHT,
    justifyContent: 'center',
    marginRight: 2,
    paddingHorizontal: 1,
    borderRadius: RADIUS.control / 2,
  },
  prominentGrip: {backgroundColor: colors.accent},
}));
