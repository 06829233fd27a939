import {useEffect, useLayoutEffect, useRef} from 'react';
import {useServices} from './use_services';

/**
 * Captures a hardware key while `isEnabled` is true and calls `handler` in
 * place of the key's system behavior. The latest binding of a name wins.
 *
 * `name` is search, newDocument, arrowUp, arrowDown, arrowLeft, arrowRight or
 * escape.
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
