import {useRef, useState} from 'react';
import {Pressable, View} from 'react-native';
import {MenuPopup} from './menu_popup';

const LONG_PRESS_MS = 450;
const MAX_DRIFT_PX = 8;

function useLongPress(onLongPress) {
  const press = useRef(null);
  const cancelPress = () => clearTimeout(press.current?.timer);
  return {
    onPointerDown({clientX: x, clientY: y}) {
      cancelPress();
      const timer = setTimeout(() => onLongPress({x, y}), LONG_PRESS_MS);
      press.current = {x, y, timer};
    },
    onPointerMove({clientX, clientY}) {
      const {x, y} = press.current ?? {};
      if (Math.hypot(clientX - x, clientY - y) > MAX_DRIFT_PX) {
        cancelPress();
      }
    },
    onPointerUp: cancelPress,
    onPointerCancel: cancelPress,
    onPointerLeave: cancelPress,
    onContextMenu(event) {
      event.preventDefault();
      cancelPress();
      onLongPress({x: event.clientX, y: event.clientY});
    },
  };
}

/** Opens on a click, or with `opensOnLongPress` on a long press or a right click. */
export function Menu({
  title,
  actions,
  accessibilityLabel,
  opensOnLongPress,
  style,
  children,
}) {
  const [anchor, setAnchor] = useState(null);
  const longPressHandlers = useLongPress(setAnchor);

  function openBelowTrigger({currentTarget}) {
    const {left, width, bottom} = currentTarget.getBoundingClientRect();
    setAnchor({x: left + width / 2, y: bottom});
  }

  return (
    <>
      {opensOnLongPress ? (
        <View style={style} {...longPressHandlers}>
          {children}
        </View>
      ) : (
        <Pressable
          role="button"
          aria-label={accessibilityLabel}
          style={style}
          onPress={openBelowTrigger}>
          {children}
        </Pressable>
      )}
      {anchor && (
        <MenuPopup
          anchor={anchor}
          rootMenu={{title, actions}}
          onClose={() => setAnchor(null)}
        />
      )}
    </>
  );
}
