import {createKeyCommandRegistry} from '../../src/utils/key_command_registry';

const SHORTCUT_NAMES = {
  k: 'search',
  n: 'newDocument',
  z: 'undo',
  y: 'redo',
  b: 'bold',
  i: 'italic',
};
const SHIFTED_SHORTCUT_NAMES = {z: 'redo'};
const PLAIN_KEY_NAMES = {
  ArrowUp: 'arrowUp',
  ArrowDown: 'arrowDown',
  ArrowLeft: 'arrowLeft',
  ArrowRight: 'arrowRight',
  Escape: 'escape',
};

function getCommandName(event) {
  if (event.altKey || event.isComposing) {
    return undefined;
  }
  if (event.metaKey || event.ctrlKey) {
    const names = event.shiftKey ? SHIFTED_SHORTCUT_NAMES : SHORTCUT_NAMES;
    return names[event.key.toLowerCase()];
  }
  return event.shiftKey ? undefined : PLAIN_KEY_NAMES[event.key];
}

/** Replaces modules/key-commands with a listener on the browser window. */
export function createKeyCommands() {
  let capturedNames = [];
  const {addHandler, addBarrier, dispatchCommand} = createKeyCommandRegistry(
    names => {
      capturedNames = names;
    },
  );
  window.addEventListener(
    'keydown',
    event => {
      const name = getCommandName(event);
      if (capturedNames.includes(name)) {
        event.preventDefault();
        event.stopPropagation();
        dispatchCommand(name);
      }
    },
    {capture: true},
  );
  return {addHandler, addBarrier};
}
