import {
  createContext,
  useCallback,
  useContext,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
} from 'react';
import {View} from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import {RADIUS, SCREEN_PADDING} from '../../theme/tokens';
import {Icon} from '../controls/icon';
import {Touchable} from '../controls/touchable';
import {createStyles} from '../hooks/use_theme';

const BUTTON_SIZE = 52;
// A closed row leaves rightward drags to the system's back gesture.
const UNREACHABLE_OFFSET = 10000;

const ItemContext = createContext(null);

function ItemContent() {
  return useContext(ItemContext).children;
}

// Screen readers use the row's own delete action instead of this button.
function DeleteButton() {
  const styles = useStyles();
  const {label, onDelete} = useContext(ItemContext);
  return (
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
}

const renderDeleteButton = () => <DeleteButton />;

/**
 * Reveals a round button with `label` and `onDelete` behind `children`. `itemId`
 * closes a recycled row. The rows of a list share `openRowRef`, so that only one
 * stays open: it holds the {itemId, close} of the swiped row, else null.
 */
export function SwipeToDelete({itemId, isEnabled, openRowRef, ...item}) {
  const styles = useStyles();
  const rowRef = useRef(null);
  const itemIdRef = useRef(itemId);
  const [isOpen, setIsOpen] = useState(false);

  const releaseRow = useCallback(() => {
    if (openRowRef.current?.itemId === itemIdRef.current) {
      openRowRef.current = null;
    }
    setIsOpen(false);
  }, [openRowRef]);

  useLayoutEffect(() => {
    const row = rowRef.current;
    itemIdRef.current = itemId;
    return () => {
      if (openRowRef.current?.itemId === itemId) {
        row.reset();
        releaseRow();
      }
    };
  }, [itemId, isEnabled, openRowRef, releaseRow]);

  // A Swipeable is slow to render, so the item of a recycled row passes it through a context.
  const swipeable = useMemo(() => {
    function claimRow() {
      if (openRowRef.current?.itemId !== itemIdRef.current) {
        openRowRef.current?.close();
        openRowRef.current = {
          itemId: itemIdRef.current,
          close: rowRef.current.close,
        };
      }
    }

    return (
      <Swipeable
        ref={rowRef}
        enabled={isEnabled}
        overshootFriction={6}
        renderRightActions={renderDeleteButton}
        dragOffsetFromLeftEdge={isOpen ? undefined : UNREACHABLE_OFFSET}
        onSwipeableOpenStartDrag={claimRow}
        onSwipeableWillOpen={() => setIsOpen(true)}
        onSwipeableClose={releaseRow}
        containerStyle={styles.container}
        childrenContainerStyle={styles.content}>
        <ItemContent />
      </Swipeable>
    );
  }, [isEnabled, isOpen, openRowRef, releaseRow, styles]);

  return <ItemContext value={item}>{swipeable}</ItemContext>;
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
