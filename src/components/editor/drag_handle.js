import {useEffect, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import {scheduleOnRN} from 'react-native-worklets';
import {MIN_TOUCH_TARGET, RADIUS, SCREEN_PADDING} from '../../theme/tokens';
import {Icon} from '../controls/icon';
import {createStyles} from '../hooks/use_theme';

const MOVE_ACTIONS = [{name: 'increment'}, {name: 'decrement'}];

/**
 * The grip that reorders a row. Beside text being edited it stays within the
 * margin; `isProminent` gives it a full target. `onMove(direction)` serves screen readers.
 */
export function DragHandle({
  blockId,
  dragHandlers,
  isProminent,
  onMove,
  style,
}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {translationY, startDrag, finishDrag} = dragHandlers;

  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .withTestId('blockDrag')
        .minDistance(2)
        .onStart(event => {
          translationY.set(event.translationY);
          scheduleOnRN(startDrag, blockId);
        })
        .onUpdate(event => translationY.set(event.translationY))
        .onEnd((event, isSuccess) => scheduleOnRN(finishDrag, isSuccess)),
    [blockId, finishDrag, startDrag, translationY],
  );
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
        style={[styles.target, isProminent && styles.prominentTarget, style]}>
        <View style={isProminent ? styles.tile : styles.grip}>
          <Icon
            name="grip-vertical"
            size={isProminent ? 18 : 15}
            color={isProminent ? 'onAccent' : 'textSecondary'}
          />
        </View>
      </View>
    </GestureDetector>
  );
}

const useStyles = createStyles(({colors}) => ({
  target: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    right: 0,
    width: SCREEN_PADDING + 6,
    maxHeight: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  prominentTarget: {width: MIN_TOUCH_TARGET + 12},
  grip: {marginLeft: 4, opacity: 0.6},
  tile: {
    padding: 5,
    borderRadius: RADIUS.control - 2,
    backgroundColor: colors.accent,
  },
}));
