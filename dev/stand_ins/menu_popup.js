import {useLayoutEffect, useRef, useState} from 'react';
import {createPortal} from 'react-dom';
import {Icon} from '../../src/components/controls/icon';

const EDGE_MARGIN_PX = 12;

function clampToWindow(offset, size, windowSize) {
  const maxOffset = windowSize - size - EDGE_MARGIN_PX;
  return `${Math.max(EDGE_MARGIN_PX, Math.min(offset, maxOffset))}px`;
}

export function MenuPopup({anchor, rootMenu, onClose}) {
  const dialogRef = useRef(null);
  const hasOwnPress = useRef(false);
  const [submenu, setSubmenu] = useState(null);
  const {title, actions} = submenu ?? rootMenu;

  useLayoutEffect(() => {
    const dialog = dialogRef.current;
    dialog.showModal();
    dialog.focus();
    const {offsetWidth: width, offsetHeight: height, style} = dialog;
    style.left = clampToWindow(anchor.x - width / 2, width, innerWidth);
    style.top = clampToWindow(anchor.y + 4, height, innerHeight);
  }, [anchor, submenu]);

  function selectAction(action) {
    if (action.actions) {
      setSubmenu(action);
    } else {
      dialogRef.current.close();
      action.onPress();
    }
  }

  function handlePointerDown({target, currentTarget}) {
    hasOwnPress.current = true;
    if (target === currentTarget) {
      currentTarget.close();
    }
  }

  // Lifting the finger that opened the menu clicks the item beneath it. A key has no `detail`.
  function ignoreOpeningClick(event) {
    if (event.detail > 0 && !hasOwnPress.current) {
      event.stopPropagation();
    }
  }

  // A portal's events bubble to its React ancestors, which may be pressable rows.
  return createPortal(
    <dialog
      ref={dialogRef}
      className="overlay menu"
      role="menu"
      tabIndex={-1}
      onClose={onClose}
      onClick={event => event.stopPropagation()}
      onContextMenu={event => event.preventDefault()}
      onClickCapture={ignoreOpeningClick}
      onPointerDown={handlePointerDown}>
      {title ? <p>{title}</p> : null}
      {actions.map(action => (
        <button
          key={action.id}
          role="menuitem"
          aria-current={action.isSelected}
          className={action.isDestructive ? 'destructive' : undefined}
          disabled={action.isDisabled}
          onClick={() => selectAction(action)}>
          {action.isSelected && <Icon name="check" size={16} />}
          <span>{action.title}</span>
          {action.icon && (
            <Icon
              name={action.icon}
              size={19}
              color={action.isDestructive ? 'danger' : 'text'}
            />
          )}
          {action.actions && <Icon name="chevron-right" size={16} />}
        </button>
      ))}
    </dialog>,
    document.body,
  );
}
