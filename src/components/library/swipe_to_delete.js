import {useCallback, useLayoutEffect, useRef, useState} from 'react';
import {View} from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import {RADIUS, SCREEN_PADDING} from '../../theme/tokens';
import {Icon} from '../controls/icon';
import {Touchable} from '../controls/touchable';
import {createStyles} from '../hooks/use_theme';

const BUTTON_SIZE = 52;
// A closed row leaves rightward drags to the system's back gesture.
const UNREACHABLE_OFFSET = 10000;

/**
 * Reveals a round delete button behind `children`. `itemId` closes a recycled
 * row. The rows of a list share `openRowRef`, so that only one stays open:
 * it holds the {itemId, close} of the swiped row, else null.
 */
export function SwipeToDelete({
  itemId,
  label,
  isEnabled,
  openRowRef,
  onDelete,
  children,
}) {
  const styles = useStyles();
  const rowRef = useRef(null);
  const [isOpen, setIsOpen] = useState(false);

  const releaseRow = useCallback(() => {
    if (openRowRef.current?.itemId === itemId) {
      openRowRef.current = null;
    }
    setIsOpen(false);
  }, [itemId, openRowRef]);

  useLayoutEffect(() => {
    const row = rowRef.current;
    return () => {
      if (openRowRef.current?.itemId === itemId) {
        row.reset();
        releaseRow();
      }
    };
  }, [itemId, isEnabled, openRowRef, releaseRow]);

  function claimRow() {
    if (openRowRef.current?.itemId !== itemId) {
      openRowRef.current?.close();
      openRowRef.current = {itemId, close: rowRef.current.close};
    }
  }

  // Screen readers use the row's own delete action instead of this button.
  const renderButton = () => (
    <View aria-hidden style={styles.actions}>
      <Touchable
        aria-label={label}
        tabIndex={-1}
        onPress={onDelete}
        style={styles.button}>
        <Icon name="trash-2" color="onAccent" />
      </Touchable>
    </View>
  );

  return (
    <Swipeable
      ref={rowRef}
      enabled={isEnabled}
      overshootFriction={6}
      renderRightActions={renderButton}
      dragOffsetFromLeftEdge={isOpen ? undefined : UNREACHABLE_OFFSET}
      onSwipeableOpenStartDrag={claimRow}
      onSwipeableWillOpen={() => setIsOpen(true)}
      onSwipeableClose={releaseRow}
      containerStyle={styles.container}
      childrenContainerStyle={styles.content}>
      {children}
    </Swipeable>
  );
}

const useStyles = createStyles(({colors}) => ({
  // The row slides past the screen's padding instead of being cut off at it.
  container: {marginLeft: -SCREEN_PADDING},
  content: {
    marginLeft: SCREEN_PADDING,
    borderRadius: RADIUS.card,
    backgroundColor: colors.background,
  },
  actions: {justifyContent: 'center', paddingLeft: 14, paddingRight: 1},
  button: {
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.danger,
  },
}));
