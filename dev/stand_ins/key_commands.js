import {createKeyCommandRegistry} from '../../src/utils/key_command_registry';

const SHORTCUT_NAMES = {k: 'search', n: 'newDocument'};
const PLAIN_KEY_NAMES = {
  ArrowUp: 'arrowUp',
  ArrowDown: 'arrowDown',
  ArrowLeft: 'arrowLeft',
  ArrowRight: 'arrowRight',
  Escape: 'escape',
};

function getCommandName(event) {
  if (event.shiftKey || event.altKey || event.isComposing) {
    return undefined;
  }
  const names =
    event.metaKey || event.ctrlKey ? SHORTCUT_NAMES : PLAIN_KEY_NAMES;
  return names[event.key];
}

/** Replaces modules/key-commands with a listener on the browser window. */
export function createKeyCommands() {
  let capturedNames = [];
  const {addHandler, dispatchCommand} = createKeyCommandRegistry(names => {
    capturedNames = names;
  });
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
  return {addHandler};
}
