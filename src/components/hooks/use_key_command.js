import {useEffect, useLayoutEffect, useRef} from 'react';
import {useServices} from './use_services';

/**
 * Captures a hardware key while `isEnabled` is true and calls `handler` in
 * place of the key's system behavior. The latest binding of a name wins.
 *
 * `name` is search, newDocument, undo, redo, bold, italic, arrowUp, arrowDown,
 * arrowLeft, arrowRight, escape or, on Android only, backspace.
 */
export function useKeyCommand(name, handler, isEnabled = true) {
  const {keyCommands} = useServices();
  // useEffectEvent keeps a stale closure inside memo components in React 19.2.0.
  const handlerRef = useRef(handler);

  useLayoutEffect(() => {
    handlerRef.current = handler;
  });

  useEffect(() => {
    if (isEnabled) {
      return keyCommands.addHandler(name, () => handlerRef.current());
    }
  }, [keyCommands, name, isEnabled]);
}

/** While mounted, gives the keys bound so far back to the system, as a modal view must. */
export function useKeyCommandBarrier() {
  const {keyCommands} = useServices();
  useLayoutEffect(() => keyCommands.addBarrier(), [keyCommands]);
}
