import {createKeyCommandRegistry} from '../../src/utils/key_command_registry';

export function createFakeKeyCommands() {
  let capturedNames = [];
  const {addHandler, addBarrier, dispatchCommand} = createKeyCommandRegistry(
    names => {
      capturedNames = names;
    },
  );
  return {
    addHandler,
    addBarrier,
    pressKey: dispatchCommand,
    /** False means that the key keeps its system behavior. */
    isCaptured: name => capturedNames.includes(name),
  };
}
